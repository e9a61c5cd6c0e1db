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

async function askEmptyTreeId(git: Git): Promise<string> {
  return (await git('hash-object', '-t', 'tree', '--stdin')).toString().trim()
}

/** The folder against the last commit or, before the first one, against nothing. */
export async function compareUncommitted({ git, headId }: Repository): Promise<Comparison> {
  return compareWith(git, ['diff-index'], headId ?? (await askEmptyTreeId(git)))
}
