import type { Widget } from '@farperch/mobile/src/device/widget'

import type { Surroundings } from './surroundings'

export function createStandInWidget(_surroundings: Surroundings): Widget {
  return {}
}
