import type { BuildAction, BuildStatus } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface BuildRun {
  id: string
  projectPath: string
  action: BuildAction
  status: BuildStatus
  startedAt: number
  endedAt: number | null
}

interface BuildState {
  /** This Mac's runs, the newest first. */
  runs: BuildRun[]
}

export type BuildStore = StoreApi<BuildState>

export const createBuildStore = (): BuildStore => createStore<BuildState>(() => ({ runs: [] }))
