import type { AgentId } from '@farperch/protocol'

import type { AgentTable } from '../../db/agentTable'
import type { AgentStore } from '../../stores/agentStore'
import type { Connection } from '../connection/connection'

interface Dependencies {
  connection: Connection
  agentTable: AgentTable
  agentStore: AgentStore
}

export type AgentService = ReturnType<typeof createAgentService>

export function createAgentService({ connection, agentTable, agentStore }: Dependencies) {
  async function refresh(): Promise<void> {
    const agents = await connection.call('agent.list', {})
    agentStore.setState({ agents })
    await agentTable.save(agents)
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
