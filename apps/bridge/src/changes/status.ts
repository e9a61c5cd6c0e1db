import { relative } from 'node:path'

import { type ChangedFile, FarperchError, type RepositoryStatus } from '@farperch/protocol'

import { listUnpushed } from '../git/history'
import { compareUncommitted, MAX_LISTED_FILES } from './comparison'
import { parseCounts, parseStatus, type Status } from './gitOutput'
import { splitLines } from './lines'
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

/** A file that cannot be counted is still listed, and opening it says what is wrong. */
function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof FarperchError)) throw error
}

/** Git counts all or nothing: it stops at a pipe, or at a file that it may not read. */
async function countTracked(repository: Repository) {
  const compare = await compareUncommitted(repository)
  return parseCounts((await compare('--numstat').catch(ignoreRefusal)) ?? '')
}

export async function readStatus(repository: Repository): Promise<RepositoryStatus> {
  const [{ branch, tracked, untracked }, counts, commits] = await Promise.all([
    listUncommitted(repository),
    countTracked(repository),
    listUnpushed(repository),
  ])

  for (const name of untracked.slice(0, MAX_COUNTED_NEW_FILES)) {
    const text = await repository.readText(name).catch(ignoreRefusal)
    if (text !== undefined) counts.set(name, { added: splitLines(text).length, removed: 0 })
  }

  const files = [...tracked, ...untracked.map((path): ChangedFile => ({ mark: 'added', path }))]
  const listed = files.slice(0, MAX_LISTED_FILES)

  return {
    branch,
    files: listed.map((file) => repository.locate({ ...file, counts: counts.get(file.path) })),
    omittedFiles: files.length - listed.length,
    ...commits,
  }
}
