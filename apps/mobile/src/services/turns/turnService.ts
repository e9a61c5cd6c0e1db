import { FarperchError, hasCode, toFarperchError } from '@farperch/protocol'

import type { Session } from '../../db/sessionTable'
import type { Answer, Prompt, Turn } from '../../db/turnShapes'
import type { TurnTable } from '../../db/turnTable'
import type { AgentService } from '../agents/agentService'
import { offlineError } from '../connection/connection'
import type { MacContext } from '../contexts'
import type { DeliverPrompt } from '../drafts/promptCourier'
import type { SessionService } from '../sessions/sessionService'
import { NEW_REPLY } from './applyChunk'
import type { LiveTurns } from './liveTurns'
import { markRefused, markSending, markStopped, readActivity } from './replyStates'
import type { TurnFollower } from './turnFollower'

interface Dependencies extends MacContext {
  turnTable: TurnTable
  liveTurns: LiveTurns
  follower: TurnFollower
  sessions: SessionService
  agents: AgentService
  deliverPrompt: DeliverPrompt
  onNewTurn: (turn: Turn) => void
}

/** What the user does to a turn: send, stop, retry and answer. */
export function createTurnService(dependencies: Dependencies) {
  const { connection, callEventually, createId, playHaptic, runInBackground } = dependencies
  const { turnTable, liveTurns, follower, sessions, agents, deliverPrompt, onNewTurn } =
    dependencies

  function noteUndelivered(turnId: string, error: unknown): undefined {
    liveTurns.changeReply(turnId, (reply) => markRefused(reply, toFarperchError(error)))
    if (hasCode(error, 'unavailable')) runInBackground(agents.refresh())
  }

  async function deliver(session: Session, turn: Turn): Promise<void> {
    const isWanted = () => liveTurns.find(turn.id)?.reply.status === 'sending'
    const taken = await deliverPrompt(session, turn, isWanted).catch((error: unknown) =>
      noteUndelivered(turn.id, error),
    )
    if (taken) await follower.noteTaken(turn, taken)
  }

  /** Resolves once the prompt is saved. What becomes of it after that shows in its reply. */
  async function send(session: Session, prompt: Prompt): Promise<void> {
    if (!connection.isConnected()) throw offlineError()

    const turn: Turn = {
      id: createId(),
      sessionId: session.id,
      createdAt: Date.now(),
      prompt,
      reply: NEW_REPLY,
    }
    await sessions.pinProject(session.id)
    const pinned = sessions.find(session.id) ?? session

    await turnTable.insert([turn])
    liveTurns.track(turn)
    onNewTurn(turn)
    playHaptic('tap')

    runInBackground(sessions.notePrompt(pinned, prompt.text))
    runInBackground(deliver(pinned, turn))
  }

  async function stop(sessionId: string): Promise<void> {
    const active = liveTurns.listIn(sessionId).filter(({ reply }) => readActivity(reply))
    for (const { id } of active) {
      liveTurns.changeReply(id, markStopped)
      await callEventually('agent.stop', { turnId: id })
    }
  }

  /** The same turn goes again, which the bridge never runs twice. Only a turn that ended needs a new one. */
  async function retry(turnId: string): Promise<void> {
    const turn = liveTurns.find(turnId)
    const session = turn && sessions.find(turn.sessionId)
    if (!session || turn.reply.status !== 'failed') return

    if (!connection.isConnected()) {
      connection.tryNow()
      throw new FarperchError('offline', 'Your Mac is offline. Trying to reach it now.')
    }
    if (turn.reply.failure?.cause === 'agent') return send(session, turn.prompt)

    liveTurns.changeReply(turnId, markSending)
    runInBackground(deliver(session, turn))
  }

  async function approve(turnId: string, requestId: string, optionId: string): Promise<void> {
    playHaptic('tap')
    await connection.call('agent.answer', { turnId, requestId, optionId })
  }

  async function choose(turnId: string, requestId: string, answer: Answer): Promise<void> {
    playHaptic('tap')
    await connection.call('agent.choose', { turnId, requestId, ...answer })
  }

  return { send, stop, retry, approve, choose }
}
