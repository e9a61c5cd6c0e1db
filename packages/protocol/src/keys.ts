import { hkdf } from '@noble/hashes/hkdf.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

export const KEY_BYTES = 32

const CODE_DIGITS = 6

export function deriveSharedKey(pairingSecret: Uint8Array, bridgeId: string): Uint8Array {
  return hkdf(sha256, pairingSecret, utf8ToBytes(bridgeId), undefined, KEY_BYTES)
}

export function deriveConfirmationCode(sharedKey: Uint8Array): string {
  const digest = BigInt(`0x${bytesToHex(sha256(sharedKey))}`)
  return (digest % BigInt(10 ** CODE_DIGITS)).toString().padStart(CODE_DIGITS, '0')
}

export function signNonce(sharedKey: Uint8Array, nonce: Uint8Array): Uint8Array {
  return hmac(sha256, sharedKey, nonce)
}
