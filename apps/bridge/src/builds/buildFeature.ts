import type { buildCalls, Params } from '@farperch/protocol'

import type { Host } from '../host'
import { createRipgrep } from '../search/ripgrep'
import type { HandlersFor, Peer } from '../server/handlers'
import type { Processes } from '../system/processes'
import type { Roots } from '../system/roots'
import type { SleepGuard } from '../system/sleepGuard'
import { openFileFinder } from './log/fileFinder'
import { openRunArchive } from './runArchive'
import { createRunner } from './runner'
import { listPackageScripts, runScript } from './scripts'
import { ADVICE } from './xcode/advice'
import { createSchemeLister, findBuildable } from './xcode/buildable'
import { runXcode } from './xcode/runXcode'
import { listSimulators } from './xcode/simulators'
import { createXcodeTools } from './xcode/tools'

interface Dependencies {
  host: Pick<Host, 'findProgram'>
  roots: Roots
  processes: Processes
  sleepGuard: SleepGuard
  dataFolder: string
}

export async function createBuildFeature(dependencies: Dependencies) {
  const { host, roots, processes, sleepGuard, dataFolder } = dependencies
  const tools = createXcodeTools(host, processes)
  const listSchemes = createSchemeLister(tools)
  const ripgrep = createRipgrep(processes, roots)
  const archive = await openRunArchive(dataFolder)
  const runner = createRunner(archive, sleepGuard)

  // Calls run concurrently, so a stop or a follow could otherwise overtake its own start.
  const pendingStarts = new Map<string, Promise<unknown>>()

  async function trackStart(runId: string, starting: Promise<void>) {
    pendingStarts.set(runId, Promise.allSettled([starting]))
    await starting.finally(() => pendingStarts.delete(runId))
    return {}
  }

  async function startBuild(params: Params<'build.start'>, peer: Peer): Promise<void> {
    const { runId, projectPath, scheme, simulatorId, action, tailOnly } = params
    const buildable = await findBuildable(roots, projectPath)
    await tools.find('xcodebuild')

    runner.startBuild(runId, peer.phoneId, buildable.folder, async (run) => {
      // Only Swift Testing names a file without its folder.
      const findFile =
        action === 'test' ? await openFileFinder(ripgrep, buildable.folder) : undefined
      return runXcode({ run, tools, buildable, scheme, simulatorId, action, findFile })
    })
    archive.follow(peer, { runId, afterSeq: 0, tailOnly })
  }

  async function startScript(script: Params<'script.start'>, peer: Peer): Promise<void> {
    const { runId, projectPath, command } = script
    const folder = await roots.resolve(projectPath)

    runner.startScript(script, peer.phoneId, folder, async (run) => {
      const findFile = await openFileFinder(ripgrep, folder)
      return runScript({ run, processes, folder, command, findFile })
    })
    archive.follow(peer, { runId, afterSeq: 0 })
  }

  const handlers: HandlersFor<typeof buildCalls> = {
    'build.schemes': async ({ projectPath }) =>
      listSchemes(await findBuildable(roots, projectPath)),
    'build.simulators': () => listSimulators(tools),
    'build.start': (params, peer) => trackStart(params.runId, startBuild(params, peer)),
    'build.lines': (params, peer) => archive.readPage(params, peer.signal),
    'script.list': ({ projectPath }) => listPackageScripts(roots, projectPath),
    'script.start': (params, peer) => trackStart(params.runId, startScript(params, peer)),
    'script.running': runner.listScripts,

    async 'build.follow'(params, peer) {
      await pendingStarts.get(params.runId)
      archive.follow(peer, params)
      return {}
    },

    async 'build.stop'({ runId }) {
      await pendingStarts.get(runId)
      runner.stop(runId)
      return {}
    },
  }

  async function report(): Promise<string[]> {
    return (await host.findProgram('xcodebuild')) ? [] : [`  ✗ ${ADVICE.noXcode}`]
  }

  function close(): void {
    runner.close()
    archive.close()
  }

  const { stopRunsOf, isRunActiveIn } = runner
  return { handlers, stopRunsOf, isRunActiveIn, report, close }
}
