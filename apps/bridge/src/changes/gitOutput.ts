import { type ChangedFile, shortCommitId } from '@farperch/protocol'

// All of this reads git's `-z` output, where a NUL ends each field and no name is quoted.

/** By the first word of a `status --porcelain=v2` entry: changed, renamed, unmerged or untracked. */
const WORDS_BEFORE_NAME: Record<string, number | undefined> = { 1: 8, 2: 9, u: 10, '?': 1 }

const NUMSTAT_ENTRY = /(\d+|-)\t(\d+|-)\t(?:\0[^\0]+\0)?([^\0]+)\0/gy
const NAME_STATUS_ENTRY = /(?:R\d+\0([^\0]+)|([A-Z]))\0([^\0]+)\0/gy

export interface Status {
  branch: string
  tracked: ChangedFile[]
  untracked: string[]
}

/** `letters` say what happened in the index and in the folder. Only their sum matters here. */
function sumUp(letters: string, path: string, oldPath?: string): ChangedFile[] {
  if (letters === 'AD') return []
  if (letters.includes('D')) return [{ mark: 'deleted', path: oldPath ?? path }]
  if (oldPath) return [{ mark: 'renamed', path, oldPath }]

  return [{ mark: letters.includes('A') ? 'added' : 'modified', path }]
}

/** Reads `status --porcelain=v2 --branch`. */
export function parseStatus(output: string): Status {
  const fields = output.split('\0').values()
  const headers = new Map<string, string | undefined>()
  const tracked: ChangedFile[] = []
  const untracked: string[] = []

  for (const field of fields) {
    const words = field.split(' ')
    const [kind = '', detail = ''] = words
    const path = words.slice(WORDS_BEFORE_NAME[kind]).join(' ')

    if (kind === '#') headers.set(detail, words[2])
    if (kind === '1') tracked.push(...sumUp(detail, path))
    if (kind === '2') tracked.push(...sumUp(detail, path, fields.next().value))
    if (kind === 'u') tracked.push({ mark: 'conflicted', path })
    if (kind === '?') untracked.push(path)
  }

  const head = headers.get('branch.head') ?? ''
  const branch = head === '(detached)' ? shortCommitId(headers.get('branch.oid') ?? '') : head
  return { branch, tracked, untracked }
}

/** Reads `--numstat`, by each file's new name. A binary file has no counts. */
export function parseCounts(output: string): Map<string, ChangedFile['counts']> {
  return new Map(
    Array.from(output.matchAll(NUMSTAT_ENTRY), ([, added, removed, name = '']) => [
      name,
      added === '-' ? undefined : { added: Number(added), removed: Number(removed) },
    ]),
  )
}

/** Reads `--name-status`. */
export function parseNames(output: string): ChangedFile[] {
  return [...output.matchAll(NAME_STATUS_ENTRY)].flatMap(([, oldName, letter = 'R', name = '']) =>
    sumUp(letter, name, oldName),
  )
}
