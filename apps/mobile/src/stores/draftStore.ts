import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Prompt } from '../types/chat'

/** By session id. Only a draft with something in it is here. */
type DraftState = Record<string, Prompt | undefined>

export type DraftStore = StoreApi<DraftState>

export const createDraftStore = (saved: DraftState): DraftStore =>
  createStore<DraftState>(() => ({ ...saved }))
