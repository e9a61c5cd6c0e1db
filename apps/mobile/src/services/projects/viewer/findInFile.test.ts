import { describeMatches, findInFile } from './findInFile'

test('each match has its line and its place', () => {
  expect(findInFile(['tide', 'ebb', 'a tide, a tide'], 'tide')).toEqual([
    { line: 1, start: 0, end: 4 },
    { line: 3, start: 2, end: 6 },
    { line: 3, start: 10, end: 14 },
  ])
})

test.each([
  ['another case', 'TideTable', 'tidetable'],
  ['a decomposed accent', 'mare\u0301e', 'marée'],
  ['quotes that the keyboard curled', '"it\'s"', '“it’s”'],
  ['hyphens that the keyboard joined', '--verbose', '—verbose'],
  ['the syntax of a pattern', '$0.time[(\\', '$0.time[(\\'],
])('text is found despite %s', (_obstacle, line, query) => {
  expect(findInFile([line], query)).toEqual([{ line: 1, start: 0, end: line.length }])
})

test('a dot matches only a dot', () => {
  expect(findInFile(['tide'], '.')).toEqual([])
})

test('a search stops at 1,000 matches, and says that there may be more', () => {
  const matches = findInFile(['a'.repeat(5000)], 'a')

  expect(describeMatches(0, matches.length)).toBe('1 of 1000+')
})
