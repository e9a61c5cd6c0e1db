import { basename, join } from 'node:path'

import type { NameMatch, Params } from '@farperch/protocol'
import fuzzysort from 'fuzzysort'

import type { Roots } from '../system/roots'
import { cacheLatestFolder } from './folderCache'
import { listFiles } from './listFiles'
import type { Ripgrep } from './ripgrep'

const MAX_NAMES = 50

async function indexNames(ripgrep: Ripgrep, folder: string) {
  const relativePaths = await listFiles(ripgrep, folder)

  // Names are matched in NFC, but returned as they are on disk.
  const snapshot = fuzzysort.snapshot(relativePaths, {
    keys: [(path) => basename(path).normalize('NFC'), (path) => path.normalize('NFC')],
  })
  return { relativePaths, snapshot }
}

type NameIndex = Awaited<ReturnType<typeof indexNames>>

/** For an empty query, suggests the shortest paths, which are the shallowest files. */
function suggest(folder: string, { relativePaths }: NameIndex): NameMatch[] {
  return relativePaths
    .filter((relativePath) => !relativePath.startsWith('.'))
    .sort((one, other) => one.length - other.length)
    .slice(0, MAX_NAMES)
    .map((relativePath) => ({ path: join(folder, relativePath), indexes: [] }))
}

/** Prefers a match within the file's name to one across the whole path. */
function findMatchedIndexes(query: string, path: string): number[] {
  const nameStart = path.lastIndexOf('/') + 1
  const inName = fuzzysort.single(query, path.slice(nameStart))
  if (inName) return inName.indexes.map((index) => nameStart + index)

  return [...(fuzzysort.single(query, path)?.indexes ?? [])]
}

function rank(folder: string, { snapshot }: NameIndex, query: string): NameMatch[] {
  return fuzzysort.go(query, snapshot, { limit: MAX_NAMES, threshold: 0 }).map(({ obj: path }) => ({
    path: join(folder, path),
    indexes: findMatchedIndexes(query, path.normalize('NFC')),
  }))
}

export function createNameSearch(roots: Roots, ripgrep: Ripgrep) {
  const readIndex = cacheLatestFolder((folder) => indexNames(ripgrep, folder))

  return async function findNames({ path, query, relist }: Params<'fs.find'>) {
    const folder = await roots.resolve(path)
    const index = await readIndex(folder, { isStale: relist })
    return query === '' ? suggest(folder, index) : rank(folder, index, query.normalize('NFC'))
  }
}
