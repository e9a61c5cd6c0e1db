import {
  type BuildProgress,
  buildProgressSchema,
  createLogWindow,
  isBuildActive,
  type LaunchedApp,
  type LogLine,
  logLineSchema,
  type RunStep,
  type TestCounts,
  toFarperchError,
} from '@farperch/protocol'
import * as v from 'valibot'

import type { Journal } from '../storage/journals'
import { createLineBatcher, type NewLine, takeBatch } from './lineBatcher'
import { cutOutMiddle } from './log/readOutput'
import { createSecretMask } from './log/secrets'

const MAX_LINE_LENGTH = 2000
const MIN_CLOCK_INTERVAL_MS = 1000
/** The elapsed time is saved less often as a run gets longer, but stays this accurate. */
const CLOCK_TOLERANCE = 0.02

export const runEntrySchema = v.variant('kind', [
  v.object({ kind: v.literal('log'), lines: v.array(logLineSchema) }),
  v.object({ kind: v.literal('status'), progress: buildProgressSchema }),
  // Records how long a run lasted, in case the bridge is killed before it ends.
  v.object({ kind: v.literal('clock'), elapsedMs: v.number() }),
])

export type RunEntry = v.InferOutput<typeof runEntrySchema>
export type Run = ReturnType<typeof beginRun>
/** The part of a run that log readers write to. */
export type RunLog = Pick<Run, 'addLine' | 'addTests'>
export type Ending =
  | { status: 'succeeded'; launched?: LaunchedApp }
  | { status: 'stopped' }
  | { status: 'failed'; reason: string }

/**
 * Appends one run's lines and statuses to its journal, masking secrets. A failed write fails the
 * run.
 */
export function beginRun(id: string, journal: Journal<RunEntry>, maxLogBytes = Infinity) {
  const startedAt = performance.now()
  const elapsedMs = () => Math.round(performance.now() - startedAt)
  const stopping = new AbortController()
  const mask = createSecretMask(process.env)
  const batcher = createLineBatcher(writeLines)
  const tail = createLogWindow([])
  let clock = setTimeout(writeClock, MIN_CLOCK_INTERVAL_MS).unref()
  let progress: BuildProgress = { status: 'queued', errors: 0, warnings: 0 }
  let tests: TestCounts | undefined
  let statusCount = 0
  let written = { bytes: 0, lastSeq: 0 }

  const isJournalFull = () => written.bytes >= maxLogBytes
  const readTailAfter = (afterSeq: number) =>
    afterSeq < tail.lastSeq() ? tail.read().filter(({ seq }) => seq > afterSeq) : []

  function write(entry: RunEntry): void {
    try {
      journal.append(entry)
    } catch (error) {
      const reason = toFarperchError(error).message
      progress = { ...progress, status: 'failed', reason, elapsedMs: elapsedMs() }
      journal.abandon({ kind: 'status', progress })
      stopping.abort()
    }
  }

  function writeClock(): void {
    write({ kind: 'clock', elapsedMs: elapsedMs() })
    const intervalMs = Math.max(MIN_CLOCK_INTERVAL_MS, elapsedMs() * CLOCK_TOLERANCE)
    clock = setTimeout(writeClock, intervalMs).unref()
  }

  function writeStatus(changes: Partial<BuildProgress>): void {
    if (!isBuildActive(progress)) return

    progress = { ...progress, tests, ...changes }
    if (isJournalFull() && isBuildActive(progress)) return

    statusCount += 1
    write({ kind: 'status', progress })
  }

  function writeLines(lines: LogLine[], bytes: number): void {
    tail.add(lines)
    if (!isJournalFull()) {
      write({ kind: 'log', lines })
      written = { bytes: written.bytes + bytes, lastSeq: tail.lastSeq() }
    }

    const errors = lines.filter(({ level }) => level === 'error').length
    const warnings = lines.filter(({ level }) => level === 'warning').length
    if (errors + warnings > 0 || tests !== progress.tests) {
      writeStatus({ errors: progress.errors + errors, warnings: progress.warnings + warnings })
    }
  }

  function writeRestOfTail(): void {
    let rest = readTailAfter(written.lastSeq)
    while (rest.length > 0) {
      const lines = takeBatch(rest)
      write({ kind: 'log', lines })
      rest = rest.slice(lines.length)
    }
  }

  /** Masks before truncating, which could otherwise leave half a secret unmatched. */
  function addLine(line: NewLine): void {
    const text = cutOutMiddle(mask.nextLine(line.text), MAX_LINE_LENGTH)
    const summary = line.summary && cutOutMiddle(mask.text(line.summary), MAX_LINE_LENGTH)
    batcher.add({ ...line, text, summary })
  }

  function addTests({ passed = 0, failed = 0 }: Partial<TestCounts>): void {
    tests = { passed: (tests?.passed ?? 0) + passed, failed: (tests?.failed ?? 0) + failed }
  }

  function report(changes: Partial<BuildProgress>): void {
    batcher.flush()
    writeStatus(changes)
  }

  /** Writes the status again for a new follower. Returns how many outdated ones precede it. */
  function repeatStatus(): number {
    report({})
    return statusCount - 1
  }

  function describeEnding(ending: Ending): Partial<BuildProgress> {
    // Tools print "error:" for problems that they recover from.
    if (ending.status === 'succeeded') return { ...ending, errors: 0 }
    if (ending.status === 'stopped') return ending

    return { ...ending, reason: cutOutMiddle(mask.text(ending.reason), MAX_LINE_LENGTH) }
  }

  /** Only the first call counts. */
  function end(ending: Ending): void {
    clearTimeout(clock)
    if (!isBuildActive(progress)) return

    batcher.flush()
    writeRestOfTail()
    writeStatus({ ...describeEnding(ending), step: undefined, elapsedMs: elapsedMs() })
    journal.markFinished()
    journal.close()
  }

  report({})
  return {
    id,
    isCapped: maxLogBytes !== Infinity,
    signal: stopping.signal,
    stop: () => stopping.abort(),
    addLine,
    addTests,
    progress: () => progress,
    /** Returns one event's worth of the log's tail after `afterSeq`. */
    readBatchAfter: (afterSeq: number) => takeBatch(readTailAfter(afterSeq)),
    markRunning: (step?: RunStep) => report({ status: 'running', step }),
    repeatStatus,
    end,
  }
}
