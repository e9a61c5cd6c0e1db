import { opendir, stat } from 'node:fs/promises'
import { join } from 'node:path'

import { type FolderEntry, hasCode } from '@farperch/protocol'

import { isOnlyInICloud } from '../system/iCloud'
import { compareKeys, naturalKey } from '../system/naturalOrder'
import type { Roots } from '../system/roots'

const ENTRIES_PER_READ = 512

/** As much of an entry as ordering it needs. */
export interface NamedEntry {
  name: string
  isLink: boolean
  isFolder: boolean
  sortKey: string
}

async function describeTarget(name: string, path: string): Promise<FolderEntry> {
  const info = await stat(path).catch(() => undefined)
  // One that has just gone keeps its place, or its page would look like the last.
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

/** Never opens the entry, so a pipe or a file in iCloud cannot make it wait. */
export function describeEntry(roots: Roots, folder: string, { name, isLink }: NamedEntry) {
  const path = join(folder, name)
  return isLink ? describeLink(roots, name, path) : describeTarget(name, path)
}

/** Folders first, in natural order. It reads in batches, and other calls run in between. */
export async function readOrderedEntries(roots: Roots, folder: string): Promise<NamedEntry[]> {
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
