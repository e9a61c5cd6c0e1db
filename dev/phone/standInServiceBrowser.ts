import type { ServiceBrowser } from '@farperch/mobile/src/device/serviceBrowser'

import type { Surroundings } from './surroundings'

export function createStandInServiceBrowser(_surroundings: Surroundings): ServiceBrowser {
  return {}
}
