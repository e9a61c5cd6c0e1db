import { once } from 'node:events'
import { type AddressInfo, createServer, type Socket } from 'node:net'

import { FarperchError } from '@farperch/protocol'

import { describeSystemError, systemErrorCode } from '../system/systemError'

interface Listener {
  port: number
  /** Until this is called, new connections are closed at once. */
  accept: (serve: (socket: Socket) => void) => void
  close: () => Promise<void>
}

function explainListenFailure(error: unknown, port: number, host?: string): string {
  if (systemErrorCode(error) === 'EADDRINUSE') {
    return `Port ${port} is already in use. If that is another bridge, stop it. Otherwise pass --port.`
  }
  return `Cannot listen on ${host ?? 'this Mac'}, port ${port}: ${describeSystemError(error)}.`
}

/** Without a host it listens on every interface. Port 0 takes any free port. */
export async function listen(port: number, host?: string): Promise<Listener> {
  const sockets = new Set<Socket>()
  let serve: (socket: Socket) => void = (socket) => socket.destroy()

  const server = createServer((socket) => {
    sockets.add(socket)
    socket.on('close', () => sockets.delete(socket))
    serve(socket)
  })

  try {
    await once(server.listen({ port, host }), 'listening')
  } catch (error) {
    throw new FarperchError('unavailable', explainListenFailure(error, port, host))
  }

  // Without a listener, one failed accept would crash the bridge.
  server.on('error', console.error)
  // A bridge that fails to start must not be kept alive by its port.
  server.unref()

  function accept(next: (socket: Socket) => void): void {
    serve = next
    server.ref()
  }

  async function close(): Promise<void> {
    for (const socket of sockets) socket.destroy()
    await new Promise((resolve) => server.close(resolve))
  }

  return {
    port: (server.address() as AddressInfo).port,
    accept,
    close,
  }
}
