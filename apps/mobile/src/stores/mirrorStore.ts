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

/** No frame has this id, so requesting the frame after it returns a whole frame immediately. */
export const NO_FRAME_ID = 0

interface MirrorState {
  feed: Feed
  quality: ScreenQuality
  source: ScreenSource
  /** Ordered back to front. They are kept after the feed stops, so the tab reopens with one. */
  pictures: Picture[]
  /** The newest frame that the user can see. */
  drawnFrameId: number
  framesPerSecond: number
  /** True while the Mac is slow to confirm input, as it is just after the connection drops. */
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

/** The screen can still be watched if only the Accessibility permission is missing. */
export function isSendingFrames(feed: Feed): boolean {
  if (feed.status === 'denied') return !feed.missingPermissions.includes('screenRecording')

  return feed.status === 'live'
}
