import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Address } from '../device/sockets'

/** What an advertisement claims. Only a handshake proves any of it. */
export interface NearbyMac {
  bridgeId: string
  name: string
  version: number
  /** The likeliest comes first. */
  addresses: [Address, ...Address[]]
}

interface NearbyState {
  /** Empty while nothing is looking. */
  macs: NearbyMac[]
  isDenied: boolean
}

export type NearbyStore = StoreApi<NearbyState>

export const createNearbyStore = (): NearbyStore =>
  createStore<NearbyState>(() => ({ macs: [], isDenied: false }))
