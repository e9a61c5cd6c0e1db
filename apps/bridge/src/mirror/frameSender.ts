import { isDeepStrictEqual } from 'node:util'

import type { ScreenPoint, ScreenQuality } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import type { DesktopSession } from './desktop'

const LIVELY_INTERVAL_MS = 33
const STILL_INTERVAL_MS = 250
const STILL_AFTER_MS = 2000

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms))

/** Looks only once the phone has asked, so one frame is in flight at most and none is stale. */
export function createFrameSender(session: DesktopSession, peer: Pick<Peer, 'emit'>) {
  let quality: ScreenQuality = 'medium'
  let sentCursor: ScreenPoint | undefined
  let sending: Promise<void> | undefined
  let isStopped = false
  let lastLookAt = -Infinity
  let lastChangeAt = performance.now()

  /** A still screen is looked at less often, to spare the Mac. This picks up the pace again. */
  function expectChange(): void {
    lastChangeAt = performance.now()
  }

  function msToNextLook(): number {
    const isStill = performance.now() - lastChangeAt > STILL_AFTER_MS
    return lastLookAt + (isStill ? STILL_INTERVAL_MS : LIVELY_INTERVAL_MS) - performance.now()
  }

  async function sendCursorIfMoved(): Promise<void> {
    const cursor = await session.findCursor()
    if (isStopped || isDeepStrictEqual(cursor, sentCursor)) return

    sentCursor = cursor
    expectChange()
    await peer.emit('screen.cursor', cursor)
  }

  async function sendFrameIfChanged(): Promise<boolean> {
    lastLookAt = performance.now()
    const [frame] = await Promise.all([session.capture(quality), sendCursorIfMoved()])
    if (isStopped || !frame) return false

    expectChange()
    await peer.emit('screen.frame', frame)
    return true
  }

  async function sendOnceChanged(): Promise<void> {
    let isSent = false
    try {
      while (!isSent && !isStopped) {
        const waitMs = msToNextLook()
        if (waitMs > 0) await sleep(Math.ceil(Math.min(waitMs, LIVELY_INTERVAL_MS)))
        else isSent = await sendFrameIfChanged()
      }
    } catch (error) {
      // Closing the session fails the capture that was under way.
      if (!isStopped) throw error
    }
  }

  /** Asking again before the frame has gone asks for the same frame. */
  function sendNext(): Promise<void> {
    sending ??= sendOnceChanged().finally(() => (sending = undefined))
    return sending
  }

  function setQuality(next: ScreenQuality): void {
    quality = next
    expectChange()
  }

  function stop(): void {
    isStopped = true
  }

  return { sendNext, setQuality, expectChange, stop }
}
