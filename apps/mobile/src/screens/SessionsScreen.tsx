import type { AgentId } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import MonitorDown from 'lucide-react-native/icons/monitor-down'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { ChatSearchResults } from '../components/history/ChatSearchResults'
import { DeskChatsLink } from '../components/history/DeskChatsLink'
import { SessionSheets } from '../components/history/SessionSheets'
import { AgentFilter } from '../components/sessions/AgentFilter'
import { SessionList } from '../components/sessions/SessionList'
import type { SessionTask } from '../components/sessions/SessionRow'
import { Button } from '../components/ui/Button'
import { IconButton } from '../components/ui/IconButton'
import { Notice } from '../components/ui/Notice'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { SearchField } from '../components/ui/SearchField'
import { useAction } from '../hooks/common/useAction'
import { useMac } from '../hooks/common/useMac'
import { useShowTab } from '../hooks/common/useShowTab'
import { useConnection } from '../hooks/connection/useConnection'
import { isBlank } from '../services/sessions/sessionService'
import { space } from '../theme'

export function SessionsScreen() {
  const navigation = useNavigation()
  const { sessions } = useMac()
  const { macName } = useConnection()
  const showTab = useShowTab()
  const [query, setQuery] = useState('')
  const [agentId, setAgentId] = useState<AgentId>()
  const [task, setTask] = useState<SessionTask>()

  const listed = useStore(sessions.store).sessions.filter((session) => !isBlank(session))
  const shown = agentId ? listed.filter((session) => session.agentId === agentId) : listed
  const isSearching = query.trim() !== ''

  const showDeskChats = () => navigation.navigate('DeskChats')
  const startNew = useAction(async () => {
    await sessions.startNew({ agentId })
    showTab('Chat')
  })

  function renderContent() {
    if (isSearching) {
      return <ChatSearchResults query={query} agentId={agentId} sessions={shown} onTask={setTask} />
    }
    if (shown.length > 0) {
      return (
        <SessionList key={agentId} sessions={shown} footer={<DeskChatsLink />} onTask={setTask} />
      )
    }

    return (
      <Notice icon={MessagesSquare} title="No sessions yet — say hi to an agent">
        <Button kind="primary" label="Start a chat" onPress={startNew.run} />
        <Button label="Continue from your Mac" onPress={showDeskChats} />
      </Notice>
    )
  }

  return (
    <Screen>
      <ScreenHeader title="Sessions" subtitle={macName}>
        <IconButton label="Desk chats" icon={MonitorDown} onPress={showDeskChats} />
        <IconButton label="New session" icon={SquarePen} onPress={startNew.run} />
      </ScreenHeader>
      {(listed.length > 0 || isSearching) && (
        <>
          <SearchField
            placeholder="Search all chats"
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <AgentFilter sessions={listed} selectedId={agentId} onSelect={setAgentId} />
        </>
      )}
      {renderContent()}
      <SessionSheets task={task} onTask={setTask} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: 6 },
})
