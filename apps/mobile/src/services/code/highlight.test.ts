import { fc } from '../../../../../test/support/properties'
import { highlightSlice } from './highlight'
import { findLanguage, findLanguageOfFile } from './languages'
import { appendLines, SLICE_LINES } from './slices'

function highlight(lines, label = 'swift') {
  const language = findLanguage(label)
  return appendLines([], lines, language?.syntax).flatMap((slice) =>
    highlightSlice(slice, language),
  )
}

/** The tone of the word `return`, a few slices after the given lines. */
function toneAfter(lines, label) {
  return highlight([...lines, ...Array(3 * SLICE_LINES).fill(''), 'return'], label).at(-1)[0].tone
}

test.each([
  ['func', 'failed'],
  ['Date', 'accent'],
  ['"high"', 'good'],
  ['42', 'warning'],
  ['// note', 'faint'],
])('in Swift, %s has the tone %s', (text, tone) => {
  expect(highlight(['func next(after: Date) { log("high", 42) } // note'])[0]).toContainEqual({
    text,
    tone,
  })
})

test('highlighting never changes the text', () => {
  const line = fc.string({
    unit: fc.constantFrom('/*', '*/', '"""', '"', '`', '<b>', '&amp;', 'let ', '\\', '🌊', ' '),
  })
  const labels = fc.constantFrom('swift', 'ts', 'python', 'xml', 'md', 'unknown')

  fc.assert(
    fc.property(fc.array(line, { maxLength: 40, size: 'max' }), labels, (lines, label) => {
      expect(
        highlight(lines, label).map((spans) => spans.map(({ text }) => text).join('')),
      ).toEqual(lines)
    }),
  )
})

test.each([
  ['an open comment', ['/* begins'], 'swift', 'faint'],
  ['a closed comment', ['/* begins', 'ends */'], 'swift', 'failed'],
  ['a nested comment that is half closed', ['/* one /* two', 'ends */'], 'swift', 'faint'],
  [
    'the same in a language where comments do not nest',
    ['/* one /* two', 'ends */'],
    'c',
    'failed',
  ],
  ['an opener inside a string', ['let glob = "src/*"'], 'swift', 'failed'],
  ['an opener inside a line comment', ['// see /* above'], 'swift', 'failed'],
  ['an open multi-line string', ['let text = """'], 'swift', 'good'],
  ['an open template', ['const text = `'], 'ts', 'good'],
])('colours are right long after %s', (_name, lines, label, tone) => {
  expect(toneAfter(lines, label)).toBe(tone)
})

test('a line of 400 KB is left plain', () => {
  const text = 'let a = 1; '.repeat(40_000)

  expect(highlight([text])).toEqual([[{ text }]])
})

test.each([
  ['/a/Main.SWIFT', 'swift'],
  ['/a/Podfile', 'ruby'],
  ['/a.swift/notes', undefined],
])('the language of %s is %s', (path, id) => {
  expect(findLanguageOfFile(path)?.id).toBe(id)
})
