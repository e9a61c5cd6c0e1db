import * as v from 'valibot'

import { mirrorCalls } from './mirror'

test.each([
  ['a place off the screen', { kind: 'move', x: 1.1, y: 0 }],
  ['an endless scroll', { kind: 'scroll', dx: 0, dy: Infinity }],
  ['an unknown modifier', { kind: 'key', key: 'a', modifiers: ['fn'] }],
  ['text with a NUL', { kind: 'text', text: 'a\0b' }],
])('%s is refused', (_name, event) => {
  expect(v.is(mirrorCalls['input.event'].params, { events: [event] })).toBe(false)
})
