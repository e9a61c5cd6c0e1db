import { opendir, stat } from 'node:fs/promises'
import { join } from 'node:path'

import { FOLDER_PAGE_SIZE, type FolderEntry, hasCode, type Params } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import { keepPerPeer } from '../server/perPeer'
import { isOnlyInICloud } from '../system/iCloud'
import { compareKeys, naturalKey } from '../system/naturalOrder'
import type { Roots } from '../system/roots'
import { throwOpenError } from '../system/systemError'

const ENTRIES_PER_READ = 512

/** Only the fields needed for sorting. Sizes are read later, a page at a time. */
interface NamedEntry {
  name: string
  isLink: boolean
  isFolder: boolean
  sortKey: string
}

async function describeTarget(name: string, path: string): Promise<FolderEntry> {
  const info = await stat(path).catch(() => undefined)
  // A file deleted since the listing keeps its row, because a short page means the last page.
  if (!info) return { name, kind: 'file', size: 0 }
  if (info.isDirectory()) return { name, kind: 'folder', size: 0 }
  if (!info.isFile()) return { name, kind: 'file', size: 0, obstacle: 'special' }
  if (isOnlyInICloud(info)) return { name, kind: 'file', size: info.size, obstacle: 'in_icloud' }

  return { name, kind: 'file', size: info.size }
}

async function describeLink(roots: Roots, name: string, path: string): Promise<FolderEntry> {
  try {
    return await describeTarget(name, await roots.resolve(path))
  } catch (error) {
    const obstacle = hasCode(error, 'forbidden') ? 'outside_link' : 'broken_link'
    return { name, kind: 'file', size: 0, obstacle }
  }
}

/** Never opens the entry, so a pipe or an iCloud placeholder cannot block it. */
function describeEntry(roots: Roots, folder: string, { name, isLink }: NamedEntry) {
  const path = join(folder, name)
  return isLink ? describeLink(roots, name, path) : describeTarget(name, path)
}

/** Sorts folders first, in natural order. It reads in batches so as not to block other calls. */
async function readOrderedEntries(roots: Roots, folder: string): Promise<NamedEntry[]> {
  const entries: NamedEntry[] = []

  for await (const entry of await opendir(folder, { bufferSize: ENTRIES_PER_READ })) {
    const { name } = entry
    if (name === '.git') continue

    const isLink = entry.isSymbolicLink()
    const isFolder = isLink
      ? (await describeLink(roots, name, join(folder, name))).kind === 'folder'
      : entry.isDirectory()
    entries.push({ name, isLink, isFolder, sortKey: naturalKey(name) })
  }

  return entries.sort(
    (one, other) =>
      Number(other.isFolder) - Number(one.isFolder) || compareKeys(one.sortKey, other.sortKey),
  )
}

/** Later pages reuse the first page's listing, so no entry is repeated or skipped. */
export function createFolderPager(roots: Roots) {
  const unfinishedOf = keepPerPeer(() => new Map<string, NamedEntry[]>())

  return async function listPage(
    { path, offset = 0 }: Params<'fs.list'>,
    peer: Peer,
  ): Promise<FolderEntry[]> {
    const folder = await roots.resolve(path)
    const unfinished = unfinishedOf(peer)

    const kept = offset > 0 ? unfinished.get(folder) : undefined
    const entries = kept ?? (await readOrderedEntries(roots, folder).catch(throwOpenError))
    const page = entries.slice(offset, offset + FOLDER_PAGE_SIZE)

    if (page.length === FOLDER_PAGE_SIZE) unfinished.set(folder, entries)
    else unfinished.delete(folder)

    return Promise.all(page.map((entry) => describeEntry(roots, folder, entry)))
  }
}
