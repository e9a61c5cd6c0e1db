import { KEPT_LOG_LINES, type LogLine } from './schemas/builds'

/** Keeps a run's newest lines, and every error and warning before them. */
export function createLogWindow(savedLines: LogLine[]) {
  let kept = savedLines
  let arrived: LogLine[] = []
  let lastSeq = savedLines.at(-1)?.seq ?? 0

  /** Ignores lines that were already added. */
  function add(lines: LogLine[]): void {
    for (const line of lines) {
      if (line.seq <= lastSeq) continue

      arrived.push(line)
      lastSeq = line.seq
    }
    if (arrived.length > KEPT_LOG_LINES) trim()
  }

  function trim(): void {
    const lastDroppedSeq = lastSeq - KEPT_LOG_LINES
    kept = kept.concat(arrived).filter(({ seq, level }) => seq > lastDroppedSeq || level !== 'info')
    arrived = []
  }

  function read(): LogLine[] {
    if (arrived.length > 0) trim()
    return kept
  }

  return { add, read, lastSeq: () => lastSeq }
}
