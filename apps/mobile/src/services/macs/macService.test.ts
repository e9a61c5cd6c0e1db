import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import { refuseWrites } from '../../../../../test/support/fullDisk'
import {
  createBridgeOnVpn,
  createTravelBridge,
  elapse,
  startConnected,
  VPN_ADDRESS,
} from '../../../../../test/support/testMacs'

/** Studio Mac is first in the list, and Travel MacBook is open. */
async function startWithTwo() {
  const travel = createTravelBridge()
  const started = await startConnected(createFakeBridge(), travel)
  return {
    ...started,
    bridges: [started.bridge, travel],
    macs: [started.saved(0), started.saved(1)],
  }
}

describe('switching', () => {
  test('two quick switches end at the second, and leave the first unconnected', async () => {
    const { app, macs, bridges } = await startWithTwo()
    const countPings = () => bridges.map((bridge) => bridge.received('ping').length)

    await Promise.all(macs.map(({ id }) => app.activeMac.switchTo(id)))
    await elapse()
    const [studioPings, travelPings] = countPings()
    await elapse(10_000)

    expect(countPings()).toEqual([studioPings, travelPings + 1])
  })

  test('a call that was waiting at the switch never gets its answer', async () => {
    const { app, mac, macs, bridges } = await startWithTwo()
    bridges[1].handlers.ping = () => new Promise((resolve) => setTimeout(resolve, 500, {}))
    const answer = mac()
      .connection.call('ping', {})
      .catch((error) => error.code)

    await app.activeMac.switchTo(macs[0].id)
    await elapse(500)

    expect(await answer).toBe('offline')
  })

  test('a Mac that was left cannot be made to dial', async () => {
    const { app, mac, macs, dialledHosts } = await startWithTwo()
    const left = mac()
    await app.activeMac.switchTo(macs[0].id)

    left.connection.tryNow()
    await elapse()

    expect(dialledHosts()).toEqual(['studio.test'])
  })

  test('the Mac that is left was last seen at the switch', async () => {
    const { app, macs, saved } = await startWithTwo()
    await elapse(30_000)

    await app.activeMac.switchTo(macs[0].id)

    expect(saved(1).lastSeenAt).toBe(Date.now())
  })
})

describe('a Mac that cannot be opened', () => {
  async function failToOpenTravelMac() {
    const started = await startConnected()
    const travel = createTravelBridge()
    started.network.bridges.push(travel)
    refuseWrites(started.phone, 'INSERT ON sessions')

    await expect(started.pair(travel.invite())).rejects.toThrow('Free some space')
    await elapse()
    return { ...started, travel }
  }

  test('leaves the one before it connected', async () => {
    const { mac } = await failToOpenTravelMac()

    expect(mac().connection.isConnected()).toBe(true)
  })

  test('does not connect when the app comes back to the foreground', async () => {
    const { phone, travel } = await failToOpenTravelMac()
    phone.conditions.setState({ isInBackground: true })

    phone.conditions.setState({ isInBackground: false })
    await elapse()

    expect(travel.received('ping')).toEqual([])
  })
})

describe('renaming', () => {
  test('stray spaces are dropped', async () => {
    const { app, saved } = await startConnected()

    await app.macs.rename(saved(), '  Zoë’s   Mac\r\n')

    expect(saved().name).toBe('Zoë’s Mac')
  })

  test.each([
    ['an empty', ' ', 'Enter a name.'],
    ['a long', 'm'.repeat(61), 'A name has at most 60 characters.'],
  ])('%s name is refused', async (_kind, name, message) => {
    const { app, saved } = await startConnected()

    await expect(app.macs.rename(saved(), name)).rejects.toThrow(message)
  })
})

describe('the VPN address', () => {
  test.each([
    ['follows what the bridge reports', VPN_ADDRESS.host, '100.64.0.8'],
    ['that the user set is kept', ' Studio.Example.ts.net:7420 ', 'studio.example.ts.net'],
    ['that the user cleared stays clear', '', null],
  ])('%s', async (_name, typed, expected) => {
    const { app, bridge, saved } = await startConnected(createBridgeOnVpn())
    await app.macs.setVpnHost(saved(), typed)

    bridge.discovery.reportVpnHost('100.64.0.8')
    bridge.drop()
    await elapse()

    expect(saved().vpnHost).toBe(expected)
  })

  test('is kept while the Mac’s VPN is off', async () => {
    const { bridge, saved } = await startConnected(createBridgeOnVpn())

    bridge.discovery.reportVpnHost(undefined)
    bridge.drop()
    await elapse()

    expect(saved().vpnHost).toBe(VPN_ADDRESS.host)
  })

  test('with another port is explained', async () => {
    const { app, saved } = await startConnected()

    await expect(app.macs.setVpnHost(saved(), 'studio.test:22')).rejects.toThrow('is on port 7420')
  })
})

describe('unpairing', () => {
  test('delivers the deletions that were still in an idle Mac’s outbox', async () => {
    const { app, bridge, saved } = await startConnected(createFakeBridge(), createTravelBridge())
    await app.historyEraser.eraseAll()
    await elapse()
    expect(await app.historyEraser.listPendingMacs()).toEqual(['Studio Mac'])

    await app.macs.unpair(saved())
    await elapse()

    expect(bridge.received('agent.forget')).toHaveLength(1)
  })

  test('waits for a bridge that takes a minute to delete the chats', async () => {
    const { app, bridge, saved } = await startConnected()
    bridge.handlers['agent.forget'] = () =>
      new Promise((resolve) => setTimeout(resolve, 60_000, {}))

    await app.macs.unpair(saved())
    await elapse(60_000)

    expect(bridge.received('bridge.unpair')).toHaveLength(1)
  })

  test('says so when the bridge could not be told', async () => {
    const { app, saved, moveMac } = await startConnected()
    await moveMac()

    await app.macs.unpair(saved())
    await elapse(3000)

    expect(app.toasts.store.getState().toast.text).toContain('its bridge wasn’t told')
  })

  test('leaves no row and no key of that Mac', async () => {
    const { app, mac, phone, saved, moveMac } = await startConnected()
    const { id } = saved()
    await moveMac()
    await mac().outbox.send('ping', {})

    await app.macs.unpair(saved())

    const [tables] = phone.sqlite.exec(`SELECT name FROM sqlite_master WHERE type = 'table'`)
    const rows = tables.values.map(([table]) => phone.sqlite.exec(`SELECT * FROM ${table}`))
    expect(JSON.stringify([rows, [...phone.storage]])).not.toContain(id)
  })

  test('removes that Mac’s files, and no other’s', async () => {
    const { app, phone, macs } = await startWithTwo()
    const remove = jest.spyOn(phone.device.files, 'remove')

    await app.macs.unpair(macs[0])

    expect(remove.mock.calls).toEqual([[macs[0].id]])
  })

  test.each([
    ['that is not open', 0],
    ['that is open', 1],
  ])('tells the bridge of a Mac %s', async (_name, index) => {
    const { app, macs, bridges } = await startWithTwo()

    await app.macs.unpair(macs[index])
    await elapse()

    expect(bridges[index].received('bridge.unpair')).toHaveLength(1)
  })

  test('the open Mac opens the next', async () => {
    const { app, mac, macs } = await startWithTwo()

    await app.macs.unpair(macs[1])

    expect(mac().macId).toBe(macs[0].id)
  })

  test('another Mac leaves the open one as it is', async () => {
    const { app, mac, macs } = await startWithTwo()
    const before = mac()

    await app.macs.unpair(macs[0])

    expect(mac()).toBe(before)
  })

  test('works for a Mac whose keys are lost', async () => {
    const { app, phone, saved } = await startConnected()
    phone.storage.clear()

    await app.macs.unpair(saved())

    expect(saved()).toBeUndefined()
  })
})
