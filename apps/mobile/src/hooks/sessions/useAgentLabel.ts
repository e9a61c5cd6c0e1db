import { type AgentId, DEFAULT_AGENT_LABELS } from '@farperch/protocol'
import { useStore } from 'zustand'

import { useMac } from '../common/useMac'

export function useAgentLabel(agentId: AgentId): string {
  return useStore(
    useMac().agents.store,
    ({ agents }) => agents.find(({ id }) => id === agentId)?.label ?? DEFAULT_AGENT_LABELS[agentId],
  )
}
