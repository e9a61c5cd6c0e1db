import { randomUUID } from 'node:crypto'

import type { ContentChunk, SessionUpdate } from '@agentclientprotocol/sdk'
import { type AgentId, type ChunkBody, FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

import type { AgentListener } from './acp/clientApp'
import type { KeepImage } from './acp/images'
import { readContent } from './acp/prose'
import { createTranslator } from './acp/translator'
import type { Roster } from './roster'

/** Claude Code keeps these in its history as if the user had typed them. */
const INTERRUPTION_NOTE = /^\[Request interrupted by user[^\]]*\]$/

const canReadSchema = v.object({ sessionRead: v.object({ supported: v.literal(true) }) })

/** One of the user's prompts with its reply, as the agent replays it. */
export interface ReplayedTurn {
  turnId: string
  promptPieces: ContentChunk[]
  chunks: ChunkBody[]
}

/** A stopped prompt has no reply to part it from the next. Its id does, or else its own text block. */
function startsNextPrompt(
  { promptPieces: [first], chunks }: ReplayedTurn,
  piece: ContentChunk,
): boolean {
  if (chunks.length > 0) return true
  if (first?.messageId && piece.messageId) return first.messageId !== piece.messageId

  return piece.content.type === 'text'
}

export function splitIntoTurns(updates: SessionUpdate[], keepImage: KeepImage): ReplayedTurn[] {
  const translator = createTranslator(keepImage)
  const turns: ReplayedTurn[] = []

  const endTurn = () => turns.at(-1)?.chunks.push(...translator.finishTurn())

  function beginTurn(): ReplayedTurn {
    const turn = { turnId: randomUUID(), promptPieces: [], chunks: [] }
    turns.push(turn)
    return turn
  }

  function addToPrompt(piece: ContentChunk): void {
    if (INTERRUPTION_NOTE.test(readContent(piece.content))) return

    const current = turns.at(-1)
    if (current && !startsNextPrompt(current, piece)) return void current.promptPieces.push(piece)

    endTurn()
    beginTurn().promptPieces.push(piece)
  }

  function addToReply(update: SessionUpdate): void {
    for (const chunk of translator.translate(update)) {
      if (chunk.kind === 'title' || chunk.kind === 'usage') continue

      // A history that the agent has compacted can begin with a reply.
      const current = turns.at(-1) ?? beginTurn()
      current.chunks.push(chunk)
    }
  }

  for (const update of updates) {
    if (update.sessionUpdate === 'user_message_chunk') addToPrompt(update)
    else addToReply(update)
  }
  endTurn()
  return turns
}

/** Reads a chat in a process of its own, which then ends, so the chat stays free for the desk. */
export async function replayChat(
  roster: Roster,
  agentId: AgentId,
  chat: { sessionId: string; cwd: string },
): Promise<SessionUpdate[]> {
  const updates: SessionUpdate[] = []
  const lifetime = new AbortController()
  const listener = { onUpdate: (update: SessionUpdate) => void updates.push(update) }

  try {
    const agent = await roster.start({ agentId, cwd: chat.cwd, signal: lifetime.signal, listener })
    if (!agent.capabilities.loadSession) {
      throw new FarperchError('unavailable', `${agent.label} can’t reopen a chat.`)
    }

    // Unlike a load, a read also works while a terminal has the chat open.
    if (v.is(canReadSchema, agent.extensions)) await agent.requestExtension('_session/read', chat)
    else await agent.request('session/load', { ...chat, mcpServers: [] })
  } finally {
    lifetime.abort()
  }
  return updates
}
