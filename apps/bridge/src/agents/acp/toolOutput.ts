import { stripVTControlCharacters } from 'node:util'

import { type ChunkBody, takeEnd, takeStart } from '@farperch/protocol'

export const KEPT_OUTPUT_LENGTH = 32_000

/** A snapshot continues the output if this many of the output's last characters match. */
const OVERLAP_LENGTH = 1000

export type ToolOutput = ReturnType<typeof createToolOutput>

const NO_OUTPUT = { remaining: KEPT_OUTPUT_LENGTH, tail: '', heldLength: 0, length: 0, end: '' }

/** Streams the start of a tool's output, then buffers only its tail until `flush`. */
export function createToolOutput(toolId: string) {
  let output = NO_OUTPUT

  function toChunks(text: string, omittedBefore?: number): ChunkBody<'output'>[] {
    return text
      ? [{ kind: 'output', toolId, text: stripVTControlCharacters(text), omittedBefore }]
      : []
  }

  function append(text: string): ChunkBody<'output'>[] {
    const { remaining, tail, heldLength, length, end } = output
    const start = text.length <= remaining ? text : takeStart(text, remaining)
    const rest = text.slice(start.length)

    output = {
      remaining: rest ? 0 : remaining - start.length,
      tail: takeEnd(tail + rest, KEPT_OUTPUT_LENGTH),
      heldLength: heldLength + rest.length,
      length: length + text.length,
      end: (end + text).slice(-OVERLAP_LENGTH),
    }
    return toChunks(start)
  }

  /** Handles agents that resend the whole output each time, where usually only the end is new. */
  function replace(snapshot: string): ChunkBody<'output'>[] {
    const { length, end } = output
    if (snapshot.startsWith(end, length - end.length)) return append(snapshot.slice(length))

    output = NO_OUTPUT
    return append(snapshot).map((chunk) => ({ ...chunk, replaces: true }))
  }

  function flush(): ChunkBody<'output'>[] {
    const { tail, heldLength } = output
    output = { ...output, tail: '', heldLength: 0 }
    return toChunks(tail, heldLength - tail.length || undefined)
  }

  return { append, replace, flush }
}
