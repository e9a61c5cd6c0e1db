import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Turn } from '../types/chat'

/** A search result to open at. */
export interface SearchTarget {
  turnId: string
  role: 'user' | 'agent'
  /** The search's words, after `foldForSearch`. */
  words: string[]
}

/** The loaded pages of the current session. */
export interface TranscriptState {
  sessionId?: string
  turns: Turn[]
  hasEarlier: boolean
  hasLater: boolean
  searchTarget?: SearchTarget
  /** Incremented on each full load. It is the list's React key, so the list remounts. */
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
