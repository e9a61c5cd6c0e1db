import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ChoicesByProject } from '../db/buildChoiceTable'
import type { BuildRun } from '../db/buildRunTable'

export type { BuildRun }

interface BuildState {
  /** This Mac's runs, the newest first. */
  runs: BuildRun[]
  choices: ChoicesByProject
}

export type BuildStore = StoreApi<BuildState>

export const createBuildStore = (runs: BuildRun[], choices: ChoicesByProject): BuildStore =>
  createStore<BuildState>(() => ({ runs, choices }))
