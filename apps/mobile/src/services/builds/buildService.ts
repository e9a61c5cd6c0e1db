import { type BuildAction, FarperchError, hasCode, isBuildActive } from '@farperch/protocol'

import type { BuildRequest, BuildRun, BuildRunTable } from '../../db/buildRunTable'
import type { BuildStore } from '../../stores/buildStore'
import type { RunInBackground } from '../common/toasts'
import { type Connection, offlineError } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { ChoiceService } from './choiceService'
import type { RunFollower } from './runFollower'
import { queueRun } from './runStates'

export const KEPT_RUNS_PER_PROJECT = 30

interface Dependencies {
  connection: Connection
  outbox: Outbox
  runTable: BuildRunTable
  buildStore: BuildStore
  follower: RunFollower
  buildChoices: ChoiceService
  createId: () => string
  runInBackground: RunInBackground
}

export function createBuildService(dependencies: Dependencies) {
  const { connection, outbox, createId, runInBackground } = dependencies
  const { runTable, buildStore, follower, buildChoices } = dependencies

  function checkMacIsFree(): void {
    if (!connection.isConnected()) throw offlineError()

    const active = buildStore.getState().runs.find(isBuildActive)
    if (active) throw new FarperchError('busy', `${active.scheme} is still building.`)
  }

  async function forget(runId: string): Promise<void> {
    buildStore.setState(({ runs }) => ({ runs: runs.filter(({ id }) => id !== runId) }))
    await runTable.remove(runId)
  }

  async function forgetOldest(projectPath: string): Promise<void> {
    const runs = buildStore.getState().runs.filter((run) => run.projectPath === projectPath)
    for (const { id } of runs.slice(KEPT_RUNS_PER_PROJECT)) await forget(id)
  }

  async function send({ id: runId, projectPath, scheme, simulatorId, action }: BuildRun) {
    const params = { runId, projectPath, scheme, simulatorId, action, tailOnly: true }
    try {
      await connection.call('build.start', params)
    } catch (error) {
      // The Mac may have started before the link dropped. The next connection finds out.
      if (!hasCode(error, 'offline')) throw error
    }
  }

  /** Gives the run's id. A build that the Mac refuses leaves no run behind. */
  async function start(request: BuildRequest): Promise<string> {
    await follower.untilCaughtUp()
    checkMacIsFree()

    // The store changes first, so that a second start is refused at once.
    const run = queueRun(createId(), request)
    buildStore.setState(({ runs }) => ({ runs: [run, ...runs] }))
    try {
      await runTable.insert(run)
      follower.watch(run, [])
      await send(run)
    } catch (error) {
      if (follower.findActive(run.id)) await follower.release()
      await forget(run.id)
      throw error
    }

    runInBackground(forgetOldest(run.projectPath))
    return run.id
  }

  /** Starts with the project's last scheme and simulator, or the obvious ones. */
  async function startRemembered(projectPath: string, action: BuildAction): Promise<string> {
    const { scheme, simulatorId, simulatorName } = await buildChoices.suggest(projectPath)
    if (scheme === null || simulatorId === null || simulatorName === null) {
      throw new FarperchError('bad_request', 'Choose a scheme and a simulator for this project.')
    }

    return start({ projectPath, scheme, simulatorId, simulatorName, action })
  }

  async function stop(runId: string): Promise<void> {
    await Promise.all([
      outbox.send('build.stop', { runId }),
      follower.findActive(runId)?.markStopping(),
    ])
  }

  return { start, startRemembered, stop, readLog: runTable.readLog }
}
