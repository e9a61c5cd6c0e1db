import type { FarperchError, FolderEntry } from '@farperch/protocol'

export type FolderListing = { entries: FolderEntry[] } & (
  { status: 'loading' | 'ready' } | { status: 'failed'; error: FarperchError }
)

export interface EntryRow {
  kind: 'entry'
  path: string
  depth: number
  entry: FolderEntry
  isOpen: boolean
  isLoading: boolean
}

/** A note under the open folder at `path`: its error, or else that it is empty. */
export interface NoteRow {
  kind: 'note'
  path: string
  depth: number
  error?: FarperchError
}

export type TreeRow = EntryRow | NoteRow

/** Lists the project's folder, and each open folder whose parents are all open. */
export function listShownFolders(projectPath: string, openFolders: string[] = []): string[] {
  const shown = new Set([projectPath])
  // Sorting puts each folder before its subfolders.
  for (const folder of [...openFolders].sort()) {
    if (shown.has(folder.slice(0, folder.lastIndexOf('/')))) shown.add(folder)
  }
  return [...shown]
}

/** The tree as one flat list, so that it can be virtualised. */
export function toTreeRows(
  projectPath: string,
  listings: Record<string, FolderListing | undefined>,
  openFolders: string[] = [],
): TreeRow[] {
  const open = new Set(openFolders)
  const rows: TreeRow[] = []

  function addContents(folder: string, depth: number): void {
    const listing = listings[folder]
    if (!listing) return

    const note: NoteRow = { kind: 'note', path: folder, depth }
    if (listing.status === 'failed') rows.push({ ...note, error: listing.error })
    if (listing.status === 'ready' && listing.entries.length === 0) rows.push(note)

    for (const entry of listing.entries) {
      const path = `${folder}/${entry.name}`
      const isOpen = entry.kind === 'folder' && open.has(path)
      const isLoading = isOpen && (listings[path]?.status ?? 'loading') === 'loading'

      rows.push({ kind: 'entry', path, depth, entry, isOpen, isLoading })
      if (isOpen) addContents(path, depth + 1)
    }
  }

  addContents(projectPath, 0)
  return rows
}

/** Whether the project's own folder could not be listed, because the Mac is offline. */
export function isOffline([firstRow]: TreeRow[]): boolean {
  return firstRow?.kind === 'note' && firstRow.error?.code === 'offline'
}

/** Returns the index of `topPath`, 0 if it is gone, or undefined while it may still load. */
export function findStartIndex(
  rows: TreeRow[],
  projectListing: FolderListing | undefined,
  topPath?: string,
): number | undefined {
  if (rows.length === 0 || isOffline(rows)) return undefined
  if (topPath === undefined) return 0

  const topIndex = rows.findIndex(({ path }) => path === topPath)
  if (topIndex >= 0) return topIndex

  const isLoadingAbove = (row: TreeRow) =>
    row.kind === 'entry' && row.isLoading && topPath.startsWith(`${row.path}/`)
  return projectListing?.status === 'loading' || rows.some(isLoadingAbove) ? undefined : 0
}

/** Counts the files under each folder, at any depth. */
export function countByFolder(filePaths: Iterable<string>): Map<string, number> {
  const counts = new Map<string, number>()
  for (const path of filePaths) {
    for (let end = path.lastIndexOf('/'); end > 0; end = path.lastIndexOf('/', end - 1)) {
      const folder = path.slice(0, end)
      counts.set(folder, (counts.get(folder) ?? 0) + 1)
    }
  }
  return counts
}
