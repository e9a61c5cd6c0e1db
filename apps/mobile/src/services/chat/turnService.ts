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
import type { Answer, Prompt, Turn } from '../../types/chat'
import { createEmitter } from '../common/emitter'
import type { RunInBackground } from '../common/toasts'
import type { SendPrompt } from '../composer/promptSender'
import { type Connection, offlineError } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { Queries } from '../connection/queries'
import type { AgentService } from '../sessions/agentService'
import type { SessionService } from '../sessions/sessionService'
import { applyChunk, NEW_REPLY } from './applyChunk'
import type { LiveTurns } from './liveTurns'
import {
  isLive,
  markAccepted,
  markCutOff,
  markRejected,
  markSending,
  markStopped,
  readActivity,
} from './replyStates'

interface Dependencies {
  connection: Connection
  outbox: Outbox
  queries: Queries
  turnTable: TurnTable
  liveTurns: LiveTurns
  sessions: SessionService
  agents: AgentService
  sendPrompt: SendPrompt
  createId: () => string
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
}

export type TurnService = Awaited<ReturnType<typeof createTurnService>>

const mayHaveChangedFiles = (chunk: Chunk) =>
  chunk.kind === 'tool' &&
  chunk.status !== 'running' &&
  (chunk.action === 'edit' || chunk.action === 'command')

/** Owns a turn's life on the phone: send, chunk, reconnect and stop. */
export async function createTurnService(dependencies: Dependencies) {
  const { connection, outbox, queries, turnTable, liveTurns, sessions, agents } = dependencies
  const { sendPrompt, createId, playHaptic, runInBackground } = dependencies
  const newTurns = createEmitter<[turn: Turn]>()
  const chunks = createEmitter<[chunk: Chunk, turn: Turn]>()
  /** The turns being imported, each with the function that ends the wait for its reply. */
  const imports = new Map<string, (isSettled: boolean) => void>()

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
    newTurns.emit(turn)
    untrackSettled(session.id)
    playHaptic('tap')

    runInBackground(sessions.notePrompt(pinned, prompt.text))
    runInBackground(deliver(pinned, turn))
  }

  /** The bridge adds nothing to a turn once its session has a newer one. */
  function untrackSettled(sessionId: string): void {
    runInBackground(liveTurns.saveNow())
    for (const { id, reply } of liveTurns.listIn(sessionId)) {
      if (reply.isSettled) liveTurns.untrack(id)
    }
  }

  const isSending = (turnId: string) => liveTurns.find(turnId)?.reply.status === 'sending'

  async function deliver(session: Session, turn: Turn): Promise<void> {
    const answer = await sendPrompt(session, turn, () => isSending(turn.id)).catch(
      (error: unknown) => {
        handleRejected(turn.id, error)
        if (hasCode(error, 'unavailable')) runInBackground(agents.refresh())
      },
    )
    if (answer) await handleAccepted(turn, answer)
  }

  async function handleAccepted(
    { id, sessionId }: Turn,
    { remoteSessionId }: Result<'agent.send'>,
  ): Promise<void> {
    liveTurns.changeReply(id, markAccepted)

    const isNew = remoteSessionId && remoteSessionId !== sessions.find(sessionId)?.remoteSessionId
    if (isNew) await sessions.update(sessionId, { remoteSessionId })
  }

  function handleRejected(turnId: string, error: unknown): void {
    liveTurns.changeReply(turnId, (reply) => markRejected(reply, toFarperchError(error)))
  }

  function handleChunk(chunk: Chunk): void {
    const turn = liveTurns.changeReply(chunk.turnId, (reply) => applyChunk(reply, chunk))
    // An imported turn is history, so it edits no files and is not news.
    if (!turn || imports.has(turn.id)) return

    const projectPath = mayHaveChangedFiles(chunk) && sessions.find(turn.sessionId)?.projectPath
    if (projectPath) void queries.invalidateProject(projectPath)
    if (chunk.kind === 'title') {
      runInBackground(sessions.takeAgentTitle(turn.sessionId, chunk.title))
    }
    if (chunk.kind === 'usage') runInBackground(sessions.noteUsage(turn.sessionId, chunk))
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
    if (answer && !turn.reply.isSettled) await handleAccepted(turn, answer)
  }

  function handleConnect(): void {
    const unsettled = liveTurns.list().filter(({ reply }) => !reply.isSettled)
    runInBackground(Promise.all(unsettled.map(({ id }) => follow(id))))
  }

  function handleDisconnect(): void {
    for (const { id } of liveTurns.list()) liveTurns.changeReply(id, markCutOff)
  }

  async function stop(sessionId: string): Promise<void> {
    const active = liveTurns.listIn(sessionId).filter(({ reply }) => readActivity(reply))
    for (const { id } of active) {
      liveTurns.changeReply(id, markStopped)
      await outbox.send('agent.stop', { turnId: id })
    }
  }

  /** Sends the same turn again, which the bridge never runs twice. A turn that ended needs a new id. */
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

  /**
   * Adds turns that were made at the desk, ahead of `nextTurnId` or at the end of their session.
   * If the connection drops it rejects, and the replies recover like any other.
   */
  async function importTurns(given: Omit<Turn, 'reply'>[], nextTurnId?: string): Promise<void> {
    const turns = given.map((turn) => ({ ...turn, reply: markAccepted(NEW_REPLY) }))
    await (nextTurnId ? turnTable.insertBefore(nextTurnId, turns) : turnTable.insert(turns))

    const settled = await Promise.all(turns.map(fetchReply))
    if (settled.includes(false)) {
      throw new FarperchError('offline', 'The connection to the Mac was lost.')
    }
  }

  async function fetchReply(turn: Turn): Promise<boolean> {
    const ended = new Promise<boolean>((resolve) => imports.set(turn.id, resolve))
    liveTurns.track(turn)
    await follow(turn.id)
    return ended.finally(() => imports.delete(turn.id))
  }

  /** A deleted turn's reply never comes, so its import has nothing left to wait for. */
  function finishImport(turnId: string): void {
    const reply = liveTurns.find(turnId)?.reply
    if (!reply || !isLive(reply)) imports.get(turnId)?.(reply?.isSettled ?? true)
  }

  /** For a session that is about to be deleted, so that nothing more is written for it. */
  function discardSession(sessionId: string): void {
    for (const { id } of liveTurns.listIn(sessionId)) liveTurns.discard(id)
  }

  connection.on('agent.chunk', handleChunk)
  connection.onConnect(handleConnect)
  connection.onDisconnect(handleDisconnect)
  liveTurns.onChange(finishImport)

  for (const turn of await turnTable.listUnsettled()) liveTurns.track(turn)
  handleDisconnect()

  return {
    send,
    follow,
    stop,
    retry,
    approve,
    choose,
    importTurns,
    discardSession,
    onNewTurn: newTurns.on,
    onChunk: chunks.on,
  }
}
