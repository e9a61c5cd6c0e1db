import {
  type BuildProgress,
  createLogWindow,
  isBuildActive,
  type LogLine,
} from '@farperch/protocol'

import type { BuildRun, BuildRunTable } from '../../db/buildRunTable'
import type { PlayHaptic } from '../../device/haptics'
import type { BuildStore } from '../../stores/buildStore'
import type { LiveLogStore } from '../../stores/liveLogStore'
import { createAutosave } from '../common/autosave'
import { oncePerFrame } from '../common/oncePerFrame'
import type { RunInBackground } from '../common/toasts'
import { applyProgress } from './runStates'

interface Dependencies {
  runTable: BuildRunTable
  buildStore: BuildStore
  liveLogStore: LiveLogStore
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
}

export type LiveRun = ReturnType<typeof createLiveRun>

/** Shows a run once a frame and saves it a few times a second, however fast its lines come. */
export function createLiveRun(saved: BuildRun, savedLines: LogLine[], dependencies: Dependencies) {
  const { runTable, buildStore, liveLogStore, runInBackground, playHaptic } = dependencies
  const log = createLogWindow(savedLines)
  const nextFrame = oncePerFrame(showLog)
  const autosave = createAutosave(save, runInBackground)
  let run = saved
  let savedSeq = log.lastSeq()

  function showLog(): void {
    liveLogStore.setState({ runId: run.id, lines: log.read() })
  }

  function setRun(changed: BuildRun): void {
    run = changed
    buildStore.setState(({ runs }) => ({
      runs: runs.map((each) => (each.id === changed.id ? changed : each)),
    }))
  }

  /** Lines count as saved once the write has worked, so the next write makes up for a failed one. */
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

  function noteProgress(progress: BuildProgress): void {
    if (!isBuildActive(run)) return

    setRun(applyProgress(run, progress))
    if (isBuildActive(run)) return autosave.saveSoon()

    showLog()
    runInBackground(autosave.saveNow())
    if (run.status !== 'stopped') playHaptic(run.status === 'failed' ? 'failure' : 'success')
  }

  function fail(reason: string): void {
    noteProgress({ status: 'failed', errors: run.errors, warnings: run.warnings, reason })
  }

  async function markStopping(): Promise<void> {
    setRun({ ...run, isStopping: true })
    await autosave.saveNow()
  }

  async function close(): Promise<void> {
    nextFrame.cancel()
    await autosave.close()
  }

  showLog()
  return {
    id: run.id,
    isActive: () => isBuildActive(run),
    lastSeq: log.lastSeq,
    addLines,
    noteProgress,
    fail,
    markStopping,
    close,
  }
}
