import type { ChatCapabilities, Choice, Params } from '@farperch/protocol'

import type { ChatChoiceTable, ChatSetting } from '../../db/chatChoiceTable'
import type { Session } from '../../db/sessionTable'
import type { ChatOptionStore } from '../../stores/chatOptionStore'
import type { SessionStore } from '../../stores/sessionStore'
import type { Connection } from '../connection/connection'
import type { SessionService } from '../sessions/sessionService'
import { findChoice } from './choices'

type Chat = Params<'agent.open'>

interface Dependencies {
  connection: Connection
  chatChoiceTable: ChatChoiceTable
  chatOptionStore: ChatOptionStore
  sessionStore: SessionStore
  sessions: SessionService
}

export type ChatOptionService = ReturnType<typeof createChatOptionService>

/** An empty session keeps its id when its agent or project changes, yet that is another chat. */
export const isSameChat = (one: Chat, other: Chat) =>
  one.sessionId === other.sessionId &&
  one.agentId === other.agentId &&
  one.projectPath === other.projectPath

export function createChatOptionService(dependencies: Dependencies) {
  const { connection, chatChoiceTable, chatOptionStore, sessionStore, sessions } = dependencies

  /** How the bridge is to open this session's chat. */
  function describeChat(session: Session): Chat {
    const { choices } = chatOptionStore.getState()
    const place = { agentId: session.agentId, projectPath: sessions.projectPathOf(session) }
    return {
      ...place,
      sessionId: session.id,
      remoteSessionId: session.remoteSessionId ?? undefined,
      modelId: findChoice(choices, place, 'model')?.id,
      modeId: findChoice(choices, place, 'mode')?.id,
    }
  }

  const currentChat = () => describeChat(sessionStore.getState().current)

  function showCapabilitiesIfCurrent(chat: Chat, capabilities: ChatCapabilities): void {
    if (isSameChat(chat, currentChat())) chatOptionStore.setState({ capabilities })
  }

  /** Opens the current chat on the Mac, and learns what its agent offers. */
  async function open(): Promise<ChatCapabilities> {
    const chat = currentChat()
    const capabilities = await connection.call('agent.open', chat)
    showCapabilitiesIfCurrent(chat, capabilities)
    return capabilities
  }

  /** A choice is remembered only once the agent has taken it. */
  async function choose(setting: ChatSetting, { id, label }: Choice): Promise<void> {
    const chat = { ...currentChat(), ...(setting === 'model' ? { modelId: id } : { modeId: id }) }
    const capabilities = await connection.call('agent.configure', chat)

    const { agentId, projectPath = '' } = chat
    await chatChoiceTable.save({ agentId, projectPath, setting, id, label })
    chatOptionStore.setState({ choices: await chatChoiceTable.list() })
    showCapabilitiesIfCurrent(chat, capabilities)
  }

  return { describeChat, currentChat, open, choose }
}
