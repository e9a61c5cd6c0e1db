/** Each finger's position at each step of a gesture, for the panel and the browser tests. */
export type TouchScript = { x: number; y: number }[][]

const STEPS = 12
const FINGER_GAP = 50

const steps = () => Array.from({ length: STEPS + 1 }, (_, step) => step / STEPS)

/** Positions are relative to the middle of the trackpad. */
function fingersAt(count: number, x: number, y: number, gap = FINGER_GAP) {
  return Array.from({ length: count }, (_, index) => ({
    x: x + (index - (count - 1) / 2) * gap,
    y,
  }))
}

export const tapScript = (fingerCount: number): TouchScript => [fingersAt(fingerCount, 0, 0)]

export const dragScript = (fingerCount: number, dx: number, dy: number): TouchScript =>
  steps().map((done) => fingersAt(fingerCount, dx * (done - 0.5), dy * (done - 0.5)))

export const pinchScript = (fromGap: number, toGap: number): TouchScript =>
  steps().map((done) => fingersAt(2, 0, 0, fromGap + (toGap - fromGap) * done))
