import { type ChangedFile, FarperchError, shortCommitId } from '@farperch/protocol'

// These parse git's `-z` output, where a NUL ends each field and no name is quoted.

const MARKS: Record<string, ChangedFile['mark'] | undefined> = {
  A: 'added',
  D: 'deleted',
  R: 'renamed',
}

const NUMSTAT_ENTRY = /(\d+|-)\t(\d+|-)\t(?:\0([^\0]+)\0)?([^\0]+)\0/gy
const INDEX_ENTRY = /(\w) (\d+) \w+ \d\t([^\0]+)\0[^\0]*?ino: (\d+)[^\0]*?size: (\d+).*\n/gy
const RAW_ENTRY = /:(?:\w+ ){4}(?:R\d+\0([^\0]+)|([A-Z]))\0([^\0]+)\0/gy

export interface Head {
  /** Absent on a detached HEAD. */
  branch?: string
  /** Absent before the first commit. */
  id?: string
}

export const describeHead = ({ branch, id = '' }: Head) => branch ?? shortCommitId(id)

export interface IndexEntry {
  name: string
  mode: string
  /** The size and the inode that the file had on disk when git last compared it. */
  size: number
  inode: number
  /** False under `assume-unchanged` or `skip-worktree`, when git does not look at the file. */
  isWatched: boolean
}

/** An untracked or ignored name that ends in `/` is a folder that git did not look into. */
export interface Status {
  head: Head
  changed: string[]
  conflicted: string[]
  untracked: string[]
  ignored: string[]
}

/** Reads `status --porcelain=v2 --branch --no-renames`, and drops the first `depth` folders of each name. */
export function parseStatus(output: string, depth = 0): Status {
  const entries = output.split('\0')
  const listKind = (kind: string, wordsBeforeName: number) =>
    entries
      .filter((entry) => entry.startsWith(kind))
      .map((entry) => entry.split(' ').slice(wordsBeforeName).join(' '))
  const listNames = (kind: string, wordsBeforeName: number) =>
    listKind(kind, wordsBeforeName).map((name) => name.split('/').slice(depth).join('/'))

  const [branch = ''] = listKind('# branch.head ', 2)
  const [id = ''] = listKind('# branch.oid ', 2)

  return {
    head: {
      branch: branch === '(detached)' ? undefined : branch,
      id: id === '(initial)' ? undefined : id,
    },
    changed: listNames('1 ', 8),
    conflicted: listNames('u ', 10),
    untracked: listNames('? ', 1),
    ignored: listNames('! ', 1),
  }
}

/** Parses a plain list, such as that of `--name-only`. */
export function parseList(output: Buffer | string): string[] {
  return output.toString().split('\0').slice(0, -1)
}

/** Reads `ls-files -v --stage --debug`. */
export function parseIndex(output: string): IndexEntry[] {
  const matches = [...output.matchAll(INDEX_ENTRY)]
  // This format is not stable, and a file missed here would be mistaken for a new one.
  if (matches.length !== parseList(output).length) {
    throw new FarperchError('unavailable', 'The bridge can’t read this version of git’s index.')
  }

  return matches.map(([, tag, mode = '', name = '', inode, size]) => ({
    name,
    mode,
    size: Number(size),
    inode: Number(inode),
    isWatched: tag === 'H',
  }))
}

/** Reads `--numstat`. A binary file has no counts. */
export function parseNumstat(output: string): Omit<ChangedFile, 'mark'>[] {
  return Array.from(output.matchAll(NUMSTAT_ENTRY), ([, added, removed, oldPath, path = '']) => ({
    path,
    oldPath,
    counts: added === '-' ? undefined : { added: Number(added), removed: Number(removed) },
  }))
}

/** Parses `--raw` and the `--numstat` that follows it. Counts are keyed by each file's new name. */
export function parseComparison(output: string) {
  const entries = [...output.matchAll(RAW_ENTRY)]
  const rawLength = entries.reduce((length, [entry]) => length + entry.length, 0)
  const counted = parseNumstat(output.slice(rawLength))

  return {
    files: entries.map(([, oldPath, letter = 'R', path = '']): ChangedFile => ({
      mark: MARKS[letter] ?? 'modified',
      path,
      oldPath,
    })),
    counts: new Map(counted.map(({ path, counts }) => [path, counts])),
  }
}
