import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Mac } from '../db/macTable'

interface MacState {
  macs: Mac[]
}

export type MacStore = StoreApi<MacState>

export const createMacStore = (): MacStore => createStore<MacState>(() => ({ macs: [] }))
