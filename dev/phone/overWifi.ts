import type { OpenSocket } from '@farperch/mobile/src/device/sockets'
import type { ByteStream } from '@farperch/protocol'

import type { Conditions } from './conditions'

const SILENT_STREAM: ByteStream = {
  listen: () => undefined,
  write: () => Promise.resolve(),
  close: () => undefined,
}

/** With the Wi-Fi off, nothing closes and nothing arrives, which is the hard case on a real phone. */
export function overWifi(openSocket: OpenSocket, conditions: Conditions): OpenSocket {
  return (request) => {
    if (conditions.getState().isWifiOff) return SILENT_STREAM

    const stream = openSocket(request)
    let hasLostBytes = false

    function getsThrough(): boolean {
      const { isWifiOff } = conditions.getState()
      if (hasLostBytes && !isWifiOff) stream.close()

      hasLostBytes ||= isWifiOff
      return !hasLostBytes
    }

    return {
      listen: ({ onData, onClose }) =>
        stream.listen({ onData: (bytes) => getsThrough() && onData(bytes), onClose }),
      write: (bytes) => (getsThrough() ? stream.write(bytes) : Promise.resolve()),
      close: stream.close,
    }
  }
}
