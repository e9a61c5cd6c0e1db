import { countOf, type DiffLine, type FileDiff } from '@farperch/protocol'

export type DiffRow = DiffLine | { kind: 'note'; text: string }

/** A diff as one flat list: its lines, with a note wherever some are skipped. */
export function listDiffRows({ hunks, omittedLines }: FileDiff): DiffRow[] {
  const rows = hunks.flatMap(({ newStart, lines }, index): DiffRow[] => {
    if (newStart !== undefined && newStart > 1)
      return [{ kind: 'note', text: `Line ${newStart}` }, ...lines]

    return index > 0 ? [{ kind: 'note', text: '⋯' }, ...lines] : lines
  })

  if (omittedLines)
    rows.push({ kind: 'note', text: `${countOf(omittedLines, 'more line')} too many to show` })
  return rows
}
