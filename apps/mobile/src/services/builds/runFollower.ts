import { type BuildProgress, type LogLine, toFarperchError } from '@farperch/protocol'

import type { BuildRun } from '../../types/builds'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { LiveRun } from './liveRun'

const RUN_NOT_FOUND_MESSAGE = 'Your Mac has no record of this run. Start it again.'

interface Dependencies {
  connection: Connection
  openLiveRun: (run: BuildRun, savedLines: LogLine[]) => LiveRun
  runInBackground: RunInBackground
  onClose: OnClose
}

export type RunFollower = ReturnType<typeof createRunFollower>

/** Passes the bridge's events to the live runs, and catches them up after each reconnect. */
export function createRunFollower({
  connection,
  openLiveRun,
  runInBackground,
  onClose,
}: Dependencies) {
  const liveRuns = new Map<string, LiveRun>()
  /** The runs whose status has not arrived on this connection yet. */
  const idsCatchingUp = new Set<string>()
  let catchingUp = Promise.resolve()
  let endCatchingUp: (() => void) | undefined

  function findActive(runId: string): LiveRun | undefined {
    const run = liveRuns.get(runId)
    return run?.isActive() ? run : undefined
  }

  function markCaughtUp(runId: string): void {
    idsCatchingUp.delete(runId)
    if (idsCatchingUp.size === 0) endCatchingUp?.()
  }

  async function release(runId: string): Promise<void> {
    const released = liveRuns.get(runId)
    liveRuns.delete(runId)
    markCaughtUp(runId)
    await released?.close()
  }

  /** A run that has ended stays in memory until the next one starts. */
  function watch(run: BuildRun, savedLines: LogLine[]): void {
    for (const runId of liveRuns.keys()) if (!findActive(runId)) runInBackground(release(runId))

    liveRuns.set(run.id, openLiveRun(run, savedLines))
  }

  async function follow(run: LiveRun): Promise<void> {
    idsCatchingUp.add(run.id)
    try {
      const afterSeq = run.lastSeq()
      await connection.call('build.follow', { runId: run.id, afterSeq, tailOnly: true })
    } catch (error) {
      const { code, message } = toFarperchError(error)
      if (code !== 'offline') run.fail(code === 'not_found' ? RUN_NOT_FOUND_MESSAGE : message)
      markCaughtUp(run.id)
    }
  }

  function catchUp(): void {
    const activeRuns = [...liveRuns.values()].filter((run) => run.isActive())
    if (activeRuns.length > 0) catchingUp = new Promise((resolve) => (endCatchingUp = resolve))

    for (const run of activeRuns) runInBackground(follow(run))
  }

  function handleProgress(progress: BuildProgress & { runId: string }): void {
    findActive(progress.runId)?.handleProgress(progress)
    markCaughtUp(progress.runId)
  }

  connection.on('build.log', ({ runId, lines }) => findActive(runId)?.addLines(lines))
  connection.on('build.status', handleProgress)
  connection.onConnect(catchUp)
  connection.onDisconnect(() => idsCatchingUp.forEach(markCaughtUp))
  onClose(async () => {
    await Promise.all([...liveRuns.keys()].map(release))
  })

  return {
    watch,
    release,
    findActive,
    /** Until this resolves, a run that ended while the connection was down still looks active. */
    untilCaughtUp: () => catchingUp,
  }
}
