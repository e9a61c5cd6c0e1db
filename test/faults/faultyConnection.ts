import type { OpenSocket } from '@farperch/mobile/src/device/sockets'

import { openNodeSocket } from '../support/nodeSocket'

/** Each connection takes the next of `byteBudgets`, and is cut after exactly that many bytes. */
export function createFaultyConnection() {
  const byteBudgets: number[] = []

  const openSocket: OpenSocket = (request) => {
    const stream = openNodeSocket(request)
    let bytesLeft = byteBudgets.shift() ?? Infinity

    function pass(bytes: Uint8Array, onward: (bytes: Uint8Array) => unknown): Promise<void> {
      if (bytesLeft > 0) onward(bytes.subarray(0, bytesLeft))

      bytesLeft -= bytes.length
      if (bytesLeft <= 0) stream.close()
      return Promise.resolve()
    }

    return {
      listen: ({ onData, onClose }) =>
        stream.listen({ onData: (bytes) => void pass(bytes, onData), onClose }),
      write: (bytes) => pass(bytes, stream.write),
      close: stream.close,
    }
  }

  return { openSocket, byteBudgets }
}
