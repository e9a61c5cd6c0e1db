import type { discoveryCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'

interface ListeningMac {
  bridgeId: string
  name: string
  port: number
  listenHost?: string
}

interface Discovery extends Feature<typeof discoveryCalls> {
  /** The address that a pairing code carries. */
  lanHost: () => string
}

export function openDiscovery({ host }: FeatureContext, { listenHost }: ListeningMac): Discovery {
  function lanHost(): string {
    const addresses = Object.values(host.network.interfaces()).flat()
    const outward = addresses.find((each) => each?.family === 'IPv4' && !each.internal)
    return listenHost ?? outward?.address ?? '127.0.0.1'
  }

  return { handlers: {}, lanHost }
}
