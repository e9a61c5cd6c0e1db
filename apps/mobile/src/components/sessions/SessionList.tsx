import type { AgentId } from '@farperch/protocol'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import type { Session } from '../../db/sessionTable'
import { useDayFormatter } from '../../hooks/common/useDayFormatter'
import { useMac } from '../../hooks/common/useMac'
import { formatTimeOfDay } from '../../services/common/days'
import { Chip } from '../ui/Chip'
import { ChipRow } from '../ui/ChipRow'
import { GroupedList } from './GroupedList'
import { SessionRow, type SessionTask } from './SessionRow'

interface Props {
  sessions: Session[]
  footer?: ReactElement
  onTask: (task: SessionTask) => void
}

export function SessionList({ sessions, footer, onTask }: Props) {
  const formatDay = useDayFormatter()
  const activities = useStore(useMac().chat.activityStore, ({ bySession }) => bySession)

  const isWaiting = ({ id }: Session) => activities[id] === 'waiting'
  const others = sessions.filter((session) => !isWaiting(session))

  return (
    <GroupedList
      data={[...sessions.filter(isWaiting), ...others]}
      keyExtractor={({ id }) => id}
      headingOf={(session) =>
        isWaiting(session) ? 'Waiting for you' : formatDay(session.updatedAt)
      }
      renderRow={(session) => (
        <SessionRow session={session} when={formatTimeOfDay(session.updatedAt)} onTask={onTask} />
      )}
      ListFooterComponent={footer}
    />
  )
}

interface FilterProps {
  sessions: Session[]
  /** Undefined when "All" is selected. */
  selectedId?: AgentId
  onSelect: (agentId?: AgentId) => void
}

/** A chip for each agent that has a session. Hidden while there are fewer than two. */
export function AgentFilter({ sessions, selectedId, onSelect }: FilterProps) {
  const { agents } = useStore(useMac().agents.store)
  const usedIds = new Set(sessions.map(({ agentId }) => agentId))
  const offered = agents.filter(({ id }) => usedIds.has(id) || id === selectedId)
  if (offered.length < 2 && !selectedId) return null

  return (
    <ChipRow label="Filter by agent">
      <Chip label="All" isSelected={selectedId === undefined} onPress={() => onSelect()} />
      {offered.map(({ id, label }) => (
        <Chip key={id} label={label} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ChipRow>
  )
}
