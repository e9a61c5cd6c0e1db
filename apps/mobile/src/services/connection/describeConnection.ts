import type { Route } from '../../db/macTable'
import type { ConnectionState } from '../../stores/connectionStore'
import type { Tone } from '../../theme'

export const ROUTE_NAMES: Record<Route, string> = { lan: 'LAN', vpn: 'VPN' }

export interface ConnectionDescription {
  /** The status text beside the header's dot. */
  summary: string
  tone: Tone
  /** "LAN" or "VPN", while connected. */
  routeName?: string
  /** Why the Mac can't be used, with no full stop. Undefined while connected. */
  offlineReason?: string
  /** Trying again will not help: the user must scan a new code. */
  needsPairing?: boolean
  /** Trying again will not help: the user must allow local network access. */
  needsLocalNetwork?: boolean
}

export function describeConnection(
  state: ConnectionState,
  macName: string,
  isLocalNetworkDenied = false,
): ConnectionDescription {
  if (isLocalNetworkDenied && state.status === 'offline') {
    return {
      summary: 'no local network',
      tone: 'failed',
      offlineReason: 'Local network access is off',
      needsLocalNetwork: true,
    }
  }

  switch (state.status) {
    case 'connected': {
      const routeName = ROUTE_NAMES[state.route]
      return { summary: `connected · ${routeName}`, tone: 'good', routeName }
    }
    case 'connecting':
    case 'authenticating':
      return {
        summary: 'connecting',
        tone: 'warning',
        offlineReason: `${macName} isn’t connected yet`,
      }
    case 'offline':
      return { summary: 'offline', tone: 'failed', offlineReason: `${macName} is offline` }
    case 'error':
      return state.errorCode === 'unauthorized'
        ? {
            summary: 'needs re-pairing',
            tone: 'failed',
            offlineReason: `${macName} needs re-pairing`,
            needsPairing: true,
          }
        : {
            summary: 'needs an update',
            tone: 'failed',
            offlineReason: `${macName} runs another version`,
          }
  }
}
