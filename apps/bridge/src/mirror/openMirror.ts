import type { mirrorCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'

export function openMirror(_context: FeatureContext): Feature<typeof mirrorCalls> {
  return { handlers: {} }
}
