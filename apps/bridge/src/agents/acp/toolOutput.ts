import { stripVTControlCharacters } from 'node:util'

import { type ChunkBody, takeStart } from '@farperch/protocol'

export const KEPT_OUTPUT_LENGTH = 8000

const STARTS_WITH_HALF_A_CHARACTER = /^[\uDC00-\uDFFF]/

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
    tail = (tail + rest.slice(-KEPT_OUTPUT_LENGTH)).slice(-KEPT_OUTPUT_LENGTH)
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
    const text = tail.replace(STARTS_WITH_HALF_A_CHARACTER, '')
    const omitted = heldLength - text.length

    tail = ''
    heldLength = 0
    return toChunks(text, omitted || undefined)
  }

  return { append, replace, flush }
}
