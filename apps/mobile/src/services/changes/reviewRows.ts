import { countOf, type DiffLine, type ExplainedDiff } from '@farperch/protocol'

import type { CommentAnchor, ReviewComment } from '../../types/changes'
import { type LineRow, listLineRows } from '../code/diffRows'

/** How many unchanged lines one tap unfolds beside each change. */
const LINES_PER_TAP = 20

export interface ReviewLine {
  row: LineRow
  /** The line number in the new file or, for a removed line, in the old one. */
  number: number
  /** An unchanged line that is far from any change. */
  isFolded: boolean
}

export type ReviewRow = { key: string } & (
  | { type: 'line'; line: ReviewLine }
  | { type: 'fold'; numbersToUnfold: number[] }
  /** `isOrphaned` means that the comment's line is not in this diff, as after a later edit. */
  | { type: 'comment'; comment: ReviewComment; isOrphaned: boolean }
  | { type: 'note'; text: string }
)

/** Merges the hunks and the unchanged lines between them, and returns those as `gapLines`. */
function fillGaps({ hunks, omittedLines }: ExplainedDiff, newText: string) {
  const fileLines = newText === '' ? [] : newText.replace(/\r?\n$/, '').split(/\r?\n/)
  const gapLines = new Set<DiffLine | undefined>()
  const lines: DiffLine[] = []
  let nextIndex = 0

  function fillUpTo(endIndex: number): void {
    for (const text of fileLines.slice(nextIndex, endIndex)) {
      lines.push({ kind: 'context', text })
      gapLines.add(lines.at(-1))
    }
  }

  for (const { newStart = 1, lines: hunkLines } of hunks) {
    fillUpTo(newStart - 1)
    for (const line of hunkLines) lines.push(line)
    nextIndex = newStart - 1 + hunkLines.filter(({ kind }) => kind !== 'removed').length
  }
  // If the diff was truncated, the rest of the file may have changes too.
  if (!omittedLines) fillUpTo(fileLines.length)

  return { hunks: [{ newStart: 1, lines }], gapLines }
}

/**
 * Lists every line that can be shown. If the file's text is known, that is the whole file, so that
 * a hunk that starts inside a string is still highlighted correctly.
 */
export function listReviewLines(diff: ExplainedDiff): ReviewLine[] {
  const filled = diff.newText === undefined ? undefined : fillGaps(diff, diff.newText)
  const hunks = filled?.hunks ?? diff.hunks
  /** How far the old file's numbers are ahead of the new file's. */
  let oldLead = 0

  return hunks.flatMap((hunk) => {
    let nextNumber = hunk.newStart ?? 1

    return listLineRows(diff.path, hunk, hunks.at(-1)).map((row, index) => {
      const number = row.line ?? nextNumber + oldLead
      if (row.kind === 'removed') oldLead += 1
      else nextNumber += 1
      if (row.kind === 'added') oldLead -= 1

      return { row, number, isFolded: filled?.gapLines.has(hunk.lines[index]) ?? false }
    })
  })
}

export function toAnchor(path: string, { row, number }: ReviewLine): CommentAnchor {
  return { path, line: number, isRemoved: row.kind === 'removed', code: row.text }
}

/** Edits can shift lines, so a comment attaches to the nearest line with the same code. */
export function findCommentLine(
  lines: ReviewLine[],
  anchor: CommentAnchor,
): ReviewLine | undefined {
  const distanceOf = ({ number }: ReviewLine) => Math.abs(number - anchor.line)
  // A blank line or a lone brace is too common to be matched at another line number.
  const canFollow = /\w/.test(anchor.code)

  return lines
    .filter(({ row }) => row.text === anchor.code && (row.kind === 'removed') === anchor.isRemoved)
    .filter((line) => canFollow || distanceOf(line) === 0)
    .sort((one, other) => distanceOf(one) - distanceOf(other))[0]
}

function describeFold(folded: number[], hasLineAbove: boolean, hasLineBelow: boolean): ReviewRow {
  const isShort = folded.length <= 2 * LINES_PER_TAP
  const isNext = (_number: number, index: number) =>
    isShort ||
    (hasLineAbove && index < LINES_PER_TAP) ||
    (hasLineBelow && index >= folded.length - LINES_PER_TAP)

  return { key: `fold ${folded[0]}`, type: 'fold', numbersToUnfold: folded.filter(isNext) }
}

const note = (text: string, key = text): ReviewRow => ({ key, type: 'note', text })

const commentRow = (comment: ReviewComment, isOrphaned: boolean): ReviewRow => ({
  key: comment.id,
  type: 'comment',
  comment,
  isOrphaned,
})

/** Flattens the diff into rows: its notes, lines and folds, and each comment under its line. */
export function listReviewRows(
  { notes = [], omittedLines }: ExplainedDiff,
  lines: ReviewLine[],
  unfoldedNumbers: Set<number>,
  comments: ReviewComment[],
): ReviewRow[] {
  const commentsByLine = new Map<ReviewLine | undefined, ReviewComment[]>()
  for (const comment of comments) {
    const line = findCommentLine(lines, comment)
    commentsByLine.set(line, [...(commentsByLine.get(line) ?? []), comment])
  }

  const rows = notes.map((text) => note(text))
  for (const comment of commentsByLine.get(undefined) ?? []) rows.push(commentRow(comment, true))

  let folded: number[] = []
  let hasShownLine = false
  let lastNumber: number | undefined
  for (const line of lines) {
    const { row, number, isFolded } = line
    // The lines between hunks are missing only where the file is too large to fetch.
    const skippedCount = row.line && lastNumber ? row.line - lastNumber - 1 : 0
    lastNumber = row.line ?? lastNumber

    if (isFolded && !unfoldedNumbers.has(number) && !commentsByLine.has(line)) {
      folded.push(number)
      continue
    }

    if (skippedCount > 0) rows.push(note(countOf(skippedCount, 'unchanged line'), `gap ${number}`))
    if (folded.length > 0) rows.push(describeFold(folded, hasShownLine, true))
    folded = []
    hasShownLine = true

    rows.push({ key: `${row.kind} ${number}`, type: 'line', line })
    for (const comment of commentsByLine.get(line) ?? []) rows.push(commentRow(comment, false))
  }

  if (folded.length > 0) rows.push(describeFold(folded, hasShownLine, false))
  if (omittedLines) rows.push(note(`${countOf(omittedLines, 'more line')} not shown`))
  return rows
}
