import { MESH_IPV4, TAILSCALE_IPV6 } from '@farperch/protocol'

import { compareNaturally } from '../system/naturalOrder'
import type { Network, OwnAddress } from './network'

const TUNNEL = /^(utun|tun|tap|ppp|ipsec|gpd|wg|wt|nordlynx)/
/** ZeroTier's interfaces are `feth` on a Mac and `zt` on Linux. */
const MESH_INTERFACE = /^(tailscale|feth|zt|nebula)/
/** macOS names its virtual machines' interfaces `bridge100` and up. */
const VIRTUAL_MACHINE = /^(bridge\d{3}|vmnet|vmenet|vboxnet|vnic|virbr)/
const CONTAINER = /^(docker|br-|podman|cni|flannel|lxc|lxd)/
const WIFI_OR_ETHERNET = /^(en|eth|wl)/
const SELF_ASSIGNED_PREFIX = '169.254.'
const EVERY_INTERFACE = ['0.0.0.0', '::']

export interface OwnAddresses {
  lan: OwnAddress[]
  vpnHost?: string
  pairingHost: string
}

function listExternal(interfaces: ReturnType<Network['interfaces']>): OwnAddress[] {
  return Object.entries(interfaces).flatMap(([interfaceName, addresses = []]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({ interfaceName, address })),
  )
}

/** An office VPN is a tunnel too, but the phone cannot reach the Mac through it. */
function isMesh({ interfaceName, address }: OwnAddress): boolean {
  return (
    MESH_INTERFACE.test(interfaceName) || (TUNNEL.test(interfaceName) && MESH_IPV4.test(address))
  )
}

/** An office VPN can use 100.64.0.0/10 too, but only Tailscale has its IPv6 prefix. */
function chooseVpn(external: OwnAddress[], interfaces: ReturnType<Network['interfaces']>) {
  const isSurelyMesh = ({ interfaceName }: OwnAddress) =>
    MESH_INTERFACE.test(interfaceName) ||
    interfaces[interfaceName]?.some(({ address }) => TAILSCALE_IPV6.test(address))

  return external.find(isSurelyMesh) ?? external.find(isMesh)
}

function isPhysical({ interfaceName }: OwnAddress): boolean {
  return ![TUNNEL, MESH_INTERFACE, VIRTUAL_MACHINE, CONTAINER].some((kind) =>
    kind.test(interfaceName),
  )
}

/** Sorted by name alone, a Thunderbolt cable (`bridge0`) would come before Wi-Fi (`en0`). */
function likeliestFirst({ interfaceName: one }: OwnAddress, { interfaceName: other }: OwnAddress) {
  const byKind = Number(WIFI_OR_ETHERNET.test(other)) - Number(WIFI_OR_ETHERNET.test(one))
  return byKind || compareNaturally(one, other)
}

function chooseLan(external: OwnAddress[]): OwnAddress[] {
  const physical = external.filter(isPhysical).sort(likeliestFirst)
  // A phone on a USB cable adds an interface with a self-assigned address.
  const assigned = physical.filter(({ address }) => !address.startsWith(SELF_ASSIGNED_PREFIX))
  return assigned.length > 0 ? assigned : physical
}

/** Returns the addresses at which a phone can reach the bridge, the likeliest first. */
export function findOwnAddresses(
  interfaces: ReturnType<Network['interfaces']>,
  listenHost?: string,
): OwnAddresses {
  const external = listExternal(interfaces)

  if (listenHost !== undefined && !EVERY_INTERFACE.includes(listenHost)) {
    const chosen = external.filter(({ address }) => address === listenHost)
    return {
      lan: chosen.filter((each) => !isMesh(each)),
      vpnHost: chosen.find(isMesh)?.address,
      pairingHost: listenHost,
    }
  }

  const lan = chooseLan(external)
  const vpnHost = chooseVpn(external, interfaces)?.address
  return { lan, vpnHost, pairingHost: lan[0]?.address ?? vpnHost ?? '127.0.0.1' }
}
