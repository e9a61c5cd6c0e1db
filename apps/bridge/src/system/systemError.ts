import { getSystemErrorMap } from 'node:util'

import * as v from 'valibot'

const systemErrorSchema = v.object({ code: v.string(), errno: v.optional(v.number()) })

/** `ENOENT` and the like. */
export function systemErrorCode(error: unknown): string | undefined {
  return v.is(systemErrorSchema, error) ? error.code : undefined
}

/** The system's own words, such as "no space left on device". Anything else is a bug, and is thrown on. */
export function describeSystemError(error: unknown): string {
  if (!v.is(systemErrorSchema, error)) throw error

  return getSystemErrorMap().get(error.errno ?? 0)?.[1] ?? error.code
}
