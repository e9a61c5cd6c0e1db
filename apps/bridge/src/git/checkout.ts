import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { type BranchState, FarperchError } from '@farperch/protocol'

import type { Repository } from '../changes/repository'
import type { Git } from '../changes/safeGit'
import type { UserGit } from './userGit'

/** The file or folder in `.git` that shows each operation is in progress. */
const OPERATION_MARKERS = [
  ['rebase-merge', 'rebase'],
  ['rebase-apply', 'rebase'],
  ['MERGE_HEAD', 'merge'],
  ['CHERRY_PICK_HEAD', 'cherry-pick'],
  ['REVERT_HEAD', 'revert'],
] as const

/** What one worktree has checked out. */
export interface Head {
  /** Absent on a detached HEAD. */
  branch?: string
  operation?: BranchState['operation']
}

/** A repository that is about to be changed. */
export interface Checkout extends Repository, Head {
  /** Runs in the repository's root, so file names are relative to that. */
  userGit: UserGit
}

export async function readLine(git: Git, ...args: string[]): Promise<string> {
  return (await git(...args)).toString().replace(/\n$/, '')
}

export async function readHead({ git, ownGitFolder }: Repository): Promise<Head> {
  const branch = await readLine(git, 'branch', '--show-current')
  const marker = OPERATION_MARKERS.find(([name]) => existsSync(join(ownGitFolder, name)))

  return { branch: branch || undefined, operation: marker?.[1] }
}

export function refuseDuringOperation({ operation }: Head): void {
  if (!operation) return

  throw new FarperchError('rejected', `A ${operation} is in progress. Finish or abort it first.`)
}

export function refuseOtherBranch({ branch }: Head, shownBranch?: string): void {
  if (shownBranch === undefined || shownBranch === branch) return

  throw new FarperchError(
    'conflict',
    `The Mac is no longer on ${shownBranch}. Nothing was changed.`,
  )
}

/** Commits on a detached HEAD are lost when it moves, unless a ref contains them. */
export async function refuseToStrandCommits({ git, branch }: Checkout): Promise<void> {
  if (branch) return

  const unheld = ['HEAD', '--not', '--branches', '--remotes', '--tags', '--']
  if ((await readLine(git, 'rev-list', '--max-count=1', ...unheld)) === '') return

  throw new FarperchError(
    'conflict',
    'The latest commits here are on no branch, and would be lost. Create a branch first.',
  )
}
