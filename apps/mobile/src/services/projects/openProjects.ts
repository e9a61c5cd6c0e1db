import { createProjectTable } from '../../db/projectTable'
import { createProjectStore } from '../../stores/projectStore'
import type { MacContext } from '../contexts'
import { createProjectService } from './projectService'

export async function openProjects({ database, macId, connection, runInBackground }: MacContext) {
  const projectTable = createProjectTable(database, macId)
  const projectStore = createProjectStore()
  const projects = createProjectService({ connection, projectTable, projectStore })

  await projects.showSaved()
  connection.onConnect(() => runInBackground(projects.refresh()))
  return { projectStore, projects }
}
