import { randomUUID } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'

import { RequestError, type SessionInfo, type SessionUpdate } from '@agentclientprotocol/sdk'

export interface SavedChat extends SessionInfo {
  history: SessionUpdate[]
}

export const userSays = (text: string): SessionUpdate => ({
  sessionUpdate: 'user_message_chunk',
  content: { type: 'text', text },
})

export const agentSays = (text: string): SessionUpdate => ({
  sessionUpdate: 'agent_message_chunk',
  content: { type: 'text', text },
})

const DESK_CHAT = {
  title: 'Why is the widget blank?',
  history: [
    userSays('Why is the widget blank?'),
    agentSays(
      '`NextTideView` gets no tide, so it falls back to **No forecast**. Nothing saves a forecast for it yet.',
    ),
    userSays('Where should the app save one?'),
    agentSays('In an app group, so that the app and the widget can both read it.'),
  ],
}

/** Stores the demo agent's chats, one per file, starting with one sample desk chat. */
export function openMemory(folder: string, projectsFolder: string) {
  const pathOf = (sessionId: string) => join(folder, basename(sessionId))

  function save(chat: SavedChat): void {
    writeFileSync(
      pathOf(chat.sessionId),
      JSON.stringify({ ...chat, updatedAt: new Date().toISOString() }),
    )
  }

  function read(sessionId: string): SavedChat {
    if (!existsSync(pathOf(sessionId))) throw RequestError.resourceNotFound(sessionId)

    return JSON.parse(readFileSync(pathOf(sessionId), 'utf8')) as SavedChat
  }

  const isNew = mkdirSync(folder, { recursive: true }) !== undefined
  if (isNew) save({ ...DESK_CHAT, sessionId: randomUUID(), cwd: join(projectsFolder, 'Tides') })

  return { save, read, list: () => readdirSync(folder).map(read) }
}
