import type { Client } from '@farperch/protocol'

import type { Route } from '../../db/macTable'

const PING_INTERVAL_MS = 10_000
const PING_TIMEOUT_MS: Record<Route, number> = { lan: 3000, vpn: 10_000 }
const MISSES_BEFORE_GIVING_UP = 2

export type Heartbeat = ReturnType<typeof startHeartbeat>

/** Pings the bridge, and closes the client when the connection has died. */
export function startHeartbeat(
  client: Client,
  route: Route,
  onAnswer?: (latencyMs: number) => void,
) {
  let misses = 0
  let bytesAtPing = 0
  let timer: ReturnType<typeof setTimeout> | undefined

  // Any bytes count as an answer, so that a slow download is not taken for a dead connection.
  const isAnswered = () => client.bytesReceived() > bytesAtPing

  function ping(): void {
    const sentAt = Date.now()
    bytesAtPing = client.bytesReceived()
    // A ping fails only with its connection, which the caller is already watching.
    client.call('ping', {}).then(
      () => onAnswer?.(Date.now() - sentAt),
      () => undefined,
    )

    clearTimeout(timer)
    timer = setTimeout(checkAnswer, PING_TIMEOUT_MS[route])
  }

  function checkAnswer(): void {
    misses = isAnswered() ? 0 : misses + 1

    if (misses === 0) timer = setTimeout(ping, PING_INTERVAL_MS - PING_TIMEOUT_MS[route])
    else if (misses < MISSES_BEFORE_GIVING_UP) ping()
    else client.close()
  }

  /** A pending ping keeps its deadline, or frequent calls would hide a dead connection. */
  function pingNow(): void {
    if (!isAnswered()) return

    misses = 0
    ping()
  }

  ping()
  return { pingNow, stop: () => clearTimeout(timer) }
}
