import type { PlayHaptic } from '../../device/haptics'
import type { PointerStore } from '../../stores/pointerStore'
import { DESKTOP_ACTIONS } from './desktopActions'
import { clamp, lengthOf, type Point, scale, type Size } from './geometry'
import { createGlide } from './glide'
import type { MacKeyboard } from './macKeyboard'
import type { MacPointer } from './macPointer'
import type { Direction, Finger } from './strokeKinds'
import { createStrokeReader } from './strokeReader'

const MAX_ZOOM = 5

/** How far the cursor goes over the picture for each point that the finger goes. */
const SLOW_GAIN = 0.5
const FAST_GAIN = 1.6
const FAST_POINTS_PER_MS = 1.2

interface Dependencies {
  pointerStore: PointerStore
  macPointer: MacPointer
  macKeyboard: MacKeyboard
  playHaptic: PlayHaptic
}

function accelerate(step: Point, velocity: Point): Point {
  const haste = Math.min(lengthOf(velocity) / FAST_POINTS_PER_MS, 1)
  return scale(step, SLOW_GAIN + haste * (FAST_GAIN - SLOW_GAIN))
}

/** What each gesture does. */
export function createTrackpad({
  pointerStore,
  macPointer,
  macKeyboard,
  playHaptic,
}: Dependencies) {
  let picture: Size = { width: 1, height: 1 }

  function toScreens({ x, y }: Point): Point {
    const { zoom } = pointerStore.getState()
    return { x: x / (picture.width * zoom), y: y / (picture.height * zoom) }
  }

  function onTap(fingerCount: number): void {
    if (fingerCount > 2) return

    playHaptic('tap')
    if (fingerCount === 1) macPointer.click()
    else macPointer.rightClick()
  }

  function onHold(isHeld: boolean): void {
    if (isHeld) playHaptic('tap')
    macPointer.setDragging(isHeld)
  }

  function onPinch(factor: number): void {
    pointerStore.setState(({ zoom }) => ({ zoom: clamp(zoom * factor, 1, MAX_ZOOM) }))
  }

  function swipe(direction: Direction): void {
    playHaptic('tap')
    macKeyboard.pressShortcut(DESKTOP_ACTIONS[direction])
  }

  const onScroll = (step: Point) => macPointer.scrollBy(toScreens(step))
  const glide = createGlide(onScroll)
  const strokes = createStrokeReader({
    onTap,
    onHold,
    onPinch,
    onScroll,
    onScrollEnd: glide.start,
    onSwipe: swipe,
    onMove: (step, velocity) => macPointer.moveBy(toScreens(accelerate(step, velocity))),
  })

  /** `pictureSize` is that of the picture under the fingers, before any zoom. */
  function land(fingers: Finger[], pictureSize: Size): void {
    picture = pictureSize
    glide.stop()
    strokes.land(fingers)
  }

  function cancel(): void {
    glide.stop()
    strokes.cancel()
  }

  const zoomTo = (zoom: number) => pointerStore.setState({ zoom })

  return { land, move: strokes.move, lift: strokes.lift, cancel, swipe, zoomTo }
}
