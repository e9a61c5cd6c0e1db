import { parseList } from './gitOutput'
import type { Repository } from './repository'
import { type Git, SKIP_INSIDE_SUBMODULES } from './safeGit'

// Only git's plumbing compares here. `git diff` would run the config's diff and text conversion
// programs, and it rewrites the index even when it is told to take no locks.

/** More changed files than this are counted, and not listed. */
export const MAX_LISTED_FILES = 1000

const OPTIONS = ['--relative', '--find-renames', SKIP_INSIDE_SUBMODULES]
const AGAINST_FIRST_PARENT = ['-r', '--root', '--no-commit-id', '--diff-merges=first-parent']

/** Gives the differences in a format such as `--numstat`, for the named files or the whole project. */
type Comparison = (format: string, names?: string[]) => Promise<string>

function compareWith(git: Git, command: string[], base: string): Comparison {
  return async (format, names = ['.']) =>
    (await git(...command, ...OPTIONS, format, '-z', base, '--', ...names)).toString()
}

export function compareCommit(git: Git, commitId: string): Comparison {
  return compareWith(git, ['diff-tree', ...AGAINST_FIRST_PARENT], commitId)
}

/** The commit or, before the first one, the empty tree. */
export async function findBase(git: Git, commitId?: string): Promise<string> {
  return commitId ?? (await git('hash-object', '-t', 'tree', '--stdin')).toString().trim()
}

/** The tracked files in the folder against a commit: by default, the last. */
export async function compareFolder(
  { git, headId }: Repository,
  baseId = headId,
): Promise<Comparison> {
  return compareWith(git, ['diff-index'], await findBase(git, baseId))
}

/** The names that differ between two commits. */
export async function listNamesBetween(git: Git, fromId?: string, toId?: string) {
  if (fromId === toId) return []

  const ends = await Promise.all([findBase(git, fromId), findBase(git, toId)])
  return parseList(await git('diff-tree', '-r', '--relative', '--name-only', '-z', ...ends))
}
