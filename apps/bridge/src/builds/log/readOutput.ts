import { addAbortListener, once } from 'node:events'
import type { Readable } from 'node:stream'
import { stripVTControlCharacters } from 'node:util'

import { shorten, takeEnd } from '@farperch/protocol'

import type { Child } from '../../system/child'

const STOP_GRACE_MS = 5000
const PIPE_GRACE_MS = 2000
/** Caps the memory used by output with no line break. A one-line private key still fits. */
export const MAX_READ_LENGTH = 16_000
const SHARE_KEPT_OF_END = 0.1
/** A progress bar starts its line again with a bare carriage return. */
const LINE_BREAK = /[\r\n]/

/** The end is kept, because a step that lists many files is recognised by its "(in target …)". */
export function cutOutMiddle(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text

  const endLength = maxLength * SHARE_KEPT_OF_END
  return shorten(text, maxLength - endLength) + takeEnd(text, endLength)
}

/** Calls `onLine` for each non-blank line, with colour codes removed. */
export async function readLines(output: Readable, onLine: (text: string) => void): Promise<void> {
  let unfinished = ''

  function emitLine(line: string): void {
    const text = stripVTControlCharacters(cutOutMiddle(line, MAX_READ_LENGTH)).trimEnd()
    if (text !== '') onLine(text)
  }

  output.setEncoding('utf8').on('data', (text: string) => {
    const lines = (unfinished + text).split(LINE_BREAK)
    unfinished = cutOutMiddle(lines.pop() ?? '', MAX_READ_LENGTH)
    lines.forEach(emitLine)

    // Yields to the event loop, or a flood of output would block every other call.
    output.pause()
    setImmediate(() => output.resume())
  })
  await once(output, 'close')
  emitLine(unfinished)
}

/** Reads a child's lines, and returns its exit code. An abort kills the child and throws. */
export async function readOutput(
  child: Child,
  signal: AbortSignal,
  onLine: (text: string) => void,
): Promise<number | null> {
  addAbortListener(signal, () => void child.end(STOP_GRACE_MS))
  const outputs = [child.stdout, child.stderr]
  const reading = Promise.allSettled(outputs.map((output) => readLines(output, onLine)))
  child.stdin.end()
  const exitCode = await child.exited

  // A daemon that a script left behind can hold the pipes open for ever.
  const timer = setTimeout(() => outputs.forEach((output) => output.destroy()), PIPE_GRACE_MS)
  await reading
  clearTimeout(timer)

  signal.throwIfAborted()
  return exitCode
}
