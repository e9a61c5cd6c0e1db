import {
  FarperchError,
  MAX_PREVIEW_BYTES,
  type Params,
  type Result,
  spellingsOf,
} from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import { keepPerPeer } from '../server/perPeer'
import type { Roots } from '../system/roots'
import { cacheLatestFolder } from './folderCache'
import { createMatchCollector, MAX_MATCHES_PER_FILE } from './matchCollector'
import { type Ripgrep, SEARCH_TIMEOUT_MS } from './ripgrep'
import { findSearchScope } from './searchScope'

const SEARCH_ARGS = [
  '--fixed-strings',
  '--ignore-case',
  '--with-filename',
  '--line-number',
  '--context=1',
  '--no-context-separator',
  // Line buffering keeps the matches found so far when a search times out.
  '--line-buffered',
  // A larger file could not be opened at its match.
  `--max-filesize=${MAX_PREVIEW_BYTES}`,
  // One more than is kept, to learn whether there are more.
  `--max-count=${MAX_MATCHES_PER_FILE + 1}`,
]

/** Each connection runs one search at a time: a new one cancels the previous one. */
export function createTextSearch(roots: Roots, ripgrep: Ripgrep) {
  const searchesOf = keepPerPeer(() => ({ latest: new AbortController() }))
  const readScope = cacheLatestFolder((folder) => findSearchScope(ripgrep, folder))

  function replaceLatest(peer: Peer): AbortSignal {
    const searches = searchesOf(peer)
    searches.latest.abort()
    searches.latest = new AbortController()
    return searches.latest.signal
  }

  async function collectMatches(
    folder: string,
    query: string,
    runs: string[][],
    signal: AbortSignal,
  ) {
    const args = [...SEARCH_ARGS, ...spellingsOf(query).map((spelling) => `--regexp=${spelling}`)]
    const matches = createMatchCollector(folder, query)

    for (const targets of runs) {
      if (signal.aborted) break

      for await (const records of ripgrep({ folder, args, targets, separator: '\n', signal })) {
        records.forEach(matches.add)
        if (matches.hasOverflowed()) return matches
      }
    }
    return matches
  }

  return async function searchText(
    { path, query }: Params<'fs.search'>,
    peer: Peer,
  ): Promise<Result<'fs.search'>> {
    const replaced = replaceLatest(peer)
    const folder = await roots.resolve(path)
    if (query.trim() === '') return { files: [] }

    const { runs, inICloudCount } = await readScope(folder)
    const timedOut = AbortSignal.timeout(SEARCH_TIMEOUT_MS)
    const signal = AbortSignal.any([replaced, timedOut, peer.signal])
    const matches = await collectMatches(folder, query, runs, signal)
    if (replaced.aborted) throw new FarperchError('busy', 'A newer search took this one’s place.')

    const found = { files: matches.sortedFiles(), inICloudCount }
    if (matches.hasOverflowed()) return { ...found, cutShortBy: 'count' }

    return timedOut.aborted ? { ...found, cutShortBy: 'time' } : found
  }
}
