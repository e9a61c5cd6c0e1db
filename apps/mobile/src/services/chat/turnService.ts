import {
  type Chunk,
  FarperchError,
  hasCode,
  type Result,
  toFarperchError,
} from '@farperch/protocol'

import type { Session } from '../../db/sessionTable'
import type { TurnTable } from '../../db/turnTable'
import type { PlayHaptic } from '../../device/haptics'
import type { Answer, Failure, Prompt, Turn } from '../../types/chat'
import { createEmitter } from '../common/emitter'
import type { RunInBackground } from '../common/toasts'
import type { SendPrompt } from '../composer/promptSender'
import { type Connection, offlineError } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { Queries } from '../connection/queries'
import type { AgentService } from '../sessions/agentService'
import type { SessionService } from '../sessions/sessionService'
import { applyChunk, hasChangedFiles, mayHaveChangedFiles, NEW_REPLY } from './applyChunk'
import type { LiveTurns } from './liveTurns'
import type { QueueService } from './queueService'
import {
  isUnfinished,
  markAccepted,
  markCutOff,
  markRejected,
  markSending,
  markStopped,
  readActivity,
} from './replyStates'
import { createTurnImporter } from './turnImporter'

interface Dependencies {
  connection: Connection
  outbox: Outbox
  queries: Queries
  markRunsOutdated: (projectPath: string) => Promise<void>
  turnTable: TurnTable
  liveTurns: LiveTurns
  queue: QueueService
  sessions: SessionService
  agents: AgentService
  sendPrompt: SendPrompt
  createId: () => string
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
}

export type TurnService = Awaited<ReturnType<typeof createTurnService>>

/** Owns a turn's life on the phone: send, chunk, reconnect and stop. */
export async function createTurnService(dependencies: Dependencies) {
  const { connection, outbox, queries, turnTable, liveTurns, queue, sessions } = dependencies
  const { agents, sendPrompt, markRunsOutdated, createId, playHaptic, runInBackground } =
    dependencies
  const newTurns = createEmitter<[turn: Turn]>()
  const chunks = createEmitter<[chunk: Chunk, turn: Turn]>()
  const rejections = createEmitter<[sessionId: string, cause: Failure['cause']]>()
  const importer = createTurnImporter({ turnTable, liveTurns, follow })

  const isSending = (turnId: string) => liveTurns.find(turnId)?.reply.status === 'sending'
  const listActive = (sessionId: string) =>
    liveTurns.listIn(sessionId).filter(({ reply }) => readActivity(reply))

  /** Resolves once the prompt is saved, as a turn or, while the agent works, in the queue. */
  async function send(session: Session, prompt: Prompt): Promise<void> {
    if (!connection.isConnected()) throw offlineError()

    const isBusy = listActive(session.id).length > 0 || queue.isRunning(session.id)
    await (isBusy ? queue.add(session, createId(), prompt) : start(session, prompt))
    playHaptic('tap')
  }

  async function start(session: Session, prompt: Prompt): Promise<void> {
    const sessionId = session.id
    const turn = { id: createId(), sessionId, createdAt: Date.now(), prompt, reply: NEW_REPLY }
    await sessions.pinProject(sessionId)
    const pinned = sessions.find(sessionId) ?? session

    await turnTable.insert([turn])
    handleNewTurn(turn)
    runInBackground(deliver(pinned, turn))
  }

  function handleNewTurn(turn: Turn): void {
    const session = sessions.find(turn.sessionId)
    liveTurns.track(turn)
    newTurns.emit(turn)
    if (session) runInBackground(sessions.recordPrompt(session, turn.prompt.text))
    runInBackground(follow(turn.id))
  }

  async function deliver(session: Session, turn: Turn): Promise<void> {
    try {
      const answer = await sendPrompt(session, turn, () => isSending(turn.id))
      if (answer) handleAccepted(turn, answer)
      // The turn was stopped before sending. Only the bridge knows if an earlier try arrived.
      else await follow(turn.id)
    } catch (error) {
      handleRejected(turn.id, error)
      if (hasCode(error, 'unavailable')) await agents.refresh()
    }
  }

  function handleAccepted(turn: Turn, { remoteSessionId }: Result<'agent.follow'>): void {
    const session = sessions.find(turn.sessionId)
    liveTurns.changeReply(turn.id, markAccepted)
    liveTurns.untrackBefore(turn)
    // An ended turn's remote session id may be stale, so it is used only if the session has none.
    const isOutdated = turn.reply.isSettled && session?.remoteSessionId
    if (!session || !remoteSessionId || isOutdated) return

    if (remoteSessionId !== session.remoteSessionId) {
      liveTurns.setRemoteSessionId(session.id, remoteSessionId)
    }
    runInBackground(agents.refreshIfUnavailable(session.agentId))
  }

  function handleRejected(turnId: string, error: unknown): void {
    const turn = liveTurns.changeReply(turnId, (reply) =>
      markRejected(reply, toFarperchError(error)),
    )
    if (turn?.reply.isSettled && turn.reply.failure) {
      rejections.emit(turn.sessionId, turn.reply.failure.cause)
    }
  }

  function handleChunk(chunk: Chunk): void {
    const turn = liveTurns.changeReply(chunk.turnId, (reply) =>
      applyChunk(reply, queue.addImages(chunk)),
    )
    // An imported turn is history, so it invalidates nothing and raises no alert.
    if (!turn || importer.isImporting(turn.id)) return

    const projectPath = mayHaveChangedFiles(chunk) && sessions.find(turn.sessionId)?.projectPath
    if (projectPath) {
      void queries.invalidateProject(projectPath)
      if (hasChangedFiles(chunk)) runInBackground(markRunsOutdated(projectPath))
    }
    if (chunk.kind === 'title') {
      runInBackground(sessions.setAgentTitle(turn.sessionId, chunk.title))
    }
    if (chunk.kind === 'usage') runInBackground(sessions.recordUsage(turn.sessionId, chunk))
    if (chunk.kind === 'end') runInBackground(liveTurns.saveNow())
    chunks.emit(chunk, turn)
  }

  /** Asks the bridge for whatever came after the reply's last chunk. */
  async function follow(turnId: string): Promise<void> {
    const turn = liveTurns.find(turnId)
    // A turn that is being sent is followed by its own `agent.send`.
    if (!turn || isSending(turnId)) return

    const answer = await connection
      .call('agent.follow', { turnId, afterSeq: turn.reply.lastSeq })
      .catch((error: unknown) => {
        if (!isSending(turnId)) handleRejected(turnId, error)
      })
    if (answer) handleAccepted(turn, answer)
  }

  /** Late work can start while offline, so the bridge lists the ended turns to follow as well. */
  async function handleConnect(): Promise<void> {
    const unfinished = liveTurns.list().filter(({ reply }) => isUnfinished(reply))
    for (const { id } of unfinished) runInBackground(follow(id))

    const { turnIds } = await connection.call('agent.openTurns', {})
    for (const turnId of turnIds.filter((id) => !unfinished.some((turn) => turn.id === id))) {
      await liveTurns.load(turnId)
      runInBackground(follow(turnId))
    }
  }

  function handleDisconnect(): void {
    for (const { id } of liveTurns.list()) liveTurns.changeReply(id, markCutOff)
  }

  async function stop(sessionId: string): Promise<void> {
    queue.cancelSending(sessionId, 'The agent was stopped.')
    for (const { id } of listActive(sessionId)) {
      liveTurns.changeReply(id, markStopped)
      await outbox.send('agent.stop', { turnId: id })
    }
  }

  /** Resends under the same id, which the bridge deduplicates. An ended turn needs a new id. */
  async function retry(turnId: string): Promise<void> {
    const turn = liveTurns.find(turnId)
    const session = turn && sessions.find(turn.sessionId)
    if (!session || turn.reply.status !== 'failed') return

    if (!connection.isConnected()) {
      connection.tryNow()
      throw new FarperchError('offline', 'Your Mac is offline. Trying to reach it now.')
    }
    if (turn.reply.failure?.cause === 'agent') return send(session, turn.prompt)

    runInBackground(deliver(session, liveTurns.changeReply(turnId, markSending) ?? turn))
  }

  async function approve(
    turnId: string,
    requestId: string,
    optionId: string,
    reason?: string,
  ): Promise<void> {
    playHaptic('tap')
    await connection.call('agent.answer', { turnId, requestId, optionId, reason })
  }

  async function choose(turnId: string, requestId: string, answer: Answer): Promise<void> {
    playHaptic('tap')
    await connection.call('agent.choose', { turnId, requestId, ...answer })
  }

  /** Call before deleting a session, so that nothing more is written for it. */
  function discardSession(sessionId: string): void {
    for (const { id } of liveTurns.listIn(sessionId)) liveTurns.discard(id)
    queue.forget(sessionId)
  }

  connection.on('agent.chunk', handleChunk)
  connection.onConnect(() => runInBackground(handleConnect()))
  connection.onDisconnect(handleDisconnect)
  queue.onTurnStart(handleNewTurn)
  rejections.on((sessionId) => queue.cancelSending(sessionId, 'The last turn failed.'))

  for (const turn of await turnTable.listUnsettled()) liveTurns.track(turn)
  handleDisconnect()

  return {
    send,
    follow,
    stop,
    retry,
    approve,
    choose,
    importTurns: importer.importTurns,
    discardSession,
    onNewTurn: newTurns.on,
    onChunk: chunks.on,
    onRejection: rejections.on,
  }
}
