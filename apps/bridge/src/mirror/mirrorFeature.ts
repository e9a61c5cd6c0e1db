import type { mirrorCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'
import type { HandlersFor } from '../server/handlers'
import { reportPermissions } from './reportPermissions'
import { createWatches } from './watches'

export function createMirrorFeature({
  host,
  processes,
}: FeatureContext): Feature<typeof mirrorCalls> {
  const desktop = host.createDesktop(processes)
  const watches = createWatches(desktop)

  const handlers: HandlersFor<typeof mirrorCalls> = {
    async 'screen.start'({ quality }, peer) {
      const watch = watches.open(peer)
      watch.setQuality(quality)
      return { missingPermissions: await watch.missingPermissions }
    },

    async 'screen.frame'(_params, peer) {
      await watches.of(peer).sendNextFrame()
      return {}
    },

    async 'screen.stop'(_params, peer) {
      await watches.stop(peer)
      return {}
    },

    async 'input.event'({ events }, peer) {
      await watches.of(peer).perform(events)
      return {}
    },
  }

  return { handlers, report: () => reportPermissions(desktop), close: watches.stopAll }
}
