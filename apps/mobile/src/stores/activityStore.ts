import { createStore, type StoreApi } from 'zustand/vanilla'

/** `unconfirmed` when the connection dropped before the Mac said that it had the prompt. */
export type Activity = 'working' | 'waiting' | 'unconfirmed'

/** A banner about a session that is not on screen. */
export interface Alert {
  sessionId: string
  kind: 'waiting' | 'complete' | 'failed' | 'unsent'
}

interface ActivityState {
  /** Each busy session's activity. Idle sessions have no entry. */
  bySession: Record<string, Activity | undefined>
  /** What each waiting session asks, in a short sentence such as "Run swift test?". */
  pendingRequests: Record<string, string | undefined>
  /** The session whose chat is in view. */
  shownSessionId?: string
  /** Banners waiting to be shown, in order, with at most one for each session. */
  alerts: Alert[]
}

export type ActivityStore = StoreApi<ActivityState>

export const createActivityStore = (): ActivityStore =>
  createStore<ActivityState>(() => ({ bySession: {}, pendingRequests: {}, alerts: [] }))

export const listWaitingOffScreen = ({ pendingRequests, shownSessionId }: ActivityState) =>
  Object.keys(pendingRequests).filter((sessionId) => sessionId !== shownSessionId)
