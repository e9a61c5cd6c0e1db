import type { changeCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'

export function openChanges(_context: FeatureContext): Feature<typeof changeCalls> {
  return { handlers: {} }
}
