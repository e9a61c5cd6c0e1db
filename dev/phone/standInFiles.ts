import type { Files } from '@farperch/mobile/src/device/files'

import type { Surroundings } from './surroundings'

export function createStandInFiles(_surroundings: Surroundings): Files {
  return { remove: () => Promise.resolve() }
}
