import { unescape } from 'node:querystring'

import type { ContentBlock, ToolCallUpdate } from '@agentclientprotocol/sdk'
import type { ChunkBody } from '@farperch/protocol'

const LOCAL_IMAGE = /^(file:\/\/)?\/.*\.(png|jpe?g|gif|webp)$/i

export type ImageSource = { base64: string } | { path: string }
export type KeepImage = (source: ImageSource) => ChunkBody

/** Codex links to an image that it has viewed, where other agents send its bytes. */
export function findImage(content: ContentBlock): ImageSource | undefined {
  if (content.type === 'image') return { base64: content.data }
  if (content.type !== 'resource_link' || !LOCAL_IMAGE.test(content.uri)) return undefined

  return {
    path: content.uri.startsWith('/') ? content.uri : unescape(content.uri.slice('file://'.length)),
  }
}

/** Saves each of a tool call's images once, although its updates may repeat them. */
export function createToolImages(keepImage: KeepImage) {
  const keptCounts = new Map<string, number>()

  function apply({ toolCallId, content }: ToolCallUpdate): ChunkBody[] {
    const added = (content ?? [])
      .flatMap((item) => (item.type === 'content' ? (findImage(item.content) ?? []) : []))
      .slice(keptCounts.get(toolCallId))

    if (added.length > 0) {
      keptCounts.set(toolCallId, (keptCounts.get(toolCallId) ?? 0) + added.length)
    }
    return added.map((source) => keepImage(source))
  }

  return { apply, finishTurn: () => keptCounts.clear() }
}
