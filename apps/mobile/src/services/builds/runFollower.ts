import { type BuildProgress, type LogLine, toFarperchError } from '@farperch/protocol'

import type { BuildRun } from '../../db/buildRunTable'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { LiveRun } from './liveRun'

const NOT_ON_THE_MAC = 'Your Mac has no record of this build. Start it again.'

interface Dependencies {
  connection: Connection
  openLiveRun: (run: BuildRun, savedLines: LogLine[]) => LiveRun
  runInBackground: RunInBackground
  onClose: OnClose
}

export type RunFollower = ReturnType<typeof createRunFollower>

/** Hands the bridge's events to the one live run, and catches it up after each lost link. */
export function createRunFollower({
  connection,
  openLiveRun,
  runInBackground,
  onClose,
}: Dependencies) {
  let live: LiveRun | undefined
  let catchingUp = Promise.resolve()
  let endCatchingUp: (() => void) | undefined

  const findActive = (runId: string) => (live?.id === runId && live.isActive() ? live : undefined)

  function watch(run: BuildRun, savedLines: LogLine[]): void {
    if (live) runInBackground(live.close())
    live = openLiveRun(run, savedLines)
  }

  async function release(): Promise<void> {
    const released = live
    live = undefined
    endCatchingUp?.()
    await released?.close()
  }

  async function catchUp(run: LiveRun): Promise<void> {
    catchingUp = new Promise((resolve) => (endCatchingUp = resolve))
    try {
      const afterSeq = run.lastSeq()
      await connection.call('build.follow', { runId: run.id, afterSeq, tailOnly: true })
    } catch (error) {
      const { code, message } = toFarperchError(error)
      if (code !== 'offline') run.fail(code === 'not_found' ? NOT_ON_THE_MAC : message)
      endCatchingUp?.()
    }
  }

  function noteProgress(progress: BuildProgress & { runId: string }): void {
    findActive(progress.runId)?.noteProgress(progress)
    endCatchingUp?.()
  }

  connection.on('build.log', ({ runId, lines }) => findActive(runId)?.addLines(lines))
  connection.on('build.status', noteProgress)
  connection.onConnect(() => {
    if (live?.isActive()) runInBackground(catchUp(live))
  })
  connection.onDisconnect(() => endCatchingUp?.())
  onClose(release)

  return {
    watch,
    release,
    findActive,
    /** Until then, a run that ended while the link was down still looks active. */
    untilCaughtUp: () => catchingUp,
  }
}
