import { FarperchError, type Params } from '@farperch/protocol'

import { createCursors } from '../server/cursors'
import type { Peer } from '../server/handlers'
import { beginRun, type Run } from './run'
import { openRunJournals } from './runRecords'
import { sendJournal, sendTail } from './senders'

export type RunArchive = Awaited<ReturnType<typeof openRunArchive>>

/** Every build of the last 30 days. Phones read only from here, so a build never waits for one. */
export async function openRunArchive(dataFolder: string) {
  const journals = await openRunJournals(dataFolder)
  const cursors = createCursors()
  let latest: Run | undefined

  function begin(runId: string): Run {
    latest = beginRun(runId, journals.create(runId))
    return latest
  }

  function follow(peer: Peer, { runId, afterSeq, tailOnly }: Params<'build.follow'>): void {
    if (!journals.has(runId)) {
      throw new FarperchError('not_found', 'The Mac has no record of this build.')
    }

    const run = latest?.id === runId ? latest : undefined
    cursors.start(peer, runId, (signal) => {
      const follower = { peer, runId, afterSeq, signal }
      if (run && tailOnly) return sendTail(follower, run)

      return sendJournal(follower, journals.follow(runId, signal), run?.restate() ?? Infinity)
    })
  }

  return { has: journals.has, begin, follow, close: journals.closeAll }
}
