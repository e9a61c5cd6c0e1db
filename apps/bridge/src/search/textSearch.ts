import { FarperchError, type Params, type Result } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import type { Roots } from '../system/roots'
import { spellingsOf } from './excerpts'
import { createMatchCollector, MAX_MATCHES_PER_FILE } from './matchCollector'
import { type Ripgrep, SEARCH_TIMEOUT_MS } from './ripgrep'

const SEARCH_ARGS = [
  '--fixed-strings',
  '--ignore-case',
  '--line-number',
  '--context=1',
  '--no-context-separator',
  // So that a search which runs out of time has given up all that it found.
  '--line-buffered',
  // A larger file could not be opened at its match.
  '--max-filesize=512K',
  // One more than is kept, to learn whether there are more.
  `--max-count=${MAX_MATCHES_PER_FILE + 1}`,
]

/** Each phone has one search at a time: a newer one ends the one before. */
export function createTextSearch(roots: Roots, ripgrep: Ripgrep) {
  const latestByPeer = new WeakMap<Peer, AbortController>()

  function replaceLatest(peer: Peer): AbortSignal {
    const controller = new AbortController()
    latestByPeer.get(peer)?.abort()
    latestByPeer.set(peer, controller)
    return controller.signal
  }

  return async function searchText(
    { path, query }: Params<'fs.search'>,
    peer: Peer,
  ): Promise<Result<'fs.search'>> {
    const replaced = replaceLatest(peer)
    const folder = await roots.resolve(path)
    if (query === '') return { files: [] }

    const timedOut = AbortSignal.timeout(SEARCH_TIMEOUT_MS)
    const signal = AbortSignal.any([replaced, timedOut, peer.signal])
    const args = [...SEARCH_ARGS, ...spellingsOf(query).map((spelling) => `--regexp=${spelling}`)]
    const matches = createMatchCollector(folder, query)

    for await (const records of ripgrep({ folder, args, separator: '\n', signal })) {
      records.forEach(matches.add)
      if (matches.hasOverflowed()) return { files: matches.sortedFiles(), cutShortBy: 'count' }
    }
    if (replaced.aborted) throw new FarperchError('busy', 'A newer search took this one’s place.')

    return { files: matches.sortedFiles(), cutShortBy: timedOut.aborted ? 'time' : undefined }
  }
}
