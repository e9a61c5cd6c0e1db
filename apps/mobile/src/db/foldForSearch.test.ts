import { fc } from '../../../../test/support/properties'
import { foldForSearch } from './foldForSearch'

test.each([
  ['CAFÉ', 'cafe'],
  ['cafe\u0301', 'cafe'],
  ['İstanbul', 'istanbul'],
  ['Straße', 'STRASSE'],
  ['Łódź and Tromsø', 'lodz and tromso'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['“don’t”', `"don't"`],
  ['—resume', '--resume'],
])('%s folds as %s does', (one, other) => {
  expect(foldForSearch(one)).toBe(foldForSearch(other))
})

test('any piece of a text is found in it', () => {
  const text = fc.string({ unit: 'grapheme' })

  fc.assert(
    fc.property(text, text, text, (before, piece, after) => {
      expect(foldForSearch(before + piece + after)).toContain(foldForSearch(piece))
    }),
  )
})
