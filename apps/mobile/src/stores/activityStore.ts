import { createStore, type StoreApi } from 'zustand/vanilla'

export type Activity = 'working' | 'waiting'

/** News of a session that is not on screen. */
export interface Alert {
  sessionId: string
  news: 'waiting' | 'complete' | 'failed'
}

interface ActivityState {
  /** Only the sessions whose agent is at work, or waits for the user. */
  bySession: Record<string, Activity | undefined>

  alert?: Alert
}

export type ActivityStore = StoreApi<ActivityState>

export const createActivityStore = (): ActivityStore =>
  createStore<ActivityState>(() => ({ bySession: {} }))
