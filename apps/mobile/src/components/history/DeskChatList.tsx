import type { AgentId, DeskChat } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import MonitorDown from 'lucide-react-native/icons/monitor-down'
import RotateCw from 'lucide-react-native/icons/rotate-cw'

import { useAction } from '../../hooks/common/useAction'
import { useDayFormatter } from '../../hooks/common/useDayFormatter'
import { useMac } from '../../hooks/common/useMac'
import { useProjectName } from '../../hooks/projects/useProjectName'
import { useAgentLabel } from '../../hooks/sessions/useAgentLabel'
import { formatTimeOfDay } from '../../services/common/days'
import { shownData } from '../../services/connection/queries'
import { UNTITLED_CHAT } from '../../services/history/deskChatService'
import { QueryView } from '../connection/QueryView'
import { GroupedList } from '../sessions/GroupedList'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { PullToRefresh } from '../ui/PullToRefresh'
import { Row } from '../ui/Row'

interface Props {
  agentId: AgentId
  onPick: (chat: DeskChat) => void
}

function DeskChatRow({ chat, onPress }: { chat: DeskChat; onPress: () => void }) {
  const { title = UNTITLED_CHAT, projectPath, updatedAt } = chat
  const details = [useProjectName(projectPath), updatedAt && formatTimeOfDay(updatedAt)]

  return <Row title={title} subtitle={details.filter(Boolean).join(' · ')} onPress={onPress} />
}

export function DeskChatList({ agentId, onPick }: Props) {
  const { deskChats } = useMac().history
  const query = useQuery({
    queryKey: ['deskChats', agentId],
    queryFn: () => deskChats.list(agentId),
    gcTime: 0,
  })
  const agentLabel = useAgentLabel(agentId)
  const formatDay = useDayFormatter()
  const refresh = useAction(() => query.refetch())

  if (shownData(query)?.length === 0) {
    return (
      <Notice
        icon={MonitorDown}
        title="Nothing to pick up"
        message={`${agentLabel} has no other chats in the folders that the bridge shares. Those already on this phone are in Sessions.`}
      >
        <Button
          label="Look again"
          icon={RotateCw}
          isBusy={refresh.isRunning}
          onPress={refresh.run}
        />
      </Notice>
    )
  }

  return (
    <QueryView query={query} subject={`${agentLabel}’s chats`}>
      {(chats) => (
        <GroupedList
          data={chats}
          keyExtractor={({ remoteSessionId }) => remoteSessionId}
          headingOf={({ updatedAt }) => (updatedAt ? formatDay(updatedAt) : 'Earlier')}
          renderRow={(chat) => <DeskChatRow chat={chat} onPress={() => onPick(chat)} />}
          refreshControl={<PullToRefresh refreshing={refresh.isRunning} onRefresh={refresh.run} />}
        />
      )}
    </QueryView>
  )
}
