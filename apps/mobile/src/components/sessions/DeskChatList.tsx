import type { AgentId, DeskChat } from '@farperch/protocol'
import MonitorDown from 'lucide-react-native/icons/monitor-down'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useCallback } from 'react'

import { useAgentLabel } from '../../hooks/useAgentLabel'
import { useDayNames } from '../../hooks/useDayNames'
import { useMac } from '../../hooks/useMac'
import { useMacLoad } from '../../hooks/useMacLoad'
import { FromMac } from '../macs/FromMac'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { PullToRefresh } from '../ui/PullToRefresh'
import { DeskChatRow } from './DeskChatRow'
import { GroupedList } from './GroupedList'

interface Props {
  agentId: AgentId
  onPick: (chat: DeskChat) => void
}

export function DeskChatList({ agentId, onPick }: Props) {
  const { deskChats } = useMac()
  const loaded = useMacLoad(useCallback(() => deskChats.list(agentId), [deskChats, agentId]))
  const agentLabel = useAgentLabel(agentId)
  const nameDay = useDayNames()
  const { reload, isReloading } = loaded

  if (loaded.status === 'ready' && loaded.data.length === 0) {
    return (
      <Notice
        icon={MonitorDown}
        title="Nothing to pick up"
        message={`${agentLabel} has no other chats in the folders that the bridge shares. Those already on this phone are in Sessions.`}
      >
        <Button label="Look again" icon={RotateCw} isBusy={isReloading} onPress={reload} />
      </Notice>
    )
  }

  return (
    <FromMac loaded={loaded} subject={`${agentLabel}’s chats`}>
      {(chats) => (
        <GroupedList
          data={chats}
          keyExtractor={({ remoteSessionId }) => remoteSessionId}
          headingOf={({ updatedAt }) => (updatedAt ? nameDay(updatedAt) : 'Earlier')}
          renderRow={(chat) => <DeskChatRow chat={chat} onPress={() => onPick(chat)} />}
          refreshControl={<PullToRefresh refreshing={isReloading} onRefresh={reload} />}
        />
      )}
    </FromMac>
  )
}
