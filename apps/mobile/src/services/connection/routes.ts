import type { Mac } from '../../db/macTable'
import type { Address } from '../../device/sockets'
import type { RoutedAddress } from '../../stores/connectionStore'
import { hasAddress, dedupeAddresses } from './addresses'

type SavedMac = Pick<Mac, 'host' | 'port' | 'vpnHost'>

/** Lists the LAN address, and then the VPN address. */
export function listSavedAddresses({ host, port, vpnHost }: SavedMac): RoutedAddress[] {
  const lan: RoutedAddress = { route: 'lan', host, port }
  if (!vpnHost) return [lan]

  const vpn: RoutedAddress = { route: 'vpn', host: vpnHost, port }
  return vpnHost === host ? [vpn] : [lan, vpn]
}

/**
 * Lists the addresses to dial, in order. A Mac that seems to have moved is tried at its new address
 * first. Once that fails it goes last, so that a false advertisement cannot delay the saved routes.
 */
export function planDials(
  mac: SavedMac,
  advertised: Address[],
  failed: Address[] = [],
): RoutedAddress[] {
  const discovered = advertised.map((address): RoutedAddress => ({ ...address, route: 'lan' }))
  const hasMoved = !hasAddress(advertised, mac)
  const preferred = discovered.filter((address) => hasMoved && !hasAddress(failed, address))

  return dedupeAddresses([...preferred, ...listSavedAddresses(mac), ...discovered])
}
