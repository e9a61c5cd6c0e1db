import type { ByteTools } from './byteTools'
import { FarperchError } from './errors'

const NONCE_BYTES = 12
const COUNTER_OFFSET = 4
const NO_DATA: Uint8Array = new Uint8Array()

export type CipherState = ReturnType<typeof createCipherState>

/** One direction of a Noise channel. The counting nonce is what makes a replayed frame fail. */
export function createCipherState(tools: ByteTools, key: Uint8Array) {
  let counter = 0

  function nextNonce(): Uint8Array {
    const nonce = new Uint8Array(NONCE_BYTES)
    new DataView(nonce.buffer).setBigUint64(COUNTER_OFFSET, BigInt(counter), true)
    counter += 1
    return nonce
  }

  function encrypt(plain: Uint8Array, associatedData = NO_DATA): Uint8Array {
    return tools.encrypt(key, nextNonce(), associatedData, plain)
  }

  function decrypt(sealed: Uint8Array, associatedData = NO_DATA): Uint8Array {
    try {
      return tools.decrypt(key, nextNonce(), associatedData, sealed)
    } catch {
      throw new FarperchError('bad_frame', 'A frame could not be decrypted.')
    }
  }

  return { encrypt, decrypt }
}
