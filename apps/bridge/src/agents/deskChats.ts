import {
  type AgentId,
  FarperchError,
  MAX_PIECE_BYTES,
  type Params,
  type Result,
} from '@farperch/protocol'

import { findChatFolder } from './chatFolder'
import { createHistoryRecorder, type ImportedTurn } from './historyRecorder'
import { listDeskChats } from './listDeskChats'
import type { LiveSession, SessionDependencies } from './liveSession'
import type { LiveSessions } from './liveSessions'

const PLAIN_WORD = /^[\w./-]+$/

const quoteForShell = (word: string) =>
  PLAIN_WORD.test(word) ? word : `'${word.replaceAll("'", `'\\''`)}'`

/** As many of the first turns as fit in one answer. */
function takePiece(turns: ImportedTurn[]): ImportedTurn[] {
  const piece: ImportedTurn[] = []
  let bytes = 0
  for (const turn of turns) {
    bytes += Buffer.byteLength(JSON.stringify(turn))
    if (bytes > MAX_PIECE_BYTES) break
    piece.push(turn)
  }
  return piece
}

/** Hands chats between the desk and the phone. */
export function createDeskChats(
  sessions: LiveSessions,
  {
    roster,
    roots,
    archive,
    images,
  }: Pick<SessionDependencies, 'roster' | 'roots' | 'archive' | 'images'>,
) {
  const histories = new WeakMap<LiveSession, ImportedTurn[]>()

  const list = (agentId: AgentId) => roster.consult(agentId, (agent) => listDeskChats(agent, roots))

  async function readHistory(
    session: LiveSession,
    params: Params<'agent.import'>,
  ): Promise<ImportedTurn[]> {
    session.refuseIfWorking()

    const recorder = createHistoryRecorder(
      archive,
      params.sessionId,
      params.remoteSessionId,
      (source) => images.keep(params.sessionId, source),
    )
    await session.reopenChat(params, recorder.record).finally(recorder.endTurn)
    return recorder.listTurns()
  }

  async function bringOver(params: Params<'agent.import'>): Promise<Result<'agent.import'>> {
    const session = sessions.open(params.sessionId)
    if (!params.offset) histories.set(session, await readHistory(session, params))

    const history = histories.get(session)
    if (!history) {
      throw new FarperchError(
        'not_found',
        'The chat was closed while it was being brought over. Try again.',
      )
    }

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
