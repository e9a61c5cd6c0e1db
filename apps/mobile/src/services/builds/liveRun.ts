import {
  type BuildProgress,
  createLogWindow,
  isBuildActive,
  type LogLine,
} from '@farperch/protocol'

import type { BuildRunTable } from '../../db/buildRunTable'
import type { PlayHaptic } from '../../device/haptics'
import type { BuildStore, LiveLogStore } from '../../stores/buildStore'
import type { BuildRun } from '../../types/builds'
import { createAutosave } from '../common/autosave'
import { oncePerFrame } from '../common/oncePerFrame'
import type { RunInBackground } from '../common/toasts'
import type { Queries } from '../connection/queries'
import { applyProgress } from './runStates'

interface Dependencies {
  runTable: BuildRunTable
  buildStore: BuildStore
  liveLogStore: LiveLogStore
  queries: Queries
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
}

export type LiveRun = ReturnType<typeof createLiveRun>

/** Publishes a run's log once per frame and saves it a few times a second, at any line rate. */
export function createLiveRun(saved: BuildRun, savedLines: LogLine[], dependencies: Dependencies) {
  const { runTable, buildStore, liveLogStore, queries, runInBackground, playHaptic } = dependencies
  const log = createLogWindow(savedLines)
  const nextFrame = oncePerFrame(showLog)
  const autosave = createAutosave(save, runInBackground)
  let run = saved
  let savedSeq = log.lastSeq()

  function showLog(): void {
    liveLogStore.setState({ [run.id]: log.read() })
  }

  function setRun(changed: BuildRun): void {
    run = changed
    buildStore.setState(({ runs }) => ({
      // The build service sets `isOutdated`, so the store's value is the newer one.
      runs: runs.map((each) =>
        each.id === run.id ? { ...run, isOutdated: each.isOutdated } : each,
      ),
    }))
  }

  /** `savedSeq` advances only after a successful write, so the next save retries a failure. */
  async function save(): Promise<void> {
    const lastSeq = log.lastSeq()
    const newLines = log.read().filter(({ seq }) => seq > savedSeq)
    await runTable.saveProgress(run, newLines)
    savedSeq = lastSeq
  }

  function addLines(lines: LogLine[]): void {
    log.add(lines)
    nextFrame.request()
    autosave.saveSoon()
  }

  function handleProgress(progress: BuildProgress): void {
    if (!isBuildActive(run)) return

    setRun(applyProgress(run, progress))
    if (isBuildActive(run)) return autosave.saveSoon()

    showLog()
    runInBackground(autosave.saveNow())
    // A formatter or a code generator changes the project's files.
    void queries.invalidateProject(run.request.projectPath)
    if (run.status !== 'stopped') playHaptic(run.status === 'failed' ? 'failure' : 'success')
  }

  function fail(reason: string): void {
    handleProgress({ status: 'failed', errors: run.errors, warnings: run.warnings, reason })
  }

  async function markStopping(): Promise<void> {
    setRun({ ...run, isStopping: true })
    await autosave.saveNow()
  }

  async function close(): Promise<void> {
    nextFrame.cancel()
    await autosave.close()
    liveLogStore.setState({ [run.id]: undefined })
  }

  showLog()
  return {
    id: run.id,
    isActive: () => isBuildActive(run),
    lastSeq: log.lastSeq,
    addLines,
    handleProgress,
    fail,
    markStopping,
    close,
  }
}
