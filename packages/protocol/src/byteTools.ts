/** ChaCha20-Poly1305. The 16-byte tag follows the ciphertext. */
type Seal = (
  key: Uint8Array,
  nonce: Uint8Array,
  associatedData: Uint8Array,
  input: Uint8Array,
) => Uint8Array

/** Operations that are too slow in JavaScript on a phone, so each side injects native ones. */
export interface ByteTools {
  encrypt: Seal
  /** Throws when the tag is wrong. */
  decrypt: Seal
  randomBytes: (count: number) => Uint8Array
  encodeUtf8: (text: string) => Uint8Array
  decodeUtf8: (bytes: Uint8Array) => string
  encodeBase64: (bytes: Uint8Array) => string
  decodeBase64: (text: string) => Uint8Array
}

export const TAG_BYTES = 16
