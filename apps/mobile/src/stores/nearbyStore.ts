import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Address } from '../device/sockets'

/** A Mac as it advertises itself. Nothing here is verified until a handshake. */
export interface NearbyMac {
  bridgeId: string
  name: string
  version: number
  /** The Mac's addresses, with the one most likely to work first. */
  addresses: [Address, ...Address[]]
}

interface NearbyState {
  /** The Macs found on the network. It is empty while no search runs. */
  macs: NearbyMac[]
  isDenied: boolean
}

export type NearbyStore = StoreApi<NearbyState>

export const createNearbyStore = (): NearbyStore =>
  createStore<NearbyState>(() => ({ macs: [], isDenied: false }))
