import type { projectCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'

export function openProjects(_context: FeatureContext): Feature<typeof projectCalls> {
  return { handlers: {} }
}
