import type { Socket } from 'node:net'

export const HANDSHAKE_TIMEOUT_MS = 5000
export const MAX_WAITING = 64

type Visitor = Pick<Socket, 'remoteAddress' | 'destroy'>

/** Limits how many connections can be mid-handshake, and for how long. */
export function createHandshakeLimiter() {
  const deadlines = new Map<Visitor, NodeJS.Timeout>()

  function leave(visitor: Visitor): void {
    clearTimeout(deadlines.get(visitor))
    deadlines.delete(visitor)
  }

  function turnAway(visitor: Visitor): void {
    leave(visitor)
    visitor.destroy()
  }

  /** Picks the oldest socket of the busiest address, so that a flood evicts only itself. */
  function pickVisitorToDrop(): Visitor {
    const visitors = [...deadlines.keys()]
    const crowdOf = ({ remoteAddress }: Visitor) =>
      visitors.filter((other) => other.remoteAddress === remoteAddress).length

    return visitors.reduce((picked, next) => (crowdOf(next) > crowdOf(picked) ? next : picked))
  }

  function enter(visitor: Visitor): void {
    deadlines.set(visitor, setTimeout(turnAway, HANDSHAKE_TIMEOUT_MS, visitor))
    if (deadlines.size > MAX_WAITING) turnAway(pickVisitorToDrop())
  }

  return { enter, leave }
}
