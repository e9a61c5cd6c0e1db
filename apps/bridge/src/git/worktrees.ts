import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { rmdir } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'

import { FarperchError, hasCode, type WorktreeContents } from '@farperch/protocol'

import { parseList } from '../changes/gitOutput'
import type { Repository } from '../changes/repository'
import { SKIP_INSIDE_SUBMODULES } from '../changes/safeGit'
import { inspect, versionOf } from '../changes/workingFiles'
import { listWorktrees } from '../projects/listWorktrees'
import { isWithin, type Roots } from '../system/roots'
import { checkBranchName, NEW_BRANCH_EXPLANATIONS } from './branches'
import { type Checkout, refuseDuringOperation, refuseToStrandCommits } from './checkout'

const MAX_LISTED_NAMES = 100
const FOLDER_SUFFIX = '.worktrees'

/** `ls-files -v` marks `--assume-unchanged` in lower case, and `--skip-worktree` with S. */
const ASSUMED_UNCHANGED_ENTRY = /(?:^|\0)[a-zS] [^\t]+\t([^\0]+)/g
const REPOSITORY_ENTRY = /(?:^|\0). 160000 [^\t]+\t([^\0]+)/g

/** Returns `Tides.worktrees` next to `Tides`, even when called from one of its worktrees. */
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

/** Creates a worktree on a new branch from HEAD, and returns the project's path in it. */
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
  }).catch((error: unknown) => {
    // A post-checkout hook often fails for lack of installed packages, but the worktree exists.
    if (!existsSync(join(path, '.git'))) throw error
  })
  return roots.resolve(join(path, prefix))
}

/** Lists tracked files whose changes `git status` does not report. */
async function listUnwatched({ git, top }: Repository): Promise<string[]> {
  const index = (await git('-C', top, 'ls-files', '-v', '--stage', '-z')).toString()
  const findNames = (entry: RegExp) => Array.from(index.matchAll(entry), ([, name = '']) => name)

  return [
    ...findNames(ASSUMED_UNCHANGED_ENTRY).filter((name) => inspect(top, name)),
    ...findNames(REPOSITORY_ENTRY).filter((name) => inspect(top, join(name, '.git'))),
  ]
}

/** Lists the uncommitted and ignored files of the whole worktree, not only of the project. */
export async function readWorktreeContents(repository: Repository): Promise<WorktreeContents> {
  const everything = ['--untracked-files=all', '--ignored=matching', SKIP_INSIDE_SUBMODULES]
  const [status, unwatched] = await Promise.all([
    repository.git('status', '--porcelain', '-z', '--no-renames', ...everything),
    listUnwatched(repository),
  ])
  const uncommitted = new Set(unwatched)
  const ignored = new Set<string>()

  for (const entry of parseList(status)) {
    const group = entry.startsWith('!!') ? ignored : uncommitted
    group.add(entry.slice('XY '.length))
  }

  const hash = createHash('sha256').update(status)
  for (const name of [...uncommitted, ...ignored]) {
    hash.update(versionOf(inspect(repository.top, name)))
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

/** Throws if removing the worktree would lose work that the file list does not show. */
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
  // `rmdir` fails while the folder holds other worktrees, which is intended.
  if (dirname(top).endsWith(FOLDER_SUFFIX)) await rmdir(dirname(top)).catch(() => undefined)
}
