import type { buildCalls, Params } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'
import type { HandlersFor } from '../server/handlers'
import { createBuilder } from './builder'
import { openRunArchive } from './runArchive'
import { ADVICE } from './xcode/advice'
import { findBuildable } from './xcode/buildable'
import { createSchemeLister } from './xcode/schemes'
import { listSimulators } from './xcode/simulators'
import { createXcodeTools } from './xcode/tools'

export async function openBuilds(context: FeatureContext): Promise<Feature<typeof buildCalls>> {
  const { host, roots, dataFolder, sleepGuard } = context
  const tools = createXcodeTools(context)
  const listSchemes = createSchemeLister(tools)
  const archive = await openRunArchive(dataFolder)
  const builder = createBuilder(tools, archive, sleepGuard)
  // Calls run side by side, so a stop or a follow could otherwise overtake its own start.
  const pendingStarts = new Map<string, Promise<unknown>>()

  async function start(params: Params<'build.start'>): Promise<void> {
    const buildable = await findBuildable(roots, params.projectPath)
    await tools.find('xcodebuild')

    if (!archive.has(params.runId)) builder.start({ ...params, buildable })
  }

  const handlers: HandlersFor<typeof buildCalls> = {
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

  async function report(): Promise<string[]> {
    return (await host.findProgram('xcodebuild')) ? [] : [`  ✗ ${ADVICE.noXcode}`]
  }

  function close(): void {
    builder.close()
    archive.close()
  }

  return { handlers, report, close }
}
