import { nodeByteTools } from '@farperch/bridge/src/server/byteTools'

import { byteTools } from './byteTools'

jest.mock('react-native-get-random-values', () => ({}))
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../../../test/support/quickBase64'),
)

// The library's real JavaScript, but only the parts that we use: all of it takes seconds to load.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('react-native-quick-crypto/src/cipher'),
  ...jest.requireActual('react-native-quick-crypto/src/utils/conversion'),
  Buffer: jest.requireActual('@craftzdog/react-native-buffer').Buffer,
}))

// Its C++ side is OpenSSL, as Node's is, and deals only in whole ArrayBuffers.
jest.mock('react-native-nitro-modules', () => {
  const { createCipheriv, createDecipheriv } = jest.requireActual('node:crypto')
  const toWhole = (bytes) => new Uint8Array(bytes).buffer

  function createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }) {
    const create = isCipher ? createCipheriv : createDecipheriv
    const options = { authTagLength: authTagLen }
    const cipher = create(cipherType, Buffer.from(cipherKey), Buffer.from(iv), options)
    return {
      setAAD: (data) => cipher.setAAD(Buffer.from(data)),
      setAuthTag: (tag) => cipher.setAuthTag(Buffer.from(tag)),
      update: (data) => toWhole(cipher.update(Buffer.from(data))),
      final: () => toWhole(cipher.final()),
      getAuthTag: () => toWhole(cipher.getAuthTag()),
    }
  }

  const objects = {
    CipherFactory: { createCipher },
    Cipher: { getCipherInfo: () => ({ keyLength: 32, ivLength: 12 }) },
    Utils: {
      stringToBuffer: (text, encoding) => toWhole(Buffer.from(text, encoding)),
      bufferToString: (data, encoding) => Buffer.from(data).toString(encoding),
    },
  }
  return { NitroModules: { createHybridObject: (name) => objects[name] } }
})

/** Bytes in the middle of a larger buffer, as a frame is. */
const viewOf = (bytes) => Uint8Array.of(9, 9, ...bytes, 9).subarray(2, -1)

const KEY = viewOf(new Uint8Array(32).fill(1))
const NONCE = viewOf(new Uint8Array(12).fill(2))
const NOTHING = new Uint8Array()

describe.each([
  ['with associated data', viewOf([7, 8]), viewOf([1, 2, 3])],
  ['with no associated data', NOTHING, viewOf([1, 2, 3])],
  ['that is empty', viewOf([7, 8]), NOTHING],
])('a message %s', (_name, associatedData, plain) => {
  const sealed = viewOf(nodeByteTools.encrypt(KEY, NONCE, associatedData, plain))

  test('is sealed as the bridge seals it', () => {
    expect([...byteTools.encrypt(KEY, NONCE, associatedData, plain)]).toEqual([...sealed])
  })

  test('opens when the bridge has sealed it', () => {
    expect([...byteTools.decrypt(KEY, NONCE, associatedData, sealed)]).toEqual([...plain])
  })
})

test.each([
  ['a changed byte', (sealed) => sealed.with(0, sealed[0] ^ 1)],
  ['a changed tag', (sealed) => sealed.with(-1, sealed.at(-1) ^ 1)],
  ['half a tag', (sealed) => sealed.subarray(0, 8)],
])('a message with %s is refused', (_name, damage) => {
  const sealed = byteTools.encrypt(KEY, NONCE, NOTHING, Uint8Array.of(1, 2, 3))
  const damaged = damage(sealed)

  expect(() => byteTools.decrypt(KEY, NONCE, NOTHING, damaged)).toThrow(/auth/)
})

test('text survives UTF-8, also inside a larger buffer', () => {
  const bytes = viewOf(byteTools.encodeUtf8('Café 🐦'))

  expect(byteTools.decodeUtf8(bytes)).toBe('Café 🐦')
})

test('bytes survive base64', () => {
  const text = byteTools.encodeBase64(viewOf([0, 255, 16]))

  expect([...byteTools.decodeBase64(text)]).toEqual([0, 255, 16])
})
