import {
  type ByteTools,
  deriveConfirmationCode,
  deriveSharedKey,
  parsePairingCode,
} from '@farperch/protocol'

import type { Route } from '../../db/macTable'
import type { Address } from '../../device/sockets'
import { isMeshHost, dedupeAddresses } from '../connection/addresses'
import { DIAL_TIMEOUT_MS, type DialTarget } from '../connection/dial'

const LAST_IPV4_NUMBER = /\.\d+$/

/** What the user chose on the way to the Scanner. */
export interface PairingTarget {
  /** The Mac that was tapped in Discovery, or is being paired again. */
  mac?: { bridgeId: string; name: string; addresses?: Address[] }
  typedAddress?: Address
}

/** A code that has been read, and waits for the user to compare its digits. */
export interface ScannedCode {
  bridgeId: string
  name: string
  hostInCode: string
  /** Where to dial, in order: what the user chose, and then what the code says. */
  addresses: DialTarget[]
  sharedKey: Uint8Array
  confirmationCode: string
  expires: number
  /** The name of the Mac that the user chose, if the code is from a different one. */
  insteadOf?: string
}

function toTarget(address: Address): DialTarget {
  return { ...address, route: isMeshHost(address.host) ? 'vpn' : 'lan' }
}

const subnetOf = (host: string) => host.replace(LAST_IPV4_NUMBER, '')

/** Plain WireGuard addresses look like a LAN's, so the subnet is compared with the code's. */
function guessRoute(typedHost: string, hostInCode: string): Route {
  const isOnLan = typedHost.endsWith('.local') || subnetOf(typedHost) === subnetOf(hostInCode)
  return isOnLan && !isMeshHost(typedHost) ? 'lan' : 'vpn'
}

function listChosen({ mac, typedAddress }: PairingTarget, hostInCode: string): DialTarget[] {
  if (typedAddress) {
    const route = guessRoute(typedAddress.host, hostInCode)
    return [{ ...typedAddress, route, timeoutMs: DIAL_TIMEOUT_MS.vpn }]
  }

  return (mac?.addresses ?? []).map((address) => ({ ...address, route: 'lan' }))
}

export function readScannedCode(
  text: string,
  target: PairingTarget,
  byteTools: ByteTools,
): ScannedCode {
  const { bridgeId, name, host, port, pairingSecret, expires } = parsePairingCode(text, Date.now())
  const sharedKey = deriveSharedKey(byteTools.decodeBase64(pairingSecret), bridgeId)
  const insteadOf = target.mac?.bridgeId === bridgeId ? undefined : target.mac?.name
  const chosen = insteadOf === undefined ? listChosen(target, host) : []

  return {
    bridgeId,
    name,
    hostInCode: host,
    addresses: dedupeAddresses([...chosen, toTarget({ host, port })]),
    sharedKey,
    confirmationCode: deriveConfirmationCode(sharedKey),
    expires,
    insteadOf,
  }
}
