import type { FarperchError, FolderEntry } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { TreePlace } from '../db/treePlaceTable'

export type FolderListing = { entries: FolderEntry[] } & (
  { status: 'loading' | 'ready' } | { status: 'failed'; error: FarperchError }
)

export interface TreeState {
  /** By the folder's path. */
  listings: Record<string, FolderListing | undefined>
  /** By the project's path. */
  places: Record<string, TreePlace | undefined>
}

export type TreeStore = StoreApi<TreeState>

export const createTreeStore = (places: TreeState['places']): TreeStore =>
  createStore<TreeState>(() => ({ listings: {}, places }))
