import { type AgentId, DEFAULT_AGENT_LABELS } from '@farperch/protocol'
import { useStore } from 'zustand'

import { useMac } from './useMac'

export function useAgentLabel(agentId: AgentId): string {
  return useStore(
    useMac().agentStore,
    ({ agents }) => agents.find(({ id }) => id === agentId)?.label ?? DEFAULT_AGENT_LABELS[agentId],
  )
}
