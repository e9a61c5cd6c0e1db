import type { DeskChat } from '@farperch/protocol'
import { useState } from 'react'

import { DeskChatList } from '../components/history/DeskChatList'
import { TransferSheet } from '../components/history/TransferSheet'
import { AgentPicker } from '../components/sessions/AgentPicker'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { useMac } from '../hooks/common/useMac'
import { useConnection } from '../hooks/connection/useConnection'
import { useChatImport } from '../hooks/history/useChatImport'
import { UNTITLED_CHAT } from '../services/history/deskChatService'

/** Lists one agent's chats at a time, because the bridge must start an agent to list them. */
export function DeskChatsScreen() {
  const { sessions, history } = useMac()
  const { macName } = useConnection()
  const [agentId, setAgentId] = useState(sessions.store.getState().current.agentId)
  const importChat = useChatImport((chat: DeskChat) => history.deskChats.importChat(agentId, chat))

  return (
    <Screen>
      <ScreenHeader title="Desk chats" subtitle={macName} />
      <AgentPicker selectedId={agentId} onPick={setAgentId} />
      <DeskChatList agentId={agentId} onPick={importChat.mutate} />
      {importChat.variables && (
        <TransferSheet
          title={importChat.variables.title ?? UNTITLED_CHAT}
          label="Fetching the chat from your Mac"
          transfer={importChat}
        />
      )}
    </Screen>
  )
}
