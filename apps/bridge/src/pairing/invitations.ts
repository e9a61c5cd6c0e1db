import { randomBytes, randomUUID } from 'node:crypto'

import {
  deriveConfirmationCode,
  deriveSharedKey,
  KEY_BYTES,
  PAIRING_CODE_LIFE_MS,
  type PairingCode,
  PROTOCOL_VERSION,
} from '@farperch/protocol'

/** Someone who scanned at the last second still has this long to compare the digits. */
const PAIRING_GRACE_MS = 60_000

/** A pairing code, with the secrets that the bridge needs to accept it. */
export interface Invitation {
  /** The id that the phone will get. A retry reuses it, and so replaces an unconfirmed record. */
  phoneId: string
  pairingString: string
  confirmationCode: string
  sharedKey: Uint8Array
  expires: number
}

export type Invitations = ReturnType<typeof createInvitations>

export function createInvitations() {
  let latest: Invitation | undefined

  /** Replaces the previous invitation. */
  function create(mac: Pick<PairingCode, 'bridgeId' | 'name' | 'host' | 'port'>): Invitation {
    const secret = randomBytes(KEY_BYTES)
    const sharedKey = deriveSharedKey(secret, mac.bridgeId)
    const expires = Date.now() + PAIRING_CODE_LIFE_MS
    const code: PairingCode = {
      v: PROTOCOL_VERSION,
      ...mac,
      pairingSecret: secret.toString('base64'),
      expires,
    }

    latest = {
      phoneId: randomUUID(),
      pairingString: JSON.stringify(code),
      confirmationCode: deriveConfirmationCode(sharedKey),
      sharedKey,
      expires,
    }
    return latest
  }

  function current(): Invitation | undefined {
    return latest && Date.now() <= latest.expires + PAIRING_GRACE_MS ? latest : undefined
  }

  function spend(phoneId: string): void {
    if (latest?.phoneId === phoneId) latest = undefined
  }

  return { create, current, spend }
}
