import type { Socket } from 'node:net'

export const HANDSHAKE_TIMEOUT_MS = 5000
export const MAX_WAITING = 64

type PendingSocket = Pick<Socket, 'remoteAddress' | 'destroy'>

/** Limits how many connections can be mid-handshake, and for how long. */
export function createHandshakeLimiter() {
  const deadlines = new Map<PendingSocket, NodeJS.Timeout>()

  function leave(socket: PendingSocket): void {
    clearTimeout(deadlines.get(socket))
    deadlines.delete(socket)
  }

  function drop(socket: PendingSocket): void {
    leave(socket)
    socket.destroy()
  }

  /** Picks the oldest socket of the busiest address, so that a flood evicts only itself. */
  function pickSocketToDrop(): PendingSocket {
    const sockets = [...deadlines.keys()]
    const countFromAddress = ({ remoteAddress }: PendingSocket) =>
      sockets.filter((other) => other.remoteAddress === remoteAddress).length

    return sockets.reduce((picked, next) =>
      countFromAddress(next) > countFromAddress(picked) ? next : picked,
    )
  }

  function enter(socket: PendingSocket): void {
    deadlines.set(socket, setTimeout(drop, HANDSHAKE_TIMEOUT_MS, socket))
    if (deadlines.size > MAX_WAITING) drop(pickSocketToDrop())
  }

  return { enter, leave }
}
