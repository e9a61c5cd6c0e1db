import type { Span } from '../../code/highlight'
import { highlightLazily } from '../../code/highlightLazily'
import type { Language } from '../../code/languages'
import { splitIntoExtents } from '../../code/lineLayout'

/** A longer line is split across rows, so that no row is slow to lay out. */
export const MAX_ROW_LENGTH = 500

const LINE_END = /\r\n?/g

/** A range of columns within one line. Lines count from 1. */
export interface LineSegment {
  line: number
  start: number
  end: number
}

export interface CodeDocument {
  lines: string[]
  rows: LineSegment[]
  spansOf: (line: number) => Span[]
}

function listRows(lines: string[]): LineSegment[] {
  const rows: LineSegment[] = []

  lines.forEach((text, index) => {
    for (const { start, end } of splitIntoExtents(text, MAX_ROW_LENGTH)) {
      rows.push({ line: index + 1, start, end })
    }
  })
  return rows
}

export function openDocument(text: string, language?: Language): CodeDocument {
  const lines = text.replace(LINE_END, '\n').split('\n')
  if (lines.length > 1 && lines.at(-1) === '') lines.pop()

  return { lines, rows: listRows(lines), spansOf: highlightLazily(lines, language) }
}

/** Finds the row that contains the position. Past the end of the file, that is the last row. */
export function findRowIndex({ rows }: CodeDocument, line: number, column = 0): number {
  const next = rows.findIndex((row) => row.line > line || (row.line === line && row.start > column))
  return next === -1 ? rows.length - 1 : Math.max(next - 1, 0)
}
