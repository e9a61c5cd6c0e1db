import type { ByteListener } from '@farperch/protocol'
import { fromByteArray } from 'react-native-quick-base64'
import TcpSocket from 'react-native-tcp-socket'

import type { OpenSocket } from '../sockets'

export const openSocket: OpenSocket = ({ host, port, timeoutMs, onOpen }) => {
  const socket = TcpSocket.createConnection({ host, port, connectTimeout: timeoutMs }, onConnect)
  const unfinishedWrites = new Set<() => void>()
  let listener: ByteListener | undefined
  // Android crashes on any use after the close, and the library's own flag is set too late.
  let isClosed = false

  function onConnect(): void {
    if (isClosed) return

    socket.setNoDelay(true)
    onOpen()
  }

  function close(): void {
    if (isClosed) return

    isClosed = true
    socket.destroy()
    for (const finish of unfinishedWrites) finish()
    listener?.onClose()
  }

  function send(bytes: Uint8Array, finish: () => void): void {
    if (isClosed) return finish()

    socket.write(fromByteArray(bytes), 'base64', () => {
      unfinishedWrites.delete(finish)
      finish()
    })
  }

  function write(bytes: Uint8Array): Promise<void> {
    return new Promise((finish) => {
      unfinishedWrites.add(finish)
      // Android can deliver data before it reports the connection, so a write can come early.
      if (socket.pending && !isClosed) socket.once('connect', () => send(bytes, finish))
      else send(bytes, finish)
    })
  }

  socket.on('data', (data) => listener?.onData(data as Uint8Array))
  socket.on('error', close).on('end', close).on('close', close)
  return { listen: (next) => (listener = next), write, close }
}
