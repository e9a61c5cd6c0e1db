import { PROTOCOL_VERSION } from '@farperch/protocol'

import type { Advertisement } from './network'

/** A DNS label holds 63 bytes, and a clash of names adds " (2)". */
const MAX_INSTANCE_NAME_BYTES = 56
/** A TXT entry holds 255 bytes, with its key. */
const MAX_TXT_NAME_BYTES = 240
const ID_CHARACTERS_IN_HOSTNAME = 8
/** A dot would end the label, and ciao takes brackets for its own numbering. */
const UNSAFE_IN_INSTANCE_NAME = /[.()]/g

export interface AdvertisedMac {
  bridgeId: string
  name: string
  port: number
}

export type Service = Omit<Advertisement, 'addresses'>

function takeBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes))
  return text.slice(0, read)
}

export function describeService({ bridgeId, name, port }: AdvertisedMac): Service {
  return {
    instanceName: takeBytes(name.replace(UNSAFE_IN_INSTANCE_NAME, '-'), MAX_INSTANCE_NAME_BYTES),
    // Never the Mac's own host name: macOS would see a clash, and rename itself.
    hostname: `farperch-${bridgeId.slice(0, ID_CHARACTERS_IN_HOSTNAME)}`,
    port,
    txt: { id: bridgeId, name: takeBytes(name, MAX_TXT_NAME_BYTES), v: String(PROTOCOL_VERSION) },
  }
}
