import {
  type ChunkBody,
  MAX_PROMPT_LENGTH,
  measureReply,
  REPLY_EXCERPT_LENGTH,
  type ReplyExtent,
  shorten,
  type TurnOutline,
  withoutWhitespace,
} from '@farperch/protocol'

import { readContent } from './acp/prose'
import type { ReplayedTurn } from './replay'

const readWords = (chunks: ChunkBody[]) =>
  withoutWhitespace(chunks.map((chunk) => (chunk.kind === 'text' ? chunk.text : '')).join(''))

const listToolIds = (chunks: ChunkBody[]) => [
  ...new Set(chunks.flatMap((chunk) => (chunk.kind === 'tool' ? chunk.toolId : []))),
]

export function outlineTurn({ turnId, promptPieces, chunks }: ReplayedTurn): TurnOutline {
  const contents = promptPieces.map(({ content }) => content)
  const typed = contents[0]?.type === 'text' ? contents[0].text : ''
  const words = readWords(chunks)

  return {
    turnId,
    prompt: shorten(contents.map(readContent).join('').trim(), MAX_PROMPT_LENGTH),
    typedLength: typed.trim().length,
    reply: {
      ...measureReply(words, listToolIds(chunks).length),
      start: words.slice(0, REPLY_EXCERPT_LENGTH),
    },
  }
}

/** How many characters of `words` the phone has. None, if the reply was written anew at the desk. */
function countKnown(words: string, { length, end }: ReplyExtent): number {
  if (words.slice(0, length).endsWith(end)) return length

  const found = words.lastIndexOf(end)
  return found < 0 ? 0 : found + end.length
}

/** What follows the text's first `count` characters, not counting whitespace. */
function skipCharacters(text: string, count: number): string {
  const next = [...text.matchAll(/\S/g)][count]
  return next ? text.slice(next.index) : ''
}

/** The chunks from the first word or step that the phone lacks. */
export function findRest(chunks: ChunkBody[], known: ReplyExtent): ChunkBody[] {
  const knownToolIds = new Set(listToolIds(chunks).slice(0, known.stepCount))
  const isKnownStep = (chunk: ChunkBody) =>
    'toolId' in chunk && knownToolIds.has(chunk.toolId ?? '')
  const unknown = chunks.filter((chunk) => !isKnownStep(chunk))
  let toSkip = countKnown(readWords(chunks), known)

  for (const [index, chunk] of unknown.entries()) {
    if (chunk.kind === 'tool' && toSkip <= 0) return unknown.slice(index)
    if (chunk.kind !== 'text') continue

    const text = skipCharacters(chunk.text, toSkip)
    if (text) return [{ ...chunk, text }, ...unknown.slice(index + 1)]

    toSkip -= withoutWhitespace(chunk.text).length
  }
  return []
}
