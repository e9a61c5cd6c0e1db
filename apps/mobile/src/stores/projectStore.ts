import type { FoundProject, SharedRoot } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export type Project = FoundProject

interface ProjectState {
  /** The first project is the one last used or, failing that, the one most recently changed. */
  projects: Project[]
  /** The folders that the bridge searched. Undefined until this Mac first answers. */
  roots?: SharedRoot[]
  homeFolder?: string
}

export type ProjectStore = StoreApi<ProjectState>

export const createProjectStore = (): ProjectStore =>
  createStore<ProjectState>(() => ({ projects: [] }))
