import { createGitFeature } from '@farperch/bridge/src/git/gitFeature'

import { afterTest } from '../support/afterTest'
import { makeTempFolder } from '../support/tempFolder'
import { createTestGit, makeGitProject } from '../support/testGit'
import type { FakeBridge } from './fakeBridge'
import { TIDES } from './projectScript'
import { trackCalls } from './realHandlers'

/** Puts Tides under git, and has the bridge's own handlers commit, switch and push there. */
export async function serveRealGit(bridge: FakeBridge) {
  const { processes, roots } = (await bridge.changes.putUnderGit()).context
  const program = createTestGit()
  const feature = await createGitFeature({
    host: { findProgram: () => Promise.resolve(program) },
    processes,
    roots,
    dataFolder: makeTempFolder(),
    isTurnWorkingIn: () => false,
  })
  afterTest(() => feature.close?.())
  Object.assign(bridge.handlers, trackCalls(feature.handlers))

  return makeGitProject(TIDES.path)
}
