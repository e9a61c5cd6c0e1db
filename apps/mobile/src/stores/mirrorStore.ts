import type { ScreenFrame, ScreenPermission, ScreenQuality } from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export type Feed =
  | { status: 'starting' }
  | { status: 'live' }
  | { status: 'denied'; missingPermissions: ScreenPermission[] }
  | { status: 'failed'; reason: string }

export interface NumberedFrame extends ScreenFrame {
  number: number
}

interface MirrorState {
  feed: Feed
  quality: ScreenQuality
  /** The newest. It stays in memory after the feed stops, so that the tab reopens with a picture. */
  frame?: NumberedFrame
  framesPerSecond: number
}

export type MirrorStore = StoreApi<MirrorState>

export const createMirrorStore = (quality: ScreenQuality): MirrorStore =>
  createStore<MirrorState>(() => ({ feed: { status: 'starting' }, quality, framesPerSecond: 0 }))

/** Without Accessibility alone, the screen can still be watched. */
export function isSendingFrames(feed: Feed): boolean {
  if (feed.status === 'denied') return !feed.missingPermissions.includes('screenRecording')

  return feed.status === 'live'
}
