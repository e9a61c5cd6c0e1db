import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { rmdir } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'

import { FarperchError, hasCode, type WorktreeContents } from '@farperch/protocol'

import type { Repository } from '../changes/repository'
import { inspect, versionOf } from '../changes/workingFiles'
import { listWorktrees } from '../projects/listWorktrees'
import { isWithin, type Roots } from '../system/roots'
import { checkBranchName, NEW_BRANCH_EXPLANATIONS } from './branches'
import { type Checkout, refuseDuringOperation, refuseToStrandCommits } from './checkout'

const MAX_LISTED_NAMES = 100
const FOLDER_SUFFIX = '.worktrees'

/** `Tides.worktrees`, beside `Tides`, also when asked from one of its worktrees. */
function findWorktreesFolder({ gitFolder }: Repository): string {
  // A submodule's git folder is inside its parent's `.git`, and a bare repository has no `.git`.
  const [mainFolder = gitFolder] = `${gitFolder}/`.split('/.git/')
  return mainFolder.replace(/(\.git)?\/$/, '') + FOLDER_SUFFIX
}

async function refuseUnshared(roots: Roots, folder: string): Promise<void> {
  await roots.resolve(folder).catch((error: unknown) => {
    if (hasCode(error, 'not_found')) return
    if (!hasCode(error, 'forbidden')) throw error

    throw new FarperchError(
      'forbidden',
      `A worktree goes beside its repository, so the bridge must share ${dirname(folder)}. Add it with \`--root\`.`,
    )
  })
}

function findFreePath(folder: string, branch: string): string {
  const wanted = join(folder, branch.replaceAll('/', '-'))
  let path = wanted
  for (let count = 2; existsSync(path); count += 1) path = `${wanted}-${count}`
  return path
}

/** Checks a new branch out from HEAD in a folder of its own, and gives the project's path there. */
export async function addWorktree(checkout: Checkout, roots: Roots, branch: string) {
  const { git, userGit, headId, prefix } = checkout
  await checkBranchName(checkout, branch)

  const isCommitted = headId && (prefix === '' || (await git('ls-tree', headId)).length > 0)
  if (!isCommitted) {
    throw new FarperchError(
      'conflict',
      'A new branch starts from a commit, and this project has none yet.',
    )
  }

  const folder = findWorktreesFolder(checkout)
  await refuseUnshared(roots, folder)

  const path = findFreePath(folder, branch)
  await userGit(['worktree', 'add', '--no-track', '-b', branch, '--', path, headId], {
    explanations: NEW_BRANCH_EXPLANATIONS,
  })
  return roots.resolve(join(path, prefix))
}

/** Everything in the worktree that no commit holds, whichever project in it was named. */
export async function readWorktreeContents({ git, top }: Repository): Promise<WorktreeContents> {
  const everything = ['--untracked-files=all', '--ignored=matching', '--ignore-submodules=dirty']
  const output = await git('status', '--porcelain', '-z', '--no-renames', ...everything)
  const entries = output.toString().split('\0').slice(0, -1)
  const hash = createHash('sha256').update(output)
  const uncommitted = new Set<string>()
  const ignored = new Set<string>()

  for (const entry of entries) {
    const name = entry.slice('XY '.length)
    const group = entry.startsWith('!!') ? ignored : uncommitted
    group.add(name)
    hash.update(versionOf(inspect(top, name)))
  }

  const summarise = (names: Set<string>) => ({
    names: [...names].slice(0, MAX_LISTED_NAMES),
    count: names.size,
  })
  return {
    uncommitted: summarise(uncommitted),
    ignored: summarise(ignored),
    version: hash.digest('hex'),
  }
}

/** Work that the list of files does not show would be lost with the worktree. */
async function refuseHiddenWork(checkout: Checkout): Promise<void> {
  const { top, ownGitFolder } = checkout
  refuseDuringOperation(checkout)
  await refuseToStrandCommits(checkout)

  if (existsSync(join(ownGitFolder, 'modules'))) {
    throw new FarperchError(
      'conflict',
      'This worktree has submodules, which may hold commits of their own. Remove it at the Mac.',
    )
  }

  const inner = (await listWorktrees(top)).find(({ path }) => isWithin(top, dirname(path)))
  if (inner) {
    throw new FarperchError(
      'conflict',
      `The worktree ${basename(inner.path)} lies inside this one. Remove it first.`,
    )
  }
}

/** Deletes the worktree's folder, if it still holds what the user saw. Its branch stays. */
export async function removeWorktree(checkout: Checkout, shownVersion: string): Promise<void> {
  const { userGit, top, gitFolder, ownGitFolder } = checkout
  if (ownGitFolder === gitFolder) {
    throw new FarperchError(
      'bad_request',
      'This is the repository itself, not one of its worktrees.',
    )
  }

  await refuseHiddenWork(checkout)
  if ((await readWorktreeContents(checkout)).version !== shownVersion) {
    throw new FarperchError(
      'conflict',
      'The worktree’s files have changed since you saw them. Look again first.',
    )
  }

  await userGit(['worktree', 'remove', '--force', '--', top], {
    explanations: [
      [/locked working tree/, 'This worktree is locked, so another tool may be using it.'],
    ],
  })
  // This fails, as it should, while the folder holds other worktrees.
  if (dirname(top).endsWith(FOLDER_SUFFIX)) await rmdir(dirname(top)).catch(() => undefined)
}
