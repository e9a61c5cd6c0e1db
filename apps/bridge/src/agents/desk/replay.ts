import { randomUUID } from 'node:crypto'

import type { ContentChunk, SessionUpdate } from '@agentclientprotocol/sdk'
import {
  type AgentId,
  type ChunkBody,
  FarperchError,
  MAX_PROMPT_LENGTH,
  measureReply,
  REPLY_EXCERPT_LENGTH,
  type ReplyExtent,
  shorten,
  type TurnOutline,
  withoutWhitespace,
} from '@farperch/protocol'
import * as v from 'valibot'

import type { KeepImage } from '../acp/images'
import { readContent } from '../acp/textChunker'
import { createTranslator } from '../acp/translator'
import type { AgentRegistry } from '../agentRegistry'

/** Claude Code keeps these in its history as if the user had typed them. */
const INTERRUPTION_NOTE = /^\[Request interrupted by user[^\]]*\]$/

const canReadSchema = v.object({ sessionRead: v.object({ supported: v.literal(true) }) })

/** One of the user's prompts with its reply, as the agent replays it. */
export interface ReplayedTurn {
  turnId: string
  promptPieces: ContentChunk[]
  chunks: ChunkBody[]
}

/** Reads a chat in a short-lived process, so the chat is not left locked against a terminal. */
export async function replayChat(
  registry: AgentRegistry,
  agentId: AgentId,
  chat: { sessionId: string; cwd: string },
): Promise<SessionUpdate[]> {
  const updates: SessionUpdate[] = []
  const lifetime = new AbortController()
  const listener = { onUpdate: (update: SessionUpdate) => void updates.push(update) }

  try {
    const agent = await registry.start({
      agentId,
      cwd: chat.cwd,
      signal: lifetime.signal,
      listener,
    })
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

/** A stopped prompt has no reply, so only a new message id or text block marks the next one. */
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

const readBareText = (chunks: ChunkBody[]) =>
  withoutWhitespace(chunks.map((chunk) => (chunk.kind === 'text' ? chunk.text : '')).join(''))

const listToolIds = (chunks: ChunkBody[]) => [
  ...new Set(chunks.flatMap((chunk) => (chunk.kind === 'tool' ? chunk.toolId : []))),
]

export function outlineTurn({ turnId, promptPieces, chunks }: ReplayedTurn): TurnOutline {
  const contents = promptPieces.map(({ content }) => content)
  const typed = contents[0]?.type === 'text' ? contents[0].text : ''
  const bareText = readBareText(chunks)

  return {
    turnId,
    prompt: shorten(contents.map(readContent).join('').trim(), MAX_PROMPT_LENGTH),
    typedLength: typed.trim().length,
    reply: {
      ...measureReply(bareText, listToolIds(chunks).length),
      start: bareText.slice(0, REPLY_EXCERPT_LENGTH),
    },
  }
}

/** Returns how many characters of `bareText` the phone has: 0 if the reply was regenerated. */
function countKnown(bareText: string, { length, end }: ReplyExtent): number {
  if (bareText.slice(0, length).endsWith(end)) return length

  const found = bareText.lastIndexOf(end)
  return found < 0 ? 0 : found + end.length
}

/** Drops the first `count` non-whitespace characters. */
function skipCharacters(text: string, count: number): string {
  const next = [...text.matchAll(/\S/g)][count]
  return next ? text.slice(next.index) : ''
}

/** Returns the chunks from the first text or step that the phone lacks. */
export function findRest(chunks: ChunkBody[], known: ReplyExtent): ChunkBody[] {
  const knownToolIds = new Set(listToolIds(chunks).slice(0, known.stepCount))
  const isKnownStep = (chunk: ChunkBody) =>
    'toolId' in chunk && knownToolIds.has(chunk.toolId ?? '')
  const unknown = chunks.filter((chunk) => !isKnownStep(chunk))
  let toSkip = countKnown(readBareText(chunks), known)

  for (const [index, chunk] of unknown.entries()) {
    if (chunk.kind === 'tool' && toSkip <= 0) return unknown.slice(index)
    if (chunk.kind !== 'text') continue

    const text = skipCharacters(chunk.text, toSkip)
    if (text) return [{ ...chunk, text }, ...unknown.slice(index + 1)]

    toSkip -= withoutWhitespace(chunk.text).length
  }
  return []
}
