import { parseComparison, parseList } from './gitOutput'
import type { Repository } from './repository'
import { type Git, SKIP_INSIDE_SUBMODULES } from './safeGit'
import { ignoreRefusal } from './workingFiles'

// Only git's plumbing compares here. `git diff` would run the config's diff and text conversion
// programs, and it rewrites the index even when it is told to take no locks.

/** More changed files than this are counted, and not listed. */
export const MAX_LISTED_FILES = 1000

const OPTIONS = ['--relative', '--find-renames', SKIP_INSIDE_SUBMODULES]
const AGAINST_FIRST_PARENT = ['-r', '--root', '--no-commit-id', '--diff-merges=first-parent']

type Comparison = ReturnType<typeof compareWith>

function compareWith(git: Git, command: string[], base: string) {
  const compare = async (formats: string[], names = ['.']) =>
    (await git(...command, ...OPTIONS, ...formats, '-z', base, '--', ...names)).toString()

  /** Git counts all or nothing: it stops at a pipe, or at a file that it may not read. */
  async function listFiles() {
    const output = await compare(['--raw', '--numstat']).catch(ignoreRefusal)
    if (output !== undefined) return parseComparison(output)

    return { files: parseComparison(await compare(['--raw'])).files, counts: undefined }
  }

  return { listFiles, readPatch: (names: string[]) => compare(['--patch'], names) }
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
