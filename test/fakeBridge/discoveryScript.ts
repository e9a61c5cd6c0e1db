import type { Emit } from './script'

export function createDiscoveryScript(_emit?: Emit) {
  let vpnHost: string | undefined

  return {
    handlers: { 'bridge.vpn': () => ({ host: vpnHost }) },
    /** What the Mac says from the next connection on. */
    reportVpnHost: (host?: string) => void (vpnHost = host),
  }
}
