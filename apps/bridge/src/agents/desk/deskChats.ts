import {
  type AgentId,
  FarperchError,
  MAX_PIECE_BYTES,
  type Params,
  type Result,
  type TurnOutline,
} from '@farperch/protocol'

import { quoteForShell } from '../../system/quoteForShell'
import type { Roots } from '../../system/roots'
import type { AgentRegistry } from '../agentRegistry'
import { findChatFolder } from '../chatSupervisor'
import type { ReplyImages } from '../replyImages'
import type { LiveSession } from '../turns/liveSession'
import type { LiveSessions } from '../turns/liveSessions'
import type { TurnArchive } from '../turns/turnArchive'
import { listDeskChats } from './listDeskChats'
import { findRest, outlineTurn, replayChat, type ReplayedTurn, splitIntoTurns } from './replay'

interface Dependencies {
  sessions: LiveSessions
  registry: AgentRegistry
  roots: Roots
  archive: TurnArchive
  images: ReplyImages
}

export type DeskChats = ReturnType<typeof createDeskChats>

interface History {
  remoteSessionId: string
  turns: Map<string, ReplayedTurn>
  outlines: TurnOutline[]
}

/** Returns as many leading turns as fit in `MAX_PIECE_BYTES`. */
function takePiece<Each>(turns: Each[]): Each[] {
  const piece: Each[] = []
  let bytes = 0
  for (const turn of turns) {
    bytes += Buffer.byteLength(JSON.stringify(turn))
    if (bytes > MAX_PIECE_BYTES) break
    piece.push(turn)
  }
  return piece
}

function throwSaveError(): never {
  throw new FarperchError(
    'unavailable',
    'The bridge could not save that chat. Is the Mac’s disk full?',
  )
}

/** Transfers chats between the Mac's terminal and the phone. */
export function createDeskChats({ sessions, registry, roots, archive, images }: Dependencies) {
  /** Caches each session's last history read, for its later pages and for `save`. */
  const histories = new WeakMap<LiveSession, History>()

  const list = (agentId: AgentId) =>
    registry.withAgent(agentId, (agent) => listDeskChats(agent, roots))

  function closeChat(sessionId: string): void {
    sessions.find(sessionId)?.refuseIfWorking()
    sessions.close(sessionId)
  }

  function requireHistory(sessionId: string): History {
    const session = sessions.find(sessionId)
    const history = session && histories.get(session)
    if (history) return history

    throw new FarperchError(
      'not_found',
      'The chat was closed while it was being brought over. Try again.',
    )
  }

  async function outline(params: Params<'agent.history'>): Promise<Result<'agent.history'>> {
    const { agentId, sessionId, remoteSessionId, offset } = params
    if (!offset) {
      const cwd = await findChatFolder(roots, params.projectPath)
      // An agent left running would not see the messages added on the Mac.
      closeChat(sessionId)

      const updates = await replayChat(registry, agentId, { sessionId: remoteSessionId, cwd })
      const turns = splitIntoTurns(updates, (source) => images.keep(sessionId, source))
      histories.set(sessions.open(sessionId), {
        remoteSessionId,
        turns: new Map(turns.map((turn) => [turn.turnId, turn])),
        outlines: turns.map(outlineTurn),
      })
    }

    const { outlines } = requireHistory(sessionId)
    return { total: outlines.length, turns: takePiece(outlines.slice(offset)) }
  }

  function save({ sessionId, turns }: Params<'agent.saveHistory'>): Result<'agent.saveHistory'> {
    const history = requireHistory(sessionId)
    const turnIds: string[] = []

    for (const { turnId, known } of turns) {
      const replayed = history.turns.get(turnId)
      if (!replayed) throw new FarperchError('not_found', 'The chat has changed. Try again.')

      const chunks = known ? findRest(replayed.chunks, known) : replayed.chunks
      if (known && chunks.length === 0) continue

      const turn = archive.begin({ sessionId, turnId }, { onWriteFailure: throwSaveError })
      turn.recordRemoteSessionId(history.remoteSessionId)
      chunks.forEach(turn.append)
      turn.end({ status: 'complete' })
      turn.close()
      turnIds.push(turnId)
    }

    history.turns.clear()
    return { turnIds }
  }

  async function importChat(params: Params<'agent.import'>): Promise<Result<'agent.import'>> {
    const { sessionId, offset } = params
    const { total, turns } = await outline(params)
    if (!offset) save({ sessionId, turns: requireHistory(sessionId).outlines })

    return { total, turns: turns.map(({ turnId, prompt }) => ({ turnId, prompt })) }
  }

  async function release(params: Params<'agent.release'>): Promise<Result<'agent.release'>> {
    const folder = await findChatFolder(roots, params.projectPath)
    closeChat(params.sessionId)

    const { resumeCommand } = registry.slot(params.agentId)
    if (!resumeCommand) return {}

    return {
      resumeCommand: `cd ${quoteForShell(folder)} && ${resumeCommand} ${quoteForShell(params.remoteSessionId)}`,
    }
  }

  return { list, outline, save, importChat, release }
}
