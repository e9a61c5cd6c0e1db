import type { AgentId, DeskChat, Result } from '@farperch/protocol'

import type { Session, SessionTable } from '../../db/sessionTable'
import type { TurnTable } from '../../db/turnTable'
import type { SessionStore } from '../../stores/sessionStore'
import type { TranscriptService } from '../chat/transcript/transcriptService'
import type { TurnService } from '../chat/turnService'
import type { RunInBackground } from '../common/toasts'
import type { ChatOptionService } from '../composer/chatOptionService'
import type { Connection } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { SessionService } from '../sessions/sessionService'
import { toTitle } from '../sessions/titles'
import { findMissingTurns, type MissingTurn } from './missingTurns'

export const UNTITLED_CHAT = 'Untitled chat'

/** A session that its agent also keeps on the Mac. */
export type SharedSession = Session & { remoteSessionId: string }

type History = Result<'agent.import'>['turns']

interface Dependencies {
  connection: Connection
  outbox: Outbox
  sessionTable: SessionTable
  turnTable: TurnTable
  sessionStore: SessionStore
  sessions: SessionService
  chatOptions: ChatOptionService
  transcript: TranscriptService
  importTurns: TurnService['importTurns']
  createId: () => string
  runInBackground: RunInBackground
}

export const isShared = (session: Session): session is SharedSession =>
  session.remoteSessionId !== null

function toTurns(sessionId: string, history: History, createdAt = Date.now()) {
  return history.map(({ turnId, prompt }) => ({
    id: turnId,
    sessionId,
    createdAt,
    prompt: { text: prompt, images: [], filePaths: [] },
  }))
}

/** The continuation of a known reply gets no prompt, so it reads as part of the turn above. */
function groupByNextTurn(missing: MissingTurn[]): Map<string | undefined, History> {
  const groups = new Map<string | undefined, History>()
  for (const { outline, known, nextTurnId } of missing) {
    const group = groups.get(nextTurnId) ?? []
    group.push({ turnId: outline.turnId, prompt: known ? '' : outline.prompt })
    groups.set(nextTurnId, group)
  }
  return groups
}

async function fetchPages<Each>(
  fetchPage: (offset: number) => Promise<{ total: number; turns: Each[] }>,
): Promise<Each[]> {
  const { total, turns } = await fetchPage(0)
  while (turns.length < total) turns.push(...(await fetchPage(turns.length)).turns)
  return turns
}

/** Deduplicates concurrent work: calls with the same key share one promise. */
function createSingleFlight<Outcome>() {
  const running = new Map<string, Promise<Outcome>>()

  return function dedupe(key: string, work: () => Promise<Outcome>): Promise<Outcome> {
    const run = running.get(key) ?? work().finally(() => running.delete(key))
    running.set(key, run)
    return run
  }
}

/** Moves chats between the phone and the agent's own app or terminal on the Mac (the "desk"). */
export function createDeskChatService(dependencies: Dependencies) {
  const { connection, outbox, createId, runInBackground } = dependencies
  const { sessionTable, turnTable, sessionStore, sessions, chatOptions, transcript, importTurns } =
    dependencies
  const dedupeImport = createSingleFlight<string>()
  const dedupeCatchUp = createSingleFlight<number>()

  const describeChat = (session: SharedSession) => ({
    ...chatOptions.describeChat(session),
    remoteSessionId: session.remoteSessionId,
  })

  function findSession(agentId: AgentId, { remoteSessionId }: DeskChat): SharedSession | undefined {
    const shared = sessionStore.getState().sessions.filter(isShared)
    return shared.find(
      (each) => each.agentId === agentId && each.remoteSessionId === remoteSessionId,
    )
  }

  /** The agent's chats that are not yet sessions on this phone. */
  async function list(agentId: AgentId): Promise<DeskChat[]> {
    const chats = await connection.call('agent.deskChats', { agentId })
    return chats.filter((chat) => !findSession(agentId, chat))
  }

  async function makeSession(agentId: AgentId, chat: DeskChat): Promise<string> {
    const sessionId = createId()
    const origin = { agentId, projectPath: chat.projectPath, remoteSessionId: chat.remoteSessionId }
    const history = await fetchPages((offset) =>
      connection.call('agent.import', { ...origin, sessionId, offset }),
    ).catch((error: unknown) => {
      // The bridge may have opened the chat, and must release it so that it can be used on the Mac.
      runInBackground(outbox.send('agent.forget', { sessionId }))
      throw error
    })

    const title = toTitle(chat.title ?? history[0]?.prompt ?? '') || UNTITLED_CHAT
    await sessionTable.insert({ ...origin, id: sessionId, title, titleSource: 'agent' })
    await sessions.reload()
    await importTurns(toTurns(sessionId, history, chat.updatedAt))
    return sessionId
  }

  /** An earlier attempt may have saved the session, and then failed to import its history. */
  async function makeOrFinishSession(agentId: AgentId, chat: DeskChat): Promise<string> {
    const existing = findSession(agentId, chat)
    if (!existing) return makeSession(agentId, chat)

    await catchUp(existing)
    return existing.id
  }

  /** Imports a desk chat and returns its session id. Repeated calls create only one session. */
  function importChat(agentId: AgentId, chat: DeskChat): Promise<string> {
    return dedupeImport(`${agentId}/${chat.remoteSessionId}`, () =>
      makeOrFinishSession(agentId, chat),
    )
  }

  async function addMissingTurns(session: SharedSession): Promise<number> {
    const history = await fetchPages((offset) =>
      connection.call('agent.history', { ...describeChat(session), offset }),
    )
    const missing = findMissingTurns(history, await turnTable.listAll(session.id))
    const { turnIds } = await connection.call('agent.saveHistory', {
      sessionId: session.id,
      turns: missing.map(({ outline, known }) => ({ turnId: outline.turnId, known })),
    })
    if (turnIds.length === 0) return 0

    const savedIds = new Set(turnIds)
    try {
      for (const [nextTurnId, turns] of groupByNextTurn(
        missing.filter(({ outline }) => savedIds.has(outline.turnId)),
      )) {
        await importTurns(toTurns(session.id, turns), nextTurnId)
      }
    } finally {
      // Even if the connection drops, the turns are saved, and their replies recover by themselves.
      await sessionTable.markUpdated(session.id)
      await sessions.reload()
      if (sessionStore.getState().current.id === session.id) await transcript.load()
    }
    return turnIds.length
  }

  /** Inserts the turns that were made on the Mac, in order, and returns how many there were. */
  function catchUp(session: SharedSession): Promise<number> {
    return dedupeCatchUp(session.id, () => addMissingTurns(session))
  }

  /** Releases the chat on the bridge, and returns the command that resumes it, if there is one. */
  const handBack = (session: SharedSession) =>
    connection.call('agent.release', describeChat(session))

  return { list, importChat, catchUp, handBack }
}
