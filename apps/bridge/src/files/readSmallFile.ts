import { constants, type Stats } from 'node:fs'
import { open, stat } from 'node:fs/promises'
import { buffer } from 'node:stream/consumers'

import { FarperchError, MAX_PREVIEW_BYTES } from '@farperch/protocol'

import { isOnlyInICloud } from '../system/iCloud'
import { throwOpenError } from '../system/systemError'

const KB = 1024

// The file may be swapped for a pipe or a link after it was checked.
const WITHOUT_WAITING_OR_FOLLOWING =
  constants.O_RDONLY | constants.O_NONBLOCK | constants.O_NOFOLLOW

/** Rounded up, so that a file just past the limit never seems to be within it. */
function describeSize(bytes: number): string {
  if (bytes < KB * KB) return `${Math.ceil(bytes / KB)} KB`

  return `${(bytes / KB / KB).toLocaleString('en-US', { maximumFractionDigits: 1 })} MB`
}

function checkSize(bytes: number, maxBytes: number): void {
  if (bytes <= maxBytes) return

  throw new FarperchError(
    'too_large',
    `This file is ${describeSize(bytes)}. Files open up to ${describeSize(maxBytes)}.`,
  )
}

export async function inspectFile(realPath: string): Promise<Stats> {
  const info = await stat(realPath).catch(throwOpenError)
  if (info.isFile()) return info

  const kind = info.isDirectory() ? 'a folder' : 'a pipe, a socket or a device'
  throw new FarperchError('not_text', `This is ${kind}, so it has no text to show.`)
}

/** Rejects without reading if the file is too large or the read could block. */
export async function readSmallFile(
  realPath: string,
  maxBytes = MAX_PREVIEW_BYTES,
): Promise<Buffer> {
  const info = await inspectFile(realPath)
  checkSize(info.size, maxBytes)

  if (isOnlyInICloud(info)) {
    throw new FarperchError(
      'unavailable',
      'This file is only in iCloud. Download it on the Mac, then try again.',
    )
  }

  const file = await open(realPath, WITHOUT_WAITING_OR_FOLLOWING).catch(throwOpenError)
  // `end` is inclusive, so a file that has grown past the limit meanwhile is noticed.
  const bytes = await buffer(file.createReadStream({ end: maxBytes })).catch(throwOpenError)
  checkSize(bytes.length, maxBytes)
  return bytes
}
