import {
  type CommitDetail,
  FarperchError,
  type Params,
  type Result,
  shorten,
} from '@farperch/protocol'

import { compareCommit } from '../changes/comparison'
import type { Repository } from '../changes/repository'
import { toChangeList } from '../changes/status'

const MAX_UNPUSHED = 50
const PAGE_SIZE = 50
export const MAX_SUBJECT_LENGTH = 300
const MAX_BODY_LENGTH = 10_000

const LOG = [
  'log',
  '-z',
  '--format=%H%n%ct%n%an%n%s%n%b',
  '--encoding=UTF-8',
  // Checking a signature runs the config's `gpg.program`.
  '--no-show-signature',
  // Before the first commit there is no HEAD.
  '--ignore-missing',
]

/** If the project is a subfolder of its repository, only commits that touch it are read. */
async function readLog({ git, prefix }: Repository, maxCount: number, revisions: string[]) {
  // A pathspec also hides most merges and empty commits, so it is used only for a subfolder.
  const scope = prefix === '' ? [] : ['.']
  const output = await git(...LOG, `--max-count=${maxCount}`, ...revisions, '--', ...scope)
  const entries = output.toString().split('\0').slice(0, -1)

  return entries.map((entry) => {
    const [id = '', seconds, author = '', subject = '', ...body] = entry.split('\n')
    const committedAt = Number(seconds) * 1000
    return {
      commit: { id, author, committedAt, subject: shorten(subject, MAX_SUBJECT_LENGTH) },
      body: shorten(body.join('\n').trim(), MAX_BODY_LENGTH),
    }
  })
}

/** The commits on this branch that no remote is known to have. */
export async function listUnpushed(repository: Repository) {
  const log = await readLog(repository, MAX_UNPUSHED + 1, ['HEAD', '--not', '--remotes'])

  return {
    unpushed: log.slice(0, MAX_UNPUSHED).map(({ commit }) => commit),
    hasMoreUnpushed: log.length > MAX_UNPUSHED,
  }
}

export async function readHistory(
  repository: Repository,
  { headId = repository.headId, offset = 0 }: Params<'git.log'>,
): Promise<Result<'git.log'>> {
  const log = headId ? await readLog(repository, PAGE_SIZE + 1, [`--skip=${offset}`, headId]) : []
  const commits = log.slice(0, PAGE_SIZE).map(({ commit }) => commit)

  return { commits, headId, hasMore: log.length > PAGE_SIZE }
}

export async function readCommit(repository: Repository, id: string): Promise<CommitDetail> {
  const [entry] = await readLog(repository, 1, [id])
  if (entry?.commit.id !== id) {
    throw new FarperchError('not_found', 'That commit isn’t in this project’s history.')
  }

  const { files, counts } = await compareCommit(repository.git, id).listFiles()
  const list = toChangeList(
    files.map((file) => ({ ...file, counts: counts?.get(file.path) })),
    counts === undefined,
  )

  return { ...entry.commit, body: entry.body, ...list, files: list.files.map(repository.locate) }
}
