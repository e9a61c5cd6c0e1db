import { KEPT_LOG_LINES, type LogLine } from '@farperch/protocol'

export const lastSeqOf = (lines: LogLine[]) => lines.at(-1)?.seq ?? 0

/** What a phone keeps of a log, in memory: its newest batches, and the errors of the older ones. */
export function createRunTail() {
  const olderErrors: LogLine[][] = []
  const newest: LogLine[][] = []

  function add(batch: LogLine[]): void {
    newest.push(batch)

    const lastDroppedSeq = lastSeqOf(batch) - KEPT_LOG_LINES
    const droppedCount = newest.findIndex((each) => lastSeqOf(each) > lastDroppedSeq)
    for (const dropped of newest.splice(0, droppedCount)) {
      const errors = dropped.filter(({ level }) => level === 'error')
      if (errors.length > 0) olderErrors.push(errors)
    }
  }

  /** One event's worth of lines, or none if there are no later ones. */
  function readAfter(afterSeq: number): LogLine[] {
    const isLater = (batch: LogLine[]) => lastSeqOf(batch) > afterSeq
    const batch = olderErrors.find(isLater) ?? newest.find(isLater) ?? []
    return batch.filter(({ seq }) => seq > afterSeq)
  }

  return { add, readAfter }
}
