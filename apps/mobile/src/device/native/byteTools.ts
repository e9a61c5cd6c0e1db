import 'react-native-get-random-values'

import { type ByteTools, TAG_BYTES } from '@farperch/protocol'
import { concatBytes, randomBytes } from '@noble/hashes/utils.js'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import { Buffer, createCipheriv, createDecipheriv } from 'react-native-quick-crypto'

const CIPHER = 'chacha20-poly1305'

export const byteTools: ByteTools = {
  encrypt(key, nonce, associatedData, plain) {
    const cipher = createCipheriv(CIPHER, key, nonce)
    if (associatedData.length > 0) cipher.setAAD(Buffer.from(associatedData))
    return concatBytes(cipher.update(plain), cipher.final(), cipher.getAuthTag())
  },
  decrypt(key, nonce, associatedData, sealed) {
    const decipher = createDecipheriv(CIPHER, key, nonce)
    if (associatedData.length > 0) decipher.setAAD(Buffer.from(associatedData))
    decipher.setAuthTag(Buffer.from(sealed.subarray(-TAG_BYTES)))
    return concatBytes(decipher.update(sealed.subarray(0, -TAG_BYTES)), decipher.final())
  },
  randomBytes,
  encodeUtf8: (text) => Buffer.from(text, 'utf8'),
  decodeUtf8: (bytes) => Buffer.from(bytes).toString('utf8'),
  encodeBase64: (bytes) => fromByteArray(bytes),
  decodeBase64: (text) => toByteArray(text),
}
