import type { ContentBlock, ContentChunk } from '@agentclientprotocol/sdk'
import { type ChunkBody, MAX_PIECE_BYTES, takeStart } from '@farperch/protocol'

const MAX_JSON_BYTES_PER_CHARACTER = 6
const MAX_PIECE_LENGTH = Math.floor(MAX_PIECE_BYTES / MAX_JSON_BYTES_PER_CHARACTER)

export function readContent(content: ContentBlock): string {
  if (content.type === 'text') return content.text

  return content.type === 'resource_link' ? ` \`${content.name}\` ` : ` [${content.type}] `
}

/** Splits an agent's streamed text into small chunks, never inside a surrogate pair. */
export function createTextChunker(kind: 'text' | 'thought') {
  let halfCharacter = ''
  let lastMessageId: ContentChunk['messageId']

  function apply({ content, messageId }: ContentChunk): ChunkBody[] {
    const startsNewMessage = lastMessageId && messageId && messageId !== lastMessageId
    let rest = (startsNewMessage ? '\n\n' : halfCharacter) + readContent(content)

    const chunks: ChunkBody[] = []
    let text = takeStart(rest, MAX_PIECE_LENGTH)
    while (text) {
      chunks.push({ kind, text })
      rest = rest.slice(text.length)
      text = takeStart(rest, MAX_PIECE_LENGTH)
    }

    halfCharacter = rest
    lastMessageId = messageId
    return chunks
  }

  /** After a tool call or a turn's end, the next message needs no blank line before it. */
  function interrupt(): void {
    lastMessageId = undefined
  }

  return { apply, interrupt }
}
