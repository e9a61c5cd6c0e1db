import {
  closeSync,
  constants,
  lstatSync,
  openSync,
  readFileSync,
  readlinkSync,
  type Stats,
} from 'node:fs'
import { dirname, join } from 'node:path'

import { FarperchError } from '@farperch/protocol'

import { isOnlyInICloud } from '../system/iCloud'
import { throwOpenError } from '../system/systemError'

// These calls are synchronous because a list can hold a thousand small files, and for those the
// thread pool costs several times the work itself.

export const MAX_FILE_BYTES = 5 * 1024 * 1024
/** The kernel stamps files from a coarse clock, so a change can seem this much older than it is. */
export const FILE_CLOCK_LAG_MS = 20

// The file may be swapped for a pipe or a link after it was checked.
const WITHOUT_WAITING_OR_FOLLOWING =
  constants.O_RDONLY | constants.O_NONBLOCK | constants.O_NOFOLLOW

/** The folders above a name, outermost first. */
export function listParents(name: string): string[] {
  const parent = dirname(name)
  return parent === '.' ? [] : [...listParents(parent), parent]
}

/** Stats a name as git sees it: a path through a symlink does not exist. */
export function inspect(folder: string, name: string): Stats | undefined {
  const lstat = (each: string) => lstatSync(join(folder, each), { throwIfNoEntry: false })

  try {
    return listParents(name).every((parent) => lstat(parent)?.isDirectory())
      ? lstat(name)
      : undefined
  } catch (error) {
    return throwOpenError(error)
  }
}

/** A version changes with every write, even one that keeps the size and restores the mtime. */
export function versionOf(info?: Stats): string {
  if (!info) return 'absent'

  return info.isDirectory() ? 'folder' : [info.ino, info.size, info.mtimeMs, info.ctimeMs].join('-')
}

/** Reads a file's bytes, or a symlink's target path. */
export function readWorkingFile(
  folder: string,
  name: string,
  info = inspect(folder, name),
): Buffer {
  const path = join(folder, name)
  if (!info) throw new FarperchError('not_found', 'This file is no longer there.')
  if (!info.isFile() && !info.isSymbolicLink()) {
    throw new FarperchError('not_text', 'This isn’t a file, so it has no text to show.')
  }
  if (info.size > MAX_FILE_BYTES) {
    throw new FarperchError('too_large', 'This file is over 5 MB, which is too large to show.')
  }
  if (info.isFile() && isOnlyInICloud(info)) {
    throw new FarperchError('unavailable', 'This file is only in iCloud. Download it on the Mac.')
  }

  try {
    if (info.isSymbolicLink()) return readlinkSync(path, 'buffer')

    const file = openSync(path, WITHOUT_WAITING_OR_FOLLOWING)
    try {
      return readFileSync(file)
    } finally {
      closeSync(file)
    }
  } catch (error) {
    return throwOpenError(error)
  }
}

/** Swallows a FarperchError, such as for an unreadable file. Any other error is rethrown. */
export function ignoreExpectedError(error: unknown): undefined {
  if (!(error instanceof FarperchError)) throw error
}
