import type { LogLine } from '@farperch/protocol'

/** A log row: a line, or a placeholder for `missingCount` lines that the phone does not have. */
export type LogItem = LogLine & { missingCount?: number }

export const displayTextOf = ({ summary, text }: LogLine) => summary ?? text
export const listErrors = (lines: LogLine[]) => lines.filter(({ level }) => level === 'error')
export const withoutDetail = (lines: LogItem[]) => lines.filter(({ isDetail }) => !isDetail)

/** Downgrades error lines for a run that succeeded, since they were not real errors. */
export function withoutErrors(lines: LogLine[]): LogLine[] {
  return lines.map((line) => (line.level === 'error' ? { ...line, level: 'info' } : line))
}

export function mergeLines(lines: LogLine[], otherLines: LogLine[]): LogLine[] {
  if (otherLines.length === 0) return lines

  const linesBySeq = new Map([...otherLines, ...lines].map((line) => [line.seq, line]))
  return [...linesBySeq.values()].sort((one, other) => one.seq - other.seq)
}

/** Adds a row wherever the numbering jumps. Its `seq` is that of the first missing line. */
export function withGaps(lines: LogLine[]): LogItem[] {
  const items: LogItem[] = []
  let nextSeq = 1
  for (const line of lines) {
    const missingCount = line.seq - nextSeq
    if (missingCount > 0) items.push({ seq: nextSeq, text: '', level: 'info', missingCount })

    items.push(line)
    nextSeq = line.seq + 1
  }
  return items
}
