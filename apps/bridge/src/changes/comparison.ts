import { parseComparison, parseList } from './gitOutput'
import type { Repository } from './repository'
import { type Git, SKIP_INSIDE_SUBMODULES } from './safeGit'
import { ignoreExpectedError } from './workingFiles'

// Comparisons use only git's plumbing. `git diff` would run the config's diff and textconv
// programs, and it rewrites the index even when told to take no locks.

/** Changed files beyond this many are counted but not listed. */
export const MAX_LISTED_FILES = 1000

const OPTIONS = ['--relative', '--find-renames', SKIP_INSIDE_SUBMODULES]
const AGAINST_FIRST_PARENT = ['-r', '--root', '--no-commit-id', '--diff-merges=first-parent']

type Comparison = ReturnType<typeof compareWith>

function compareWith(git: Git, command: string[], base: string) {
  const compare = async (formats: string[], names = ['.']) =>
    (await git(...command, ...OPTIONS, ...formats, '-z', base, '--', ...names)).toString()

  /** `--numstat` fails outright on a pipe or an unreadable file, so this retries without counts. */
  async function listFiles() {
    const output = await compare(['--raw', '--numstat']).catch(ignoreExpectedError)
    if (output !== undefined) return parseComparison(output)

    return { files: parseComparison(await compare(['--raw'])).files, counts: undefined }
  }

  return { listFiles, readPatch: (names: string[]) => compare(['--patch'], names) }
}

export function compareCommit(git: Git, commitId: string): Comparison {
  return compareWith(git, ['diff-tree', ...AGAINST_FIRST_PARENT], commitId)
}

/** Returns the commit's id, or the empty tree's before the first commit. */
export async function findBase(git: Git, commitId?: string): Promise<string> {
  return commitId ?? (await git('hash-object', '-t', 'tree', '--stdin')).toString().trim()
}

/** Compares the folder's tracked files with a commit, HEAD by default. */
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
