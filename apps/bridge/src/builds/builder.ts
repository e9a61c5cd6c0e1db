import { FarperchError, type Params, toFarperchError } from '@farperch/protocol'

import type { SleepGuard } from '../system/sleepGuard'
import { compile } from './compile'
import { launch } from './launch'
import type { Ending, Run } from './run'
import type { RunArchive } from './runArchive'
import { CUT_BY_RESTART } from './runRecords'
import { ADVICE } from './xcode/advice'
import type { Buildable } from './xcode/buildable'
import { listSimulators } from './xcode/simulators'
import type { XcodeTools } from './xcode/tools'

type Request = Params<'build.start'> & { buildable: Buildable }

export type Builder = ReturnType<typeof createBuilder>

/** Takes one build at a time from its start to its ending. */
export function createBuilder(tools: XcodeTools, archive: RunArchive, sleepGuard: SleepGuard) {
  let active: Run | undefined

  async function perform(run: Run, request: Request): Promise<Ending> {
    const { buildable, scheme, simulatorId, action } = request
    try {
      const simulators = await listSimulators(tools, run.signal)
      const simulator = simulators.find(({ id }) => id === simulatorId)
      if (!simulator) return { status: 'failed', reason: ADVICE.simulatorGone }

      const job = { run, tools, buildable, scheme, simulator }
      await compile(job)
      if (action === 'run') await launch(job)
      return { status: 'succeeded' }
    } catch (error) {
      // A tool that is stopped may exit with any code, so only our own flag tells.
      if (run.signal.aborted) return { status: 'stopped' }

      return { status: 'failed', reason: toFarperchError(error).message }
    }
  }

  async function seeThrough(run: Run, request: Request): Promise<void> {
    active = run
    run.end(await sleepGuard.during(perform(run, request)))
    active = undefined
  }

  function start(request: Request): void {
    if (active) {
      throw new FarperchError('busy', 'This Mac is already building. Wait for that build to end.')
    }

    void seeThrough(archive.begin(request.runId), request)
  }

  function stop(runId: string): void {
    if (active?.id === runId) active.stop()
  }

  function close(): void {
    active?.end({ status: 'failed', reason: CUT_BY_RESTART })
    active?.stop()
  }

  return { start, stop, close }
}
