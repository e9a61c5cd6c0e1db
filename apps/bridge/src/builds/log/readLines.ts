import { once } from 'node:events'
import { createInterface } from 'node:readline'
import type { Readable } from 'node:stream'
import { stripVTControlCharacters } from 'node:util'

import { shorten, takeEnd } from '@farperch/protocol'

import { createDumpDetector } from './environmentDumps'

export const MAX_LINE_LENGTH = 2000
const KEPT_END_LENGTH = 200

/** A step that lists many files is known for one only by its end, "(in target …)". */
function cutOutMiddle(text: string): string {
  if (text.length <= MAX_LINE_LENGTH) return text

  return shorten(text, MAX_LINE_LENGTH - KEPT_END_LENGTH) + takeEnd(text, KEPT_END_LENGTH)
}

/** Gives each line of a tool's output that may leave the Mac, with no colour and of a sane length. */
export async function readLines(output: Readable, onLine: (text: string) => void): Promise<void> {
  const isDump = createDumpDetector()

  createInterface({ input: output, crlfDelay: Infinity }).on('line', (line) => {
    const text = stripVTControlCharacters(line)
    if (!isDump(text) && text.trim() !== '') onLine(cutOutMiddle(text.trimEnd()))
  })

  // Node would read megabytes of a flood in one go, and keep every call waiting meanwhile.
  output.on('data', () => {
    output.pause()
    setImmediate(() => output.resume())
  })
  await once(output, 'close')
}
