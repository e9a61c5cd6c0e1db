import { mkdirSync, writeFileSync } from 'node:fs'

import { FarperchError } from '@farperch/protocol'

import { describeSystemError } from '../system/systemError'

export const OWNER_ONLY_FILE = 0o600
const OWNER_ONLY_FOLDER = 0o700

export function toWriteError(path: string, error: unknown): FarperchError {
  return new FarperchError(
    'unavailable',
    `The bridge can’t write to ${path}: ${describeSystemError(error)}.`,
  )
}

export function attemptWrite<Outcome>(path: string, write: () => Outcome): Outcome {
  try {
    return write()
  } catch (error) {
    throw toWriteError(path, error)
  }
}

export function makeOwnerOnlyFolder(path: string): void {
  attemptWrite(path, () => mkdirSync(path, { recursive: true, mode: OWNER_ONLY_FOLDER }))
}

/** Writes an empty file, as a flag. */
export function writeMarker(path: string): void {
  attemptWrite(path, () => writeFileSync(path, '', { mode: OWNER_ONLY_FILE }))
}
