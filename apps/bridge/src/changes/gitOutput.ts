import { type ChangedFile, shortCommitId } from '@farperch/protocol'

// All of this reads git's `-z` output, where a NUL ends each field and no name is quoted.

const MARKS: Record<string, ChangedFile['mark'] | undefined> = {
  A: 'added',
  D: 'deleted',
  R: 'renamed',
}

const NUMSTAT_ENTRY = /(\d+|-)\t(\d+|-)\t(?:\0([^\0]+)\0)?([^\0]+)\0/gy
const NAME_STATUS_ENTRY = /(?:R\d+\0([^\0]+)|([A-Z]))\0([^\0]+)\0/gy

/** An untracked or ignored name that ends in `/` is a folder that git did not look into. */
export interface Status {
  /** A detached HEAD goes by its short id. */
  branch: string
  headId?: string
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

  const [head = ''] = listKind('# branch.head ', 2)
  const [id = ''] = listKind('# branch.oid ', 2)

  return {
    branch: head === '(detached)' ? shortCommitId(id) : head,
    headId: id === '(initial)' ? undefined : id,
    changed: listNames('1 ', 8),
    conflicted: listNames('u ', 10),
    untracked: listNames('? ', 1),
    ignored: listNames('! ', 1),
  }
}

/** Reads a plain list, such as `--name-only` gives. */
export function parseList(output: Buffer | string): string[] {
  return output.toString().split('\0').slice(0, -1)
}

/** Reads `--numstat`. A binary file has no counts. */
export function parseNumstat(output: string): Omit<ChangedFile, 'mark'>[] {
  return Array.from(output.matchAll(NUMSTAT_ENTRY), ([, added, removed, oldPath, path = '']) => ({
    path,
    oldPath,
    counts: added === '-' ? undefined : { added: Number(added), removed: Number(removed) },
  }))
}

/** Reads `--numstat`, by each file's new name. */
export function parseCounts(output: string): Map<string, ChangedFile['counts']> {
  return new Map(parseNumstat(output).map(({ path, counts }) => [path, counts]))
}

/** Reads `--name-status`. */
export function parseNames(output: string): ChangedFile[] {
  return Array.from(output.matchAll(NAME_STATUS_ENTRY), ([, oldPath, letter = 'R', path = '']) => ({
    mark: MARKS[letter] ?? 'modified',
    path,
    oldPath,
  }))
}
