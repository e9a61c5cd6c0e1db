import { type BuildProgress, isBuildActive } from '@farperch/protocol'

import type { Project } from '../../stores/projectStore'
import type { BuildRun, RunRequest, XcodeRun } from '../../types/builds'

/** The run that a chat offers to repeat. `run` is set only if it ran on the current files. */
export interface Rerun {
  request: RunRequest
  run?: BuildRun
}

export const isScript = (run: BuildRun) => run.request.action === 'script'
export const isXcodeRun = (run: BuildRun): run is XcodeRun => !isScript(run)

/** Returns a worktree's main project, whose scheme, destination, runs and commands it inherits. */
export function mainPathOf(projects: Project[], projectPath: string): string {
  return projects.find(({ path }) => path === projectPath)?.worktree?.of ?? projectPath
}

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

/** Finds the active run that blocks a request: any build for a build, or the same script. */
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

/** Finds the project's latest run, skipping servers: scripts still running after an edit. */
export function findRerun(
  runs: BuildRun[],
  projectPath: string,
  mainPath: string,
): Rerun | undefined {
  const isServer = (run: BuildRun) => isScript(run) && isBuildActive(run) && run.isOutdated
  const findLatestIn = (path: string) =>
    runs.find((run) => run.request.projectPath === path && !isServer(run))

  const own = findLatestIn(projectPath)
  if (own) return { request: own.request, run: own.isOutdated ? undefined : own }

  const inMain = findLatestIn(mainPath)
  return inMain && { request: { ...inMain.request, projectPath } }
}
