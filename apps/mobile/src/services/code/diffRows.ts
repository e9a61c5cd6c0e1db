import { countOf, type DiffLine, type FileDiff, type Hunk } from '@farperch/protocol'

import { findChangedWords, pairRewrittenLines } from './changedWords'
import type { Span } from './highlight'
import { highlightLazily } from './highlightLazily'
import { findLanguageOfFile } from './languages'
import { layOutLine, type LineLayout, splitIntoExtents } from './lineLayout'

/** iOS renders a very tall Text as blank, so a longer line is split into several. */
const MAX_PIECE_LENGTH = 2000

export interface LineRow extends DiffLine {
  /** The line number in the new file. A removed line has none. */
  line?: number
  /** The gutter's width in digits, or 0 if the diff has no line numbers. */
  gutterDigits: number
  /** Highlights the line, so call it only for a row that is rendered. */
  layOut: () => LineLayout[]
}

export type DiffRow = LineRow | { kind: 'note'; text: string; line?: undefined }

/** In a diff green means added, so strings take the colour of the other literals. */
const withoutGreen = (span: Span): Span =>
  span.tone === 'good' ? { ...span, tone: 'warning' } : span

function countGutterDigits(lastHunk?: Hunk): number {
  if (lastHunk?.newStart === undefined) return 0

  return String(lastHunk.newStart + lastHunk.lines.length).length
}

export function listLineRows(path: string, hunk: Hunk, lastHunk = hunk): LineRow[] {
  const { newStart, lines } = hunk
  const language = findLanguageOfFile(path)
  const gutterDigits = countGutterDigits(lastHunk)
  const pairs = pairRewrittenLines(lines)

  // Old and new code are highlighted separately, because a comment may open in only one of them.
  const without = (kind: DiffLine['kind']) =>
    lines.filter((line) => line.kind !== kind).map(({ text }) => text)
  const oldSide = { spansOf: highlightLazily(without('added'), language), count: 0 }
  const newSide = { spansOf: highlightLazily(without('removed'), language), count: 0 }

  return lines.map(({ kind, text }, index) => {
    if (kind !== 'added') oldSide.count += 1
    if (kind !== 'removed') newSide.count += 1
    const { spansOf, count } = kind === 'removed' ? oldSide : newSide

    function layOut(): LineLayout[] {
      const otherVersion = pairs.get(index)
      const marks = otherVersion ? findChangedWords(text, otherVersion.text) : []
      const spans = spansOf(count).map(withoutGreen)
      return splitIntoExtents(text, MAX_PIECE_LENGTH).map((piece) =>
        layOutLine(text, spans, piece, marks),
      )
    }

    const isNumbered = newStart !== undefined && kind !== 'removed'
    return { kind, text, line: isNumbered ? newStart + count - 1 : undefined, gutterDigits, layOut }
  })
}

/** A diff as one flat list: its lines, with a note wherever some are skipped. */
export function listDiffRows({ path, hunks, omittedLines }: FileDiff): DiffRow[] {
  const rows = hunks.flatMap((hunk, index): DiffRow[] => {
    const lines = listLineRows(path, hunk, hunks.at(-1))
    return index > 0 ? [{ kind: 'note', text: '⋯' }, ...lines] : lines
  })

  if (omittedLines) {
    rows.push({ kind: 'note', text: `${countOf(omittedLines, 'more line')} not shown` })
  }
  return rows
}
