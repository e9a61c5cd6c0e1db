import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import {
  type BuildProgress,
  FarperchError,
  isBuildActive,
  LOG_PAGE_LINES,
  type LogLine,
  type Params,
} from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import { createSubscriptions } from '../server/subscriptions'
import { openJournals } from '../storage/journals'
import { beginRun, type Run, type RunEntry, runEntrySchema } from './run'

export const CUT_BY_RESTART = 'The bridge stopped before this finished. Start it again.'
/** Paces events, or they would pile up in the phone's socket and delay the reply to Stop. */
const BETWEEN_EVENTS_MS = 30

export type RunArchive = Awaited<ReturnType<typeof openRunArchive>>

interface Follower {
  peer: Peer
  runId: string
  afterSeq: number
  signal: AbortSignal
}

function finishInterrupted(entries: RunEntry[]): RunEntry[] {
  const last = entries.findLast((entry) => entry.kind === 'status')?.progress
  if (last && !isBuildActive(last)) return []

  const { errors = 0, warnings = 0, tests } = last ?? {}
  const elapsedMs = entries.findLast((entry) => entry.kind === 'clock')?.elapsedMs
  const ending = { status: 'failed', reason: CUT_BY_RESTART, elapsedMs } as const
  return [{ kind: 'status', progress: { ...ending, errors, warnings, tests } }]
}

/** Sends every line after `afterSeq`, and every status except the first `outdatedStatuses`. */
async function sendJournal(
  { peer, runId, afterSeq, signal }: Follower,
  batches: AsyncIterable<RunEntry[]>,
  outdatedStatuses: number,
): Promise<void> {
  let statusCount = 0

  async function send(entry: RunEntry): Promise<void> {
    if (entry.kind === 'log') {
      const lines = entry.lines.filter(({ seq }) => seq > afterSeq)
      if (lines.length > 0) await peer.emit('build.log', { runId, lines })
    }
    if (entry.kind !== 'status') return

    statusCount += 1
    if (statusCount > outdatedStatuses || !isBuildActive(entry.progress)) {
      await peer.emit('build.status', { runId, ...entry.progress })
    }
  }

  for await (const entries of batches) {
    for (const entry of entries) if (!signal.aborted) await send(entry)
  }
}

/** Sends only what a phone would keep, so that it is never far behind, however fast lines come. */
async function sendTail({ peer, runId, afterSeq, signal }: Follower, run: Run): Promise<void> {
  let sentSeq = afterSeq
  let sentProgress: BuildProgress | undefined

  while (!signal.aborted) {
    const progress = run.progress()
    const lines = run.readBatchAfter(sentSeq)
    const lastLine = lines.at(-1)
    if (lastLine) {
      await peer.emit('build.log', { runId, lines })
      sentSeq = lastLine.seq
    }

    if (isBuildActive(progress)) {
      if (progress !== sentProgress) await peer.emit('build.status', { runId, ...progress })
      sentProgress = progress
      await sleep(BETWEEN_EVENTS_MS)
    } else if (!lastLine) {
      return peer.emit('build.status', { runId, ...progress })
    }
  }
}

/** Stores the last 30 days of runs. Phones read only from here, so a run never waits for one. */
export async function openRunArchive(dataFolder: string) {
  const format = { schema: runEntrySchema, finishInterrupted }
  const journals = await openJournals(join(dataFolder, 'builds'), format)
  const cursors = createSubscriptions()
  /** The active runs, and those that have ended since the latest run began. */
  let runsInMemory: Run[] = []

  function begin(runId: string, maxLogBytes?: number): Run {
    const run = beginRun(runId, journals.create(runId), maxLogBytes)
    runsInMemory = [...runsInMemory.filter((each) => isBuildActive(each.progress())), run]
    return run
  }

  function checkIsKnown(runId: string): void {
    if (!journals.has(runId)) {
      throw new FarperchError('not_found', 'The Mac no longer has this log.')
    }
  }

  function follow(peer: Peer, { runId, afterSeq, tailOnly }: Params<'build.follow'>): void {
    checkIsKnown(runId)

    const run = runsInMemory.find(({ id }) => id === runId)
    cursors.start(peer, runId, (signal) => {
      const follower = { peer, runId, afterSeq, signal }
      if (run && (tailOnly || run.isCapped)) return sendTail(follower, run)

      return sendJournal(follower, journals.follow(runId, signal), run?.repeatStatus() ?? Infinity)
    })
  }

  /** Reads up to `LOG_PAGE_LINES` lines after `afterSeq` from the journal. */
  async function readPage({ runId, afterSeq }: Params<'build.lines'>, signal: AbortSignal) {
    checkIsKnown(runId)

    const lastSeq = afterSeq + LOG_PAGE_LINES
    const page: LogLine[] = []
    for await (const entries of journals.read(runId)) {
      const lines = entries.flatMap((entry) => (entry.kind === 'log' ? entry.lines : []))
      page.push(...lines.filter(({ seq }) => seq > afterSeq && seq <= lastSeq))
      if (signal.aborted || lines.some(({ seq }) => seq >= lastSeq)) break
    }
    return page
  }

  return { has: journals.has, begin, follow, readPage, close: journals.closeAll }
}
