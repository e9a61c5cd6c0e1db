import type { LogLine } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ChoicesByProject } from '../db/buildChoiceTable'
import type { SavedCommand } from '../db/commandTable'
import type { BuildRun } from '../types/builds'

interface BuildState {
  /** This Mac's runs, the newest first. */
  runs: BuildRun[]
  choices: ChoicesByProject
  commands: SavedCommand[]
}

/** The logs of live runs, by run id. They change every frame, so they have their own store. */
type LiveLogs = Partial<Record<string, LogLine[]>>

export type BuildStore = StoreApi<BuildState>
export type LiveLogStore = StoreApi<LiveLogs>

export const createBuildStore = (saved: BuildState): BuildStore => createStore(() => saved)
export const createLiveLogStore = (): LiveLogStore => createStore<LiveLogs>(() => ({}))
