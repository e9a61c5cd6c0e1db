import type { discoveryCalls } from '@farperch/protocol'

import type { Feature } from '../feature'
import { type AdvertisedMac, describeService, startAdvertiser } from './advertiser'
import type { Network } from './network'
import { findOwnAddresses, type OwnAddresses } from './ownAddresses'

interface Discovery extends Feature<typeof discoveryCalls> {
  /** The address that a pairing code carries. */
  lanHost: () => string
}

function describeReach({ lan, vpnHost }: OwnAddresses): string {
  if (lan.length === 0) {
    return vpnHost
      ? 'Phones can reach it only over the VPN.'
      : 'It is not listening on a local network, so it is not advertised.'
  }
  return vpnHost
    ? `Phones find it on this network by themselves, and reach it from elsewhere at ${vpnHost}.`
    : 'Phones find it on this network by themselves. From elsewhere they need a mesh VPN.'
}

export function createDiscoveryFeature(
  { network, log }: { network: Network; log: (line: string) => void },
  { listenHost, ...mac }: AdvertisedMac & { listenHost?: string },
): Discovery {
  const ownAddresses = () => findOwnAddresses(network.interfaces(), listenHost)
  const advertiser = startAdvertiser({
    service: describeService(mac),
    advertise: network.advertise,
    isBlocked: network.isBlocked,
    listAddresses: () => ownAddresses().lan,
    log,
  })

  return {
    handlers: { 'bridge.vpn': () => ({ host: ownAddresses().vpnHost }) },
    lanHost: () => ownAddresses().pairingHost,
    // A blocked advertiser has already logged its own warning.
    report: async () => ((await advertiser.isBlocked()) ? [] : [describeReach(ownAddresses())]),
    close: advertiser.stop,
  }
}
