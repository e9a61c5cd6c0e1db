import { type BuildAction, FarperchError, hasCode, isBuildActive } from '@farperch/protocol'

import type { BuildRunTable } from '../../db/buildRunTable'
import type { BuildStore } from '../../stores/buildStore'
import type { BuildRun, RunRequest } from '../../types/builds'
import type { RunInBackground } from '../common/toasts'
import { type Connection, offlineError } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { ChoiceService } from './choiceService'
import { describeBlockingRun } from './describeRun'
import type { RunFollower } from './runFollower'
import { findBlockingRun, isScript, queueRun } from './runStates'

/** Builds and scripts are counted separately. */
export const KEPT_RUNS_PER_PROJECT = 30

interface Dependencies {
  connection: Connection
  outbox: Outbox
  runTable: BuildRunTable
  buildStore: BuildStore
  follower: RunFollower
  choices: ChoiceService
  createId: () => string
  runInBackground: RunInBackground
}

export function createBuildService(dependencies: Dependencies) {
  const { connection, outbox, createId, runInBackground } = dependencies
  const { runTable, buildStore, follower, choices } = dependencies

  function checkCanStart(request: RunRequest): void {
    if (!connection.isConnected()) throw offlineError()

    const blocking = findBlockingRun(buildStore.getState().runs, request)
    if (blocking) throw new FarperchError('busy', describeBlockingRun(blocking))
  }

  async function forget(runId: string): Promise<void> {
    // The store changes first, so that a run that could not be saved does not stay active.
    buildStore.setState(({ runs }) => ({ runs: runs.filter(({ id }) => id !== runId) }))
    await runTable.remove(runId)
  }

  async function pruneOldRuns(newest: BuildRun): Promise<void> {
    const isAlike = (run: BuildRun) =>
      run.request.projectPath === newest.request.projectPath && isScript(run) === isScript(newest)

    for (const run of buildStore.getState().runs.filter(isAlike).slice(KEPT_RUNS_PER_PROJECT)) {
      if (!isBuildActive(run)) await forget(run.id)
    }
  }

  function callStart({ id: runId, request }: BuildRun) {
    const { projectPath } = request
    if (request.action === 'script') {
      return connection.call('script.start', { runId, projectPath, command: request.command })
    }

    const { scheme, simulatorId, action } = request
    const params = { runId, projectPath, scheme, simulatorId, action, tailOnly: true }
    return connection.call('build.start', params)
  }

  /** Returns the run's id. If the Mac rejects the request, the run is deleted. */
  async function start(request: RunRequest): Promise<string> {
    await follower.untilCaughtUp()
    checkCanStart(request)

    // The store changes first, so that a second start is rejected immediately.
    const run = queueRun(createId(), request)
    buildStore.setState(({ runs }) => ({ runs: [run, ...runs] }))
    try {
      await runTable.insert(run)
      follower.watch(run, [])
      await callStart(run)
    } catch (error) {
      // The Mac may have started before the connection dropped. The next connection finds out.
      if (hasCode(error, 'offline')) return run.id

      await follower.release(run.id)
      await forget(run.id)
      throw error
    }

    runInBackground(pruneOldRuns(run))
    return run.id
  }

  /** Starts with the project's last scheme and destination, or the obvious ones. */
  async function startRemembered(projectPath: string, action: BuildAction): Promise<string> {
    const { scheme, simulatorId, simulatorName } = await choices.suggest(projectPath)
    if (scheme === null || simulatorId === null || simulatorName === null) {
      throw new FarperchError('bad_request', 'Choose a scheme and a destination for this project.')
    }

    return start({ projectPath, scheme, simulatorId, simulatorName, action })
  }

  async function stop(runId: string): Promise<void> {
    await Promise.all([
      outbox.send('build.stop', { runId }),
      follower.findActive(runId)?.markStopping(),
    ])
  }

  /** Call when a project's files change, so that earlier results are not shown as current. */
  async function markOutdated(projectPath: string): Promise<void> {
    const ids = buildStore
      .getState()
      .runs.filter((run) => run.request.projectPath === projectPath && !run.isOutdated)
      .map(({ id }) => id)
    if (ids.length === 0) return

    await runTable.markOutdated(ids)
    buildStore.setState(({ runs }) => ({
      runs: runs.map((run) => (ids.includes(run.id) ? { ...run, isOutdated: true } : run)),
    }))
  }

  /** Fetches a page of the log lines that the phone has not kept. */
  function fetchLines(runId: string, afterSeq: number) {
    return connection.call('build.lines', { runId, afterSeq })
  }

  return { start, startRemembered, stop, markOutdated, fetchLines }
}
