import type { Dictation } from '@farperch/mobile/src/device/dictation'

import type { Surroundings } from './surroundings'

export function createStandInDictation(_surroundings: Surroundings): Dictation {
  return {}
}
