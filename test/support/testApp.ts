import './animationFrames'

import { createApp } from '@farperch/mobile/src/services/createApp'

import { createFakeBridge, type FakeBridge } from '../fakeBridge/fakeBridge'
import { createFakeNetwork } from '../fakeBridge/fakeNetwork'
import { afterTest } from './afterTest'
import { createTestPhone, type TestPhone } from './testPhone'
import { until } from './until'

/** The app's services with no screens. Starting again on the same phone is a relaunch. */
export async function startApp(phone: TestPhone) {
  const app = await createApp(phone.device)
  afterTest(app.close)

  function mac() {
    const { open } = app.activeMac.store.getState()
    if (!open) throw new Error('No Mac is open')
    return open
  }

  const untilConnected = () => until(() => mac().connection.isConnected())

  async function pair(pairingString: string): Promise<void> {
    await app.pairing.pair(app.pairing.readCode(pairingString))
    await untilConnected()
  }

  return { app, mac, pair, untilConnected }
}

export type PairedApp = Awaited<ReturnType<typeof startPairedApp>>

export async function startPairedApp(bridge: FakeBridge = createFakeBridge()) {
  const network = createFakeNetwork(bridge)
  const phone = await createTestPhone(network.openSocket)
  const { app, mac, pair } = await startApp(phone)
  await pair(bridge.invite())

  return { app, mac: mac(), phone, bridge, network }
}
