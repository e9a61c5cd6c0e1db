import type { buildCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'

export function openBuilds(_context: FeatureContext): Promise<Feature<typeof buildCalls>> {
  return Promise.resolve({ handlers: {} })
}
