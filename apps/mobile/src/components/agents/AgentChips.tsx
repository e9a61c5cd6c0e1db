import type { Agent } from '@farperch/protocol'
import { useState } from 'react'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/useAction'
import { useConnection } from '../../hooks/useConnection'
import { useMac } from '../../hooks/useMac'
import { Chip } from '../ui/Chip'
import { ChipRow } from '../ui/ChipRow'
import { Sentence } from '../ui/Sentence'
import { Sheet } from '../ui/Sheet'

export function AgentChips() {
  const { agentStore, sessionStore, sessions } = useMac()
  const { agents } = useStore(agentStore)
  const selectedId = useStore(sessionStore, ({ current }) => current.agentId)
  const { offlineReason } = useConnection()
  const [explained, setExplained] = useState<Agent>()
  const switchTo = useAction(sessions.switchTo)

  const availableFirst = [...agents].sort(
    (one, other) => Number(other.available) - Number(one.available),
  )

  return (
    <>
      <ChipRow label="Agent">
        {availableFirst.map((agent) => (
          <Chip
            key={agent.id}
            label={agent.label}
            aria-label={agent.available ? agent.label : `${agent.label}, unavailable`}
            dot={agent.available ? 'good' : 'faint'}
            isSelected={agent.id === selectedId}
            isGreyed={!agent.available || offlineReason !== undefined}
            onPress={() =>
              agent.available ? switchTo.run({ agentId: agent.id }) : setExplained(agent)
            }
          />
        ))}
      </ChipRow>
      {explained && (
        <Sheet title={`${explained.label} is unavailable`} onClose={() => setExplained(undefined)}>
          <Sentence>{explained.reason ?? ''}</Sentence>
        </Sheet>
      )}
    </>
  )
}
