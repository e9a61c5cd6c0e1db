import {
  FarperchError,
  MAX_RUNNING_SCRIPTS,
  type ScriptRun,
  toFarperchError,
} from '@farperch/protocol'

import { isWithin } from '../system/roots'
import type { SleepGuard } from '../system/sleepGuard'
import type { Ending, Run } from './run'
import { CUT_BY_RESTART, type RunArchive } from './runArchive'

/** A dev server can print for days. Past this size, only the tail of a script's log is saved. */
const MAX_SCRIPT_LOG_BYTES = 8 * 1024 * 1024

type Work = (run: Run) => Promise<Ending>

interface ActiveRun {
  run: Run
  phoneId: string
  /** The real path of the folder that it runs in. */
  folder: string
  /** Absent for a build. */
  script?: ScriptRun
}

async function perform(run: Run, work: Work): Promise<Ending> {
  try {
    return await work(run)
  } catch (error) {
    // A stopped tool may exit with any code, so only the signal shows that it was stopped.
    if (run.signal.aborted) return { status: 'stopped' }

    return { status: 'failed', reason: toFarperchError(error).message }
  }
}

/** Runs at most one build and four scripts at a time. A repeated run id is ignored. */
export function createRunner(archive: RunArchive, sleepGuard: SleepGuard) {
  const activeRuns = new Map<string, ActiveRun>()
  const revokedPhoneIds = new Set<string>()

  /** A phone can be revoked while its start call is still in flight. */
  function begin(runId: string, phoneId: string, maxLogBytes?: number): Run {
    if (revokedPhoneIds.has(phoneId)) {
      throw new FarperchError('unauthorized', 'This phone is no longer paired with the Mac.')
    }

    return archive.begin(runId, maxLogBytes)
  }

  async function runToEnd(active: ActiveRun, work: Work): Promise<void> {
    const { run } = active
    activeRuns.set(run.id, active)
    run.end(await sleepGuard.during(perform(run, work)))
    activeRuns.delete(run.id)
  }

  function listScripts(): ScriptRun[] {
    return [...activeRuns.values()].flatMap(({ script }) => script ?? [])
  }

  function isRunActiveIn(folder: string): boolean {
    return [...activeRuns.values()].some((active) => isWithin(folder, active.folder))
  }

  function startBuild(runId: string, phoneId: string, folder: string, work: Work): void {
    if (archive.has(runId)) return
    if ([...activeRuns.values()].some(({ script }) => !script)) {
      throw new FarperchError('busy', 'This Mac is already building. Wait for that build to end.')
    }

    void runToEnd({ run: begin(runId, phoneId), phoneId, folder }, work)
  }

  function startScript(script: ScriptRun, phoneId: string, folder: string, work: Work): void {
    if (archive.has(script.runId)) return
    if (listScripts().length >= MAX_RUNNING_SCRIPTS) {
      throw new FarperchError('busy', 'Four scripts are running on this Mac. Stop one first.')
    }

    const run = begin(script.runId, phoneId, MAX_SCRIPT_LOG_BYTES)
    void runToEnd({ run, phoneId, folder, script }, work)
  }

  /** Stops a revoked phone's runs, and rejects any more from it. */
  function stopRunsOf(phoneId: string): void {
    revokedPhoneIds.add(phoneId)
    for (const active of activeRuns.values()) {
      if (active.phoneId === phoneId) active.run.stop()
    }
  }

  function close(): void {
    for (const { run } of activeRuns.values()) {
      run.end({ status: 'failed', reason: CUT_BY_RESTART })
      run.stop()
    }
  }

  return {
    startBuild,
    startScript,
    listScripts,
    isRunActiveIn,
    stop: (runId: string) => activeRuns.get(runId)?.run.stop(),
    stopRunsOf,
    close,
  }
}
