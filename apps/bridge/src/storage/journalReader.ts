import { closeSync, existsSync, openSync, readSync } from 'node:fs'
import { setImmediate as nextTurnOfLoop } from 'node:timers/promises'

import * as v from 'valibot'

const BATCH_BYTES = 64 * 1024

/** Synchronous, so that a thousand followers never hold a thousand files open. */
function readWholeLines(path: string, offset: number): Buffer {
  const file = openSync(path, 'r')
  try {
    // A single line can be longer than a batch.
    for (let length = BATCH_BYTES; ; length *= 2) {
      const buffer = Buffer.allocUnsafe(length)
      const bytesRead = readSync(file, buffer, 0, length, offset)
      const end = buffer.subarray(0, bytesRead).lastIndexOf('\n') + 1
      if (end > 0 || bytesRead < length) return buffer.subarray(0, end)
    }
  } finally {
    closeSync(file)
  }
}

/**
 * Reads about 64 KB of whole lines from `offset`, or one longer line. Returns undefined at the
 * file's end, at a half-written last line, and for a deleted file.
 */
export async function readJournalBatch<Entry>(
  path: string,
  offset: number,
  schema: v.GenericSchema<unknown, Entry>,
): Promise<{ entries: Entry[]; nextOffset: number } | undefined> {
  // Yields to the event loop, so that a long catch-up does not delay pings and Stop.
  await nextTurnOfLoop()

  const bytes = existsSync(path) ? readWholeLines(path, offset) : undefined
  if (!bytes?.length) return undefined

  const lineSchema = v.pipe(v.string(), v.parseJson(), schema)
  const lines = bytes.toString().trimEnd().split('\n')
  const entries = lines.flatMap((line) => {
    // A line damaged by a power cut is skipped, and the lines around it are kept.
    const parsed = v.safeParse(lineSchema, line)
    return parsed.success ? [parsed.output] : []
  })
  return { entries, nextOffset: offset + bytes.length }
}
