import {
  type ByteTools,
  deriveConfirmationCode,
  deriveSharedKey,
  parsePairingCode,
} from '@farperch/protocol'

import type { Address } from '../../device/sockets'
import { isMeshHost, withoutRepeats } from '../connection/addresses'
import { DIAL_TIMEOUT_MS, type DialTarget } from '../connection/dial'

/** What the user chose on the way to the Scanner. */
export interface PairingAim {
  /** Tapped in Discovery, or being paired again. */
  mac?: { bridgeId: string; name: string; addresses?: Address[] }
  typedAddress?: Address
}

/** A code that has been read, and waits for the user to compare its digits. */
export interface PairingOffer {
  bridgeId: string
  name: string
  hostInCode: string
  /** Where to dial, in order: what the user chose, and then what the code says. */
  addresses: DialTarget[]
  sharedKey: Uint8Array
  confirmationCode: string
  /** The name of the Mac that the user chose, if the code is from a different one. */
  insteadOf?: string
}

function toTarget(address: Address): DialTarget {
  return { ...address, route: isMeshHost(address.host) ? 'vpn' : 'lan' }
}

function listChosen({ mac, typedAddress }: PairingAim): DialTarget[] {
  // Not every VPN's addresses can be told from a LAN's, so any typed one gets the VPN's patience.
  if (typedAddress) return [{ ...toTarget(typedAddress), timeoutMs: DIAL_TIMEOUT_MS.vpn }]

  return (mac?.addresses ?? []).map((address) => ({ ...address, route: 'lan' }))
}

export function readOffer(text: string, aim: PairingAim, byteTools: ByteTools): PairingOffer {
  const { bridgeId, name, host, port, pairingSecret } = parsePairingCode(text, Date.now())
  const sharedKey = deriveSharedKey(byteTools.decodeBase64(pairingSecret), bridgeId)
  const insteadOf = aim.mac?.bridgeId === bridgeId ? undefined : aim.mac?.name
  const chosen = insteadOf === undefined ? listChosen(aim) : []

  return {
    bridgeId,
    name,
    hostInCode: host,
    addresses: withoutRepeats([...chosen, toTarget({ host, port })]),
    sharedKey,
    confirmationCode: deriveConfirmationCode(sharedKey),
    insteadOf,
  }
}
