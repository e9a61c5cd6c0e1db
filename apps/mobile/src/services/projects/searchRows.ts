import {
  countOf,
  type MatchedFile,
  type NameMatch,
  type Result,
  type TextMatch,
} from '@farperch/protocol'

import type { TextPiece } from '../common/searchWords'

/** This is low enough for the first text match to show without scrolling. */
const COLLAPSED_NAME_COUNT = 3

const CUT_SHORT_NOTES = {
  count: 'There are more matches. Type more to narrow them.',
  time: 'The search ran out of time, so there may be more.',
}

type SearchCell =
  | { kind: 'name'; match: NameMatch }
  | { kind: 'moreNames'; count: number }
  | { kind: 'file'; path: string; firstMatch?: TextMatch; countLabel: string }
  | { kind: 'text'; path: string; match: TextMatch }

export type SearchRow =
  | { kind: 'label'; text: string }
  | { kind: 'note'; text: string }
  | (SearchCell & { isFirst: boolean; isLast: boolean })

/** Returns where the file viewer opens for a match: its line, and its range in the full line. */
export function locateMatch({ line, column = 0, start, end }: TextMatch) {
  return { line, match: { start: column, end: column + end - start } }
}

function asCard(cells: SearchCell[]): SearchRow[] {
  return cells.map((cell, index) => ({
    ...cell,
    isFirst: index === 0,
    isLast: index === cells.length - 1,
  }))
}

export function toNameRows(names: NameMatch[], showsAll: boolean): SearchRow[] {
  if (names.length === 0) return []

  const isFolded = !showsAll && names.length > COLLAPSED_NAME_COUNT + 1
  const shown = isFolded ? names.slice(0, COLLAPSED_NAME_COUNT) : names
  const cells = shown.map((match): SearchCell => ({ kind: 'name', match }))
  if (isFolded) cells.push({ kind: 'moreNames', count: names.length - shown.length })

  return [{ kind: 'label', text: 'File names' }, ...asCard(cells)]
}

/** A line that a neighbouring match shows already is not shown again as context. */
function dropShownContext(match: TextMatch, index: number, matches: TextMatch[]): TextMatch {
  const linesFromPrevious = match.line - (matches[index - 1]?.line ?? -Infinity)
  const linesToNext = (matches[index + 1]?.line ?? Infinity) - match.line
  return {
    ...match,
    lineBefore: linesFromPrevious > 2 ? match.lineBefore : undefined,
    lineAfter: linesToNext > 1 ? match.lineAfter : undefined,
  }
}

function toFileCard({ path, matches, hasMore }: MatchedFile): SearchRow[] {
  const countLabel = `${matches.length}${hasMore ? '+' : ''}`
  return asCard([
    { kind: 'file', path, firstMatch: matches[0], countLabel },
    ...matches.map(dropShownContext).map((match): SearchCell => ({ kind: 'text', path, match })),
  ])
}

export function toTextRows({ files, cutShortBy, inICloudCount }: Result<'fs.search'>): SearchRow[] {
  const rows = files.flatMap(toFileCard)
  if (cutShortBy) rows.push({ kind: 'note', text: CUT_SHORT_NOTES[cutShortBy] })
  if (inICloudCount) {
    const skipped = countOf(inICloudCount, 'file that is', 'files that are')
    rows.push({ kind: 'note', text: `The search skipped ${skipped} only in iCloud.` })
  }
  if (rows.length === 0) return []

  const label = files.length > 0 ? `Text in ${countOf(files.length, 'file')}` : 'No text found'
  return [{ kind: 'label', text: label }, ...rows]
}

/** Splits the text where a match starts or ends, never inside an emoji. Indexes count UTF-16 units. */
export function splitAtMatches(text: string, isMatchAt: (index: number) => boolean): TextPiece[] {
  const pieces: TextPiece[] = []
  let index = 0

  for (const character of text) {
    const isMatch = isMatchAt(index)
    const last = pieces.at(-1)
    if (last?.isMatch === isMatch) last.text += character
    else pieces.push({ text: character, isMatch })

    index += character.length
  }
  return pieces
}
