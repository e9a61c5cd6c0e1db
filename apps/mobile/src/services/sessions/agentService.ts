import type { Agent, AgentId } from '@farperch/protocol'

import { createAgentTable } from '../../db/agentTable'
import type { Database } from '../../device/database'
import { createAgentStore } from '../../stores/agentStore'
import type { SettingsStore } from '../../stores/settingsStore'
import type { Connection } from '../connection/connection'

interface Dependencies {
  database: Database
  macId: string
  connection: Connection
  settingsStore: SettingsStore
}

export type AgentService = Awaited<ReturnType<typeof createAgentService>>

export async function createAgentService({
  database,
  macId,
  connection,
  settingsStore,
}: Dependencies) {
  const agentTable = createAgentTable(database, macId)
  const agentStore = createAgentStore(await agentTable.read())

  async function refresh(): Promise<Agent[]> {
    const agents = await connection.call('agent.list', {})
    await agentTable.save(agents)
    agentStore.setState({ agents })
    return agents
  }

  /** Call when an agent has just worked, in case the user has since signed in to it on the Mac. */
  async function refreshIfUnavailable(agentId: AgentId): Promise<void> {
    const isUnavailable = agentStore
      .getState()
      .agents.some(({ id, available }) => id === agentId && !available)
    if (isUnavailable) await refresh()
  }

  /** Returns the preferred agent or, if it is unavailable, the first one that is available. */
  function pickAvailable(preferred: AgentId): AgentId {
    const availableIds = agentStore
      .getState()
      .agents.flatMap(({ id, available }) => (available ? [id] : []))
    return availableIds.includes(preferred) ? preferred : (availableIds[0] ?? preferred)
  }

  const pickDefault = () => pickAvailable(settingsStore.getState().defaultAgent)

  return { store: agentStore, refresh, refreshIfUnavailable, pickAvailable, pickDefault }
}
