import { describeContext, describeCost, describeLimits } from './describeUsage'

const NOW = new Date(2027, 2, 15, 9).getTime()
const limitResetting = (date) => ({ label: 'Weekly', usedPercent: 40, resetsAt: date.getTime() })

test.each([
  [50_000, 25, 'accent'],
  [160_000, 80, 'warning'],
  [250_000, 100, 'failed'],
])('%d of 200,000 tokens is %d percent of the context', (used, percent, tone) => {
  expect(describeContext({ used, size: 200_000 })).toMatchObject({ percent, tone })
})

test.each([
  [new Date(2027, 2, 15, 17), /^Resets today at/],
  [new Date(2027, 2, 16, 1), /^Resets tomorrow at/],
  [new Date(2027, 2, 19, 9), /^Resets on Friday 19 March at/],
])('a limit says when it resets: %s', (date, detail) => {
  expect(describeLimits([limitResetting(date)], NOW)[0].detail).toMatch(detail)
})

test('a limit that has since reset is left out', () => {
  expect(describeLimits([limitResetting(new Date(2027, 2, 15, 8))], NOW)).toEqual([])
})

test.each([
  [1.236, 'USD', '$1.24'],
  [0.001, 'USD', 'Under $0.01'],
  [0.8, 'EUR', '0.80 EUR'],
])('a cost of %d %s reads %s', (amount, currency, text) => {
  expect(describeCost({ amount, currency })).toBe(text)
})
