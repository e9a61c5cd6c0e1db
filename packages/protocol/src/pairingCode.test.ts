import { fc } from '../../../test/support/properties'
import { FarperchError } from './errors'
import { parsePairingCode } from './pairingCode'

const NOW = 1_800_000_000_000
const CODE = {
  v: 1,
  bridgeId: 'studio-mac-01',
  name: 'Zoë’s "Studio" Mac',
  host: 'studio.test',
  port: 7420,
  pairingSecret: 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=',
  expires: NOW,
}

const asText = (changes = {}) => JSON.stringify({ ...CODE, ...changes })

test('a code is good up to its last millisecond', () => {
  expect(parsePairingCode(asText(), NOW)).toEqual(CODE)
})

test.each([
  ['an expired code', { expires: NOW - 1 }],
  ['another version', { v: 2 }],
])('%s gets the expiry sentence', (_name, changes) => {
  expect(() => parsePairingCode(asText(changes), NOW)).toThrow(
    'This code has expired; refresh it on the Mac.',
  )
})

test.each([
  ['a web address', 'https://example.com'],
  ['other JSON', '{"menu":1}'],
  ['half of a code', asText().slice(0, 80)],
  ['a short secret', asText({ pairingSecret: 'AAEC' })],
  ['a port out of range', asText({ port: 70_000 })],
])('%s is not taken for a pairing code', (_name, text) => {
  expect(() => parsePairingCode(text, NOW)).toThrow('isn’t a Farperch pairing code')
})

test.each([
  ['spaces and a line end around it', `  ${asText()} \r\n`],
  ['a byte order mark', `\uFEFF${asText()}`],
  ['indentation', JSON.stringify(CODE, null, 2)],
])('a string with %s reads like the clean one', (_name, text) => {
  expect(parsePairingCode(text, NOW)).toEqual(CODE)
})

test('a string reads the same wherever a terminal wrapped it', () => {
  const lineEnds = fc.constantFrom('\n', '\r\n', '\n  ')

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 }), lineEnds, (width, lineEnd) => {
      const wrapped = asText({ name: 'Studio' })
        .match(new RegExp(`.{1,${width}}`, 'g'))
        .join(lineEnd)
      expect(parsePairingCode(wrapped, NOW)).toEqual({ ...CODE, name: 'Studio' })
    }),
  )
})

test('any other text gets a sentence, never a crash', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(() => parsePairingCode(text, NOW)).toThrow(FarperchError)
    }),
  )
})
