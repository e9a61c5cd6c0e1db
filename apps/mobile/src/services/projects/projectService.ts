import { toFarperchError } from '@farperch/protocol'

import type { ProjectTable } from '../../db/projectTable'
import type { Project, ProjectStore } from '../../stores/projectStore'
import type { Connection } from '../connection/connection'

interface Dependencies {
  connection: Connection
  projectTable: ProjectTable
  projectStore: ProjectStore
}

export type ProjectService = ReturnType<typeof createProjectService>

function putUsedFirst(projects: Project[], usedPaths: string[]): Project[] {
  const byPath = new Map(projects.map((project) => [project.path, project]))
  const used = usedPaths.flatMap((path) => byPath.get(path) ?? [])
  return [...new Set([...used, ...projects])]
}

export function createProjectService({ connection, projectTable, projectStore }: Dependencies) {
  async function showSaved(): Promise<void> {
    const [list, usedPaths] = await Promise.all([
      projectTable.readList(),
      projectTable.listUsedPaths(),
    ])
    if (list) projectStore.setState({ ...list, projects: putUsedFirst(list.projects, usedPaths) })
  }

  async function refresh(): Promise<void> {
    projectStore.setState({ error: undefined })
    try {
      const [projects, whereItLooked] = await Promise.all([
        connection.call('project.list', {}),
        connection.call('project.roots', {}),
      ])
      // Queued together, so that closing the app cannot come between the write and the read.
      await Promise.all([projectTable.saveList({ projects, ...whereItLooked }), showSaved()])
    } catch (thrown) {
      const error = toFarperchError(thrown)
      projectStore.setState({ error })
      throw error
    }
  }

  async function markUsed(path: string): Promise<void> {
    await Promise.all([projectTable.markUsed(path), showSaved()])
  }

  return { showSaved, refresh, markUsed }
}
