import type { buildCalls } from '@farperch/protocol'

import type { Feature, FeatureContext } from '../feature'
import { createBuilder } from './builder'
import { createBuildHandlers } from './handlers'
import { openRunArchive } from './runArchive'
import { ADVICE } from './xcode/advice'
import { createXcodeTools } from './xcode/tools'

export async function createBuildFeature(
  context: FeatureContext,
): Promise<Feature<typeof buildCalls>> {
  const { host, roots, dataFolder, sleepGuard } = context
  const tools = createXcodeTools(context)
  const archive = await openRunArchive(dataFolder)
  const builder = createBuilder(tools, archive, sleepGuard)
  async function report(): Promise<string[]> {
    return (await host.findProgram('xcodebuild')) ? [] : [`  ✗ ${ADVICE.noXcode}`]
  }

  function close(): void {
    builder.close()
    archive.close()
  }

  return { handlers: createBuildHandlers({ roots, tools, archive, builder }), report, close }
}
