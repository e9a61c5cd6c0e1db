import { type AgentId, FarperchError, type Usage } from '@farperch/protocol'

import { createSessionTable, type Session, type SessionChanges } from '../../db/sessionTable'
import type { Database } from '../../device/database'
import { createSessionStore } from '../../stores/sessionStore'
import type { ProjectService } from '../projects/projectService'
import type { AgentService } from './agentService'
import { parseTitle, toTitle } from './titles'

export interface SessionStart {
  agentId?: AgentId
  projectPath?: string | null
}

interface Dependencies {
  database: Database
  macId: string
  agents: AgentService
  projects: ProjectService
  createId: () => string
}

export type SessionService = Awaited<ReturnType<typeof createSessionService>>

/** A blank session has no user content, so it is neither kept nor listed. */
export const isBlank = (session: Session) =>
  session.isEmpty && !session.hasDraft && session.titleSource === 'none'

export async function createSessionService({
  database,
  macId,
  agents,
  projects,
  createId,
}: Dependencies) {
  const sessionTable = createSessionTable(database, macId)
  const sessionStore = createSessionStore(await loadSessions())
  const find = (sessionId: string) =>
    sessionStore.getState().sessions.find(({ id }) => id === sessionId)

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

  /** Reads the whole list again, after sessions were added or deleted in the database. */
  async function reload(): Promise<void> {
    const sessions = await sessionTable.list()
    sessionStore.setState(({ current }) => ({
      sessions,
      current: sessions.find(({ id }) => id === current.id) ?? current,
    }))
  }

  /** Reads one session again, so that a change to it costs the same in a list of any length. */
  async function refresh(sessionId: string, { movesToTop = false } = {}): Promise<void> {
    const session = await sessionTable.read(sessionId)

    sessionStore.setState(({ sessions: before, current }) => {
      const sessions = before.slice()
      const index = sessions.findIndex(({ id }) => id === sessionId)
      const isNew = index === -1

      if (!isNew) sessions.splice(index, 1)
      if (session) sessions.splice(isNew || movesToTop ? 0 : index, 0, session)
      return { sessions, current: session?.id === current.id ? session : current }
    })
  }

  async function update(sessionId: string, changes: SessionChanges): Promise<void> {
    await sessionTable.update(sessionId, changes)
    await refresh(sessionId)
  }

  async function removeIfAbandoned(sessionId: string): Promise<void> {
    const session = find(sessionId)
    if (!session || !isBlank(session) || sessionId === sessionStore.getState().current.id) return

    await sessionTable.remove(sessionId)
    await refresh(sessionId)
  }

  async function open(sessionId: string): Promise<void> {
    await sessionTable.markOpened(sessionId)
    await refresh(sessionId)

    const opened = find(sessionId)
    if (!opened) throw new FarperchError('not_found', 'That session has been deleted.')

    const leftId = sessionStore.getState().current.id
    sessionStore.setState({ current: opened })
    await removeIfAbandoned(leftId)
  }

  async function startNew(start: SessionStart = {}): Promise<void> {
    await open(await insertSession(start))
  }

  /** Switches agent or project: in place if the session is empty, otherwise in a new one. */
  async function switchTo(change: SessionStart): Promise<void> {
    const { id, isEmpty, agentId, projectPath } = sessionStore.getState().current
    const wanted = { agentId, projectPath, ...change }
    const isSame = wanted.agentId === agentId && wanted.projectPath === projectPath
    if (!isSame && !isEmpty) return startNew(wanted)

    if (!isSame) await update(id, { ...change, remoteSessionId: null, choices: {} })
    if (change.projectPath) await update(id, { isProjectPicked: true })
  }

  /** Prefers the current session, because a background one may have been updated more recently. */
  async function openLatestIn(projectPath: string): Promise<void> {
    const { current, sessions } = sessionStore.getState()
    const inProject = sessions.filter((session) => session.projectPath === projectPath)
    const latest = inProject.find(({ id }) => id === current.id) ?? inProject[0]
    await (latest ? open(latest.id) : startNew({ projectPath }))
    await switchTo({ projectPath })
  }

  /** Until its first prompt, a session with no project defaults to the last one used. */
  function projectPathOf({ projectPath, isEmpty }: Session): string | undefined {
    return projectPath ?? (isEmpty ? projects.store.getState().projects[0]?.path : undefined)
  }

  /** True once the user has picked the session's project, or has sent a prompt in it. */
  function isProjectTrusted(session: Session): boolean {
    const projectPath = projectPathOf(session) ?? null
    const hasPromptThere = (other: Session) => !other.isEmpty && other.projectPath === projectPath

    return session.isProjectPicked || sessionStore.getState().sessions.some(hasPromptThere)
  }

  /** Saves the default project on the session, so that using another project does not move it. */
  async function pinProject(sessionId: string): Promise<void> {
    const session = find(sessionId)
    if (session?.projectPath !== null) return

    const projectPath = projectPathOf(session)
    if (projectPath) await update(sessionId, { projectPath })
  }

  async function recordPrompt({ id, projectPath }: Session, text: string): Promise<void> {
    await sessionTable.titleFromPrompt(id, toTitle(text) || 'Image')
    await sessionTable.markUpdated(id)
    await refresh(id, { movesToTop: true })

    if (projectPath) await projects.markUsed(projectPath)
  }

  async function setAgentTitle(sessionId: string, text: string): Promise<void> {
    const title = toTitle(text)
    if (!title) return

    await sessionTable.titleFromAgent(sessionId, title)
    await refresh(sessionId)
  }

  async function recordUsage(sessionId: string, { context, cost, limits }: Usage): Promise<void> {
    await sessionTable.mergeUsage(sessionId, { context, cost, limits })
    await refresh(sessionId)
  }

  async function rename(sessionId: string, text: string): Promise<void> {
    await update(sessionId, { title: parseTitle(text), titleSource: 'user' })
  }

  return {
    store: sessionStore,
    find,
    readLastMessage: sessionTable.readLastMessage,
    reload,
    refresh,
    update,
    open,
    startNew,
    switchTo,
    openLatestIn,
    projectPathOf,
    isProjectTrusted,
    pinProject,
    recordPrompt,
    setAgentTitle,
    recordUsage,
    rename,
  }
}
