import { type Chunk, FarperchError, hasCode } from '@farperch/protocol'

import type { Peer } from '../../server/handlers'
import { createSubscriptions } from '../../server/subscriptions'
import type { SessionFolders } from '../sessionFolders'
import {
  beginTurn,
  openTurnJournals,
  type Turn,
  type TurnIds,
  type TurnListeners,
} from './turnJournal'

const TOO_LARGE = 'The agent sent something too large to show.'
const DAMAGED = 'A piece of this reply was damaged on your Mac’s disk.'

/** The phone needs an unbroken `seq`, so a notice replaces a lost chunk. */
function sendNoticeInstead(peer: Peer, { sessionId, turnId, seq }: Chunk, text: string) {
  return peer.emit('agent.chunk', { sessionId, turnId, seq, kind: 'notice', text })
}

async function sendChunk(peer: Peer, chunk: Chunk): Promise<void> {
  try {
    await peer.emit('agent.chunk', chunk)
  } catch (error) {
    if (!hasCode(error, 'too_large')) throw error

    await sendNoticeInstead(peer, chunk, TOO_LARGE)
  }
}

async function fillGap(peer: Peer, sentSeq: number, next: Chunk): Promise<void> {
  for (let seq = sentSeq + 1; seq < next.seq; seq += 1) {
    await sendNoticeInstead(peer, { ...next, seq }, DAMAGED)
  }
}

export type TurnArchive = Awaited<ReturnType<typeof openTurnArchive>>

/** Stores the last 30 days of turns. Phones read from it both live and when catching up. */
export async function openTurnArchive(dataFolder: string, sessionFolders: SessionFolders) {
  const journals = await openTurnJournals(dataFolder)
  const cursors = createSubscriptions()

  function begin(ids: TurnIds, listeners: TurnListeners): Turn {
    sessionFolders.recordTurn(ids.sessionId, ids.turnId)
    try {
      return beginTurn(journals.create(ids.turnId), ids, listeners)
    } catch (error) {
      // The write's error is the one to report, even if this clean-up fails too.
      journals.remove(ids.turnId).catch(() => undefined)
      throw error
    }
  }

  function follow(peer: Peer, turnId: string, afterSeq: number): void {
    if (!journals.has(turnId)) {
      throw new FarperchError('not_found', 'This prompt didn’t reach your Mac.')
    }

    cursors.start(peer, turnId, async (signal) => {
      let sentSeq = afterSeq
      for await (const entries of journals.follow(turnId, signal)) {
        for (const entry of entries) {
          if (entry.kind === 'heading' || entry.seq <= sentSeq || signal.aborted) continue

          await fillGap(peer, sentSeq, entry)
          await sendChunk(peer, entry)
          sentSeq = entry.seq
        }
      }
    })
  }

  async function findRemoteSessionId(turnId: string): Promise<string | undefined> {
    const entries = await journals.readStart(turnId)
    return entries.findLast((entry) => entry.kind === 'heading')?.remoteSessionId
  }

  async function removeSession(sessionId: string): Promise<void> {
    for (const turnId of await sessionFolders.listTurnIds(sessionId)) await journals.remove(turnId)
    await sessionFolders.remove(sessionId)
  }

  return {
    has: journals.has,
    begin,
    follow,
    findRemoteSessionId,
    removeTurn: journals.remove,
    removeSession,
    close: journals.closeAll,
  }
}
