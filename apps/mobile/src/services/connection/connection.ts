import {
  type Call,
  type Client,
  createClient,
  createEventListeners,
  FarperchError,
} from '@farperch/protocol'

import type { Route } from '../../db/macTable'
import {
  type ConnectedState,
  type ConnectionState,
  type ConnectionStore,
  type FailedDial,
  isUnreached,
} from '../../stores/connectionStore'
import type { Reached } from './dial'
import { type Heartbeat, startHeartbeat } from './heartbeat'
import type { MacDialer } from './macDialer'

const FIRST_DELAY_MS = 1000
const MAX_DELAY_MS = 30_000
const BRIEF_CONNECTION_MS = 2000
const MAX_BRIEF_CONNECTIONS_IN_A_ROW = 3

function createBackoff() {
  let retries = 0
  let briefConnections = 0

  /** Returns 1, 2, 4, 8 and 16 seconds, and then always 30. */
  function nextDelayMs(): number {
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** retries, MAX_DELAY_MS)
    retries += 1
    return delayMs
  }

  function restart(): void {
    retries = 0
  }

  function handleDisconnect(lastedMs: number): void {
    briefConnections = lastedMs < BRIEF_CONNECTION_MS ? briefConnections + 1 : 0
  }

  /** Connections that keep dropping immediately back off too, to avoid a reconnect loop. */
  const isFlapping = () => briefConnections > MAX_BRIEF_CONNECTIONS_IN_A_ROW

  return { nextDelayMs, restart, handleDisconnect, isFlapping }
}

interface Dependencies {
  dialer: MacDialer
  connectionStore: ConnectionStore
  /** False in the background, and while auto-reconnect is off. */
  mayReconnect: () => boolean
}

export const offlineError = () => new FarperchError('offline', 'Your Mac is offline.')

export type Connection = ReturnType<typeof createConnection>

/** Runs the dial, the heartbeat and the backoff, and publishes their state to the store. */
export function createConnection({ dialer, connectionStore, mayReconnect }: Dependencies) {
  const listeners = createEventListeners()
  const backoff = createBackoff()
  let active: { client: Client; heartbeat: Heartbeat } | undefined
  let attempt: AbortController | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let isClosed = false

  const setState = (state: ConnectionState) => connectionStore.setState(state, true)

  async function connect(): Promise<void> {
    stopTrying()
    attempt = new AbortController()

    const { signal } = attempt
    const before = connectionStore.getState()
    if (isUnreached(before)) setState({ ...before, isTrying: true, nextTryAt: undefined })

    // A Mac that rejects us still opens its socket on each retry. The header must not flicker.
    const onOpen = (route: Route) => {
      if (!signal.aborted && !active && before.status !== 'error') {
        setState({ status: 'authenticating', route })
      }
    }
    const { reached, failures } = await dialer.dial(signal, onOpen)

    if (signal.aborted) reached?.channel.close()
    else if (reached) await stayConnected(reached, failures)
    else waitToRetry(failures)
  }

  async function stayConnected(
    { channel, address }: Reached,
    failures: FailedDial[],
  ): Promise<void> {
    const connected: ConnectedState = { status: 'connected', ...address, failures }
    const client = createClient(channel, listeners)
    const heartbeat = startHeartbeat(client, address.route, (latencyMs) => {
      if (active?.client === client) setState({ ...connected, latencyMs })
    })
    const connectedAt = Date.now()
    active = { client, heartbeat }
    setState(connected)

    await client.closed
    heartbeat.stop()
    active = undefined
    if (isClosed) return

    backoff.handleDisconnect(Date.now() - connectedAt)
    if (backoff.isFlapping() || !mayReconnect()) return waitToRetry([])

    setState({ status: 'connecting' })
    tryNow()
  }

  function waitToRetry(failures: FailedDial[]): void {
    if (!mayReconnect()) return setState(dialer.describeFailure(failures))

    const delayMs = backoff.nextDelayMs()
    retryTimer = setTimeout(
      () => (mayReconnect() ? void connect() : waitToRetry(failures)),
      delayMs,
    )
    setState({ ...dialer.describeFailure(failures), nextTryAt: Date.now() + delayMs })
  }

  function stopTrying(): void {
    clearTimeout(retryTimer)
    attempt?.abort()
  }

  /** Pings now if connected. Otherwise resets the backoff and dials. */
  function tryNow(): void {
    if (isClosed) return
    if (active) return active.heartbeat.pingNow()

    backoff.restart()
    void connect()
  }

  /** Like `tryNow`, but never dials in the background or while auto-reconnect is off. */
  function tryIfAllowed(): void {
    if (active || mayReconnect()) tryNow()
  }

  const call: Call = async (name, params) => {
    if (!active) throw offlineError()
    return active.client.call(name, params)
  }

  function onConnectionChange(isWanted: boolean, listener: () => void): void {
    connectionStore.subscribe((state, before) => {
      const isConnected = state.status === 'connected'
      if (isConnected === isWanted && isConnected !== (before.status === 'connected')) listener()
    })
  }

  function close(): void {
    isClosed = true
    stopTrying()
    active?.client.close()
  }

  return {
    call,
    on: listeners.on,
    isConnected: () => active !== undefined,
    onConnect: (listener: () => void) => onConnectionChange(true, listener),
    onDisconnect: (listener: () => void) => onConnectionChange(false, listener),
    tryNow,
    tryIfAllowed,
    close,
  }
}
