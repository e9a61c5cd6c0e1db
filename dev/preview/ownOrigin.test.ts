import { isFromPreview } from './ownOrigin'

test.each([
  { host: '127.0.0.1:8090', origin: 'http://127.0.0.1:8090' },
  { host: 'localhost:8090' },
])('the preview’s own page is accepted: %j', (headers) => {
  expect(isFromPreview({ headers })).toBe(true)
})

test.each([
  { host: '127.0.0.1:8090', origin: 'http://other.test' },
  { host: '127.0.0.1:8090', origin: 'http://127.0.0.1:3000' },
  { host: '127.0.0.1:8090', origin: 'null' },
  { host: 'localhost.other.test:8090' },
  { host: 'other.test:8090', origin: 'http://other.test:8090' },
])('a foreign page is refused: %j', (headers) => {
  expect(isFromPreview({ headers })).toBe(false)
})
