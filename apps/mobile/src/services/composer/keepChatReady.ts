import { type ChatCapabilities, toFarperchError } from '@farperch/protocol'

import type { ChatOptionStore } from '../../stores/chatOptionStore'
import type { DraftStore } from '../../stores/draftStore'
import type { ProjectStore } from '../../stores/projectStore'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import { type ChatOptionService, isSameChat } from './chatOptionService'

/** The bridge closes idle chats silently, and reopening one that is still open is cheap. */
export const REOPEN_AFTER_MS = 60_000

interface Dependencies {
  connection: Connection
  chatOptions: ChatOptionService
  chatOptionStore: ChatOptionStore
  draftStore: DraftStore
  projectStore: ProjectStore
  sessions: SessionService
  runInBackground: RunInBackground
}

/** Starts the agent while the user types, and keeps the current chat's capabilities up to date. */
export function keepChatReady(dependencies: Dependencies): void {
  const { connection, chatOptions, chatOptionStore, draftStore, projectStore } = dependencies
  const { sessions, runInBackground } = dependencies
  const currentSession = () => sessions.store.getState().current
  let chat = chatOptions.currentChat()
  let nextOpenAt = 0

  function openIfWriting(): void {
    const hasDraft = draftStore.getState()[chat.sessionId] !== undefined
    if (!hasDraft || Date.now() < nextOpenAt) return
    // An agent can run a project's own code as it starts, as Claude Code does with its hooks.
    if (!sessions.isProjectTrusted(currentSession())) return

    nextOpenAt = Date.now() + REOPEN_AFTER_MS
    // A failure must not interrupt typing. Sending will hit the same error and show it.
    chatOptions.open().catch(toFarperchError)
  }

  function reopen(): void {
    nextOpenAt = 0
    // An existing chat may now be open in a terminal, so it reopens only when the user types.
    if (currentSession().remoteSessionId === null) openIfWriting()
  }

  function followCurrentChat(): void {
    const current = chatOptions.currentChat()
    if (isSameChat(chat, current)) return

    chat = current
    chatOptionStore.setState({ capabilities: undefined })
    reopen()
  }

  function handleCapabilities(sessionId: string, capabilities: ChatCapabilities): void {
    const session = sessions.find(sessionId)
    const isOpen = sessionId === chat.sessionId && chatOptionStore.getState().capabilities
    // Until an empty chat is open, any event for it is about its previous agent or project.
    if (!session || (session.isEmpty && !isOpen)) return

    runInBackground(chatOptions.applyCapabilities(chatOptions.describeChat(session), capabilities))
  }

  draftStore.subscribe((drafts, before) => {
    if (drafts[chat.sessionId] !== before[chat.sessionId]) openIfWriting()
  })
  sessions.store.subscribe(followCurrentChat)
  projectStore.subscribe(followCurrentChat)
  connection.onConnect(reopen)
  connection.on('agent.offer', ({ sessionId, offer }) => handleCapabilities(sessionId, offer))
}
