import type { AgentId } from '@farperch/protocol'
import { useState } from 'react'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { useConnection } from '../../hooks/connection/useConnection'
import { Chip } from '../ui/Chip'
import { ChipRow } from '../ui/ChipRow'
import { AvailabilitySheet } from './AvailabilitySheet'

interface Props {
  selectedId: AgentId
  onPick: (agentId: AgentId) => void
}

/** A chip for each agent. A tap on an unavailable one explains it, and does not pick it. */
export function AgentPicker({ selectedId, onPick }: Props) {
  const { agents } = useStore(useMac().agents.store)
  const isOffline = useConnection().offlineReason !== undefined
  const [explainedId, setExplainedId] = useState<AgentId>()

  const explained = agents.find(({ id }) => id === explainedId)
  const availableFirst = [
    ...agents.filter(({ available }) => available),
    ...agents.filter(({ available }) => !available),
  ]

  return (
    <>
      {/* The key remounts the row on a reorder, so that it scrolls to the selected chip. */}
      <ChipRow key={availableFirst.map(({ id }) => id).join()} label="Agent">
        {availableFirst.map(({ id, label, available }) => (
          <Chip
            key={id}
            label={label}
            aria-label={available ? label : `${label}, unavailable`}
            dot={available && !isOffline ? 'good' : 'faint'}
            isSelected={id === selectedId}
            isGreyed={!available || isOffline}
            onPress={() => (available ? onPick(id) : setExplainedId(id))}
          />
        ))}
      </ChipRow>
      {explained && (
        <AvailabilitySheet
          agent={explained}
          onPick={() => onPick(explained.id)}
          onClose={() => setExplainedId(undefined)}
        />
      )}
    </>
  )
}

/** Switches the Chat tab's agent. */
export function AgentChips() {
  const { sessions, composer } = useMac()
  const selectedId = useStore(sessions.store, ({ current }) => current.agentId)
  const switchTo = useAction(composer.drafts.switchTo)

  return <AgentPicker selectedId={selectedId} onPick={(agentId) => switchTo.run({ agentId })} />
}
