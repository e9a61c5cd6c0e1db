import { readFile } from 'node:fs/promises'

import { FarperchError } from '@farperch/protocol'
import * as v from 'valibot'
import writeFileAtomic from 'write-file-atomic'

import { describeSystemError, systemErrorCode } from '../system/systemError'
import { toWriteError, OWNER_ONLY_FILE } from './ownerOnly'

function unusable(path: string, cause: string): FarperchError {
  return new FarperchError('bad_request', `Cannot use ${path}: ${cause.replace(/\s+/g, ' ')}.`)
}

async function readText(path: string): Promise<string | undefined> {
  try {
    return new TextDecoder().decode(await readFile(path))
  } catch (error) {
    if (systemErrorCode(error) === 'ENOENT') return undefined
    throw unusable(path, describeSystemError(error))
  }
}

/** Returns undefined for a missing file, and throws a one-line error for an invalid one. */
export async function readJsonFile<Output>(
  path: string,
  schema: v.GenericSchema<unknown, Output>,
): Promise<Output | undefined> {
  const text = await readText(path)
  if (text === undefined) return undefined

  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text)
  if (parsed.success) return parsed.output

  const [issue] = parsed.issues
  const place = v.getDotPath(issue)
  throw unusable(path, place ? `${issue.message} at ${place}` : issue.message)
}

/** Replaces the file atomically. */
export async function writeJsonFile(path: string, value: unknown): Promise<void> {
  try {
    await writeFileAtomic(path, `${JSON.stringify(value, null, 2)}\n`, { mode: OWNER_ONLY_FILE })
  } catch (error) {
    throw toWriteError(path, error)
  }
}
