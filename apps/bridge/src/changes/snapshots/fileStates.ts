import { createHash } from 'node:crypto'
import { readdirSync, type Stats } from 'node:fs'
import { basename, dirname, join } from 'node:path'

import {
  ignoreExpectedError,
  inspect,
  listParents,
  MAX_FILE_BYTES,
  readWorkingFile,
  versionOf,
} from '../workingFiles'

export interface FileCopy {
  kind: 'file' | 'symlink'
  permissions: number
  bytes: Buffer
}

/** `unknown` means that no copy is kept, as for a large file or a submodule. */
export type FileState = FileCopy | { kind: 'absent' } | { kind: 'unknown' }

export const ABSENT: FileState = { kind: 'absent' }
export const UNKNOWN: FileState = { kind: 'unknown' }

const MAX_SNAPSHOT_BYTES = 64 * 1024 * 1024
const MAX_SNAPSHOT_FILES = 10_000

const PERMISSION_BITS = 0o777
const OWNER_MAY_RUN = 0o100

export const isCopy = (state: FileState): state is FileCopy => 'bytes' in state
export const isExecutable = ({ permissions }: { permissions: number }) =>
  (permissions & OWNER_MAY_RUN) !== 0

export const hashOf = (state: FileState) =>
  isCopy(state) ? createHash('sha256').update(state.bytes).digest('hex') : state.kind

/** As in git, the only permission that counts is whether a file is executable. */
export function isSameState(one: FileState, other: FileState): boolean {
  if (!isCopy(one) || !isCopy(other)) return one.kind === 'absent' && other.kind === 'absent'

  return (
    one.kind === other.kind &&
    isExecutable(one) === isExecutable(other) &&
    one.bytes.equals(other.bytes)
  )
}

/** Returns a function that reserves room in a snapshot for a file, or returns false. */
export function createBudget(): (size?: number) => boolean {
  let bytesLeft = MAX_SNAPSHOT_BYTES
  let filesLeft = MAX_SNAPSHOT_FILES

  return (size) => {
    if (size === undefined) return true
    if (size > Math.min(bytesLeft, MAX_FILE_BYTES) || filesLeft === 0) return false

    bytesLeft -= size
    filesLeft -= 1
    return true
  }
}

function isSpelledSoOnDisk(folder: string, name: string): boolean {
  return [...listParents(name), name].every((each) =>
    readdirSync(join(folder, dirname(each))).some(
      (entry) => entry.normalize() === basename(each).normalize(),
    ),
  )
}

function readState(folder: string, name: string, info?: Stats): FileState {
  if (!info) return ABSENT
  if (info.isDirectory()) return inspect(folder, join(name, '.git')) ? UNKNOWN : ABSENT

  try {
    const bytes = readWorkingFile(folder, name, info)
    const kind = info.isSymbolicLink() ? 'symlink' : 'file'
    return { kind, permissions: info.mode & PERMISSION_BITS, bytes }
  } catch (error) {
    ignoreExpectedError(error)
    return UNKNOWN
  }
}

export interface FoundFile {
  name: string
  info?: Stats
  version: string
  read: () => FileState
}

/**
 * Stats each name without reading it. After `tide.swift` is renamed to `Tide.swift`, a Mac's disk
 * finds it under both names, so names that differ only in case are matched exactly.
 */
export function findFiles(folder: string, names: string[]): FoundFile[] {
  const spellings = new Map<string, number>()
  for (const name of names.map((each) => each.toLowerCase())) {
    spellings.set(name, (spellings.get(name) ?? 0) + 1)
  }

  return names.map((name) => {
    const found = inspect(folder, name)
    const isAmbiguous = found !== undefined && spellings.get(name.toLowerCase()) !== 1
    const info = isAmbiguous && !isSpelledSoOnDisk(folder, name) ? undefined : found
    return { name, info, version: versionOf(info), read: () => readState(folder, name, info) }
  })
}
