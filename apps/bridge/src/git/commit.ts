import { copyFile, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { type ChangedFile, FarperchError, type Params } from '@farperch/protocol'

import { findBase } from '../changes/comparison'
import { ignoreExpectedError, inspect, listParents, versionOf } from '../changes/workingFiles'
import { type Checkout, readLine, refuseDuringOperation, refuseOtherBranch } from './checkout'
import { findChosenFiles, namesOf, formatFileNames } from './chosenFiles'
import { openIndex, pickOverlapping } from './gitIndex'
import type { Explanations } from './userGit'

const EXPLANATIONS: Explanations = [
  [
    /^\*\*\* Please tell me who you are/m,
    'Git doesn’t know who you are. Set `user.name` and `user.email` on the Mac.',
  ],
  [
    /^fatal: failed to write commit object/m,
    'Git couldn’t sign the commit. Unlock your signing key on the Mac.',
  ],
  [
    /^(nothing|no changes) (added )?to commit/m,
    'Git found nothing to commit in these files. Edits inside a submodule are committed in the submodule.',
  ],
]

async function readHeadId({ git }: Checkout): Promise<string | undefined> {
  return (await readLine(git, 'rev-parse', '--revs-only', 'HEAD')) || undefined
}

function refuseConflicts(files: ChangedFile[]): void {
  const names = files.filter(({ mark }) => mark === 'conflicted').map(({ path }) => path)
  if (names.length === 0) return

  throw new FarperchError('rejected', `Resolve the conflicts in ${formatFileNames(names)} first.`)
}

/** A commit cannot hold a file and a folder of one name, so the removal must be included. */
function refuseHalfReplacement(chosen: ChangedFile[], others: ChangedFile[]): void {
  const kept = others.flatMap(({ mark, path, oldPath }) =>
    mark === 'deleted' ? path : (oldPath ?? []),
  )
  const keptFiles = new Set(kept)
  const keptFolders = new Set(kept.flatMap(listParents))

  for (const { path } of chosen.filter(({ mark }) => mark !== 'deleted')) {
    const replaced = keptFolders.has(path)
      ? `${path}/`
      : listParents(path).find((folder) => keptFiles.has(folder))
    if (replaced) {
      throw new FarperchError('conflict', `${path} replaces ${replaced}, so commit them together.`)
    }
  }
}

/**
 * Commits from a copy of the index in which only the chosen files are staged. `git commit --only`
 * would not do, because it adds a file back after `git rm --cached`.
 */
async function commitOnly(checkout: Checkout, base: string, names: Set<string>, message: string) {
  const { userGit, ownGitFolder } = checkout
  const folder = await mkdtemp(join(tmpdir(), 'farperch-commit-'))
  const indexFile = join(folder, 'index')

  try {
    await copyFile(join(ownGitFolder, 'index'), indexFile)
    await openIndex(userGit, indexFile).resetTo(base, (name) => !names.has(name))

    // If an agent has just committed, committing this index would revert its commit.
    if ((await readHeadId(checkout)) !== checkout.headId) {
      throw new FarperchError(
        'conflict',
        'Another commit was just made on the Mac. Look again first.',
      )
    }

    // Other `--cleanup` modes drop a line such as "#12 is fixed" as a comment.
    await userGit(['commit', '--quiet', '--cleanup=whitespace', '--file=-'], {
      input: message,
      indexFile,
      explanations: EXPLANATIONS,
      failure: 'Git or one of its hooks rejected the commit.',
    })
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}

/** Whether the commit has this message and these files as they are staged. */
async function isCommitOf(checkout: Checkout, id: string, names: Set<string>, message: string) {
  const [subject = ''] = message.split('\n')
  const [commit, staged] = await Promise.all([
    checkout.git('cat-file', 'commit', id),
    openIndex(checkout.userGit).listStaged(id),
  ])
  return commit.includes(subject.trim()) && !staged.some(({ name }) => names.has(name))
}

/** A hook may have reformatted or added files, which changed only the copy of the index. */
async function updateIndexFromCommit({ userGit }: Checkout, names: Set<string>): Promise<string> {
  const options = ['-r', '-z', '--root', '--always', '--name-only']
  const listing = await userGit(['diff-tree', ...options, 'HEAD', '--'])
  const [commitId = '', ...committedNames] = listing.toString().split('\0')
  const touched = new Set([...names, ...committedNames])

  await openIndex(userGit).resetTo(commitId, (name) => touched.has(name))
  return commitId
}

/** Returns the new commit's id. On failure, the index is restored. */
async function commitFiles(checkout: Checkout, params: Params<'git.commit'>) {
  refuseDuringOperation(checkout)
  refuseOtherBranch(checkout, params.branch)

  const index = openIndex(checkout.userGit)
  const base = await findBase(checkout.git, checkout.headId)
  const [{ chosen, others, refuseIfEdited }, stagedBefore] = await Promise.all([
    findChosenFiles(checkout, params),
    index.listStaged(base),
  ])
  refuseConflicts([...chosen, ...others])
  refuseHalfReplacement(chosen, others)

  const names = new Set(chosen.flatMap(namesOf))
  const present = new Set(chosen.filter(({ mark }) => mark !== 'deleted').map(({ path }) => path))

  // The real index is staged first, so a crash part-way has only the effect of `git add`.
  try {
    await index.remove([...names].filter((name) => !present.has(name)))
    await index.add([...present])
    refuseIfEdited()
    await commitOnly(checkout, base, names, params.message)
  } catch (error) {
    // Killing a stalled post-commit hook fails the command after the commit was made.
    const headId = (await readHeadId(checkout)) ?? base
    const hasMoved = headId !== base
    if (!hasMoved || !(await isCommitOf(checkout, headId, names, params.message))) {
      await index.resetTo(headId, (name) => names.has(name))
      if (!hasMoved) await index.setEntries(pickOverlapping(stagedBefore, names))
      throw error
    }
  }
  return updateIndexFromCommit(checkout, names)
}

async function isInHistory({ git }: Checkout, commitId: string): Promise<boolean> {
  const missing = ['--max-count=1', commitId, '--not', 'HEAD', '--']
  return (await readLine(git, 'rev-list', ...missing).catch(ignoreExpectedError)) === ''
}

/** Makes commits idempotent: a retried request returns the commit that it already made. */
export function createCommitter() {
  const lastByFolder = new Map<string, { request: string; commitId: string }>()

  /** Without `versions`, the files' current versions decide whether a request is a retry. */
  async function describeRequest(checkout: Checkout, params: Params<'git.commit'>) {
    const { paths, message, versions } = params
    const readVersion = async (path: string) =>
      versionOf(inspect(checkout.folder, await checkout.nameOf(path)))

    return JSON.stringify([paths, message, versions ?? (await Promise.all(paths.map(readVersion)))])
  }

  return async function commitOnce(checkout: Checkout, params: Params<'git.commit'>) {
    const request = await describeRequest(checkout, params)
    const last = lastByFolder.get(checkout.folder)
    const isRepeat = last?.request === request && (await isInHistory(checkout, last.commitId))
    if (isRepeat) return last.commitId

    const commitId = await commitFiles(checkout, params)
    lastByFolder.set(checkout.folder, { request, commitId })
    return commitId
  }
}
