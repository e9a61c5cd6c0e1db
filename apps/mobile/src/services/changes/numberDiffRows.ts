import type { FileDiff } from '@farperch/protocol'

import { type DiffRow, listDiffRows } from '../code/diffRows'

/** Each row of a diff, with its line in the new file. Notes and removed lines have none. */
export function numberDiffRows(diff: FileDiff): { row: DiffRow; line?: number }[] {
  const numbers = new Map<DiffRow, number>()

  for (const { newStart = 1, lines } of diff.hunks) {
    const keptLines = lines.filter(({ kind }) => kind !== 'removed')
    keptLines.forEach((line, index) => numbers.set(line, newStart + index))
  }
  return listDiffRows(diff).map((row) => ({ row, line: numbers.get(row) }))
}
