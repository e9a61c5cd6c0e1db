import type { SessionInfo } from '@agentclientprotocol/sdk'
import {
  type AgentId,
  type DeskChat,
  FarperchError,
  MAX_PIECE_BYTES,
  type Params,
  type Result,
  shorten,
} from '@farperch/protocol'

import type { AgentProcess } from './acp/agentProcess'
import { findChatFolder } from './chatKeeper'
import { createHistoryRecorder, type ImportedTurn } from './historyRecorder'
import type { LiveSession, SessionDependencies } from './liveSession'
import type { LiveSessions } from './liveSessions'

const MAX_LISTED_CHATS = 200
const MAX_TITLE_LENGTH = 200

const quoteForShell = (word: string) => `'${word.replaceAll("'", `'\\''`)}'`

async function listRecent(agent: AgentProcess): Promise<SessionInfo[]> {
  const { sessionCapabilities, loadSession } = agent.capabilities
  if (!sessionCapabilities?.list || !loadSession) return []

  let page = await agent.request('session/list', {})
  const chats = [...page.sessions]
  while (page.nextCursor && page.sessions.length > 0 && chats.length < MAX_LISTED_CHATS) {
    page = await agent.request('session/list', { cursor: page.nextCursor })
    chats.push(...page.sessions)
  }
  return chats.slice(0, MAX_LISTED_CHATS)
}

function takePiece(turns: ImportedTurn[]): ImportedTurn[] {
  let bytes = 0
  const firstTooMany = turns.findIndex(
    (turn) => (bytes += Buffer.byteLength(JSON.stringify(turn))) > MAX_PIECE_BYTES,
  )
  return firstTooMany === -1 ? turns : turns.slice(0, firstTooMany)
}

/** Hands chats between the desk and the phone. */
export function createDeskChats(
  sessions: LiveSessions,
  { roster, roots, archive }: SessionDependencies,
) {
  const histories = new WeakMap<LiveSession, ImportedTurn[]>()

  async function toDeskChat({ sessionId, cwd, title, updatedAt }: SessionInfo): Promise<DeskChat> {
    return {
      remoteSessionId: sessionId,
      projectPath: await roots.resolve(cwd),
      title: title ? shorten(title, MAX_TITLE_LENGTH) : undefined,
      updatedAt: Date.parse(updatedAt ?? '') || undefined,
    }
  }

  /** Chats in folders that have gone, or that lie outside the roots, are left out. */
  async function list(agentId: AgentId): Promise<DeskChat[]> {
    const chats = await Promise.allSettled(
      (await roster.consult(agentId, listRecent)).map(toDeskChat),
    )
    return chats.flatMap((chat) => (chat.status === 'fulfilled' ? [chat.value] : []))
  }

  async function readHistory(
    session: LiveSession,
    params: Params<'agent.import'>,
  ): Promise<ImportedTurn[]> {
    session.refuseIfWorking()

    const recorder = createHistoryRecorder(archive, params.sessionId, params.remoteSessionId)
    await session.reopenChat(params, recorder.record).finally(recorder.endTurn)
    return recorder.listTurns()
  }

  async function bringOver(params: Params<'agent.import'>): Promise<Result<'agent.import'>> {
    const session = sessions.open(params.sessionId)
    if (!params.offset) histories.set(session, await readHistory(session, params))

    const history = histories.get(session)
    if (!history)
      throw new FarperchError(
        'not_found',
        'The chat was closed while it was being brought over. Try again.',
      )

    return { total: history.length, turns: takePiece(history.slice(params.offset)) }
  }

  async function release(params: Params<'agent.release'>): Promise<Result<'agent.release'>> {
    const folder = await findChatFolder(roots, params.projectPath)
    sessions.find(params.sessionId)?.refuseIfWorking()
    sessions.close(params.sessionId)

    const { resumeCommand } = roster.slot(params.agentId)
    if (!resumeCommand) return {}

    return {
      resumeCommand: `cd ${quoteForShell(folder)} && ${resumeCommand} ${quoteForShell(params.remoteSessionId)}`,
    }
  }

  return { list, bringOver, release }
}
