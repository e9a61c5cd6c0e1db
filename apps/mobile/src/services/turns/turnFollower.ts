import { type Result, toFarperchError } from '@farperch/protocol'

import type { Turn } from '../../db/turnShapes'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import type { LiveTurns } from './liveTurns'
import { markCutOff, markRefused, markTaken } from './replyStates'

interface Dependencies {
  connection: Connection
  liveTurns: LiveTurns
  sessions: SessionService
}

export type TurnFollower = ReturnType<typeof createTurnFollower>

/** Heals replies, by asking the bridge for whatever came after their last chunk. */
export function createTurnFollower({ connection, liveTurns, sessions }: Dependencies) {
  async function noteTaken(
    { id, sessionId }: Turn,
    { remoteSessionId }: Result<'agent.send'>,
  ): Promise<void> {
    liveTurns.changeReply(id, markTaken)

    const isNews = remoteSessionId && remoteSessionId !== sessions.find(sessionId)?.remoteSessionId
    if (isNews) await sessions.update(sessionId, { remoteSessionId })
  }

  async function follow(turnId: string): Promise<void> {
    const turn = liveTurns.find(turnId)
    // A turn that is being sent is followed by its own `agent.send`.
    if (!turn || turn.reply.status === 'sending') return

    const taken = await connection
      .call('agent.follow', { turnId, afterSeq: turn.reply.lastSeq })
      .catch((error: unknown) => noteRefusal(turnId, error))
    if (taken && !turn.reply.isSettled) await noteTaken(turn, taken)
  }

  function noteRefusal(turnId: string, error: unknown): undefined {
    const isBeingRetried = liveTurns.find(turnId)?.reply.status === 'sending'
    if (!isBeingRetried) {
      liveTurns.changeReply(turnId, (reply) => markRefused(reply, toFarperchError(error)))
    }
  }

  async function followUnsettled(): Promise<void> {
    const unsettled = liveTurns.list().filter(({ reply }) => !reply.isSettled)
    await Promise.all(unsettled.map(({ id }) => follow(id)))
  }

  function noteLinkLost(): void {
    for (const { id } of liveTurns.list()) liveTurns.changeReply(id, markCutOff)
  }

  return { follow, followUnsettled, noteTaken, noteLinkLost }
}
