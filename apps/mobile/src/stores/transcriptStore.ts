import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Turn } from '../types/chat'

/** A search result to open at. */
export interface Landing {
  turnId: string
  role: 'user' | 'agent'
  /** What was searched for, folded. */
  words: string[]
}

/** The stretch of the current session that is loaded. */
export interface TranscriptState {
  sessionId?: string
  turns: Turn[]
  hasEarlier: boolean
  hasLater: boolean
  landing?: Landing
  /** Goes up with each fresh load. It is the list's key, so the list starts over. */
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
