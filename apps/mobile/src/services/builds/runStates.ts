import { type BuildProgress, isBuildActive } from '@farperch/protocol'

import type { BuildRun, RunRequest, XcodeRun } from '../../types/builds'

export const isScript = (run: BuildRun) => run.request.action === 'script'
export const isXcodeRun = (run: BuildRun): run is XcodeRun => !isScript(run)

export function queueRun(id: string, request: RunRequest): BuildRun {
  return {
    id,
    request,
    status: 'queued',
    step: null,
    isStopping: false,
    isOutdated: false,
    errors: 0,
    warnings: 0,
    tests: null,
    launched: null,
    reason: null,
    startedAt: Date.now(),
    endedAt: null,
    durationMs: null,
  }
}

export function applyProgress(run: BuildRun, progress: BuildProgress): BuildRun {
  const { status, errors, warnings, elapsedMs } = progress
  const { reason = null, step = null, tests = null, launched = null } = progress
  const updated = { ...run, status, errors, warnings, reason, step, tests, launched }
  if (isBuildActive(progress)) return updated

  return {
    ...updated,
    status: status === 'succeeded' && errors > 0 ? 'failed' : status,
    isStopping: false,
    endedAt: elapsedMs === undefined ? Date.now() : run.startedAt + elapsedMs,
    durationMs: elapsedMs ?? null,
  }
}

/** The active run that keeps a request from starting: any build for a build, or the same script. */
export function findBlockingRun(runs: BuildRun[], request: RunRequest): BuildRun | undefined {
  const active = runs.filter(isBuildActive)
  if (request.action !== 'script') return active.find(isXcodeRun)

  return active.find(
    ({ request: other }) =>
      other.action === 'script' &&
      other.command === request.command &&
      other.projectPath === request.projectPath,
  )
}

/** The project's latest run, passing over a script that has run through the changes, as a server does. */
export function findRunToRepeat(runs: BuildRun[], projectPath: string): BuildRun | undefined {
  const isServer = (run: BuildRun) => isScript(run) && isBuildActive(run) && run.isOutdated

  return runs.find((run) => run.request.projectPath === projectPath && !isServer(run))
}
