import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import {
  createBridgeOnVpn,
  elapse,
  startConnected,
  VPN_ADDRESS,
} from '../../../../../test/support/testMacs'

const HOME = { host: 'studio.test', port: 7420 }
const neverAnswer = () => new Promise(() => undefined)

async function startOffline() {
  const started = await startConnected()
  await started.moveMac()
  await elapse(3000)
  return started
}

async function startOnVpn() {
  const started = await startConnected(createBridgeOnVpn())
  await started.moveMac(VPN_ADDRESS)
  await elapse(3000)
  return started
}

async function startRefused() {
  const started = await startConnected()
  started.network.bridges.unshift(createFakeBridge())
  await started.moveMac(HOME)
  return started
}

function leaveAndReturn({ conditions }) {
  conditions.setState({ isInBackground: true })
  conditions.setState({ isInBackground: false })
}

describe('routes', () => {
  test('the VPN is not dialled while the LAN answers', async () => {
    const { moveMac, dialledHosts } = await startConnected(createBridgeOnVpn())

    await moveMac(HOME, VPN_ADDRESS)

    expect(dialledHosts()).toEqual([HOME.host])
  })

  test('the LAN gets 3 s and then the VPN 8 s, before the first wait of 1 s', async () => {
    const { moveMac, network } = await startConnected(createBridgeOnVpn())
    const start = Date.now()

    await moveMac()
    await elapse(12_000)

    expect(network.dials.map(({ at }) => at - start)).toEqual([0, 3000, 12_000])
  })

  test('a Mac that is away from the LAN connects over the VPN', async () => {
    const { state } = await startOnVpn()

    expect(state()).toMatchObject({ status: 'connected', route: 'vpn' })
  })

  test('the 3 s run to the end of the handshake', async () => {
    const { bridge, moveMac, state } = await startConnected()
    bridge.accept = () => undefined

    await moveMac(HOME)
    await elapse(3000)

    expect(state().status).toBe('offline')
  })

  test('another Mac at the address counts as unreachable, not as a refusal', async () => {
    const { moveMac, network, state } = await startConnected()
    network.bridges.push(createFakeBridge({ bridgeId: 'neighbour' }))

    await moveMac()

    expect(state()).toMatchObject({
      status: 'offline',
      failures: [{ error: { code: 'other_mac' } }],
    })
  })
})

describe('retries', () => {
  test('the waits are 1, 2, 4, 8 and 16 s, and then 30 s', async () => {
    const { dials } = (await startOffline()).network

    await elapse(110_000)

    const waits = dials.slice(1).map(({ at }, index) => (at - dials[index].at - 3000) / 1000)
    expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30])
  })

  test('the state stays offline while a retry is dialling', async () => {
    const { state } = await startOffline()

    await elapse(1000)

    expect(state()).toMatchObject({ status: 'offline', isTrying: true })
  })

  test('a connection that keeps dropping immediately backs off too', async () => {
    const { moveMac, state } = await startConnected()

    for (let drop = 0; drop < 4; drop += 1) await moveMac(HOME)

    expect(state().nextTryAt).toBe(Date.now() + 1000)
  })

  test('nothing is dialled in the background', async () => {
    const { phone, network } = await startOffline()

    phone.conditions.setState({ isInBackground: true })
    await elapse(60_000)

    expect(network.dials).toHaveLength(1)
  })

  test.each([
    ['coming to the foreground', ({ phone }) => leaveAndReturn(phone)],
    [
      'seeing the Mac advertised',
      ({ advertise, bridge }) => advertise(bridge, { host: '198.51.100.9', port: 7420 }),
    ],
  ])('%s dials at once', async (_name, event) => {
    const started = await startOffline()
    await elapse(60_500)

    event(started)
    await elapse()

    expect(started.network.dials.at(-1).at).toBe(Date.now())
  })

  test('coming to the foreground restarts the backoff', async () => {
    const { phone, state } = await startOffline()
    await elapse(60_000)

    leaveAndReturn(phone)
    await elapse(3000)

    expect(state().nextTryAt).toBe(Date.now() + 1000)
  })

  test('with auto-reconnect off, a lost connection is not dialled again', async () => {
    const { app, moveMac, phone, network } = await startConnected()
    app.settings.change({ autoReconnect: false })

    await moveMac(HOME)
    leaveAndReturn(phone)
    await elapse(60_000)

    expect(network.dials).toEqual([])
  })

  test.each([
    ['Try now', ({ mac }) => mac().connection.tryNow()],
    ['turning it on', ({ app }) => app.settings.change({ autoReconnect: true })],
  ])('with auto-reconnect off, %s connects', async (_name, event) => {
    const started = await startConnected()
    started.app.settings.change({ autoReconnect: false })
    await started.moveMac(HOME)

    event(started)
    await elapse()

    expect(started.state().status).toBe('connected')
  })
})

describe('a connection that dies silently', () => {
  test('is offline within 19 s', async () => {
    const { phone, state } = await startConnected()

    phone.conditions.setState({ isWifiOff: true })
    await elapse(19_000)

    expect(state().status).toBe('offline')
  })

  test('is "connecting" after two misses, even if it never answered a call', async () => {
    const { bridge, moveMac, phone, state } = await startConnected()
    for (const call of Object.keys(bridge.handlers)) bridge.handlers[call] = neverAnswer
    await moveMac(HOME)

    phone.conditions.setState({ isWifiOff: true })
    await elapse(6000)

    expect(state().status).toBe('connecting')
  })

  test('is checked at once on coming to the foreground', async () => {
    const { phone, state } = await startConnected()
    phone.conditions.setState({ isWifiOff: true })

    leaveAndReturn(phone)
    await elapse(6000)

    expect(state().status).toBe('connecting')
  })
})

describe('needs re-pairing', () => {
  test('stays on show when the Mac then goes away', async () => {
    const { network, state } = await startRefused()

    network.bridges.length = 0
    await elapse(10_000)

    expect(state()).toMatchObject({ status: 'error', errorCode: 'unauthorized' })
  })

  test('does not flicker through the retries', async () => {
    const { mac } = await startRefused()
    const statuses = new Set()
    mac().connectionStore.subscribe(({ status }) => statuses.add(status))

    await elapse(3000)

    expect([...statuses]).toEqual(['error'])
  })

  test('is cleared by a later good connection', async () => {
    const { network, saved } = await startRefused()

    network.bridges.shift()
    await elapse(1000)

    expect(saved().needsPairing).toBe(false)
  })
})
