import { createProjectStore } from '../../stores/projectStore'
import type { MacContext } from '../contexts'

export function openProjects(_context: MacContext) {
  const projects = { markUsed: (_path: string) => Promise.resolve() }
  return Promise.resolve({ projectStore: createProjectStore(), projects })
}
