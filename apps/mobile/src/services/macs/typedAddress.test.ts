import { FarperchError, formatAddress } from '@farperch/protocol'

import { fc } from '../../../../../test/support/properties'
import { parseTypedAddress, readAddressForm } from './typedAddress'

test.each([
  ['  198.51.100.20\r\n', '198.51.100.20', undefined],
  ['198. 51. 100. 20 : 7500', '198.51.100.20', 7500],
  ['198.51.100.20 7500', '198.51.100.20', 7500],
  ['198.51.100.20:7420.', '198.51.100.20', 7420],
  ['\uFEFF\u202A198.51.100.20\u202C', '198.51.100.20', undefined],
  ['１９８．５１．１００．２０：７５００', '198.51.100.20', 7500],
  ['Studio-Mac.LOCAL.', 'studio-mac.local', undefined],
  ['studio:', 'studio', undefined],
  ['HTTP://me@Studio.test:7500/pair?x=1#y', 'studio.test', 7500],
  ['2001:DB8::20', '2001:db8::20', undefined],
  ['[2001:db8::20]', '2001:db8::20', undefined],
  ['tcp://[2001:db8::20]:7500/', '2001:db8::20', 7500],
  ['fe80::1%en0', 'fe80::1%en0', undefined],
])('%j is read as %s, port %s', (text, host, port) => {
  expect(parseTypedAddress(text)).toEqual({ host, port })
})

test.each([
  [' ', 'Enter the Mac’s IP address or host name.'],
  ['http://', 'Enter the Mac’s IP address or host name.'],
  ['198.51.100', 'four numbers from 0 to 255'],
  ['198.51.100.256', 'four numbers from 0 to 255'],
  ['198,51,100,20', 'with dots between'],
  ['Studio Mac', 'A host name has only'],
  ['zoë.local', 'A host name has only'],
  ['studio.test:0', 'A port is a number from 1 to 65535.'],
  ['studio.test:65536', 'A port is a number from 1 to 65535.'],
  ['studio.test:1e3', 'A port is a number from 1 to 65535.'],
  ['2001:db8:::20', 'That isn’t an IPv6 address.'],
])('%j is refused with "%s"', (text, message) => {
  expect(() => parseTypedAddress(text)).toThrow(message)
})

test('a huge paste is refused', () => {
  expect(() => parseTypedAddress('a.'.repeat(1_000_000))).toThrow('too long')
})

test('any address that the app shows can be typed back, in capitals and padded', () => {
  const host = fc.oneof(
    fc.ipV4(),
    fc.domain(),
    fc.nat(0xffff).map((end) => `2001:db8::${end.toString(16)}`),
  )
  const addresses = fc.record({ host, port: fc.integer({ min: 1, max: 65_535 }) })

  fc.assert(
    fc.property(addresses, (address) => {
      expect(parseTypedAddress(` ${formatAddress(address).toUpperCase()}\n`)).toEqual(address)
    }),
  )
})

test('any text gives a clean host or an error message', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.webUrl())

  fc.assert(
    fc.property(texts, (text) => {
      try {
        return /^[\w.:%-]+$/.test(parseTypedAddress(text).host)
      } catch (error) {
        return error instanceof FarperchError
      }
    }),
  )
})

test.each([
  ['studio.test', ' 7500 ', 7500],
  ['studio.test', '', 7420],
  ['studio.test:7600', 'nonsense', 7600],
])('the form with host %j and port %j dials port %d', (host, port, expected) => {
  expect(readAddressForm(host, port).address).toEqual({ host: 'studio.test', port: expected })
})

test('the form explains each bad field', () => {
  expect(Object.keys(readAddressForm('', 'x').errors)).toEqual(['host', 'port'])
})
