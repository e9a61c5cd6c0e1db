import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import {
  createTravelBridge,
  elapse,
  startConnected,
  VPN_ADDRESS,
} from '../../../../../test/support/testMacs'

const HOME = { host: '198.51.100.20', port: 7420 }
const ELSEWHERE = { host: '198.51.100.77', port: 7500 }

/** A dial to the old address has just begun. */
async function startAfterMove(...addresses) {
  const started = await startConnected(createFakeBridge({ host: HOME.host }))
  await started.moveMac(...addresses)
  await elapse(4000)
  started.network.dials.length = 0
  return started
}

/** It knows the Mac's id, which is public, and none of its keys. */
async function startWithImpostor() {
  const started = await startAfterMove()
  const impostor = createFakeBridge({ host: ELSEWHERE.host })
  const savedBefore = started.saved()
  started.network.bridges.push(impostor)

  started.advertise(impostor, impostor.addresses[0])
  await elapse(3000)
  return { ...started, savedBefore }
}

test('a Mac that is advertised at a new address is connected with no wait', async () => {
  const { advertise, bridge, state } = await startAfterMove(ELSEWHERE)

  advertise(bridge, ELSEWHERE)
  await elapse()

  expect(state()).toMatchObject({ status: 'connected', route: 'lan' })
})

test('the new address and port are saved once the handshake has worked', async () => {
  const { advertise, bridge, saved } = await startAfterMove(ELSEWHERE)

  advertise(bridge, ELSEWHERE)
  await elapse()

  expect(saved()).toMatchObject(ELSEWHERE)
})

test('seeing the Mac advertised restarts the backoff', async () => {
  const { advertise, bridge, state } = await startAfterMove()
  await elapse(40_000)

  advertise(bridge, HOME)
  await elapse(3000)

  expect(state().nextTryAt).toBe(Date.now() + 1000)
})

test('a bridge that has restarted does not wait for the dial over the VPN to time out', async () => {
  const bridge = createFakeBridge({ host: HOME.host })
  bridge.discovery.reportVpnHost(VPN_ADDRESS.host)
  const { advertise, moveMac, state } = await startConnected(bridge)
  await moveMac()
  await elapse(4000)
  bridge.addresses.push(HOME)

  advertise(bridge, HOME)
  await elapse()

  expect(state().status).toBe('connected')
})

test('an advertisement of the address that is being dialled does not start the dial again', async () => {
  const { advertise, bridge, moveMac, dialledHosts } = await startConnected(
    createFakeBridge({ host: HOME.host }),
  )
  await moveMac()

  advertise(bridge, HOME)
  await elapse()

  expect(dialledHosts()).toEqual([HOME.host])
})

test('a false advertisement changes nothing that is saved', async () => {
  const { saved, savedBefore } = await startWithImpostor()

  expect(saved()).toEqual(savedBefore)
})

test('a refusal at an advertised address does not ask for re-pairing', async () => {
  const { state } = await startWithImpostor()

  expect(state().status).toBe('offline')
})

test('an advertised address that has failed goes after the saved one', async () => {
  const { dialledHosts } = await startWithImpostor()

  await elapse(4000)

  expect(dialledHosts()).toEqual([ELSEWHERE.host, HOME.host, HOME.host, ELSEWHERE.host])
})

test('another Mac’s advertisement is not dialled', async () => {
  const { advertise, dialledHosts } = await startAfterMove()

  advertise(createTravelBridge(), ELSEWHERE)
  await elapse(20_000)

  expect(dialledHosts()).not.toContain(ELSEWHERE.host)
})

test('the search stops once the Mac is connected', async () => {
  const { advertise, bridge, phone } = await startAfterMove(ELSEWHERE)

  advertise(bridge, ELSEWHERE)
  await elapse()

  expect(phone.device.serviceBrowser.isBrowsing()).toBe(false)
})

test('an advertisement that leads nowhere is looked up afresh within a minute', async () => {
  const { advertise, bridge, phone } = await startAfterMove()
  const browse = jest.spyOn(phone.device.serviceBrowser, 'browse')

  advertise(bridge, HOME)
  await elapse(60_000)

  expect(browse).toHaveBeenCalledTimes(1)
})
