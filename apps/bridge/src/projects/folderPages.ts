import { FOLDER_PAGE_SIZE, type FolderEntry, type Params } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import { keepPerPeer } from '../server/perPeer'
import type { Roots } from '../system/roots'
import { refuseUnopened } from '../system/systemError'
import { describeEntry, type NamedEntry, readOrderedEntries } from './folderEntries'

/** Later pages come from the first page's reading, so none repeats or skips an entry. */
export function createFolderPager(roots: Roots) {
  const unfinishedOf = keepPerPeer(() => new Map<string, NamedEntry[]>())

  return async function listPage(
    { path, offset = 0 }: Params<'fs.list'>,
    peer: Peer,
  ): Promise<FolderEntry[]> {
    const folder = await roots.resolve(path)
    const unfinished = unfinishedOf(peer)

    const kept = offset > 0 ? unfinished.get(folder) : undefined
    const entries = kept ?? (await readOrderedEntries(roots, folder).catch(refuseUnopened))
    const page = entries.slice(offset, offset + FOLDER_PAGE_SIZE)

    if (page.length === FOLDER_PAGE_SIZE) unfinished.set(folder, entries)
    else unfinished.delete(folder)

    return Promise.all(page.map((entry) => describeEntry(roots, folder, entry)))
  }
}
