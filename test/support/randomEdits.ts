import {
  chmodSync,
  lstatSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  readlinkSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs'
import { dirname, join } from 'node:path'

import { fc } from './properties'
import type { makeRepository } from './testRepository'

type Repository = ReturnType<typeof makeRepository>

/** `a` can be a file or a folder, so that one can replace the other. */
const NAMES = ['a', 'a/inner', 'b c', 'Marée/d', 'Marée/e']

const tenLines = (word: string) =>
  Array.from({ length: 10 }, (_, index) => `${word} has a line ${index}\n`).join('')

export const START_FILES = { a: tenLines('a'), 'b c': tenLines('b'), 'Marée/d': tenLines('d') }

function statOf(path: string) {
  try {
    return lstatSync(path)
  } catch {
    return undefined
  }
}

/** Removes whatever is at the path, or in the way of it. */
function clear(path: string): string {
  if (!statOf(dirname(path))?.isDirectory()) rmSync(dirname(path), { force: true })
  mkdirSync(dirname(path), { recursive: true })
  rmSync(path, { recursive: true, force: true })
  return path
}

interface Target {
  name: string
  other: string
  count: number
}

const EDITS: Record<string, (repository: Repository, target: Target) => unknown> = {
  write: ({ at }, { name, count }) => writeFileSync(clear(at(name)), tenLines(`${name} ${count}`)),
  writeBinary: ({ at }, { name, count }) => writeFileSync(clear(at(name)), Buffer.from([0, count])),
  link: ({ at }, { name, count }) => symlinkSync(`nowhere ${count}`, clear(at(name))),
  remove: ({ at }, { name }) => clear(at(name)),
  rewriteLines({ at }, { name, count }) {
    if (!statOf(at(name))?.isFile()) return

    const lines = readFileSync(at(name), 'utf8').split('\n')
    const edited = lines.map((line, index) => (index < count ? `${index} ${count} edited` : line))
    writeFileSync(at(name), edited.join('\n'))
  },
  makeExecutable: ({ at }, { name }) => statOf(at(name))?.isFile() && chmodSync(at(name), 0o755),
  move({ at, git }, { name, other, count }) {
    if (!statOf(at(name))?.isFile()) return

    renameSync(at(name), at('moving'))
    renameSync(at('moving'), clear(at(other)))
    if (count % 2 === 0) git('add', '--all')
  },
  stage: ({ at, git }, { name }) => statOf(at(name)) && git('add', '--', name),
  unstage: ({ git }) => git('reset', '--quiet'),
  untrack: ({ git }, { name }) => git('rm', '-rf', '--cached', '--ignore-unmatch', '--', name),
  commit: ({ git }) => git('commit', '--allow-empty', '--message', 'Work'),
}

/** Edits, moves and stagings of a few files, in any order. */
export const randomEdits = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(EDITS)),
    name: fc.constantFrom(...NAMES),
    other: fc.constantFrom(...NAMES),
    count: fc.integer({ min: 1, max: 8 }),
  }),
  { minLength: 4, maxLength: 12 },
)

export function applyEdits(repository: Repository, edits: (Target & { kind: string })[]): void {
  for (const edit of edits) EDITS[edit.kind]?.(repository, edit)
}

/** Reads every file outside `.git`, with its bytes and its kind. */
export function readAllFiles(folder: string, prefix = ''): Record<string, string> {
  const entries = readdirSync(join(folder, prefix), { withFileTypes: true }).flatMap((entry) => {
    const name = join(prefix, entry.name)
    const path = join(folder, name)
    if (entry.name === '.git') return []
    if (entry.isDirectory()) return Object.entries(readAllFiles(folder, name))
    if (entry.isSymbolicLink()) return [[name, `link to ${readlinkSync(path)}`] as const]

    const kind = lstatSync(path).mode & 0o100 ? 'executable ' : ''
    return [[name, kind + readFileSync(path, 'latin1')] as const]
  })
  return Object.fromEntries(entries)
}
