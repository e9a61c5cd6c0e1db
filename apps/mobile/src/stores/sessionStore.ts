import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Session } from '../db/sessionTable'

interface SessionState {
  /** All of this Mac's sessions, most recently updated first. */
  sessions: Session[]
  /** The session that the Chat tab shows. */
  current: Session
}

export type SessionStore = StoreApi<SessionState>

export const createSessionStore = (loaded: SessionState): SessionStore =>
  createStore<SessionState>(() => ({ ...loaded }))
