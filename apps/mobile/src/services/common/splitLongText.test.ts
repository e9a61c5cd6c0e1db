import { fc } from '../../../../../test/support/properties'
import { MAX_PIECE_LENGTH, MAX_PIECE_LINES, splitLongText } from './splitLongText'

const stretch = fc
  .tuple(fc.constantFrom('x', 'word ', 'line\n', '\n', '🌊'), fc.nat(900))
  .map(([unit, count]) => unit.repeat(count))
const longText = fc.array(stretch, { maxLength: 4 }).map((stretches) => stretches.join(''))

test.each([
  ['is short', (piece) => piece.length <= MAX_PIECE_LENGTH],
  ['has few lines', (piece) => piece.split('\n').length <= MAX_PIECE_LINES],
  ['holds only whole characters', (piece) => piece.isWellFormed()],
])('every piece %s', (_name, holds) => {
  fc.assert(fc.property(longText, (text) => expect(splitLongText(text).every(holds)).toBe(true)))
})

test('nothing but white space is lost', () => {
  const ink = (text) => text.replace(/\s/g, '')

  fc.assert(
    fc.property(longText, (text) => expect(ink(splitLongText(text).join(''))).toBe(ink(text))),
  )
})

test('short lines are never broken', () => {
  const text = Array.from({ length: 500 }, (_, index) => `line ${index}`).join('\n')

  expect(splitLongText(text).join('\n')).toBe(text)
})
