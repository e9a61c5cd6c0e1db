import { centreOf, distance, lengthOf, type Point, shift, spreadOf } from './geometry'

export interface Finger extends Point {
  id: number
}

export type Direction = 'left' | 'right' | 'up' | 'down'

/** In points. */
const TAP_SLOP = 6
const PINCH_SLOP = 24
const SWIPE_DISTANCE = 48

function readTwoFingers(landed: Finger[], now: Finger[]): 'scroll' | 'pinch' | undefined {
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
export function readStrokeKind(landed: Finger[], now: Finger[]) {
  const travel = distance(centreOf(landed), centreOf(now))

  if (now.length === 1) return travel > TAP_SLOP ? 'move' : undefined
  if (now.length === 2) return readTwoFingers(landed, now)
  return travel > SWIPE_DISTANCE ? 'swipe' : undefined
}

export function readDirection(landed: Finger[], now: Finger[]): Direction {
  const { x, y } = shift(centreOf(landed), centreOf(now))
  if (Math.abs(x) > Math.abs(y)) return x < 0 ? 'left' : 'right'

  return y < 0 ? 'up' : 'down'
}
