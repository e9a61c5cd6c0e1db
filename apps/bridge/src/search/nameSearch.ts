import { basename, join } from 'node:path'

import { FarperchError, type NameMatch, type Params } from '@farperch/protocol'
import fuzzysort from 'fuzzysort'

import type { Roots } from '../system/roots'
import { type Ripgrep, SEARCH_TIMEOUT_MS } from './ripgrep'

const MAX_NAMES = 50
/** Long enough to type a name, and short enough that a new file soon shows. */
const LIST_LIFETIME_MS = 10_000

async function listFiles(ripgrep: Ripgrep, folder: string) {
  const signal = AbortSignal.timeout(SEARCH_TIMEOUT_MS)
  const relativePaths: string[] = []

  for await (const paths of ripgrep({ folder, args: ['--files'], separator: '\0', signal })) {
    for (const path of paths) relativePaths.push(path.slice('./'.length))
  }
  if (signal.aborted) {
    throw new FarperchError('unavailable', 'Listing this project’s files took too long.')
  }

  // Names are compared with their accents composed, and opened as the disk spells them.
  const snapshot = fuzzysort.snapshot(relativePaths, {
    keys: [(path) => basename(path).normalize('NFC'), (path) => path.normalize('NFC')],
  })
  return { relativePaths, snapshot }
}

type FileList = Awaited<ReturnType<typeof listFiles>>

/** What to offer before anything is typed: the shortest paths, which are those near the top. */
function suggest(folder: string, { relativePaths }: FileList): NameMatch[] {
  return relativePaths
    .filter((relativePath) => !relativePath.startsWith('.'))
    .sort((one, other) => one.length - other.length)
    .slice(0, MAX_NAMES)
    .map((relativePath) => ({ path: join(folder, relativePath), indexes: [] }))
}

/** In the name if all of the query is there, and otherwise anywhere in the path. */
function findMatchedIndexes(query: string, path: string): number[] {
  const nameStart = path.lastIndexOf('/') + 1
  const inName = fuzzysort.single(query, path.slice(nameStart))
  if (inName) return inName.indexes.map((index) => nameStart + index)

  return [...(fuzzysort.single(query, path)?.indexes ?? [])]
}

function rank(folder: string, { snapshot }: FileList, query: string): NameMatch[] {
  return fuzzysort.go(query, snapshot, { limit: MAX_NAMES, threshold: 0 }).map(({ obj: path }) => ({
    path: join(folder, path),
    indexes: findMatchedIndexes(query, path.normalize('NFC')),
  }))
}

export function createNameSearch(roots: Roots, ripgrep: Ripgrep) {
  let latest: { folder: string; list: Promise<FileList>; expiresAt: number } | undefined

  function listOrReuse(folder: string, relist: boolean): Promise<FileList> {
    if (!relist && latest?.folder === folder && Date.now() < latest.expiresAt) return latest.list

    const list = listFiles(ripgrep, folder).catch((error: unknown) => {
      latest = undefined
      throw error
    })
    latest = { folder, list, expiresAt: Date.now() + LIST_LIFETIME_MS }
    return list
  }

  return async function findNames({ path, query, relist = false }: Params<'fs.find'>) {
    const folder = await roots.resolve(path)
    const list = await listOrReuse(folder, relist)
    return query === '' ? suggest(folder, list) : rank(folder, list, query.normalize('NFC'))
  }
}
