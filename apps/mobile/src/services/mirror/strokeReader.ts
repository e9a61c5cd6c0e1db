import { centreOf, type Point, scale, shift, spreadOf } from './geometry'
import { type Direction, type Finger, readDirection, readStrokeKind } from './strokeKinds'

export const HOLD_MS = 400
const VELOCITY_WINDOW_MS = 80
/** Touches can reach JavaScript in a burst, which would look like great speed. */
const LEAST_ELAPSED_MS = 16

/** Distances are in points, and velocities in points a millisecond. */
interface StrokeListener {
  onTap: (fingerCount: number) => void
  onMove: (step: Point, velocity: Point) => void
  onHold: (isHeld: boolean) => void
  onScroll: (step: Point) => void
  onScrollEnd: (velocity: Point) => void
  onPinch: (factor: number) => void
  onSwipe: (direction: Direction) => void
}

/** Lasts from when a finger lands until any lifts or another lands. */
interface Stroke {
  kind?: ReturnType<typeof readStrokeKind> | 'drag'
  mayBeTap: boolean
  landed: Finger[]
  latest: Finger[]
  trail: { centre: Point; at: number }[]
}

function extend(stroke: Stroke, fingers: Finger[]): { velocity: Point } {
  const now = { centre: centreOf(fingers), at: Date.now() }
  stroke.latest = fingers
  stroke.trail = [...stroke.trail.filter(({ at }) => now.at - at < VELOCITY_WINDOW_MS), now]

  const [oldest = now] = stroke.trail
  const elapsedMs = Math.max(now.at - oldest.at, LEAST_ELAPSED_MS)
  return { velocity: scale(shift(oldest.centre, now.centre), 1 / elapsedMs) }
}

/**
 * Reads gestures from raw touches. Gesture Handler's own recognisers do not suit a trackpad: on
 * iOS its two-finger tap needs both fingers in one event, and a pinch is a two-finger pan as well.
 */
export function createStrokeReader(listener: StrokeListener) {
  let stroke: Stroke | undefined
  let hasFingersLeftOver = false
  let holdTimer: ReturnType<typeof setTimeout> | undefined

  function hold(held: Stroke): void {
    held.mayBeTap = false
    if (held.kind || held.landed.length > 1) return

    held.kind = 'drag'
    listener.onHold(true)
  }

  /** `fingers` are all that are down, here and in `move`. */
  function land(fingers: Finger[]): void {
    const mayBeTap = stroke?.mayBeTap ?? !hasFingersLeftOver
    cancel()

    const next: Stroke = { mayBeTap, landed: fingers, latest: fingers, trail: [] }
    stroke = next
    holdTimer = setTimeout(() => hold(next), HOLD_MS)
  }

  function move(fingers: Finger[]): void {
    if (stroke?.landed.length !== fingers.length || stroke.kind === 'swipe') return

    const before = stroke.latest
    const step = shift(centreOf(before), centreOf(fingers))
    const { velocity } = extend(stroke, fingers)
    const kind = stroke.kind ?? readStrokeKind(stroke.landed, fingers)
    if (!kind) return

    stroke.kind = kind
    stroke.mayBeTap = false
    if (kind === 'scroll') listener.onScroll(step)
    else if (kind === 'pinch') listener.onPinch(spreadOf(fingers) / Math.max(spreadOf(before), 1))
    else if (kind === 'swipe') listener.onSwipe(readDirection(stroke.landed, fingers))
    else listener.onMove(step, velocity)
  }

  function lift(fingersLeft: number): void {
    if (stroke?.mayBeTap) listener.onTap(stroke.landed.length)
    if (stroke?.kind === 'scroll') listener.onScrollEnd(extend(stroke, stroke.latest).velocity)
    cancel()
    hasFingersLeftOver = fingersLeft > 0
  }

  function cancel(): void {
    clearTimeout(holdTimer)
    if (stroke?.kind === 'drag') listener.onHold(false)
    stroke = undefined
    hasFingersLeftOver = false
  }

  return { land, move, lift, cancel }
}
