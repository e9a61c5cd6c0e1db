import { fc } from '../../../../../test/support/properties'
import { makeSnippet } from './snippets'

const draw = (text, words) =>
  makeSnippet(text, words)
    .map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
    .join('')

test.each([
  ['keeps the case and accents of the match', 'Meet at the Café.', ['cafe'], 'Meet at the [Café].'],
  ['keeps a separate accent in the match', 'e\u0301te\u0301!', ['ete'], '[e\u0301te\u0301]!'],
  ['marks each word', 'Sort the tides on load', ['load', 'sort'], '[Sort] the tides on [load]'],
  ['repeats nothing where words overlap', 'TideTable', ['tidet', 'table'], '[TideT][able]'],
  ['is one line', 'one\r\n\r\n  two', ['two'], 'one [two]'],
  ['drops Markdown’s marks', 'It shows **no** `tide`', ['tide'], 'It shows no [tide]'],
  [
    'drops where a link leads',
    'Sorted in [Table](/Tides/Table.swift)',
    ['sorted'],
    '[Sorted] in Table',
  ],
  ['keeps marks that were searched for', 'a ** b', ['**'], 'a [**] b'],
  [
    'starts at a whole word shortly before the match',
    `${'forecast '.repeat(500)}tide`,
    ['tide'],
    '…forecast forecast forecast [tide]',
  ],
])('a snippet %s', (_name, text, words, drawn) => {
  expect(draw(text, words)).toBe(drawn)
})

test('a snippet of a long message is cut short', () => {
  expect(draw(`tide ${'x'.repeat(5000)}`, ['tide'])).toMatch(/^\[tide\] x{194}…$/)
})

test('a snippet marks exactly the word, whatever stands around it', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' })

  fc.assert(
    fc.property(text, text, (before, after) => {
      const pieces = makeSnippet(`${before} Marée ${after}`, ['maree'])
      expect(pieces.filter(({ isMatch }) => isMatch)).toEqual([{ text: 'Marée', isMatch: true }])
    }),
  )
})
