import { type FolderEntry, hasCode, toFarperchError } from '@farperch/protocol'
import { useQueries, type UseQueryResult } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { useStore } from 'zustand'

import { projectKey } from '../../services/connection/queries'
import {
  findStartIndex,
  type FolderListing,
  listShownFolders,
  toTreeRows,
  type TreeRow,
} from '../../services/projects/treeRows'
import { useMac } from '../common/useMac'

interface Tree {
  rows: TreeRow[]
  /** The list's initial scroll index. Undefined until that row's parent folders have loaded. */
  startIndex?: number
}

/** A fully loaded listing stays on screen while the Mac is offline. */
function toListing({ data, error, isFetching }: UseQueryResult<FolderListing>): FolderListing {
  const staysOnScreen = data?.status === 'ready' && hasCode(error, 'offline')
  if (error && !isFetching && !staysOnScreen) {
    return { status: 'failed', entries: [], error: toFarperchError(error) }
  }

  return data ?? { status: 'loading', entries: [] }
}

const toListings = (results: UseQueryResult<FolderListing>[]) => results.map(toListing)

function useListings(projectPath: string, folders: string[]): FolderListing[] {
  const { files, queries } = useMac()

  function toQuery(folder: string) {
    const queryKey = projectKey(projectPath, 'folder', folder)

    function showFirstPage(entries: FolderEntry[]): void {
      queries.client.setQueryData<FolderListing>(
        queryKey,
        (shown) => shown ?? { status: 'loading', entries },
      )
    }

    async function queryFn(): Promise<FolderListing> {
      return { status: 'ready', entries: await files.listFolder(folder, showFirstPage) }
    }

    return { queryKey, queryFn }
  }

  return useQueries({ queries: folders.map(toQuery), combine: toListings })
}

export function useTreeRows(projectPath: string): Tree {
  const { fileTree } = useMac()
  const openFolders = useStore(fileTree.store, (places) => places[projectPath]?.openFolders)
  const folders = useMemo(
    () => listShownFolders(projectPath, openFolders),
    [projectPath, openFolders],
  )
  const listings = useListings(projectPath, folders)
  const rows = useMemo(() => {
    const byFolder = Object.fromEntries(folders.map((folder, index) => [folder, listings[index]]))
    return toTreeRows(projectPath, byFolder, folders)
  }, [projectPath, folders, listings])

  const [startIndex, setStartIndex] = useState<number>()
  if (startIndex === undefined) {
    const foundIndex = findStartIndex(rows, listings[0], fileTree.readTopPath(projectPath))
    if (foundIndex !== undefined) setStartIndex(foundIndex)
  }

  return { rows, startIndex }
}
