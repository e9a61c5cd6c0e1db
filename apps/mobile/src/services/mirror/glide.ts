import { lengthOf, type Point, scale } from './geometry'

const STEP_MS = 16
const SPEED_KEPT_EACH_STEP = 0.9
/** In points a millisecond. */
const LEAST_FLICK_SPEED = 0.4
const RESTING_SPEED = 0.02

/** Carries a flick on after the fingers have lifted, slower and slower. */
export function createGlide(onStep: (step: Point) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined

  function carryOn(velocity: Point): void {
    if (lengthOf(velocity) < RESTING_SPEED) return

    timer = setTimeout(() => {
      onStep(scale(velocity, STEP_MS))
      carryOn(scale(velocity, SPEED_KEPT_EACH_STEP))
    }, STEP_MS)
  }

  function start(velocity: Point): void {
    if (lengthOf(velocity) >= LEAST_FLICK_SPEED) carryOn(velocity)
  }

  return { start, stop: () => clearTimeout(timer) }
}
