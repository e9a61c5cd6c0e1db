import { takeStart } from '@farperch/protocol'

import { highlightSlice, type Span } from '../code/highlight'
import type { Language } from '../code/languages'
import { appendLines, type CodeSlice, SLICE_LINES } from '../code/slices'

/** A longer line goes on in further rows, so that no row is slow to lay out. */
export const MAX_ROW_LENGTH = 500

/** A longer line is data or minified code. It stays plain, and its neighbours keep their colours. */
const MAX_HIGHLIGHTED_LINE_LENGTH = 5000

const LINE_END = /\r\n?/g

/** A line, or a stretch of a very long one. Lines count from 1. */
export interface Stretch {
  line: number
  start: number
  end: number
}

export interface CodeDocument {
  lines: string[]
  rows: Stretch[]
  /** Highlights only the few lines around this one, and remembers them. */
  spansOf: (line: number) => Span[]
}

const isPlain = (line: string) => line.length > MAX_HIGHLIGHTED_LINE_LENGTH

function listRows(lines: string[]): Stretch[] {
  const rows: Stretch[] = []

  lines.forEach((text, index) => {
    let start = 0
    while (text.length - start > MAX_ROW_LENGTH) {
      const end =
        start + takeStart(text.slice(start, start + MAX_ROW_LENGTH), MAX_ROW_LENGTH).length
      rows.push({ line: index + 1, start, end })
      start = end
    }
    rows.push({ line: index + 1, start, end: text.length })
  })
  return rows
}

export function openDocument(text: string, language?: Language): CodeDocument {
  const lines = text.replace(LINE_END, '\n').split('\n')
  if (lines.length > 1 && lines.at(-1) === '') lines.pop()

  let slices: CodeSlice[] = []
  const highlighted = new Map<number, Span[][]>()

  function highlight(sliceIndex: number): Span[][] {
    const unsliced = lines
      .slice(slices.length * SLICE_LINES, (sliceIndex + 1) * SLICE_LINES)
      .map((line) => (isPlain(line) ? '' : line))
    slices = appendLines(slices, unsliced, language?.syntax)

    const slice = slices[sliceIndex]
    const spans = slice ? highlightSlice(slice, language) : []
    highlighted.set(sliceIndex, spans)
    return spans
  }

  function spansOf(line: number): Span[] {
    const lineText = lines[line - 1] ?? ''
    if (isPlain(lineText)) return [{ text: lineText }]

    const sliceIndex = Math.floor((line - 1) / SLICE_LINES)
    const spans = highlighted.get(sliceIndex) ?? highlight(sliceIndex)
    return spans[(line - 1) % SLICE_LINES] ?? []
  }

  return { lines, rows: listRows(lines), spansOf }
}

/** The row that holds this place or, past the end of the file, the last one. */
export function findRowIndex({ rows }: CodeDocument, line: number, column = 0): number {
  const next = rows.findIndex((row) => row.line > line || (row.line === line && row.start > column))
  return next === -1 ? rows.length - 1 : Math.max(next - 1, 0)
}
