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
import { IconTile } from '../ui/IconTile'
import { Notice } from '../ui/Notice'
import { Row } from '../ui/Row'
import { RowGroup } from '../ui/RowGroup'
import { ScreenHeader } from '../ui/ScreenHeader'
import { SearchField } from '../ui/SearchField'
import { ChatSearchResults } from './ChatSearchResults'

function DeskChatsLink({ onPress }: { onPress: () => void }) {
  return (
    <View style={styles.footer}>
      <RowGroup>
        <Row
          aria-label="Continue from your Mac"
          title="Continue from your Mac"
          subtitle="Pick up a chat begun at the desk"
          leading={<IconTile glyph={MonitorDown} />}
          onPress={onPress}
        />
      </RowGroup>
    </View>
  )
}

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

interface Props {
  /** Hides the Mac's name and New chat, which the chat beside the sidebar already shows. */
  isSidebar?: boolean
  query: string
  onQueryChange: (query: string) => void
  onTask: (task: SessionTask) => void
}

/** The session list with its header and search, as a full screen or as the chat's sidebar. */
export function SessionsPane({ isSidebar = false, query, onQueryChange, onTask }: Props) {
  const navigation = useNavigation()
  const { sessions } = useMac()
  const { macName } = useConnection()
  const showTab = useShowTab()
  const [agentId, setAgentId] = useState<AgentId>()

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
      return <ChatSearchResults query={query} agentId={agentId} sessions={shown} onTask={onTask} />
    }
    if (shown.length > 0) {
      return (
        <SessionList
          key={agentId}
          sessions={shown}
          footer={isSidebar ? undefined : <DeskChatsLink onPress={showDeskChats} />}
          onTask={onTask}
        />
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
        {!isSidebar && <Button kind="primary" label="Start a chat" onPress={startNew.run} />}
        <Button label="Continue from your Mac" onPress={showDeskChats} />
      </Notice>
    )
  }

  return (
    <View style={styles.pane}>
      <ScreenHeader
        title="Sessions"
        subtitle={isSidebar ? undefined : macName}
        hasBackButton={!isSidebar}
      >
        <IconButton label="Desk chats" icon={MonitorDown} onPress={showDeskChats} />
        {!isSidebar && <IconButton label="New chat" icon={SquarePen} onPress={startNew.run} />}
      </ScreenHeader>
      {(listed.length > 0 || isSearching) && (
        <>
          <SearchField
            placeholder="Search all chats"
            value={query}
            onChangeText={onQueryChange}
            style={styles.search}
          />
          <AgentFilter sessions={listed} selectedId={agentId} onSelect={setAgentId} />
        </>
      )}
      {renderContent()}
    </View>
  )
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  search: { marginHorizontal: space.lg, marginVertical: 6 },
  footer: { paddingTop: space.md },
})
