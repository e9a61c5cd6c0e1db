import type { Chunk } from '@farperch/protocol'

import type { Turn } from '../../db/turnShapes'
import { createTurnTable } from '../../db/turnTable'
import type { ActivityStore } from '../../stores/activityStore'
import type { SessionStore } from '../../stores/sessionStore'
import { createTranscriptStore } from '../../stores/transcriptStore'
import type { AgentService } from '../agents/agentService'
import type { MacContext } from '../contexts'
import type { DeliverPrompt } from '../drafts/promptCourier'
import { oncePerFrame } from '../oncePerFrame'
import type { SessionService } from '../sessions/sessionService'
import { createTranscriptService } from '../transcript/transcriptService'
import { createActivityTracker } from './activityTracker'
import { applyChunk } from './applyChunk'
import { createAttention } from './attention'
import { createLiveTurns } from './liveTurns'
import { createReplySaver } from './replySaver'
import { createTurnAdopter } from './turnAdopter'
import { createTurnFollower } from './turnFollower'
import { createTurnService } from './turnService'

interface Dependencies extends MacContext {
  activityStore: ActivityStore
  sessionStore: SessionStore
  sessions: SessionService
  agents: AgentService
  deliverPrompt: DeliverPrompt
}

export type Turns = Awaited<ReturnType<typeof openTurns>>

export async function openTurns(dependencies: Dependencies) {
  const { database, macId, connection, sessionStore, sessions, runInBackground, onClose } =
    dependencies
  const turnTable = createTurnTable(database, macId)
  const transcriptStore = createTranscriptStore()
  const saver = createReplySaver(turnTable, runInBackground)
  const redraw = oncePerFrame(showChanges)
  const liveTurns = createLiveTurns((turn, before) => {
    saver.noteChange(turn, before)
    adopter.noteChange(turn)
    redraw.request()
  })

  const shared = { ...dependencies, turnTable, transcriptStore, liveTurns }
  const follower = createTurnFollower(shared)
  const transcript = createTranscriptService({ ...shared, follower })
  const adopter = createTurnAdopter({ ...shared, follower })
  const activity = createActivityTracker(shared)
  const attention = createAttention(shared)
  const turns = createTurnService({ ...shared, follower, onNewTurn })

  function showChanges(): void {
    transcript.showChanges()
    activity.refresh()
  }

  function onNewTurn(turn: Turn): void {
    transcript.append(turn)
    showChanges()

    // The bridge adds nothing to a turn once its session has a newer one.
    runInBackground(saver.saveNow())
    for (const { id, reply } of liveTurns.listIn(turn.sessionId)) {
      if (reply.isSettled) liveTurns.forget(id)
    }
  }

  function onChunk(chunk: Chunk): void {
    const grown = liveTurns.changeReply(chunk.turnId, (reply) => applyChunk(reply, chunk))
    if (!grown || adopter.isAdopting(chunk.turnId)) return

    activity.noteChunk(chunk)
    // What the agent asked before a Stop reached it no longer needs an answer.
    if (grown.reply.status !== 'stopped') attention.noteChunk(chunk)
    if (chunk.kind === 'title') {
      runInBackground(sessions.takeAgentTitle(chunk.sessionId, chunk.title))
    }
    if (chunk.kind === 'end') runInBackground(saver.saveNow())
  }

  /** For a session that is about to be deleted, so that nothing more is written for it. */
  function forgetTurnsOf(sessionId: string): void {
    for (const { id } of liveTurns.listIn(sessionId)) {
      liveTurns.forget(id)
      saver.forget(id)
      adopter.forget(id)
    }
    activity.refresh()
  }

  connection.on('agent.chunk', onChunk)
  connection.onDisconnect(follower.noteLinkLost)
  connection.onConnect(() => {
    runInBackground(follower.followUnsettled())
    transcript.followLastTurn()
  })
  sessionStore.subscribe(({ current }, before) => {
    if (current.id !== before.current.id) runInBackground(transcript.load())
  })
  onClose(async () => {
    // With no live turns, whatever the connection still delivers changes nothing.
    for (const { id } of liveTurns.list()) liveTurns.forget(id)
    redraw.cancel()
    await saver.close()
  })

  for (const turn of await turnTable.listUnsettled()) liveTurns.track(turn)
  follower.noteLinkLost()
  activity.refresh()
  await transcript.load()

  return { transcriptStore, transcript, turns, attention, forgetTurnsOf, adoptTurns: adopter.adopt }
}
