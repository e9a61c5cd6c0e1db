import type { DeskChat } from '@farperch/protocol'
import { useState } from 'react'

import { AgentPicker } from '../components/agents/AgentPicker'
import { DeskChatList } from '../components/sessions/DeskChatList'
import { type Transfer, TransferSheet } from '../components/sessions/TransferSheet'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { useConnection } from '../hooks/useConnection'
import { useMac } from '../hooks/useMac'
import { UNTITLED_CHAT } from '../services/history/deskChatService'

/** One agent at a time, because the bridge must start an agent to list its chats. */
export function DeskChatsScreen() {
  const { sessionStore, deskChats } = useMac()
  const { macName } = useConnection()
  const [agentId, setAgentId] = useState(sessionStore.getState().current.agentId)
  const [picked, setPicked] = useState<Transfer>()

  function pick(chat: DeskChat): void {
    const title = chat.title ?? UNTITLED_CHAT
    setPicked({ title, transfer: () => deskChats.bringOver(agentId, chat) })
  }

  return (
    <Screen>
      <ScreenHeader title="Desk chats" subtitle={macName} />
      <AgentPicker selectedId={agentId} onPick={setAgentId} />
      <DeskChatList agentId={agentId} onPick={pick} />
      {picked && <TransferSheet {...picked} onClose={() => setPicked(undefined)} />}
    </Screen>
  )
}
