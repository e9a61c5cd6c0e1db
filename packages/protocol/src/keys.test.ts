import { deriveConfirmationCode, deriveSharedKey, signNonce } from './keys'

// The worked example of docs/protocol.md.
const secret = Buffer.from('AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=', 'base64')
const sharedKey = deriveSharedKey(secret, 'studio-mac-01')

test('the shared key comes from the secret and the bridge’s id', () => {
  expect(Buffer.from(sharedKey).toString('hex')).toBe(
    '1bcb7eda64aea2267baf93081ea7f9f215d2f8524f68475dc509db8ab0b1d721',
  )
})

test('the confirmation code comes from the shared key', () => {
  expect(deriveConfirmationCode(sharedKey)).toBe('819139')
})

test('a confirmation code keeps its leading zeros', () => {
  const codes = Array.from({ length: 50 }, (_, byte) =>
    deriveConfirmationCode(Buffer.alloc(32, byte)),
  )

  expect(codes.find((code) => code.startsWith('0'))).toHaveLength(6)
})

test('the proof is the HMAC of the nonce', () => {
  const hmac = signNonce(sharedKey, Buffer.alloc(32, 0xaa))

  expect(Buffer.from(hmac).toString('base64')).toBe('qhhrXXA7xW4P7JzfQ01z0BKcTrGqbBhRHfGUvf6fmPA=')
})
