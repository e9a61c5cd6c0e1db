import { expandTabs, layOutLine, type LineLayout } from '../../code/lineLayout'
import type { CodeDocument, LineSegment } from './codeDocument'

export function readSegment({ lines }: CodeDocument, { line, start, end }: LineSegment): string {
  return lines[line - 1]?.slice(start, end) ?? ''
}

export function countColumns(document: CodeDocument, segment: LineSegment): number {
  return expandTabs(readSegment(document, segment)).length
}

export function countWidestColumns(document: CodeDocument): number {
  return document.rows.reduce((widest, row) => Math.max(widest, countColumns(document, row)), 0)
}

export function layOutRow(
  { lines, spansOf }: CodeDocument,
  row: LineSegment,
  matches: LineSegment[],
): LineLayout {
  const marks = matches.filter(({ line }) => line === row.line)
  return layOutLine(lines[row.line - 1] ?? '', spansOf(row.line), row, marks)
}
