import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

import { type ByteTools, TAG_BYTES } from '@farperch/protocol'

const CIPHER = 'chacha20-poly1305'

const asBuffer = (bytes: Uint8Array) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)

export const nodeByteTools: ByteTools = {
  encrypt(key, nonce, associatedData, plain) {
    const cipher = createCipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
    cipher.setAAD(associatedData, { plaintextLength: plain.length })
    return Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()])
  },
  decrypt(key, nonce, associatedData, sealed) {
    const body = sealed.subarray(0, -TAG_BYTES)
    const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
    decipher.setAAD(associatedData, { plaintextLength: body.length })
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES))
    return Buffer.concat([decipher.update(body), decipher.final()])
  },
  randomBytes,
  encodeUtf8: (text) => Buffer.from(text),
  decodeUtf8: (bytes) => asBuffer(bytes).toString(),
  encodeBase64: (bytes) => asBuffer(bytes).toString('base64'),
  decodeBase64: (text) => Buffer.from(text, 'base64'),
}
