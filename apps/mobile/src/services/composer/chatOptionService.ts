import type { ChatCapabilities, Choice, Params } from '@farperch/protocol'

import type { ChatChoiceTable } from '../../db/chatChoiceTable'
import type { ChatChoices, Session } from '../../db/sessionTable'
import type { ChatOptionStore } from '../../stores/chatOptionStore'
import type { SessionStore } from '../../stores/sessionStore'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import { findDefaults, readChoices, REMEMBERED_OPTION_IDS } from './choices'

type Chat = Params<'agent.open'>

interface Dependencies {
  connection: Connection
  chatChoiceTable: ChatChoiceTable
  chatOptionStore: ChatOptionStore
  sessionStore: SessionStore
  sessions: SessionService
}

export type ChatOptionService = ReturnType<typeof createChatOptionService>

/** An empty session keeps its id when its agent or project changes, so all three are compared. */
export const isSameChat = (one: Chat, other: Chat) =>
  one.sessionId === other.sessionId &&
  one.agentId === other.agentId &&
  one.projectPath === other.projectPath

export function createChatOptionService(dependencies: Dependencies) {
  const { connection, chatChoiceTable, chatOptionStore, sessionStore, sessions } = dependencies
  const currentSession = () => sessionStore.getState().current

  /** A chat uses the default choices until its agent has accepted a prompt. */
  function choicesOf(session: Session): ChatChoices {
    if (session.remoteSessionId) return session.choices

    const { defaults } = chatOptionStore.getState()
    return {
      ...findDefaults(defaults, session.agentId, sessions.projectPathOf(session)),
      ...session.choices,
    }
  }

  /** Returns the params that the bridge needs to open this session's chat. */
  function describeChat(session: Session): Chat {
    const { model, mode, ...others } = choicesOf(session)

    return {
      sessionId: session.id,
      agentId: session.agentId,
      projectPath: sessions.projectPathOf(session),
      remoteSessionId: session.remoteSessionId ?? undefined,
      modelId: model?.id,
      modeId: mode?.id,
      options: Object.fromEntries(Object.entries(others).map(([key, { id }]) => [key, id])),
    }
  }

  const currentChat = () => describeChat(currentSession())

  async function saveChoices(session: Session, choices: ChatChoices): Promise<void> {
    const isChanged = JSON.stringify(choices) !== JSON.stringify(session.choices)
    if (isChanged) await sessions.update(session.id, { choices })
  }

  /** Saves the defaults on the session, so that a choice in another chat no longer affects it. */
  const pinChoices = (session: Session) => saveChoices(session, choicesOf(session))

  /** The session keeps what its agent reports, so the chat reopens as it was last seen. */
  async function applyCapabilities(chat: Chat, capabilities: ChatCapabilities): Promise<void> {
    const session = sessions.find(chat.sessionId)
    if (!session || !isSameChat(chat, describeChat(session))) return

    await saveChoices(session, readChoices(capabilities))
    if (isSameChat(chat, currentChat())) chatOptionStore.setState({ capabilities })
  }

  /** Opens the current chat on the Mac, and learns what its agent can do. */
  async function open(): Promise<ChatCapabilities> {
    const chat = currentChat()
    const capabilities = await connection.call('agent.open', chat)
    await applyCapabilities(chat, capabilities)
    return capabilities
  }

  /** A choice is saved only after the agent has accepted it. */
  async function choose(optionId: string, { id, label }: Choice): Promise<void> {
    const session = currentSession()
    const choices = { ...session.choices, [optionId]: { id, label } }
    const chat = describeChat({ ...session, choices })
    await applyCapabilities(chat, await connection.call('agent.configure', chat))
    if (!REMEMBERED_OPTION_IDS.includes(optionId)) return

    const { agentId, projectPath = '' } = chat
    await chatChoiceTable.save({ agentId, projectPath, optionId, id, label })
    chatOptionStore.setState({ defaults: await chatChoiceTable.list() })
  }

  return { describeChat, currentChat, pinChoices, applyCapabilities, open, choose }
}
