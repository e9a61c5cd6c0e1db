import { stripVTControlCharacters } from 'node:util'

import { type ChunkBody, takeStart, takeEnd } from '@farperch/protocol'

export const KEPT_OUTPUT_LENGTH = 8000

export type ToolOutput = ReturnType<typeof createToolOutput>

/** Passes on the start of a tool's output as it comes. Of the rest it keeps only the end. */
export function createToolOutput(toolId: string) {
  let room = KEPT_OUTPUT_LENGTH
  let tail = ''
  let heldLength = 0
  let lastSnapshot = ''

  function toChunks(text: string, omittedBefore?: number): ChunkBody<'output'>[] {
    return text
      ? [{ kind: 'output', toolId, text: stripVTControlCharacters(text), omittedBefore }]
      : []
  }

  function append(text: string): ChunkBody<'output'>[] {
    const start = text.length <= room ? text : takeStart(text, room)
    const rest = text.slice(start.length)

    room = rest ? 0 : room - start.length
    tail = takeEnd(tail + rest, KEPT_OUTPUT_LENGTH)
    heldLength += rest.length
    return toChunks(start)
  }

  /** For an agent that sends all of the output so far, each time. */
  function replace(snapshot: string): ChunkBody<'output'>[] {
    const added = snapshot.startsWith(lastSnapshot)
      ? snapshot.slice(lastSnapshot.length)
      : `\n${snapshot}`
    lastSnapshot = snapshot
    return append(added)
  }

  function flush(): ChunkBody<'output'>[] {
    const chunks = toChunks(tail, heldLength - tail.length || undefined)
    tail = ''
    heldLength = 0
    return chunks
  }

  return { append, replace, flush }
}
