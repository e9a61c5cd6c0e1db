import { fc } from '../../../../test/support/properties'
import { createMatchCollector } from './matchCollector'

const anyText = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' })

function collect(query, ...records) {
  const collector = createMatchCollector('/project', query)
  records.forEach(collector.add)
  return collector.sortedFiles()
}

test('whatever surrounds a match, its offsets point at it', () => {
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      const [{ matches }] = collect('(tide)', `./a:1-b\u00007:${before}(tide)${after}`)
      const [{ text, start, end }] = matches

      expect(text.slice(start, end)).toBe('(tide)')
    }),
  )
})

test('an excerpt is never cut through a character', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, query, after) => {
      const [{ matches }] = collect(query, `./a\u00007:${before}${query}${after}`)

      expect(matches[0].text.isWellFormed()).toBe(true)
    }),
  )
})

test('ripgrep’s remark about a binary file is no match', () => {
  const remark = './a: WARNING: stopped searching binary file after match'

  expect(collect('match', remark)).toEqual([])
})
