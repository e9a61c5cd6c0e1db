import { encodeFrame } from '@farperch/protocol'

import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import { openNodeSocket } from '../../../../../test/support/nodeSocket'
import { startApp } from '../../../../../test/support/testApp'
import { startTestBridge } from '../../../../../test/support/testBridge'
import {
  elapse,
  startUnpaired,
  startConnected,
  VPN_ADDRESS,
} from '../../../../../test/support/testMacs'
import { createTestPhone } from '../../../../../test/support/testPhone'

const CHOSEN = { host: '198.51.100.20', port: 7500 }
const STUDIO = { bridgeId: 'studio-mac', name: 'Studio Mac' }

async function startAlsoAt(...addresses) {
  const bridge = createFakeBridge()
  bridge.addresses.push(...addresses)
  const started = await startUnpaired(bridge)
  const { pairing } = started.app

  return {
    ...started,
    bridge,
    pairWith: (aim) => pairing.pair(pairing.readCode(bridge.invite(), aim)),
  }
}

test('an address chosen in Discovery wins over the one in the code', async () => {
  const { pairWith, saved } = await startAlsoAt(CHOSEN)

  await pairWith({ mac: { ...STUDIO, addresses: [CHOSEN] } })

  expect(saved()).toMatchObject(CHOSEN)
})

test('a typed local name wins over the address in the code', async () => {
  const typedAddress = { host: 'studio.local', port: 7500 }
  const { pairWith, saved } = await startAlsoAt(typedAddress)

  await pairWith({ typedAddress })

  expect(saved()).toMatchObject({ ...typedAddress, vpnHost: null })
})

test('a typed address on another network is kept as the VPN route through a connection at home', async () => {
  const typedAddress = { host: CHOSEN.host, port: 7420 }
  const { pairWith, saved, state } = await startAlsoAt(typedAddress)

  await pairWith({ typedAddress })
  await elapse()

  expect(state()).toMatchObject({ route: 'lan', host: 'studio.test' })
  expect(saved()).toMatchObject({ vpnHost: CHOSEN.host, isVpnHostChosen: true })
})

test('a used code is not called expired', async () => {
  const { bridge, pair } = await startAlsoAt()
  const code = bridge.invite()
  await pair(code)

  await expect(pair(code)).rejects.toThrow('This code has been used')
})

test('pairing again leaves one record on the bridge', async () => {
  const mac = await startTestBridge()
  const { pair, mac: open } = await startApp(await createTestPhone(openNodeSocket))
  await pair(mac.bridge.invite().pairingString)

  await pair(mac.bridge.invite().pairingString)
  await open().connection.call('ping', {})

  expect(mac.bridge.phones()).toHaveLength(1)
})

test('the address in the code is tried when the chosen one does not answer', async () => {
  const { pairWith, saved } = await startAlsoAt()

  await Promise.all([pairWith({ mac: { ...STUDIO, addresses: [CHOSEN] } }), elapse(3000)])

  expect(saved().host).toBe('studio.test')
})

test('a code from a different Mac is not sent to the chosen Mac’s address', async () => {
  const { pairWith, dialledHosts } = await startAlsoAt()

  await pairWith({ mac: { bridgeId: 'travel', name: 'Travel MacBook', addresses: [CHOSEN] } })

  expect(dialledHosts()).not.toContain(CHOSEN.host)
})

test.each([VPN_ADDRESS, CHOSEN])('the typed address $host gets 8 s', async (typedAddress) => {
  const { bridge, pairWith, saved } = await startAlsoAt(typedAddress)
  const { accept } = bridge
  bridge.accept = (stream) => setTimeout(accept, 7900, stream)

  await Promise.all([pairWith({ typedAddress }), elapse(7900)])

  expect(saved()).toMatchObject(STUDIO)
})

test('a typed VPN address becomes the VPN route, beside the LAN address in the code', async () => {
  const { pairWith, saved } = await startAlsoAt(VPN_ADDRESS)

  await pairWith({ typedAddress: VPN_ADDRESS })

  expect(saved()).toMatchObject({ host: 'studio.test', vpnHost: VPN_ADDRESS.host })
})

test.each([
  [2, 'Update Farperch on this phone.'],
  [0, 'Update the bridge on the Mac.'],
])('a bridge of version %d says: %s', async (version, advice) => {
  const { bridge, pairWith } = await startAlsoAt()
  const challenge = JSON.stringify({ type: 'challenge', v: version, bridgeId: bridge.bridgeId })
  bridge.accept = (stream) => stream.write(encodeFrame(Buffer.from(challenge)))

  await expect(pairWith({})).rejects.toThrow(advice)
})

test('pairing again keeps the Mac’s record, and so its history and its name', async () => {
  const { app, bridge, pair, saved } = await startConnected()
  await app.macs.rename(saved(), 'Desk')
  const { id } = saved()
  bridge.resetKeys()

  await pair(bridge.invite())

  expect(app.macs.store.getState().macs).toMatchObject([{ id, name: 'Desk' }])
})

test('a name that a terminal wrapped at its space is saved whole', async () => {
  const { bridge, pair, saved } = await startAlsoAt()

  await pair(bridge.invite().replace('Studio Mac', 'Studio\n Mac'))

  expect(saved().name).toBe('Studio Mac')
})

test('a code is still good after the phone failed to save its keys', async () => {
  const { bridge, pair, phone, state } = await startAlsoAt()
  const code = bridge.invite()
  jest.spyOn(phone.device.keychain, 'write').mockRejectedValueOnce(new Error('Locked'))
  await pair(code).catch(() => undefined)

  await pair(code)

  expect(state().status).toBe('connected')
})
