import {
  MAIN_DISPLAY,
  type ScreenPatch,
  type ScreenPermission,
  type ScreenQuality,
  type ScreenSource,
  type WholeFrame,
} from '@farperch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

export type Feed =
  | { status: 'starting' }
  | { status: 'live' }
  | { status: 'denied'; missingPermissions: ScreenPermission[] }
  | { status: 'failed'; reason: string }

export interface KeyedPatch extends ScreenPatch {
  key: string
}

/** A whole frame, with the patches that have come since, oldest first. */
export interface Picture extends WholeFrame {
  key: string
  patches: KeyedPatch[]
}

/** No frame has this id, so asking for the one after it brings a whole frame at once. */
export const NO_FRAME_ID = 0

interface MirrorState {
  feed: Feed
  quality: ScreenQuality
  source: ScreenSource
  /** Back to front. They stay in memory after the feed stops, so the tab reopens with a picture. */
  pictures: Picture[]
  /** The newest frame that the user can see. */
  drawnFrameId: number
  framesPerSecond: number
  /** The Mac is slow to confirm input, as it is just after the connection drops. */
  isInputLate: boolean
  /** What was typed but never confirmed, until the user dismisses it. */
  unconfirmedText: string
}

export type MirrorStore = StoreApi<MirrorState>

export const createMirrorStore = (quality: ScreenQuality): MirrorStore =>
  createStore<MirrorState>(() => ({
    feed: { status: 'starting' },
    quality,
    source: MAIN_DISPLAY,
    pictures: [],
    drawnFrameId: NO_FRAME_ID,
    framesPerSecond: 0,
    isInputLate: false,
    unconfirmedText: '',
  }))

/** Without Accessibility alone, the screen can still be watched. */
export function isSendingFrames(feed: Feed): boolean {
  if (feed.status === 'denied') return !feed.missingPermissions.includes('screenRecording')

  return feed.status === 'live'
}
