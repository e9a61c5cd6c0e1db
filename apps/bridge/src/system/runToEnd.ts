import { once } from 'node:events'
import type { Readable } from 'node:stream'

import type { Child } from './child'

const DEFAULT_TIMEOUT_MS = 10_000
export const MAX_OUTPUT_BYTES = 16 * 1024 * 1024

export interface RunOptions {
  input?: string
  timeoutMs?: number
}

interface Outcome {
  stdout: Buffer
  stderr: Buffer
  /** Null if it was killed, was cut short or could not start. */
  exitCode: number | null
  cutShortBy?: 'time' | 'size'
}

/** Collects a child's output, and kills a child that takes too long or prints too much. */
export async function runToEnd(
  child: Child,
  { input = '', timeoutMs = DEFAULT_TIMEOUT_MS }: RunOptions,
): Promise<Outcome> {
  let cutShortBy: Outcome['cutShortBy']

  function cutShort(cause: Outcome['cutShortBy']): void {
    cutShortBy ??= cause
    void child.end()
    // A daemon that the child started could hold the pipes open for ever.
    child.stdout.destroy()
    child.stderr.destroy()
  }

  async function gather(output: Readable): Promise<Buffer> {
    const pieces: Buffer[] = []
    let length = 0
    output.on('data', (piece: Buffer) => {
      length += piece.length
      if (length > MAX_OUTPUT_BYTES) cutShort('size')
      else pieces.push(piece)
    })

    await once(output, 'close')
    return Buffer.concat(pieces)
  }

  const timer = setTimeout(cutShort, timeoutMs, 'time')
  child.stdin.end(input)
  const [stdout, stderr, exitCode] = await Promise.all([
    gather(child.stdout),
    gather(child.stderr),
    child.exited,
  ]).finally(() => clearTimeout(timer))

  return { stdout, stderr, exitCode: cutShortBy ? null : exitCode, cutShortBy }
}
