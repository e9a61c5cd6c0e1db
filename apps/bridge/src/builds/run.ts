import {
  type BuildProgress,
  createLogWindow,
  isBuildActive,
  type LogLine,
  type RunStep,
  toFarperchError,
} from '@farperch/protocol'

import type { Journal } from '../storage/journals'
import { createLineBatcher, takeBatch } from './lineBatcher'
import type { RunEntry } from './runRecords'

export type Ending = { status: 'succeeded' | 'stopped' } | { status: 'failed'; reason: string }
export type Run = ReturnType<typeof beginRun>

/** Writes one build's lines and statuses down. If a write fails, the build fails with it. */
export function beginRun(id: string, journal: Journal<RunEntry>) {
  const startedAt = performance.now()
  const stopping = new AbortController()
  const batcher = createLineBatcher(writeLines)
  const tail = createLogWindow([])
  let progress: BuildProgress = { status: 'queued', errors: 0, warnings: 0 }
  let statusCount = 0

  function write(entry: RunEntry): void {
    try {
      journal.append(entry)
    } catch (error) {
      progress = { ...progress, status: 'failed', reason: toFarperchError(error).message }
      journal.abandon({ kind: 'status', progress })
      stopping.abort()
    }
  }

  function writeStatus(changes: Partial<BuildProgress>): void {
    if (!isBuildActive(progress)) return

    progress = { ...progress, ...changes }
    statusCount += 1
    write({ kind: 'status', progress })
  }

  function writeLines(lines: LogLine[]): void {
    write({ kind: 'log', lines })
    tail.add(lines)

    const errors = lines.filter(({ level }) => level === 'error').length
    const warnings = lines.filter(({ level }) => level === 'warning').length
    if (errors + warnings > 0) {
      writeStatus({ errors: progress.errors + errors, warnings: progress.warnings + warnings })
    }
  }

  function report(changes: Partial<BuildProgress>): void {
    batcher.flush()
    writeStatus(changes)
  }

  /** Writes the status again, for a new follower. Gives the number of outdated ones before it. */
  function restate(): number {
    report({})
    return statusCount - 1
  }

  /** One event's worth of the lines that a phone keeps, or none if there are no later ones. */
  function readTailAfter(afterSeq: number): LogLine[] {
    return takeBatch(tail.read().filter(({ seq }) => seq > afterSeq))
  }

  /** Only the first ending counts. */
  function end(ending: Ending): void {
    report({ ...ending, step: undefined, elapsedMs: Math.round(performance.now() - startedAt) })
    journal.markFinished()
    journal.close()
  }

  report({})
  return {
    id,
    /** Aborts when the build should stop. */
    signal: stopping.signal,
    stop: () => stopping.abort(),
    addLine: batcher.add,
    progress: () => progress,
    readTailAfter,
    markRunning: (step?: RunStep) => report({ status: 'running', step }),
    restate,
    end,
  }
}
