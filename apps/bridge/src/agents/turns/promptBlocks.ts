import { basename } from 'node:path'
import { pathToFileURL } from 'node:url'

import type { ContentBlock } from '@agentclientprotocol/sdk'
import { FarperchError, toFarperchError, type WirePrompt } from '@farperch/protocol'

import type { Roots } from '../../system/roots'
import type { Chat } from '../chat'
import type { SessionFolders } from '../sessionFolders'

export function refuseIfBlank({ text, imageIds = [] }: WirePrompt): void {
  if (!text.trim() && imageIds.length === 0) {
    throw new FarperchError('bad_request', 'The prompt is blank.')
  }
}

export function refuseImagesIfUnsupported(chat: Chat, blocks: ContentBlock[]): void {
  if (blocks.some(({ type }) => type === 'image') && !chat.capabilities().acceptsImages) {
    throw new FarperchError('bad_request', `${chat.label} doesn’t take images.`)
  }
}

export async function buildPromptBlocks(
  { sessionId, text, imageIds = [], filePaths = [] }: WirePrompt & { sessionId: string },
  roots: Roots,
  sessionFolders: SessionFolders,
): Promise<ContentBlock[]> {
  const words: ContentBlock[] = text.trim() ? [{ type: 'text', text }] : []

  async function toImage(imageId: string): Promise<ContentBlock> {
    return {
      type: 'image',
      mimeType: 'image/jpeg',
      data: await sessionFolders.readImageAsBase64(sessionId, imageId),
    }
  }

  async function toLink(path: string): Promise<ContentBlock> {
    const name = basename(path)
    try {
      return { type: 'resource_link', name, uri: pathToFileURL(await roots.resolve(path)).href }
    } catch (error) {
      const { code, message } = toFarperchError(error)
      throw new FarperchError(code, `Couldn’t attach ${name}. ${message}`)
    }
  }

  return [...words, ...(await Promise.all([...imageIds.map(toImage), ...filePaths.map(toLink)]))]
}
