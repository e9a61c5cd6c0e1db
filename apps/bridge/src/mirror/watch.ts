import {
  createInputQueue,
  FarperchError,
  GRANT_PERMISSIONS_SENTENCE,
  type MacInput,
  SCREEN_PERMISSIONS,
  type ScreenPermission,
} from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import type { DesktopSession } from './desktop'
import { createFrameSender } from './frameSender'

export type Watch = ReturnType<typeof startWatch>

/** One phone's view of the screen, and its hands on the pointer and keys. */
export function startWatch(session: DesktopSession, peer: Peer) {
  const missingPermissions = session.findMissingPermissions()
  const frames = createFrameSender(session, peer)
  const input = createInputQueue(deliver)
  let mayHoldButton = false

  async function insistOn(needed: readonly ScreenPermission[]): Promise<void> {
    const missing = await missingPermissions
    if (missing.some((permission) => needed.includes(permission))) {
      throw new FarperchError('permission_missing', GRANT_PERMISSIONS_SENTENCE)
    }
  }

  async function deliver(events: MacInput[]): Promise<void> {
    await insistOn(SCREEN_PERMISSIONS)

    const lastOfButton = events.findLast(({ kind }) => kind === 'press' || kind === 'release')
    if (lastOfButton) mayHoldButton = true
    frames.expectChange()
    await session.perform(events)
    if (lastOfButton?.kind === 'release') mayHoldButton = false
  }

  async function sendNextFrame(): Promise<void> {
    // Without this one, macOS gives a picture of the wallpaper and no error.
    await insistOn(['screenRecording'])
    await frames.sendNext()
  }

  async function stop(): Promise<void> {
    frames.stop()
    await input.whenSettled()
    if (mayHoldButton) await Promise.allSettled([session.perform([{ kind: 'release' }])])
    await session.close()
  }

  return {
    missingPermissions,
    setQuality: frames.setQuality,
    sendNextFrame,
    perform: (events: MacInput[]) => Promise.all(events.map(input.add)),
    stop,
  }
}
