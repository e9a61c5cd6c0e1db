import { formatDay } from './days'

const NOW = new Date('2026-03-12T00:10').getTime()

test.each([
  ['2026-03-12T00:00', 'Today'],
  ['2026-03-11T23:59', 'Yesterday'],
  ['2026-03-06T09:00', 'Friday'],
  ['2026-03-05T09:00', '5 March'],
  ['2025-12-31T09:00', '31 December 2025'],
])('%s is named %s', (time, name) => {
  expect(formatDay(new Date(time).getTime(), NOW)).toBe(name)
})

test('a time from a clock that runs ahead is today', () => {
  expect(formatDay(new Date('2026-03-13T09:00').getTime(), NOW)).toBe('Today')
})
