import { createStore, type StoreApi } from 'zustand/vanilla'

export interface Project {
  path: string
  name: string
}

interface ProjectState {
  /** The first is the one last used or, failing that, the one most recently changed. */
  projects: Project[]
}

export type ProjectStore = StoreApi<ProjectState>

export const createProjectStore = (): ProjectStore =>
  createStore<ProjectState>(() => ({ projects: [] }))
