import { fc } from '../../../../../test/support/properties'
import { readLink } from './deepLinks'

test.each([
  ['farperch://chat', 'chat'],
  ['Farperch://Chat/', 'chat'],
  ['farperch://build?key=abc', 'build'],
  ['farperch://builder', undefined],
  ['farperch://chat/more', undefined],
  ['other://farperch://build', undefined],
])('%s reads as %s', (url, link) => {
  expect(readLink(url)).toBe(link)
})

test('no query changes where a link leads', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      expect(readLink(`farperch://chat?${query}`)).toBe('chat')
    }),
  )
})
