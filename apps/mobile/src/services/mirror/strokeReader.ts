import { centreOf, distance, lengthOf, type Point, scale, shift, spreadOf } from './geometry'

/** These three distances are in points. */
const TAP_SLOP = 6
const PINCH_SLOP = 24
const SWIPE_DISTANCE = 48

const VELOCITY_WINDOW_MS = 80
/** Touches can reach JavaScript in a burst, which would look like great speed. */
const MIN_ELAPSED_MS = 16

const GLIDE_STEP_MS = 16
const SPEED_KEPT_EACH_STEP = 0.9
/** These two speeds are in points per millisecond. */
const MIN_FLICK_SPEED = 0.4
const RESTING_SPEED = 0.02

export interface Finger extends Point {
  id: number
}

export type Direction = 'left' | 'right' | 'up' | 'down'

/** The fingers' centre, in stage points. Velocity is in points per millisecond. */
export interface Motion {
  landedAt: Point
  at: Point
  step: Point
  velocity: Point
}

interface StrokeListener {
  /** How long one finger rests before `onHold`. */
  holdMs: number
  onTap: (fingerCount: number, at: Point) => void
  onHold: (at: Point) => void
  onMove: (motion: Motion) => void
  onScrollStart?: (at: Point) => void
  /** Keeps firing after a flick, with decaying momentum. */
  onScroll: (step: Point) => void
  onPinch: (factor: number, motion: Motion) => void
  onSwipe?: (direction: Direction) => void
  onEnd: () => void
}

/** One gesture, from when a finger touches down until any finger lifts or another touches down. */
interface Stroke {
  kind?: 'move' | 'scroll' | 'pinch' | 'swipe'
  mayBeTap: boolean
  landed: Finger[]
  latest: Finger[]
  trail: { centre: Point; at: number }[]
}

export type StrokeReader = ReturnType<typeof createStrokeReader>

function readTwoFingers(landed: Finger[], now: Finger[]): Stroke['kind'] {
  const [one, other] = now.map((finger) =>
    shift(landed.find(({ id }) => id === finger.id) ?? finger, finger),
  )
  if (!one || !other) return undefined

  const haveBothMoved = Math.min(lengthOf(one), lengthOf(other)) > TAP_SLOP
  const goSameWay = one.x * other.x + one.y * other.y > 0
  if (haveBothMoved && goSameWay) return 'scroll'

  return Math.abs(spreadOf(now) - spreadOf(landed)) > PINCH_SLOP ? 'pinch' : undefined
}

/** What the fingers are doing, once they have moved far enough to tell. */
function readKind(landed: Finger[], now: Finger[]): Stroke['kind'] {
  const travel = distance(centreOf(landed), centreOf(now))

  if (now.length === 1) return travel > TAP_SLOP ? 'move' : undefined
  if (now.length === 2) return readTwoFingers(landed, now)
  return travel > SWIPE_DISTANCE ? 'swipe' : undefined
}

function readDirection({ landedAt, at }: Motion): Direction {
  const { x, y } = shift(landedAt, at)
  if (Math.abs(x) > Math.abs(y)) return x < 0 ? 'left' : 'right'

  return y < 0 ? 'up' : 'down'
}

function extend(stroke: Stroke, fingers: Finger[]): Motion {
  const now = { centre: centreOf(fingers), at: Date.now() }
  const step = shift(centreOf(stroke.latest), now.centre)
  stroke.latest = fingers
  stroke.trail = [...stroke.trail.filter(({ at }) => now.at - at < VELOCITY_WINDOW_MS), now]

  const [oldest = now] = stroke.trail
  const elapsedMs = Math.max(now.at - oldest.at, MIN_ELAPSED_MS)
  const velocity = scale(shift(oldest.centre, now.centre), 1 / elapsedMs)
  return { landedAt: centreOf(stroke.landed), at: now.centre, step, velocity }
}

/**
 * Reads gestures from raw touches. Gesture Handler's own recognisers do not suit a trackpad: on
 * iOS its two-finger tap needs both fingers in one event, and a pinch is a two-finger pan as well.
 */
export function createStrokeReader(listener: StrokeListener) {
  let stroke: Stroke | undefined
  let hasFingersLeftOver = false
  let holdTimer: ReturnType<typeof setTimeout> | undefined
  let glideTimer: ReturnType<typeof setTimeout> | undefined

  function hold(held: Stroke): void {
    held.mayBeTap = false
    if (held.kind || held.landed.length > 1) return

    held.kind = 'move'
    listener.onHold(centreOf(held.landed))
  }

  function glide(velocity: Point): void {
    if (lengthOf(velocity) < RESTING_SPEED) return

    glideTimer = setTimeout(() => {
      listener.onScroll(scale(velocity, GLIDE_STEP_MS))
      glide(scale(velocity, SPEED_KEPT_EACH_STEP))
    }, GLIDE_STEP_MS)
  }

  /** Here and in `move`, `fingers` lists every finger that is down. */
  function land(fingers: Finger[]): void {
    const mayBeTap = stroke?.mayBeTap ?? !hasFingersLeftOver
    cancel()

    const next: Stroke = { mayBeTap, landed: fingers, latest: fingers, trail: [] }
    stroke = next
    holdTimer = setTimeout(() => hold(next), listener.holdMs)
  }

  function move(fingers: Finger[]): void {
    if (stroke?.landed.length !== fingers.length || stroke.kind === 'swipe') return

    const spreadBefore = Math.max(spreadOf(stroke.latest), 1)
    const motion = extend(stroke, fingers)
    const kind = stroke.kind ?? readKind(stroke.landed, fingers)
    if (!kind) return

    if (kind === 'scroll' && !stroke.kind) listener.onScrollStart?.(motion.landedAt)
    stroke.kind = kind
    stroke.mayBeTap = false
    if (kind === 'scroll') listener.onScroll(motion.step)
    else if (kind === 'pinch') listener.onPinch(spreadOf(fingers) / spreadBefore, motion)
    else if (kind === 'swipe') listener.onSwipe?.(readDirection(motion))
    else listener.onMove(motion)
  }

  function lift(fingersLeft: number): void {
    if (stroke?.mayBeTap) listener.onTap(stroke.landed.length, centreOf(stroke.landed))
    const flick = stroke?.kind === 'scroll' && extend(stroke, stroke.latest).velocity

    cancel()
    hasFingersLeftOver = fingersLeft > 0
    if (flick && lengthOf(flick) >= MIN_FLICK_SPEED) glide(flick)
  }

  function cancel(): void {
    clearTimeout(holdTimer)
    clearTimeout(glideTimer)
    if (stroke) listener.onEnd()
    stroke = undefined
    hasFingersLeftOver = false
  }

  return { land, move, lift, cancel }
}
