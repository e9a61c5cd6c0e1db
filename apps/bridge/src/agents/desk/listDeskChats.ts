import type { SessionInfo } from '@agentclientprotocol/sdk'
import { type DeskChat, FarperchError, shorten } from '@farperch/protocol'

import type { Roots } from '../../system/roots'
import type { AgentProcess } from '../acp/agentProcess'

export const MAX_LISTED_CHATS = 200

const MAX_PAGES = 20
const MAX_TITLE_LENGTH = 200

async function toDeskChat(info: SessionInfo, roots: Roots): Promise<DeskChat> {
  const title = info.title?.trim()

  return {
    remoteSessionId: info.sessionId,
    projectPath: await roots.resolve(info.cwd),
    title: title ? shorten(title, MAX_TITLE_LENGTH) : undefined,
    updatedAt: Date.parse(info.updatedAt ?? '') || undefined,
  }
}

/** Drops chats whose folder is missing or outside the roots. */
async function keepReachable(infos: SessionInfo[], roots: Roots): Promise<DeskChat[]> {
  const chats = await Promise.allSettled(infos.map((info) => toDeskChat(info, roots)))
  return chats.flatMap((chat) => (chat.status === 'fulfilled' ? [chat.value] : []))
}

export async function listDeskChats(agent: AgentProcess, roots: Roots): Promise<DeskChat[]> {
  const { sessionCapabilities, loadSession } = agent.capabilities
  if (!sessionCapabilities?.list || !loadSession) {
    throw new FarperchError(
      'unavailable',
      `${agent.label} doesn’t share its chats with other apps.`,
    )
  }

  // Keyed by id, because a chat that is in use can appear on two pages.
  const chats = new Map<string, DeskChat>()
  let cursor: string | undefined
  for (let count = 0; count < MAX_PAGES && chats.size < MAX_LISTED_CHATS; count += 1) {
    const page = await agent.request('session/list', { cursor })
    for (const chat of await keepReachable(page.sessions, roots)) {
      chats.set(chat.remoteSessionId, chat)
    }

    if (!page.nextCursor) break
    cursor = page.nextCursor
  }

  return [...chats.values()]
    .sort((one, other) => (other.updatedAt ?? 0) - (one.updatedAt ?? 0))
    .slice(0, MAX_LISTED_CHATS)
}
