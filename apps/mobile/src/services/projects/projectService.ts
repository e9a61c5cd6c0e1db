import { QueryObserver } from '@tanstack/react-query'

import { createProjectTable } from '../../db/projectTable'
import type { Database } from '../../device/database'
import { createProjectStore, type Project } from '../../stores/projectStore'
import type { OnClose } from '../common/cleanups'
import type { Connection } from '../connection/connection'
import type { Queries } from '../connection/queries'

interface Dependencies {
  database: Database
  macId: string
  connection: Connection
  queries: Queries
  onClose: OnClose
}

export type ProjectService = Awaited<ReturnType<typeof createProjectService>>

/** Using a worktree counts as using its project, so a new chat never defaults to a worktree. */
function putUsedFirst(projects: Project[], usedPaths: string[]): Project[] {
  const mainPaths = new Map(projects.map(({ path, worktree }) => [path, worktree?.of ?? path]))
  const used = usedPaths.flatMap((usedPath) =>
    projects.filter(({ path }) => mainPaths.get(path) === mainPaths.get(usedPath)),
  )
  return [...new Set([...used, ...projects])]
}

/** The list is saved on the phone, so that it can be browsed offline. */
export async function createProjectService(dependencies: Dependencies) {
  const { database, macId, connection, queries, onClose } = dependencies
  const projectTable = createProjectTable(database, macId)
  const projectStore = createProjectStore()
  const listQuery = { queryKey: ['projects'], queryFn: fetchList }
  const observer = new QueryObserver(queries.client, listQuery)

  async function showSaved(): Promise<void> {
    const [list, usedPaths] = await Promise.all([
      projectTable.readList(),
      projectTable.listUsedPaths(),
    ])
    if (list) projectStore.setState({ ...list, projects: putUsedFirst(list.projects, usedPaths) })
  }

  async function fetchList(): Promise<Project[]> {
    const [projects, roots] = await Promise.all([
      connection.call('project.list', {}),
      connection.call('project.roots', {}),
    ])
    // Both are queued at once, so that the database cannot close between the write and the read.
    await Promise.all([projectTable.saveList({ projects, ...roots }), showSaved()])
    return projects
  }

  async function refresh(): Promise<void> {
    await observer.refetch({ throwOnError: true })
  }

  async function markUsed(path: string): Promise<void> {
    await Promise.all([projectTable.markUsed(path), showSaved()])
  }

  await showSaved()
  // Chats and the widget use the list too, so it is kept fresh with no screen showing it.
  onClose(observer.subscribe(() => undefined))
  return { store: projectStore, listQuery, refresh, markUsed }
}
