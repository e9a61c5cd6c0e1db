import type { LogLine } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** The log of the run that was last followed. It changes every frame, so it has its own store. */
interface LiveLogState {
  runId?: string
  lines: LogLine[]
}

export type LiveLogStore = StoreApi<LiveLogState>

export const createLiveLogStore = (): LiveLogStore =>
  createStore<LiveLogState>(() => ({ lines: [] }))
