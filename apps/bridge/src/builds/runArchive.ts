import { FarperchError, isBuildActive, type LogLine, type Params } from '@farperch/protocol'

import { createCursors } from '../server/cursors'
import type { Peer } from '../server/handlers'
import { beginRun, type Run } from './run'
import { openRunJournals, type RunEntry } from './runRecords'

export type RunArchive = Awaited<ReturnType<typeof openRunArchive>>

/** Sends one phone what it lacks of a run. `run` is absent for one that is only on disk. */
function createSender(peer: Peer, params: Params<'build.follow'>, run?: Run) {
  const { runId, afterSeq, tail = Infinity } = params
  const outdatedStatuses = run?.restate() ?? Infinity
  let statusCount = 0

  function isWanted({ seq, level }: LogLine): boolean {
    const isInTail = seq > (run?.lastSeq() ?? 0) - tail
    return seq > afterSeq && (isInTail || level === 'error')
  }

  return async (entry: RunEntry): Promise<void> => {
    if (entry.kind === 'log') {
      const lines = entry.lines.filter(isWanted)
      if (lines.length > 0) await peer.emit('build.log', { runId, lines })
      return
    }

    statusCount += 1
    if (statusCount > outdatedStatuses || !isBuildActive(entry.progress))
      await peer.emit('build.status', { runId, ...entry.progress })
  }
}

/** Every build of the last 30 days. Phones read only from here, so a build never waits for one. */
export async function openRunArchive(dataFolder: string) {
  const journals = await openRunJournals(dataFolder)
  const cursors = createCursors()
  let latest: Run | undefined

  function begin(runId: string): Run {
    latest = beginRun(runId, journals.create(runId))
    return latest
  }

  function follow(peer: Peer, params: Params<'build.follow'>): void {
    const { runId } = params
    if (!journals.has(runId))
      throw new FarperchError('not_found', 'The Mac has no record of this build.')

    const send = createSender(peer, params, latest?.id === runId ? latest : undefined)
    cursors.start(peer, runId, async (signal) => {
      for await (const entries of journals.follow(runId, signal)) {
        for (const entry of entries) if (!signal.aborted) await send(entry)
      }
    })
  }

  return { has: journals.has, begin, follow, close: journals.closeAll }
}
