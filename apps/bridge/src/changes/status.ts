import { relative } from 'node:path'

import { type ChangedFile, FarperchError, type RepositoryStatus } from '@farperch/protocol'

import { listUnpushed } from './commits'
import { compareUncommitted, MAX_LISTED_FILES } from './comparison'
import { splitLines } from './diffs'
import { parseCounts, parseStatus, type Status } from './gitOutput'
import type { Repository } from './repository'
import { SKIP_INSIDE_SUBMODULES } from './safeGit'

/** Git does not count an untracked file's lines, so each count costs a read. */
const MAX_COUNTED_NEW_FILES = 200

const STATUS = [
  'status',
  '--porcelain=v2',
  '-z',
  '--branch',
  '--no-ahead-behind',
  '--find-renames',
  '--untracked-files=all',
  SKIP_INSIDE_SUBMODULES,
]

async function listUncommitted({ git, prefix }: Repository): Promise<Status> {
  const status = parseStatus((await git(...STATUS, '--', '.')).toString())

  // Unlike a comparison, a status names files from the repository's top.
  const toName = (path: string) => relative(`/${prefix}`, `/${path}`)
  const tracked = status.tracked.map(({ mark, path, oldPath }) => ({
    mark,
    path: toName(path),
    oldPath: oldPath && toName(oldPath),
  }))

  // After `git rm --cached`, git lists a file as both deleted and untracked.
  const trackedNames = new Set(tracked.map(({ path }) => path))
  const untracked = status.untracked.map(toName).filter((name) => !trackedNames.has(name))
  return { branch: status.branch, tracked, untracked }
}

async function countNewFile(
  { readText }: Repository,
  name: string,
): Promise<ChangedFile['counts']> {
  try {
    return { added: splitLines(await readText(name)).length, removed: 0 }
  } catch (error) {
    // The file is still listed, and opening it says what is wrong.
    if (error instanceof FarperchError) return undefined

    throw error
  }
}

export async function readStatus(repository: Repository): Promise<RepositoryStatus> {
  const compare = await compareUncommitted(repository)
  const [{ branch, tracked, untracked }, counts, commits] = await Promise.all([
    listUncommitted(repository),
    compare('--numstat').then(parseCounts),
    listUnpushed(repository),
  ])

  for (const name of untracked.slice(0, MAX_COUNTED_NEW_FILES))
    counts.set(name, await countNewFile(repository, name))

  const files = [...tracked, ...untracked.map((path): ChangedFile => ({ mark: 'added', path }))]
  const listed = files.slice(0, MAX_LISTED_FILES)

  return {
    branch,
    files: listed.map((file) => repository.locate({ ...file, counts: counts.get(file.path) })),
    omittedFiles: files.length - listed.length,
    ...commits,
  }
}
