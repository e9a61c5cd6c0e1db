import type { Mac } from '../../db/macTable'
import type { Address } from '../../device/sockets'
import type { RoutedAddress } from '../../stores/connectionStore'
import { hasAddress, withoutRepeats } from './addresses'

type SavedMac = Pick<Mac, 'host' | 'port' | 'vpnHost'>

/** The LAN, and then the VPN. */
export function listSavedAddresses({ host, port, vpnHost }: SavedMac): RoutedAddress[] {
  const lan: RoutedAddress = { route: 'lan', host, port }
  if (!vpnHost) return [lan]

  const vpn: RoutedAddress = { route: 'vpn', host: vpnHost, port }
  return vpnHost === host ? [vpn] : [lan, vpn]
}

/**
 * Where to dial, in order. A Mac that seems to have moved is tried at its new address first. Once
 * that has failed it goes last, so that a false advertisement cannot hold up the saved routes.
 */
export function planDials(
  mac: SavedMac,
  advertised: Address[],
  failed: Address[] = [],
): RoutedAddress[] {
  const heard = advertised.map((address): RoutedAddress => ({ ...address, route: 'lan' }))
  const hasMoved = !hasAddress(advertised, mac)
  const promising = heard.filter((address) => hasMoved && !hasAddress(failed, address))

  return withoutRepeats([...promising, ...listSavedAddresses(mac), ...heard])
}
