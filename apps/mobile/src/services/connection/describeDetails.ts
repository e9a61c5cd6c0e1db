import type { Mac } from '../../db/macTable'
import { type ConnectionState, isUnreached, type RoutedAddress } from '../../stores/connectionStore'
import { formatAgo } from '../common/format'
import { ROUTE_NAMES } from './describeConnection'

interface Detail {
  label: string
  value: string
}

export interface DialAttempt {
  address: RoutedAddress
  outcome: string
  hasWorked: boolean
}

export function explainConnection(state: ConnectionState): string {
  switch (state.status) {
    case 'connected':
      return 'This phone talks straight to the Mac, and all of it is encrypted.'
    case 'connecting':
      return 'Looking for the Mac.'
    case 'authenticating':
      return 'The Mac has answered. Checking that it is yours.'
    case 'offline':
      return 'Check that the Mac is awake, that the bridge is running, and that both are on the same Wi-Fi or VPN.'
    case 'error':
      return state.errorCode === 'unauthorized'
        ? 'The keys of this phone and the Mac no longer match. Scan a new code; your chats and builds are kept.'
        : 'The app and the bridge are of different versions.'
  }
}

function describeNextTry(state: ConnectionState, now: number): string {
  if (!isUnreached(state) || state.isTrying) return 'Trying now'
  if (state.nextTryAt === undefined) return 'Auto-reconnect is off'

  return `In ${Math.max(1, Math.round((state.nextTryAt - now) / 1000))} s`
}

export function listDetails(state: ConnectionState, mac: Mac, now: number): Detail[] {
  if (state.status === 'connected') {
    const { route, latencyMs } = state
    return [
      { label: 'Route', value: ROUTE_NAMES[route] },
      { label: 'Latency', value: latencyMs === undefined ? 'Measuring' : `${latencyMs} ms` },
    ]
  }

  return [
    { label: 'Next try', value: describeNextTry(state, now) },
    { label: 'Last seen', value: formatAgo(mac.lastSeenAt ?? mac.pairedAt, now) },
  ]
}

/** The last round of dials, in the order that they were made. */
export function listDialAttempts(state: ConnectionState): DialAttempt[] {
  if (state.status === 'connecting' || state.status === 'authenticating') return []

  const failed = state.failures.map(({ address, error }) => ({
    address,
    outcome: error.message,
    hasWorked: false,
  }))
  return state.status === 'connected'
    ? [
        ...failed,
        { address: state, outcome: 'The Mac answered, and proved who it is.', hasWorked: true },
      ]
    : failed
}

/** A rejection at an unverified address does not set `needsPairing`, but may still be real. */
export function mayNeedPairing(state: ConnectionState, mac: Mac): boolean {
  const wasRefused =
    isUnreached(state) && state.failures.some(({ error }) => error.code === 'unauthorized')
  return mac.needsPairing || wasRefused
}

/** Describes the VPN address, claiming only what the last round of dials showed. */
export function describeRemoteAccess(state: ConnectionState, { vpnHost }: Mac): string {
  if (!vpnHost) return 'Has no VPN address'

  const tried = listDialAttempts(state).find(({ address }) => address.host === vpnHost)
  if (!tried) return 'Has a VPN address'

  return tried.hasWorked ? 'Connected over your VPN' : 'Its VPN address didn’t work'
}
