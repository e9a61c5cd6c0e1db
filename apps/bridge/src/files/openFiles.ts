import type { fileCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'

export function openFiles(_context: FeatureContext): Feature<typeof fileCalls> {
  return { handlers: {} }
}
