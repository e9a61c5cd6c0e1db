import type { AgentId } from '@farperch/protocol'
import { useNavigation } from '@react-navigation/native'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import MonitorDown from 'lucide-react-native/icons/monitor-down'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useShowTab } from '../../hooks/common/useShowTab'
import { useConnection } from '../../hooks/connection/useConnection'
import { useAgentLabel } from '../../hooks/sessions/useAgentLabel'
import { isBlank } from '../../services/sessions/sessionService'
import { space } from '../../theme'
import { AgentFilter, SessionList } from '../sessions/SessionList'
import type { SessionTask } from '../sessions/SessionRow'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { Notice } from '../ui/Notice'
import { ScreenHeader } from '../ui/ScreenHeader'
import { SearchField } from '../ui/SearchField'
import { ChatSearchResults } from './ChatSearchResults'
import { DeskChatsLink } from './DeskChatsLink'
import { SessionSheets } from './SessionSheets'

interface EmptyFilterProps {
  agentId: AgentId
  onStart: () => void
  onShowAll: () => void
}

function EmptyFilter({ agentId, onStart, onShowAll }: EmptyFilterProps) {
  const agentLabel = useAgentLabel(agentId)

  return (
    <Notice icon={MessagesSquare} title={`No sessions with ${agentLabel}`}>
      <Button kind="primary" label="Show all sessions" onPress={onShowAll} />
      <Button label="Start a chat" onPress={onStart} />
    </Notice>
  )
}

/** The Mac's sessions with their header and search. It fills a screen, or a pane beside the chat. */
export function SessionsPane({ hasBackButton }: { hasBackButton: boolean }) {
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
    if (agentId && listed.length > 0) {
      return (
        <EmptyFilter
          agentId={agentId}
          onStart={startNew.run}
          onShowAll={() => setAgentId(undefined)}
        />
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
    <View style={styles.pane}>
      <ScreenHeader title="Sessions" subtitle={macName} hasBackButton={hasBackButton}>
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
    </View>
  )
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  search: { marginHorizontal: space.lg, marginVertical: 6 },
})
