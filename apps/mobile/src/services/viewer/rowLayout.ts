import type { Span } from '../code/highlight'
import type { CodeDocument, Stretch } from './codeDocument'

/** Deeper indentation than this would leave a wrapped line no room. */
const MAX_HANGING_INDENT = /^(?: {1,16}|\t{1,4})/

/** iOS and Android each draw a tab in their own way. */
const expandTabs = (text: string) => text.replaceAll('\t', '    ')

/** A part of a row that is all inside one match, or all outside any. */
export interface Piece {
  spans: Span[]
  match?: Stretch
}

export function readStretch({ lines }: CodeDocument, { line, start, end }: Stretch): string {
  return lines[line - 1]?.slice(start, end) ?? ''
}

export function countColumns(document: CodeDocument, stretch: Stretch): number {
  return expandTabs(readStretch(document, stretch)).length
}

export function countWidestColumns(document: CodeDocument): number {
  return document.rows.reduce((widest, row) => Math.max(widest, countColumns(document, row)), 0)
}

function cutSpans(spans: Span[], start: number, end: number): Span[] {
  let offset = 0

  return spans.flatMap(({ text, tone }) => {
    const kept = text.slice(Math.max(start - offset, 0), Math.max(end - offset, 0))
    offset += text.length
    return kept === '' ? [] : [{ text: expandTabs(kept), tone }]
  })
}

/** The indent stands apart, so that a wrapped line goes on under its own start. */
export function layOutRow(document: CodeDocument, row: Stretch, matches: Stretch[]) {
  const spans = document.spansOf(row.line)
  const indent = MAX_HANGING_INDENT.exec(readStretch(document, row))?.[0] ?? ''
  const pieces: Piece[] = []
  let position = row.start + indent.length

  function takeUpTo(end: number, match?: Stretch): void {
    if (end <= position) return

    pieces.push({ spans: cutSpans(spans, position, end), match })
    position = end
  }

  for (const match of matches) {
    if (match.line !== row.line || match.start >= row.end) continue

    takeUpTo(match.start)
    takeUpTo(Math.min(match.end, row.end), match)
  }
  takeUpTo(row.end)

  return { indentColumns: expandTabs(indent).length, pieces }
}
