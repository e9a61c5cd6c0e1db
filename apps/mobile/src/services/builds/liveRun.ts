import { type BuildProgress, isBuildActive, type LogLine } from '@farperch/protocol'

import type { BuildRun, BuildRunTable } from '../../db/buildRunTable'
import type { BuildStore } from '../../stores/buildStore'
import type { LiveLogStore } from '../../stores/liveLogStore'
import type { MacContext } from '../contexts'
import { oncePerFrame } from '../oncePerFrame'
import { createLogWindow } from './logWindow'
import { applyProgress } from './runStates'

const SAVE_INTERVAL_MS = 500

export interface RunDependencies extends MacContext {
  runTable: BuildRunTable
  buildStore: BuildStore
  liveLogStore: LiveLogStore
}

export type LiveRun = ReturnType<typeof createLiveRun>

/** Shows a run once a frame and saves it twice a second, however fast its lines come. */
export function createLiveRun(
  saved: BuildRun,
  savedLines: LogLine[],
  dependencies: RunDependencies,
) {
  const { runTable, buildStore, liveLogStore, runInBackground, playHaptic } = dependencies
  const log = createLogWindow(savedLines)
  const nextFrame = oncePerFrame(showLog)
  let run = saved
  let savedSeq = log.lastSeq()
  let saveTimer: ReturnType<typeof setTimeout> | undefined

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
  async function saveNow(): Promise<void> {
    clearTimeout(saveTimer)
    saveTimer = undefined

    const lastSeq = log.lastSeq()
    const newLines = log.read().filter(({ seq }) => seq > savedSeq)
    await runTable.saveProgress(run, newLines)
    savedSeq = lastSeq
  }

  function saveSoon(): void {
    saveTimer ??= setTimeout(() => runInBackground(saveNow()), SAVE_INTERVAL_MS)
  }

  function addLines(lines: LogLine[]): void {
    log.add(lines)
    nextFrame.request()
    saveSoon()
  }

  function noteProgress(progress: BuildProgress): void {
    if (!isBuildActive(run)) return

    setRun(applyProgress(run, progress))
    if (isBuildActive(run)) return saveSoon()

    showLog()
    runInBackground(saveNow())
    if (run.status !== 'stopped') playHaptic(run.status === 'failed' ? 'failure' : 'success')
  }

  function fail(reason: string): void {
    noteProgress({ status: 'failed', errors: run.errors, warnings: run.warnings, reason })
  }

  async function markStopping(): Promise<void> {
    setRun({ ...run, isStopping: true })
    await saveNow()
  }

  async function close(): Promise<void> {
    nextFrame.cancel()
    // What cannot be saved now is fetched again from the bridge the next time.
    if (saveTimer) await saveNow().catch(() => undefined)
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
