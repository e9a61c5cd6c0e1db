import { describeRange, parseLineNumber, rangeOf, tapLine } from './selection'

const tapAll = (lines) => lines.reduce(tapLine, undefined)

test.each([
  [[8], 'line 8'],
  [[8, 10], 'lines 8–10'],
  [[10, 8], 'lines 8–10'],
  [[8, 12, 9], 'lines 8–9'],
])('tapping %j selects %s', (taps, words) => {
  expect(describeRange(rangeOf(tapAll(taps), 20))).toBe(words)
})

test.each([[[8, 8]], [[8, 10, 10]], [[8, 10, 8]]])('tapping %j selects nothing', (taps) => {
  expect(tapAll(taps)).toBeUndefined()
})

test('a selection shrinks with its file', () => {
  expect(rangeOf(tapAll([8, 12]), 9)).toEqual({ first: 8, last: 9 })
})

test('a line number may have spaces around it', () => {
  expect(parseLineNumber(' 12 ', 20)).toBe(12)
})

test.each(['', '0', '21', '1.5', 'ten'])('%j is not a line of the file', (typed) => {
  expect(() => parseLineNumber(typed, 20)).toThrow('Enter a number from 1 to 20.')
})
