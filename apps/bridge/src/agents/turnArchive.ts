import { type Chunk, FarperchError, hasCode } from '@farperch/protocol'

import { createCursors } from '../server/cursors'
import type { Peer } from '../server/handlers'
import type { SessionFolders } from './sessionFolders'
import { beginTurn, type Turn, type TurnIds } from './turn'
import { openTurnJournals } from './turnRecords'

async function sendChunk(peer: Peer, chunk: Chunk): Promise<void> {
  try {
    await peer.emit('agent.chunk', chunk)
  } catch (error) {
    if (!hasCode(error, 'too_large')) throw error

    // The phone waits for every number in turn, so something must take this one's place.
    const { sessionId, turnId, seq } = chunk
    const text = 'The agent sent something too large to show.'
    await peer.emit('agent.chunk', { sessionId, turnId, seq, kind: 'notice', text })
  }
}

export type TurnArchive = Awaited<ReturnType<typeof openTurnArchive>>

/** Every turn of the last 30 days. Phones read only from here, live or late. */
export async function openTurnArchive(dataFolder: string, sessionFolders: SessionFolders) {
  const journals = await openTurnJournals(dataFolder)
  const cursors = createCursors()

  function begin(ids: TurnIds, onWriteFailure: () => void): Turn {
    sessionFolders.noteTurn(ids.sessionId, ids.turnId)
    try {
      return beginTurn(journals.create(ids.turnId), ids, onWriteFailure)
    } catch (error) {
      // The first error is the one to report, and a disk that refuses this too has nothing to undo.
      journals.remove(ids.turnId).catch(() => undefined)
      throw error
    }
  }

  function follow(peer: Peer, turnId: string, afterSeq: number): void {
    if (!journals.has(turnId))
      throw new FarperchError('not_found', 'This prompt didn’t reach your Mac.')

    cursors.start(peer, turnId, async (signal) => {
      for await (const entries of journals.follow(turnId, signal)) {
        for (const entry of entries) {
          if (entry.kind !== 'heading' && entry.seq > afterSeq && !signal.aborted)
            await sendChunk(peer, entry)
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
