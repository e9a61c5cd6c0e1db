import { useCallback, useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'

import { toTreeRows, type TreeRow } from '../services/files/treeRows'
import { useLoad } from './useLoad'
import { useMac } from './useMac'

interface Tree {
  rows: TreeRow[]
  /** The row to open the list at. Absent while the folders that lead to it are loading. */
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

  const firstLoad = useLoad(
    useCallback(() => fileTree.refresh(projectPath), [fileTree, projectPath]),
  )
  useEffect(() => fileTree.keepFresh(projectPath), [fileTree, projectPath])

  const [startIndex, setStartIndex] = useState<number>()
  if (startIndex === undefined && rows.length > 0) {
    const topPath = fileTree.readTopPath(projectPath)
    const topIndex = topPath ? rows.findIndex(({ path }) => path === topPath) : 0
    if (topIndex >= 0 || firstLoad.status !== 'loading') setStartIndex(Math.max(topIndex, 0))
  }

  return { rows, startIndex }
}
