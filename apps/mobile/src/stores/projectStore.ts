import type { FoundProject, SharedRoot } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export type Project = FoundProject

interface ProjectState {
  /** The first project is the one last used or, failing that, the one most recently changed. */
  projects: Project[]
  /** Where the bridge looked. Absent until this Mac has answered once. */
  roots?: SharedRoot[]
  homeFolder?: string
}

export type ProjectStore = StoreApi<ProjectState>

export const createProjectStore = (): ProjectStore =>
  createStore<ProjectState>(() => ({ projects: [] }))
