import { FarperchError } from '@farperch/protocol'

/** Lines count from 1. `anchor` was tapped first, and may be before or after `focus`. */
export interface Selection {
  anchor: number
  focus: number
}

export interface LineRange {
  first: number
  last: number
}

export const selectLine = (line: number): Selection => ({ anchor: line, focus: line })

/** One tap selects a line, and later taps move the other end. A tap on either end deselects. */
export function tapLine(selection: Selection | undefined, line: number): Selection | undefined {
  if (!selection) return selectLine(line)
  if (line === selection.anchor || line === selection.focus) return undefined

  return { ...selection, focus: line }
}

/** Clamps the selection to the file, which an agent may have shortened since. */
export function rangeOf({ anchor, focus }: Selection, lineCount: number): LineRange {
  const clamp = (line: number) => Math.max(1, Math.min(line, lineCount))
  return { first: clamp(Math.min(anchor, focus)), last: clamp(Math.max(anchor, focus)) }
}

/** "line 8", "lines 8–10". */
export function describeRange({ first, last }: LineRange): string {
  return first === last ? `line ${first}` : `lines ${first}–${last}`
}

export function readRange(lines: string[], { first, last }: LineRange): string {
  return lines.slice(first - 1, last).join('\n')
}

export function parseLineNumber(typed: string, lineCount: number): number {
  const line = Number(typed)
  if (Number.isInteger(line) && line >= 1 && line <= lineCount) return line

  throw new FarperchError('bad_request', `Enter a number from 1 to ${lineCount}.`)
}
