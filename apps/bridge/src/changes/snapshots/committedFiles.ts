import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { toWriteError, makeOwnerOnlyFolder } from '../../storage/ownerOnly'
import { throwOpenError, systemErrorCode } from '../../system/systemError'
import { type IndexEntry, parseIndex } from '../gitOutput'
import type { Repository } from '../repository'
import type { RunGit } from '../safeGit'
import { createBudget, type FileState, findFiles, UNKNOWN } from './fileStates'

/** Names go on git's command line, which holds 1 MB on macOS. */
const NAMES_PER_COMMAND = 500
const SUBMODULE_MODE = '160000'
const FILTERED_NAME = /([^\0]+)\0filter\0([^\0]*)\0/gy

const toInput = (names: string[]) => names.map((name) => `${name}\0`).join('')

/** Reads git's index file. Returns undefined if nothing was ever staged. */
export function readIndex({ ownGitFolder }: Repository): Promise<Buffer | undefined> {
  return readFile(join(ownGitFolder, 'index')).catch((error: unknown) =>
    systemErrorCode(error) === 'ENOENT' ? undefined : throwOpenError(error),
  )
}

async function listEntries(run: RunGit, names: string[]): Promise<IndexEntry[]> {
  const batches: IndexEntry[][] = []
  for (let start = 0; start < names.length; start += NAMES_PER_COMMAND) {
    const batch = names.slice(start, start + NAMES_PER_COMMAND)
    const { stdout } = await run(['ls-files', '-v', '--stage', '--debug', '-z', '--', ...batch])
    batches.push(parseIndex(stdout.toString()))
  }

  // A pathspec also matches a folder's contents.
  const asked = new Set(names)
  return batches.flat().filter(({ name }) => asked.has(name))
}

/**
 * Files with a filter, such as Git LFS, cannot be recreated, because the bridge runs no filters.
 */
async function listFiltered(run: RunGit, names: string[]): Promise<Set<string>> {
  const { stdout } = await run(['check-attr', '--stdin', '-z', 'filter'], { input: toInput(names) })

  const answers = [...stdout.toString().matchAll(FILTERED_NAME)]
  const filtered = answers.filter(([, , value]) => value !== 'unspecified' && value !== 'unset')
  return new Set(filtered.map(([, name = '']) => name))
}

/**
 * Where git converts line endings, the size in the index shows whether the file had LF or CRLF. An
 * entry that git has not yet compared with the disk has a size of 0.
 */
function matchSizeOnDisk(state: FileState, { size }: IndexEntry): FileState {
  if (state.kind !== 'file' || size === 0 || size === state.bytes.length) return state

  const text = state.bytes.toString('latin1')
  const match = ['\n', '\r\n']
    .map((lineEnd) => text.replace(/\r?\n/g, lineEnd))
    .find(({ length }) => length === size)
  return match === undefined ? UNKNOWN : { ...state, bytes: Buffer.from(match, 'latin1') }
}

export type CommittedFile = IndexEntry & { state: FileState }

/** Recreates the files that matched HEAD when `index` was read, as they then were on disk. */
export async function readCommitted(
  repository: Repository,
  index: Buffer | undefined,
  names: string[],
  scratchFolder: string,
): Promise<CommittedFile[]> {
  if (!index || names.length === 0) return []

  const [indexPath, checkout] = [join(scratchFolder, 'index'), join(scratchFolder, 'files')]
  const run: RunGit = (args, options) =>
    repository.run(args, { ...options, env: { GIT_INDEX_FILE: indexPath } })

  makeOwnerOnlyFolder(scratchFolder)
  try {
    await writeFile(indexPath, index).catch((error: unknown) => {
      throw toWriteError(indexPath, error)
    })
    const [entries, filtered] = await Promise.all([
      listEntries(run, names),
      listFiltered(run, names),
    ])

    const hasRoom = createBudget()
    const isWanted = ({ name, mode, size, isWatched }: IndexEntry) =>
      isWatched && mode !== SUBMODULE_MODE && !filtered.has(name) && hasRoom(size)
    const wanted = entries.filter(isWanted).map(({ name }) => name)
    await run(['checkout-index', '--force', '--stdin', '-z', `--prefix=${checkout}/`], {
      input: toInput(wanted),
    })

    const copies = findFiles(join(checkout, repository.prefix), wanted).filter(({ info }) => info)
    const states = new Map(copies.map(({ name, read }) => [name, read()]))
    return entries.map((entry) => ({
      ...entry,
      state: matchSizeOnDisk(states.get(entry.name) ?? UNKNOWN, entry),
    }))
  } finally {
    await rm(scratchFolder, { recursive: true, force: true })
  }
}
