import { splitAtMatches, toNameRows, toTextRows } from './searchRows'

const matchAt = (line) => ({
  line,
  text: `${line}`,
  lineBefore: `${line - 1}`,
  lineAfter: `${line + 1}`,
})

test('a long list of names is folded after the best three', () => {
  const names = Array.from({ length: 10 }, (_, index) => ({ path: `/${index}`, indexes: [] }))

  expect(toNameRows(names, false).at(-1)).toMatchObject({ kind: 'moreNames', count: 7 })
})

test('matches that are close together show each line once', () => {
  const rows = toTextRows({ files: [{ path: '/a', matches: [2, 3, 5].map(matchAt) }] })

  const lines = rows.flatMap(({ match }) => [match?.lineBefore, match?.text, match?.lineAfter])

  expect(lines.filter(Boolean)).toEqual(['1', '2', '3', '4', '5', '6'])
})

test.each([
  ['ran out of time', { cutShortBy: 'time' }],
  ['skipped 2 files that are only in iCloud', { inICloudCount: 2 }],
])('a search that %s says so even with no match', (words, gaps) => {
  expect(toTextRows({ files: [], ...gaps })).toEqual([
    { kind: 'label', text: 'No text found' },
    { kind: 'note', text: expect.stringContaining(words) },
  ])
})

test('marking never splits an emoji', () => {
  const runs = splitAtMatches('a🌊bc', (index) => index === 1)

  expect(runs.map(({ text }) => text)).toEqual(['a', '🌊', 'bc'])
})
