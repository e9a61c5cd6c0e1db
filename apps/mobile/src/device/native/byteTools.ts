import 'react-native-get-random-values'

import { type ByteTools, TAG_BYTES } from '@farperch/protocol'
import { concatBytes, randomBytes } from '@noble/hashes/utils.js'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  stringToBuffer,
  toArrayBuffer,
} from 'react-native-quick-crypto'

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
  // The library's Buffer does UTF-8 in JavaScript. These two do it in C++.
  encodeUtf8: (text) => new Uint8Array(stringToBuffer(text, 'utf8')),
  decodeUtf8: (bytes) => bufferToString(toArrayBuffer(bytes), 'utf8'),
  encodeBase64: (bytes) => fromByteArray(bytes),
  decodeBase64: (text) => toByteArray(text),
}
