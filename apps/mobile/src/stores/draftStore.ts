import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Draft } from '../types/draft'

/** Drafts by session id. An empty draft has no entry. */
type DraftState = Record<string, Draft | undefined>

export type DraftStore = StoreApi<DraftState>

export const createDraftStore = (saved: DraftState): DraftStore =>
  createStore<DraftState>(() => ({ ...saved }))
