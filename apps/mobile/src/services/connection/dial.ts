import {
  createFrameStream,
  FarperchError,
  greetBridge,
  type Greeting,
  hasCode,
  type PhoneIdentity,
  toFarperchError,
} from '@farperch/protocol'

import type { Route } from '../../db/macTable'
import type { Device } from '../../device/device'
import type { FailedDial, RoutedAddress } from '../../stores/connectionStore'

/** The timeout covers both connecting and the handshake. */
export const DIAL_TIMEOUT_MS: Record<Route, number> = { lan: 3000, vpn: 8000 }

export interface DialTarget extends RoutedAddress {
  /** Defaults to the route's `DIAL_TIMEOUT_MS`. */
  timeoutMs?: number
}

export interface DialRequest {
  device: Pick<Device, 'openSocket' | 'byteTools'>
  identity: PhoneIdentity
  signal?: AbortSignal
  onDial?: (address: RoutedAddress) => void
  onOpen?: (route: Route) => void
}

export interface Reached extends Greeting {
  address: RoutedAddress
}

export interface DialOutcome {
  reached?: Reached
  failures: FailedDial[]
}

function toDialError(error: unknown): FarperchError {
  if (hasCode(error, 'unauthorized', 'other_mac', 'other_version')) return error
  if (hasCode(error, 'offline')) {
    return new FarperchError('offline', 'Nothing answered at that address.')
  }

  return new FarperchError('bad_frame', 'What answered at that address is not this Mac’s bridge.')
}

async function dial(address: DialTarget, request: DialRequest): Promise<Reached> {
  const { device, identity, signal, onOpen } = request
  const { host, port, route, timeoutMs = DIAL_TIMEOUT_MS[route] } = address
  const frames = createFrameStream(
    device.openSocket({ host, port, timeoutMs, onOpen: () => onOpen?.(route) }),
  )
  const deadline = setTimeout(frames.close, timeoutMs)
  signal?.addEventListener('abort', frames.close)

  try {
    return { ...(await greetBridge(frames, device.byteTools, identity)), address }
  } catch (error) {
    frames.close()
    throw toDialError(error)
  } finally {
    clearTimeout(deadline)
    signal?.removeEventListener('abort', frames.close)
  }
}

/** Tries one address at a time, and stops at the first that works. */
export async function dialInOrder(
  addresses: DialTarget[],
  request: DialRequest,
): Promise<DialOutcome> {
  const failures: FailedDial[] = []
  for (const address of addresses) {
    if (request.signal?.aborted) break

    request.onDial?.(address)
    try {
      return { reached: await dial(address, request), failures }
    } catch (error) {
      failures.push({ address, error: toFarperchError(error) })
    }
  }
  return { failures }
}
