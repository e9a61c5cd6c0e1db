import { containsRect, type ScreenTouch, WHOLE_REGION } from '@farperch/protocol'

import type { PlayHaptic } from '../../device/haptics'
import { type MirrorStore, NO_FRAME_ID } from '../../stores/mirrorStore'
import { lengthOf, type Point } from './geometry'
import type { MacPointer } from './macPointer'
import { createStrokeReader, type Finger, type Motion, type StrokeReader } from './strokeReader'
import type { Viewport } from './viewport'

/** Just long enough to tell one finger from two. The Mac's app then times the hold itself. */
export const TOUCH_HOLD_MS = 250
/** A distance in points. Anything smaller is only a rounding error left over from a pan. */
const MIN_SCROLL = 0.01

interface Dependencies {
  mirrorStore: MirrorStore
  viewport: Viewport
  macPointer: MacPointer
  playHaptic: PlayHaptic
}

/** Gestures that act where the fingers are. */
export function createTouchscreen(dependencies: Dependencies): StrokeReader {
  const { mirrorStore, viewport, macPointer, playHaptic } = dependencies
  /** The frame that the user saw when the fingers landed. */
  let frameId = NO_FRAME_ID

  /** Returns undefined for a point outside the picture. */
  function toTouch(point: Point): ScreenTouch | undefined {
    const place = viewport.toPlace(point)
    const isOnPicture = containsRect(WHOLE_REGION, { ...place, width: 0, height: 0 })
    return isOnPicture ? { ...place, frameId } : undefined
  }

  function onTap(fingerCount: number, at: Point): void {
    const touch = toTouch(at)
    if (!touch || fingerCount > 2) return

    playHaptic('tap')
    if (fingerCount === 1) macPointer.click(touch)
    else macPointer.rightClick(touch)
  }

  function press(at: Point): void {
    const touch = toTouch(at)
    if (touch && !macPointer.store.getState().isDragging) macPointer.press(touch)
  }

  function onMove({ landedAt, at }: Motion): void {
    if (!toTouch(landedAt)) return

    press(landedAt)
    macPointer.moveTo(viewport.toPlace(at))
  }

  /** A zoomed picture moves first, and the window scrolls once the picture is at its edge. */
  function onScroll(step: Point): void {
    const rest = viewport.panBy(step)
    if (lengthOf(rest) > MIN_SCROLL) macPointer.scrollBy(viewport.toDistance(rest))
  }

  function onPinch(factor: number, { at, step }: Motion): void {
    viewport.panBy(step)
    viewport.zoomBy(factor, at)
  }

  const strokes = createStrokeReader({
    holdMs: TOUCH_HOLD_MS,
    onTap,
    onHold: press,
    onMove,
    onScrollStart: (at) => macPointer.moveTo(viewport.toPlace(at)),
    onScroll,
    onPinch,
    onEnd: macPointer.release,
  })

  function land(fingers: Finger[]): void {
    frameId = mirrorStore.getState().drawnFrameId
    strokes.land(fingers)
  }

  return { ...strokes, land }
}
