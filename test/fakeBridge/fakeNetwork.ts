import type { Address, OpenSocket } from '@farperch/mobile/src/device/sockets'

import type { FakeBridge } from './fakeBridge'
import { createSocketPair } from './socketPair'

/** Connects a phone to fake bridges by address. Any other address never responds. */
export function createFakeNetwork(...bridges: FakeBridge[]) {
  const dials: (Address & { at: number })[] = []

  const openSocket: OpenSocket = ({ host, port, onOpen }) => {
    const [phoneEnd, bridgeEnd] = createSocketPair()
    const bridge = bridges.find(({ addresses }) =>
      addresses.some((each) => each.host === host && each.port === port),
    )

    dials.push({ host, port, at: Date.now() })
    if (bridge) {
      queueMicrotask(onOpen)
      bridge.accept(bridgeEnd)
    }
    return phoneEnd
  }

  return { openSocket, bridges, dials }
}
