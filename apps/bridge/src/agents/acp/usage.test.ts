import * as v from 'valibot'

import { quotaSchema, translateQuota } from './usage'

const readLimits = (pool) => translateQuota(v.parse(quotaSchema, { pools: [pool] })).limits

test('a limit has its pool’s name, its percentage and the time that it resets', () => {
  const meter = { label: '5-hour limit', usedPercent: 42, resetsAt: '1970-01-01T00:00:01Z' }

  expect(readLimits({ label: 'Plan', meters: [meter] })).toEqual([
    { label: 'Plan: 5-hour limit', usedPercent: 42, resetsAt: 1000 },
  ])
})

test('a limit that is exceeded is full, though the agent reports no percentage', () => {
  expect(readLimits({ meters: [{ status: 'exceeded' }] })).toMatchObject([{ usedPercent: 100 }])
})

test('a balance of credits is not a limit', () => {
  expect(readLimits({ meters: [{ remaining: 12, unit: 'credits' }] })).toEqual([])
})
