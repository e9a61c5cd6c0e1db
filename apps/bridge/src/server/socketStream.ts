import type { Socket } from 'node:net'

import type { ByteStream } from '@farperch/protocol'

export function toByteStream(socket: Socket): ByteStream {
  socket.setNoDelay(true)
  // Whatever the error, the protocol needs to know only that the socket has closed.
  socket.on('error', () => socket.destroy())

  return {
    listen({ onData, onClose }) {
      socket.on('data', onData).on('close', onClose)
    },
    write: (bytes) => new Promise((resolve) => socket.write(bytes, () => resolve())),
    close: () => socket.destroy(),
  }
}
