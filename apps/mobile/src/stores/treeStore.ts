import { createStore, type StoreApi } from 'zustand/vanilla'

import type { SavedTree } from '../db/treePlaceTable'

/** Each file tree's saved state, by project path. */
type TreeState = Record<string, SavedTree | undefined>

export type TreeStore = StoreApi<TreeState>

export const createTreeStore = (saved: TreeState): TreeStore =>
  createStore<TreeState>(() => ({ ...saved }))
