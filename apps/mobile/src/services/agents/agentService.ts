import type { AgentId } from '@farperch/protocol'

import type { AgentStore } from '../../stores/agentStore'
import type { Connection } from '../connection/connection'

interface Dependencies {
  connection: Connection
  agentStore: AgentStore
}

export type AgentService = ReturnType<typeof createAgentService>

export function createAgentService({ connection, agentStore }: Dependencies) {
  async function refresh(): Promise<void> {
    agentStore.setState({ agents: await connection.call('agent.list', {}) })
  }

  /** The preferred agent, unless it is unavailable and another is not. */
  function pickAvailable(preferred: AgentId): AgentId {
    const availableIds = agentStore
      .getState()
      .agents.flatMap(({ id, available }) => (available ? [id] : []))
    return availableIds.includes(preferred) ? preferred : (availableIds[0] ?? preferred)
  }

  return { refresh, pickAvailable }
}
