import type { Photos } from '@farperch/mobile/src/device/photos'

import type { Surroundings } from './surroundings'

export function createStandInPhotos(_surroundings: Surroundings): Photos {
  return {}
}
