import { describeRemoteAccess } from './describeDetails'

const LAN = { route: 'lan', host: 'studio.test', port: 7420 }
const VPN = { route: 'vpn', host: 'studio.vpn.test', port: 7420 }
const failedAt = (...addresses) => addresses.map((address) => ({ address, error: new Error() }))

test.each([
  ['Has a VPN address', { status: 'connected', ...LAN, failures: [] }],
  ['Connected over your VPN', { status: 'connected', ...VPN, failures: failedAt(LAN) }],
  ['Its VPN address didn’t work', { status: 'offline', failures: failedAt(LAN, VPN) }],
])('a VPN address is described by what the last dials showed: %s', (words, state) => {
  expect(describeRemoteAccess(state, { vpnHost: VPN.host })).toBe(words)
})
