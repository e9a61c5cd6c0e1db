import type { AgentId } from '@farperch/protocol'
import { useStore } from 'zustand'

import type { Session } from '../../db/sessionTable'
import { useMac } from '../../hooks/common/useMac'
import { Chip } from '../ui/Chip'
import { ChipRow } from '../ui/ChipRow'

interface Props {
  sessions: Session[]
  /** Absent for all agents. */
  selectedId?: AgentId
  onSelect: (agentId?: AgentId) => void
}

/** Offers only the agents that have a session. */
export function AgentFilter({ sessions, selectedId, onSelect }: Props) {
  const { agents } = useStore(useMac().agents.store)
  const usedIds = new Set(sessions.map(({ agentId }) => agentId))
  const offered = agents.filter(({ id }) => usedIds.has(id) || id === selectedId)

  return (
    <ChipRow label="Filter by agent">
      <Chip label="All" isSelected={selectedId === undefined} onPress={() => onSelect()} />
      {offered.map(({ id, label }) => (
        <Chip key={id} label={label} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ChipRow>
  )
}
