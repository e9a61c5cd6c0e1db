import { type Call, FOLDER_PAGE_SIZE, type FolderEntry, toFarperchError } from '@farperch/protocol'

import type { FolderListing, TreeStore } from '../../stores/treeStore'

/** Never rejects: a failure goes into the folder's listing, for its row to show. */
export type LoadFolder = (path: string) => Promise<void>

export function createFolderLoader(call: Call, treeStore: TreeStore): LoadFolder {
  const latestLoads = new Map<string, symbol>()

  return async function loadFolder(path) {
    const thisLoad = Symbol(path)
    latestLoads.set(path, thisLoad)
    const isLatest = () => latestLoads.get(path) === thisLoad

    function show(listing: FolderListing): void {
      if (isLatest()) {
        treeStore.setState(({ listings }) => ({ listings: { ...listings, [path]: listing } }))
      }
    }

    // A whole listing stays on screen until its successor is whole, and while the Mac is offline.
    const shown = treeStore.getState().listings[path]
    const hasWholeListing = shown?.status === 'ready'
    const entries: FolderEntry[] = []
    if (!hasWholeListing) show({ status: 'loading', entries: shown?.entries ?? [] })

    try {
      while (isLatest()) {
        const page = await call('fs.list', { path, offset: entries.length })
        entries.push(...page)
        if (page.length < FOLDER_PAGE_SIZE) return show({ status: 'ready', entries })

        // The first page fills the screen. Showing each one would lay the tree out again and again.
        const isFirstPage = entries.length === page.length
        if (isFirstPage && !hasWholeListing) show({ status: 'loading', entries: page })
      }
    } catch (thrown) {
      const error = toFarperchError(thrown)
      if (!hasWholeListing || error.code !== 'offline') show({ status: 'failed', entries, error })
    }
  }
}
