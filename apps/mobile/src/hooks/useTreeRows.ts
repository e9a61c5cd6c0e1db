import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'

import { findStartIndex, toTreeRows, type TreeRow } from '../services/files/treeRows'
import { useMac } from './useMac'

interface Tree {
  rows: TreeRow[]
  /** The row to open the list at. Absent until the folders that lead to it have loaded. */
  startIndex?: number
}

/** A project's tree, kept fresh while it is on screen. */
export function useTreeRows(projectPath: string): Tree {
  const { treeStore, fileTree } = useMac()
  const listings = useStore(treeStore, (state) => state.listings)
  const openFolders = useStore(treeStore, ({ places }) => places[projectPath]?.openFolders)
  const rows = useMemo(
    () => toTreeRows(projectPath, listings, openFolders),
    [projectPath, listings, openFolders],
  )

  useEffect(() => {
    void fileTree.refresh(projectPath)
    return fileTree.keepFresh(projectPath)
  }, [fileTree, projectPath])

  const [startIndex, setStartIndex] = useState<number>()
  if (startIndex === undefined) {
    const topPath = fileTree.readTopPath(projectPath)
    const foundIndex = findStartIndex(rows, listings[projectPath], topPath)
    if (foundIndex !== undefined) setStartIndex(foundIndex)
  }

  return { rows, startIndex }
}
