import { realpath } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'

import { readSmallFile } from '../files/readSmallFile'
import { readEntriesOrNone } from './sourceFolders'

// This reads git's own records (see gitrepository-layout), because starting git for each of a few
// hundred projects would make the list slow.

/** With the reftable format, HEAD names only this placeholder. */
const BRANCH_IN_HEAD = /^ref: refs\/heads\/(?!\.invalid$)(.+)$/

export interface Worktree {
  /** A real path. */
  path: string
  /** Absent on a detached HEAD. */
  branch?: string
}

async function readRecord(path: string): Promise<string | undefined> {
  const bytes = await readSmallFile(path).catch(() => undefined)
  return bytes?.toString().trimEnd()
}

/** In a linked worktree, `.git` is a file that points to the main repository's git folder. */
async function findGitFolder(top: string): Promise<string> {
  const pointer = await readRecord(join(top, '.git'))
  if (!pointer) return join(top, '.git')

  const own = resolve(top, pointer.replace('gitdir: ', ''))
  return resolve(own, (await readRecord(join(own, 'commondir'))) ?? '.')
}

/** Returns undefined for a worktree whose folder was deleted without telling git. */
async function readWorktree(records: string): Promise<Worktree | undefined> {
  const [pointer, head = ''] = await Promise.all([
    readRecord(join(records, 'gitdir')),
    readRecord(join(records, 'HEAD')),
  ])
  const gitFile = pointer && (await realpath(resolve(records, pointer)).catch(() => undefined))

  return gitFile ? { path: dirname(gitFile), branch: BRANCH_IN_HEAD.exec(head)?.[1] } : undefined
}

/** Lists the repository's linked worktrees, including those outside the roots. */
export async function listWorktrees(top: string): Promise<Worktree[]> {
  const folder = join(await findGitFolder(top), 'worktrees')
  const entries = await readEntriesOrNone(folder)
  const worktrees = await Promise.all(entries.map(({ name }) => readWorktree(join(folder, name))))

  return worktrees.filter((worktree) => worktree !== undefined)
}
