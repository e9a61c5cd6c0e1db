import assert from 'node:assert/strict'
import { test } from 'node:test'

import { significantHeight } from '../src/waves.js'

test('a calm sea has its highest wave', () => {
  assert.equal(significantHeight([1, 2, 1]), 2)
})

test('a storm wave outranks a swell', () => {
  assert.equal(significantHeight([2, 12, 3]), 12)
})
