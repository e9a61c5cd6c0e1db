import type { buildCalls } from '@farperch/protocol'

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

  const handlers: HandlersFor<typeof buildCalls> = {
    'build.schemes': async ({ projectPath }) =>
      listSchemes(await findBuildable(roots, projectPath)),
    'build.simulators': () => listSimulators(tools),

    async 'build.start'(params, peer) {
      const buildable = await findBuildable(roots, params.projectPath)
      await tools.find('xcodebuild')

      if (!archive.has(params.runId)) builder.start({ ...params, buildable })
      archive.follow(peer, { ...params, afterSeq: 0 })
      return {}
    },

    'build.follow'(params, peer) {
      archive.follow(peer, params)
      return {}
    },

    'build.stop'({ runId }) {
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
