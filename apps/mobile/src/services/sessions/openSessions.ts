import type { AgentId } from '@farperch/protocol'

import { createAgentTable } from '../../db/agentTable'
import { createSessionTable, type Session } from '../../db/sessionTable'
import { createAgentStore } from '../../stores/agentStore'
import type { ProjectStore } from '../../stores/projectStore'
import { createSessionStore } from '../../stores/sessionStore'
import type { SettingsState } from '../../stores/settingsStore'
import { createAgentService } from '../agents/agentService'
import type { MacContext } from '../contexts'
import { createSessionService, isBlank, type SessionStart } from './sessionService'

interface Dependencies extends MacContext {
  projectStore: ProjectStore
  projects: { markUsed: (path: string) => Promise<void> }
}

export async function openSessions(dependencies: Dependencies) {
  const { device, database, macId, connection, createId, runInBackground, onClose } = dependencies
  const { settingsStore, projectStore, projects } = dependencies
  const sessionTable = createSessionTable(database, macId)
  const agentTable = createAgentTable(database, macId)
  const agentStore = createAgentStore(await agentTable.read())
  const agents = createAgentService({ connection, agentTable, agentStore })
  const pickAgent = (): AgentId => agents.pickAvailable(settingsStore.getState().defaultAgent)

  async function insertSession({
    agentId = pickAgent(),
    projectPath = null,
  }: SessionStart): Promise<string> {
    const id = createId()
    await sessionTable.insert({ id, agentId, projectPath, title: 'New chat' })
    return id
  }

  async function loadSessions(): Promise<{ sessions: Session[]; current: Session }> {
    const currentId = (await sessionTable.findLastOpenedId()) ?? (await insertSession({}))
    const sessions = await sessionTable.list()
    const current = sessions.find(({ id }) => id === currentId)
    if (!current) throw new Error('The current session is missing')

    return { sessions, current }
  }

  const sessionStore = createSessionStore(await loadSessions())
  const markProjectUsed = projects.markUsed
  const sessions = createSessionService({
    sessionTable,
    sessionStore,
    projectStore,
    insertSession,
    markProjectUsed,
  })

  /** Spares the user an empty chat with an agent that this Mac does not have. */
  async function meetAgents(): Promise<void> {
    await agents.refresh()

    const { isEmpty, agentId } = sessionStore.getState().current
    if (isEmpty) await sessions.switchTo({ agentId: agents.pickAvailable(agentId) })
  }

  function followDefaultAgent(settings: SettingsState, before: SettingsState): void {
    if (settings.defaultAgent !== before.defaultAgent && isBlank(sessionStore.getState().current))
      runInBackground(sessions.switchTo({ agentId: pickAgent() }))
  }

  /** The user may have been at the Mac, installing an agent or signing in. */
  function recheckAgents(isInForeground: boolean): void {
    const isAnyUnavailable = agentStore.getState().agents.some(({ available }) => !available)
    if (isInForeground && isAnyUnavailable) runInBackground(agents.refresh())
  }

  connection.onConnect(() => runInBackground(meetAgents()))
  onClose(settingsStore.subscribe(followDefaultAgent))
  onClose(device.lifecycle.onChange(recheckAgents))
  return { sessionStore, sessions, agentStore, agents }
}
