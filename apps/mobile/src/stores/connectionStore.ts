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

/** The last attempt's failures, and the time of the next retry if one is scheduled. */
interface Unreached {
  failures: FailedDial[]
  nextTryAt?: number
  /** A retry is under way. The header keeps showing the last failure, so that it does not flicker. */
  isTrying?: boolean
}

export type UnreachedState =
  | ({ status: 'offline' } & Unreached)
  | ({ status: 'error'; errorCode: 'unauthorized' | 'other_version' } & Unreached)

export interface ConnectedState extends RoutedAddress {
  status: 'connected'
  latencyMs?: number
  /** The addresses that failed before this one connected. */
  failures: FailedDial[]
}

export type ConnectionState =
  | { status: 'connecting' }
  | { status: 'authenticating'; route: Route }
  | ConnectedState
  | UnreachedState

export function isUnreached(state: ConnectionState): state is UnreachedState {
  return state.status === 'offline' || state.status === 'error'
}

export function isDialling(state: ConnectionState): boolean {
  return isUnreached(state) ? state.isTrying === true : state.status !== 'connected'
}

export type ConnectionStore = StoreApi<ConnectionState>

export const createConnectionStore = (): ConnectionStore =>
  createStore<ConnectionState>(() => ({ status: 'connecting' }))
