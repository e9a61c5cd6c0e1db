import { setImmediate as nextTurnOfLoop } from 'node:timers/promises'

import type { Mac } from '@farperch/mobile/src/db/macTable'
import type { Address } from '@farperch/mobile/src/device/sockets'

import { recordFor } from '../../dev/phone/standInServiceBrowser'
import { createFakeBridge, type FakeBridge } from '../fakeBridge/fakeBridge'
import { createFakeNetwork } from '../fakeBridge/fakeNetwork'
import { afterTest } from './afterTest'
import { startApp } from './testApp'
import { createTestPhone } from './testPhone'

/** Only the fake network ever sees this address. */
export const VPN_ADDRESS = { host: '100.64.0.7', port: 7420 }

export const createTravelBridge = () =>
  createFakeBridge({ name: 'Travel MacBook', bridgeId: 'travel-macbook', host: 'travel.test' })

export function createBridgeOnVpn(): FakeBridge {
  const bridge = createFakeBridge()
  bridge.addresses.push(VPN_ADDRESS)
  bridge.discovery.reportVpnHost(VPN_ADDRESS.host)
  return bridge
}

/** Advances the fake clock, and flushes pending work. */
export async function elapse(ms = 0): Promise<void> {
  await nextTurnOfLoop()
  await jest.advanceTimersByTimeAsync(ms)
  await nextTurnOfLoop()
}

/** Starts the app's services on a fake clock, with these bridges reachable but unpaired. */
export async function startUnpaired(...bridges: FakeBridge[]) {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  })
  afterTest(() => jest.useRealTimers())
  const network = createFakeNetwork(...bridges)
  const phone = await createTestPhone(network.openSocket)
  const { app, mac, pair } = await startApp(phone)

  return {
    app,
    mac,
    pair,
    phone,
    network,
    state: () => mac().connectionStore.getState(),
    saved: (index = 0): Mac | undefined => app.macs.store.getState().macs[index],
    dialledHosts: () => network.dials.map(({ host }) => host),
    advertise: (bridge: FakeBridge, address: Address) =>
      phone.device.serviceBrowser.advertise(recordFor(bridge, address)),
  }
}

/** Pairs with each bridge, stays connected to the last, and clears the recorded dials. */
export async function startConnected(bridge = createFakeBridge(), ...others: FakeBridge[]) {
  const started = await startUnpaired(bridge, ...others)
  for (const each of [bridge, ...others]) await started.pair(each.invite())
  await elapse()
  started.network.dials.length = 0

  /** The first Mac drops the connection, and is then reachable only at these addresses. */
  async function moveMac(...addresses: Address[]): Promise<void> {
    bridge.addresses.splice(0, Infinity, ...addresses)
    bridge.drop()
    await elapse()
  }

  return { ...started, bridge, moveMac }
}
