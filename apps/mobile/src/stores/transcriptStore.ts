import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Turn } from '../types/chat'

/** A message to open at, such as a search result. */
export interface Landing {
  turnId: string
  role: 'user' | 'agent'
}

/** The stretch of the current session that is loaded. */
export interface TranscriptState {
  sessionId?: string
  turns: Turn[]
  hasEarlier: boolean
  hasLater: boolean
  landing?: Landing
  /** Counts each fresh load, after which the list starts over. */
  loadCount: number
}

export type TranscriptStore = StoreApi<TranscriptState>

export const createTranscriptStore = (): TranscriptStore =>
  createStore<TranscriptState>(() => ({
    turns: [],
    hasEarlier: false,
    hasLater: false,
    loadCount: 0,
  }))
