import { type Agent, AGENT_IDS, DEFAULT_AGENT_LABELS } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface AgentState {
  /** All four agent slots. Until the bridge first answers, each is assumed to be available. */
  agents: Agent[]
}

export type AgentStore = StoreApi<AgentState>

const USUAL_AGENTS = AGENT_IDS.map((id) => ({
  id,
  label: DEFAULT_AGENT_LABELS[id],
  available: true,
}))

export const createAgentStore = (agents: Agent[] = USUAL_AGENTS): AgentStore =>
  createStore<AgentState>(() => ({ agents }))
