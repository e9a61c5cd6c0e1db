import { createAgentTable } from '../../db/agentTable'
import { createSessionTable, type Session } from '../../db/sessionTable'
import { createAgentStore } from '../../stores/agentStore'
import type { ProjectStore } from '../../stores/projectStore'
import { createSessionStore } from '../../stores/sessionStore'
import { createAgentService } from '../agents/agentService'
import type { MacContext } from '../contexts'
import type { ProjectService } from '../projects/projectService'
import { keepAgentCurrent } from './keepAgentCurrent'
import { createSessionService, type SessionStart } from './sessionService'

interface Dependencies extends MacContext {
  projectStore: ProjectStore
  projects: ProjectService
}

export async function openSessions(dependencies: Dependencies) {
  const { database, macId, createId } = dependencies
  const sessionTable = createSessionTable(database, macId)
  const agentTable = createAgentTable(database, macId)
  const agentStore = createAgentStore(await agentTable.read())
  const agents = createAgentService({ ...dependencies, agentTable, agentStore })

  async function insertSession({
    agentId = agents.pickDefault(),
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
  const sessions = createSessionService({
    ...dependencies,
    sessionTable,
    sessionStore,
    insertSession,
  })

  keepAgentCurrent({ ...dependencies, agentStore, agents, sessionStore, sessions })
  return { sessionStore, sessions, agentStore, agents }
}
