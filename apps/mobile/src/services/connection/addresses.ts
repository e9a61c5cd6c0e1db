import { MESH_IPV4, TAILSCALE_IPV6 } from '@farperch/protocol'

import type { Address } from '../../device/sockets'

const MESH_HOST_NAME = /\.(ts\.net|netbird\.cloud)$/

export function hasAddress(addresses: Address[], { host, port }: Address): boolean {
  return addresses.some((each) => each.host === host && each.port === port)
}

/** Keeps the first occurrence of each address. */
export function dedupeAddresses<Each extends Address>(addresses: Each[]): Each[] {
  return addresses.filter((address, index) => !hasAddress(addresses.slice(0, index), address))
}

/** Can miss a VPN, because some use addresses that look like a LAN's. */
export function isMeshHost(host: string): boolean {
  return [MESH_IPV4, TAILSCALE_IPV6, MESH_HOST_NAME].some((form) => form.test(host))
}
