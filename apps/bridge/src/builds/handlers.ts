import type { buildCalls, Params } from '@farperch/protocol'

import type { HandlersFor } from '../server/handlers'
import type { Roots } from '../system/roots'
import type { Builder } from './builder'
import type { RunArchive } from './runArchive'
import { findBuildable } from './xcode/buildable'
import { createSchemeLister } from './xcode/schemes'
import { listSimulators } from './xcode/simulators'
import type { XcodeTools } from './xcode/tools'

interface Dependencies {
  roots: Roots
  tools: XcodeTools
  archive: RunArchive
  builder: Builder
}

export function createBuildHandlers(dependencies: Dependencies): HandlersFor<typeof buildCalls> {
  const { roots, tools, archive, builder } = dependencies
  const listSchemes = createSchemeLister(tools)

  // Calls run side by side, so a stop or a follow could otherwise overtake its own start.
  const pendingStarts = new Map<string, Promise<unknown>>()

  async function start(params: Params<'build.start'>): Promise<void> {
    const buildable = await findBuildable(roots, params.projectPath)
    await tools.find('xcodebuild')

    if (!archive.has(params.runId)) builder.start({ ...params, buildable })
  }

  return {
    'build.schemes': async ({ projectPath }) =>
      listSchemes(await findBuildable(roots, projectPath)),
    'build.simulators': () => listSimulators(tools),

    async 'build.start'(params, peer) {
      const starting = start(params).finally(() => pendingStarts.delete(params.runId))
      pendingStarts.set(params.runId, Promise.allSettled([starting]))
      await starting

      archive.follow(peer, { ...params, afterSeq: 0 })
      return {}
    },

    async 'build.follow'(params, peer) {
      await pendingStarts.get(params.runId)
      archive.follow(peer, params)
      return {}
    },

    async 'build.stop'({ runId }) {
      await pendingStarts.get(runId)
      builder.stop(runId)
      return {}
    },
  }
}
