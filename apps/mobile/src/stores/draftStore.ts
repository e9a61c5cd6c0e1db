import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Draft } from '../types/draft'

/** By session id. Only a draft with something in it is here. */
type DraftState = Record<string, Draft | undefined>

export type DraftStore = StoreApi<DraftState>

export const createDraftStore = (saved: DraftState): DraftStore =>
  createStore<DraftState>(() => ({ ...saved }))
