import type { networkInterfaces } from 'node:os'

import type { ServiceTxt } from '@farperch/protocol'

export interface OwnAddress {
  interfaceName: string
  address: string
}

export interface Advertisement {
  instanceName: string
  hostname: string
  port: number
  txt: ServiceTxt
  addresses: OwnAddress[]
}

export interface Advertised {
  /** Resolves once the name has been claimed, which takes about a second. */
  announced: Promise<void>
  /** Sends an mDNS goodbye, so that phones drop the Mac at once. */
  withdraw: () => Promise<void>
}

export interface Network {
  interfaces: typeof networkInterfaces
  /** Whether macOS blocks this process from sending on that address's network. */
  isBlocked: (address: OwnAddress) => Promise<boolean>
  advertise: (advertisement: Advertisement) => Advertised
}
