import type { ByteTools } from '@farperch/protocol'
import { chacha20poly1305 } from '@noble/ciphers/chacha.js'
import { base64 } from '@scure/base'

export const byteTools: ByteTools = {
  encrypt: (key, nonce, associatedData, plain) =>
    chacha20poly1305(key, nonce, associatedData).encrypt(plain),
  decrypt: (key, nonce, associatedData, sealed) =>
    chacha20poly1305(key, nonce, associatedData).decrypt(sealed),
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  encodeUtf8: (text) => new TextEncoder().encode(text),
  decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
  encodeBase64: base64.encode,
  decodeBase64: base64.decode,
}
