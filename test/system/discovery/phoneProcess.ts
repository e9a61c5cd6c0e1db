// The app's services on real sockets. It is a process of its own, so that it can have its own network.
import { createApp } from '@farperch/mobile/src/services/createApp'
import { formatAddress } from '@farperch/protocol'

import { openNodeSocket } from '../../support/nodeSocket'
import { createTestPhone } from '../../support/testPhone'
import { bonjourBrowser } from './bonjourBrowser'

import '../../support/animationFrames'

export type PhoneRequest =
  | { ask: 'look' | 'stopLooking' | 'comeToForeground' | 'browseWithoutApp' | 'report' }
  | { ask: 'pair'; code: string }

export interface PhoneReport {
  /** Each as "name at host:port". */
  nearby: string[]
  status?: string
  savedAddress?: string
}

async function start() {
  const { device, conditions } = await createTestPhone(openNodeSocket)

  function comeToForeground(): void {
    conditions.setState({ isInBackground: true })
    conditions.setState({ isInBackground: false })
  }

  return { ...(await createApp({ ...device, serviceBrowser: bonjourBrowser })), comeToForeground }
}

function browseUntilFound(): Promise<void> {
  return new Promise((resolve) => {
    const ignore = () => undefined
    const stop = bonjourBrowser.browse({
      onFound() {
        stop()
        resolve()
      },
      onLost: ignore,
      onDenied: ignore,
      onFailed: ignore,
    })
  })
}

const started = start()
let stopLooking: (() => void) | undefined

async function answer(request: PhoneRequest): Promise<PhoneReport> {
  const { macDiscovery, pairing, macs, activeMac, comeToForeground } = await started
  if (request.ask === 'look') stopLooking = macDiscovery.watch()
  if (request.ask === 'stopLooking') stopLooking?.()
  if (request.ask === 'comeToForeground') comeToForeground()
  if (request.ask === 'browseWithoutApp') await browseUntilFound()
  if (request.ask === 'pair') await pairing.pair(pairing.readCode(request.code))

  return {
    nearby: macDiscovery.store
      .getState()
      .macs.map(({ name, addresses }) => `${name} at ${addresses.map(formatAddress).join()}`),
    status: activeMac.store.getState().open?.connectionStore.getState().status,
    savedAddress: macs.store.getState().macs.map(formatAddress)[0],
  }
}

process.on('message', (request: PhoneRequest) => {
  void answer(request).then((report) => process.send?.(report))
})
process.on('disconnect', () => process.exit())
