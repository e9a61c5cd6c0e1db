import { countOf, type DiffLine, type FileDiff, type Hunk } from '@farperch/protocol'

import { findChangedWords, pairRewrittenLines } from './changedWords'
import { highlightLazily } from './highlightLazily'
import { findLanguageOfFile, type Language } from './languages'
import { layOutLine, type LineLayout } from './lineLayout'

interface LineRow extends DiffLine {
  /** Its number in the new file. A removed line has none. */
  line?: number
  /** Highlights the line, so call it only for a row that is drawn. */
  layOut: () => LineLayout
}

export type DiffRow = LineRow | { kind: 'note'; text: string; line?: undefined }

function listLineRows({ newStart, lines }: Hunk, language?: Language): LineRow[] {
  const pairs = pairRewrittenLines(lines)

  // The old code and the new are highlighted apart, as a comment may open in only one of them.
  const without = (kind: DiffLine['kind']) =>
    lines.filter((line) => line.kind !== kind).map(({ text }) => text)
  const oldSide = { spansOf: highlightLazily(without('added'), language), count: 0 }
  const newSide = { spansOf: highlightLazily(without('removed'), language), count: 0 }

  return lines.map(({ kind, text }, index) => {
    if (kind !== 'added') oldSide.count += 1
    if (kind !== 'removed') newSide.count += 1
    const { spansOf, count } = kind === 'removed' ? oldSide : newSide

    function layOut(): LineLayout {
      const otherVersion = pairs.get(index)
      const marks = otherVersion ? findChangedWords(text, otherVersion.text) : []
      return layOutLine(text, spansOf(count), { start: 0, end: text.length }, marks)
    }

    const isNumbered = newStart !== undefined && kind !== 'removed'
    return { kind, text, line: isNumbered ? newStart + count - 1 : undefined, layOut }
  })
}

/** A diff as one flat list: its lines, with a note wherever some are skipped. */
export function listDiffRows({ path, hunks, omittedLines }: FileDiff): DiffRow[] {
  const language = findLanguageOfFile(path)

  const rows = hunks.flatMap((hunk, index): DiffRow[] => {
    const lines = listLineRows(hunk, language)
    if (hunk.newStart !== undefined && hunk.newStart > 1) {
      return [{ kind: 'note', text: `Line ${hunk.newStart}` }, ...lines]
    }

    return index > 0 ? [{ kind: 'note', text: '⋯' }, ...lines] : lines
  })

  if (omittedLines) {
    rows.push({ kind: 'note', text: `${countOf(omittedLines, 'more line')} not shown` })
  }
  return rows
}
