import { formatAgo, formatBytes, formatElapsed } from './format'

test.each([
  [812, '812 B'],
  [3482, '3.4 KB'],
  [524_288, '512 KB'],
  [1_300_000, '1.2 MB'],
])('%i bytes is %s', (bytes, words) => {
  expect(formatBytes(bytes)).toBe(words)
})

test.each([
  [-500, '0:00'],
  [42_900, '0:42'],
  [725_000, '12:05'],
])('%i ms on a stopwatch is %s', (elapsedMs, words) => {
  expect(formatElapsed(elapsedMs)).toBe(words)
})

test.each([
  [59_000, 'just now'],
  [240_000, '4 min ago'],
  [3_600_000, '1 h ago'],
  [200_000_000, '2 d ago'],
])('%i ms back is %s', (now, words) => {
  expect(formatAgo(0, now)).toBe(words)
})
