import { type Agent, AGENT_IDS, DEFAULT_AGENT_LABELS } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface AgentState {
  /** Always all four. Until the bridge has answered, they are taken to be available. */
  agents: Agent[]
}

export type AgentStore = StoreApi<AgentState>

export const createAgentStore = (): AgentStore =>
  createStore<AgentState>(() => ({
    agents: AGENT_IDS.map((id) => ({ id, label: DEFAULT_AGENT_LABELS[id], available: true })),
  }))
