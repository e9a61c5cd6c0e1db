import type { AgentId } from '@farperch/protocol'

import type { AgentTable } from '../../db/agentTable'
import type { AgentStore } from '../../stores/agentStore'
import type { SettingsStore } from '../../stores/settingsStore'
import type { Connection } from '../connection/connection'

interface Dependencies {
  connection: Connection
  agentTable: AgentTable
  agentStore: AgentStore
  settingsStore: SettingsStore
}

export type AgentService = ReturnType<typeof createAgentService>

export function createAgentService(dependencies: Dependencies) {
  const { connection, agentTable, agentStore, settingsStore } = dependencies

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

  const pickDefault = () => pickAvailable(settingsStore.getState().defaultAgent)

  return { refresh, pickAvailable, pickDefault }
}
