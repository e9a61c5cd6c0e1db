import { expandTabs, layOutLine, type LineLayout } from '../../code/lineLayout'
import type { CodeDocument, Stretch } from './codeDocument'

export function readStretch({ lines }: CodeDocument, { line, start, end }: Stretch): string {
  return lines[line - 1]?.slice(start, end) ?? ''
}

export function countColumns(document: CodeDocument, segment: Stretch): number {
  return expandTabs(readStretch(document, segment)).length
}

export function countWidestColumns(document: CodeDocument): number {
  return document.rows.reduce((widest, row) => Math.max(widest, countColumns(document, row)), 0)
}

export function layOutRow(
  { lines, spansOf }: CodeDocument,
  row: Stretch,
  matches: Stretch[],
): LineLayout {
  const marks = matches.filter(({ line }) => line === row.line)
  return layOutLine(lines[row.line - 1] ?? '', spansOf(row.line), row, marks)
}
