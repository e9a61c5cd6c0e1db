import { takeStart } from '@farperch/protocol'

import type { Span } from './highlight'

/** Deeper indentation than this would leave a wrapped line no room. */
const HANGING_INDENT = /^(?: {1,16}|\t{1,4})/

/** A part of a line. */
export interface Extent {
  start: number
  end: number
}

export interface LineLayout {
  /** The indent is kept separate, so that a wrapped line gets a hanging indent. */
  indentColumns: number
  /** Each piece is either entirely inside one mark, or outside all of them. */
  pieces: { spans: Span[]; mark?: Extent }[]
}

/** iOS and Android render tabs differently. */
export const expandTabs = (text: string) => text.replaceAll('\t', '    ')

/** Splits a line into ranges of at most `maxLength`, never through an emoji. */
export function splitIntoExtents(text: string, maxLength: number): Extent[] {
  const extents: Extent[] = []
  let start = 0
  while (text.length - start > maxLength) {
    const end = start + takeStart(text.slice(start, start + maxLength), maxLength).length
    extents.push({ start, end })
    start = end
  }
  extents.push({ start, end: text.length })
  return extents
}

function cutSpans(spans: Span[], start: number, end: number): Span[] {
  let offset = 0

  return spans.flatMap(({ text, tone }) => {
    const kept = text.slice(Math.max(start - offset, 0), Math.max(end - offset, 0))
    offset += text.length
    return kept === '' ? [] : [{ text: expandTabs(kept), tone }]
  })
}

/** Lays out the `shown` part of a highlighted line. The marks come in order. */
export function layOutLine(
  text: string,
  spans: Span[],
  shown: Extent,
  marks: Extent[],
): LineLayout {
  const indent = HANGING_INDENT.exec(text.slice(shown.start, shown.end))?.[0] ?? ''
  const pieces: LineLayout['pieces'] = []
  let position = shown.start + indent.length

  function takeUpTo(wantedEnd: number, mark?: Extent): void {
    const end = Math.min(wantedEnd, shown.end)
    if (end <= position) return

    pieces.push({ spans: cutSpans(spans, position, end), mark })
    position = end
  }

  for (const mark of marks) {
    takeUpTo(mark.start)
    takeUpTo(mark.end, mark)
  }
  takeUpTo(shown.end)

  return { indentColumns: expandTabs(indent).length, pieces }
}
