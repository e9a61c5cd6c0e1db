import { setTimeout as sleep } from 'node:timers/promises'

import { type BuildProgress, isBuildActive } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import type { Run } from './run'
import type { RunEntry } from './runRecords'

/** A phone's socket takes bytes faster than the app can use them, and Stop would wait behind them. */
const BETWEEN_EVENTS_MS = 30

interface Follower {
  peer: Peer
  runId: string
  afterSeq: number
  signal: AbortSignal
}

/** Sends every later line. Of the statuses, it leaves out the first `outdatedStatuses`. */
export async function sendJournal(
  { peer, runId, afterSeq, signal }: Follower,
  batches: AsyncIterable<RunEntry[]>,
  outdatedStatuses: number,
): Promise<void> {
  let statusCount = 0

  async function send(entry: RunEntry): Promise<void> {
    if (entry.kind === 'log') {
      const lines = entry.lines.filter(({ seq }) => seq > afterSeq)
      if (lines.length > 0) await peer.emit('build.log', { runId, lines })
      return
    }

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
export async function sendTail(
  { peer, runId, afterSeq, signal }: Follower,
  run: Run,
): Promise<void> {
  let sentSeq = afterSeq
  let sentProgress: BuildProgress | undefined

  while (!signal.aborted) {
    const progress = run.progress()
    const lines = run.readTailAfter(sentSeq)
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
