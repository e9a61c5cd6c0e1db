import {
  type Call,
  type Client,
  createClient,
  createEventListeners,
  FarperchError,
} from '@farperch/protocol'

import type { Route } from '../../db/macTable'
import type { ConnectionStore, FailedDial } from '../../stores/connectionStore'
import { backoffDelayMs } from './backoff'
import type { Reached } from './dial'
import { type Heartbeat, startHeartbeat } from './heartbeat'
import type { MacDialer } from './macDialer'

interface Dependencies {
  dialer: MacDialer
  connectionStore: ConnectionStore
  /** False in the background, and while auto-reconnect is off. */
  mayReconnect: () => boolean
}

export type Connection = ReturnType<typeof createConnection>

/** Orders the dial, the heartbeat and the backoff, and keeps the store true to them. */
export function createConnection({ dialer, connectionStore, mayReconnect }: Dependencies) {
  const listeners = createEventListeners()
  let link: { client: Client; heartbeat: Heartbeat } | undefined
  let attempt: AbortController | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let retries = 0

  async function connect(): Promise<void> {
    stopTrying()
    attempt = new AbortController()

    const { signal } = attempt
    const onOpen = (route: Route) => {
      if (!signal.aborted && !link)
        connectionStore.setState({ status: 'authenticating', route }, true)
    }
    const { reached, failures } = await dialer.dial(signal, onOpen)

    if (signal.aborted) reached?.channel.close()
    else if (reached) await stayConnected(reached, signal)
    else waitToRetry(failures)
  }

  async function stayConnected(
    { channel, address: { route } }: Reached,
    signal: AbortSignal,
  ): Promise<void> {
    const client = createClient(channel, listeners)
    const heartbeat = startHeartbeat(client, route, (latencyMs) => {
      if (link?.client === client)
        connectionStore.setState({ status: 'connected', route, latencyMs }, true)
    })
    const bytesAtStart = client.bytesReceived()
    link = { client, heartbeat }
    connectionStore.setState({ status: 'connected', route }, true)

    await client.closed
    heartbeat.stop()
    link = undefined
    if (signal.aborted) return

    // A link that dropped without a word backs off, or the two sides would spin.
    if (client.bytesReceived() === bytesAtStart || !mayReconnect()) return waitToRetry([])

    connectionStore.setState({ status: 'connecting' }, true)
    tryNow()
  }

  function waitToRetry(failures: FailedDial[]): void {
    if (!mayReconnect()) return connectionStore.setState(dialer.describeFailure(failures), true)

    const delayMs = backoffDelayMs(retries)
    retries += 1
    retryTimer = setTimeout(
      () => (mayReconnect() ? void connect() : waitToRetry(failures)),
      delayMs,
    )
    connectionStore.setState(
      { ...dialer.describeFailure(failures), nextTryAt: Date.now() + delayMs },
      true,
    )
  }

  function stopTrying(): void {
    clearTimeout(retryTimer)
    attempt?.abort()
  }

  /** Checks a live link at once. Without one, it dials and restarts the backoff. */
  function tryNow(): void {
    if (link) return link.heartbeat.pingNow()

    retries = 0
    void connect()
  }

  /** The same for a sign that the Mac may be back, unless auto-reconnect is off. */
  function nudge(): void {
    if (link || mayReconnect()) tryNow()
  }

  const call: Call = async (name, params) => {
    if (!link) throw new FarperchError('offline', 'Your Mac is offline.')
    return link.client.call(name, params)
  }

  function onLinkChange(isWanted: boolean, listener: () => void): void {
    connectionStore.subscribe((state, before) => {
      const isConnected = state.status === 'connected'
      if (isConnected === isWanted && isConnected !== (before.status === 'connected')) listener()
    })
  }

  function close(): void {
    stopTrying()
    link?.client.close()
  }

  return {
    call,
    on: listeners.on,
    isConnected: () => link !== undefined,
    onConnect: (listener: () => void) => onLinkChange(true, listener),
    onDisconnect: (listener: () => void) => onLinkChange(false, listener),
    tryNow,
    nudge,
    close,
  }
}
