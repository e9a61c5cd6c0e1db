import type { FarperchError } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Route } from '../db/macTable'
import type { Address } from '../device/sockets'

export interface RoutedAddress extends Address {
  route: Route
}

export interface FailedDial {
  address: RoutedAddress
  error: FarperchError
}

/** What was tried last, and when the next try is due, if one is. */
interface Unreached {
  failures: FailedDial[]
  nextTryAt?: number
}

export type ConnectionState =
  | { status: 'connecting' }
  | { status: 'authenticating'; route: Route }
  | { status: 'connected'; route: Route; latencyMs?: number }
  | ({ status: 'offline' } & Unreached)
  | ({ status: 'error'; errorCode: 'unauthorized' | 'other_version' } & Unreached)

export type ConnectionStore = StoreApi<ConnectionState>

export const createConnectionStore = (): ConnectionStore =>
  createStore<ConnectionState>(() => ({ status: 'connecting' }))
