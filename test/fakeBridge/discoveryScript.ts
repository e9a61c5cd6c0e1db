export function createDiscoveryScript() {
  let vpnHost: string | undefined

  return {
    handlers: { 'bridge.vpn': () => ({ host: vpnHost }) },
    /** What the Mac says from the next connection on. */
    reportVpnHost: (host?: string) => void (vpnHost = host),
  }
}
