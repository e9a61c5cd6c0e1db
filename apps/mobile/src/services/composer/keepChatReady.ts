import { toFarperchError } from '@farperch/protocol'

import type { ChatOptionStore } from '../../stores/chatOptionStore'
import type { DraftStore } from '../../stores/draftStore'
import type { ProjectStore } from '../../stores/projectStore'
import type { SessionStore } from '../../stores/sessionStore'
import type { Connection } from '../connection/connection'
import { type ChatOptionService, isSameChat } from './chatOptionService'

/** The bridge closes idle chats without a word, and asking for one that is still open is cheap. */
export const REOPEN_AFTER_MS = 60_000

interface Dependencies {
  connection: Connection
  chatOptions: ChatOptionService
  chatOptionStore: ChatOptionStore
  draftStore: DraftStore
  projectStore: ProjectStore
  sessionStore: SessionStore
}

/** Starts the agent while the user types, and keeps the store's capabilities true to the current chat. */
export function keepChatReady(dependencies: Dependencies): void {
  const { connection, chatOptions, chatOptionStore, draftStore, projectStore, sessionStore } =
    dependencies
  let chat = chatOptions.currentChat()
  let nextOpenAt = 0

  function openIfWriting(): void {
    const hasDraft = draftStore.getState()[chat.sessionId] !== undefined
    if (!hasDraft || Date.now() < nextOpenAt) return

    nextOpenAt = Date.now() + REOPEN_AFTER_MS
    // A failure must not interrupt the typing. Send meets it again, and shows it.
    chatOptions.open().catch(toFarperchError)
  }

  function openAfresh(): void {
    nextOpenAt = 0
    // A chat with a past may have been handed to a terminal, so it waits for a keystroke.
    if (sessionStore.getState().current.remoteSessionId === null) openIfWriting()
  }

  function followCurrentChat(): void {
    const current = chatOptions.currentChat()
    if (isSameChat(chat, current)) return

    chat = current
    chatOptionStore.setState({ capabilities: undefined })
    openAfresh()
  }

  draftStore.subscribe((drafts, before) => {
    if (drafts[chat.sessionId] !== before[chat.sessionId]) openIfWriting()
  })
  sessionStore.subscribe(followCurrentChat)
  projectStore.subscribe(followCurrentChat)
  connection.onConnect(openAfresh)
  connection.on('agent.offer', ({ sessionId, offer: capabilities }) => {
    // Until this chat is open, news of its session is about the agent or project that it had before.
    const isOpen = chatOptionStore.getState().capabilities !== undefined
    if (isOpen && sessionId === chat.sessionId) chatOptionStore.setState({ capabilities })
  })
}
