import { getSystemErrorMap } from 'node:util'

import { FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

const systemErrorSchema = v.object({ code: v.string(), errno: v.optional(v.number()) })

/** Returns a code such as `ENOENT`. */
export function systemErrorCode(error: unknown): string | undefined {
  return v.is(systemErrorSchema, error) ? error.code : undefined
}

/** Returns the system's message, such as "no space left on device". Rethrows other errors. */
export function describeSystemError(error: unknown): string {
  if (!v.is(systemErrorSchema, error)) throw error

  return getSystemErrorMap().get(error.errno ?? 0)?.[1] ?? error.code
}

/** Throws a user-facing error for a file or folder inside the roots that failed to open. */
export function throwOpenError(error: unknown): never {
  const code = systemErrorCode(error)
  if (code === 'EPERM') {
    throw new FarperchError(
      'permission_missing',
      'macOS keeps the bridge out of this folder. Allow its terminal under Files & Folders in Privacy & Security.',
    )
  }

  throw new FarperchError(
    code === 'EACCES' ? 'permission_missing' : 'not_found',
    `That can’t be opened on the Mac: ${describeSystemError(error)}.`,
  )
}
