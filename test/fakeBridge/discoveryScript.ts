export function createDiscoveryScript() {
  let vpnHost: string | undefined

  return {
    handlers: { 'bridge.vpn': () => ({ host: vpnHost }) },
    /** Sets the VPN address that the Mac reports on later connections. */
    reportVpnHost: (host?: string) => void (vpnHost = host),
  }
}
