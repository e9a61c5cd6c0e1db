import { type BuildProgress, isBuildActive } from '@farperch/protocol'

import type { BuildRequest, BuildRun } from '../../db/buildRunTable'

export function queueRun(id: string, request: BuildRequest): BuildRun {
  return {
    ...request,
    id,
    status: 'queued',
    step: null,
    isStopping: false,
    errors: 0,
    warnings: 0,
    reason: null,
    startedAt: Date.now(),
    endedAt: null,
  }
}

export function applyProgress(run: BuildRun, progress: BuildProgress): BuildRun {
  const { status, errors, warnings, reason = null, step = null, elapsedMs } = progress
  const updated = { ...run, status, errors, warnings, reason, step }
  if (isBuildActive(progress)) return updated

  return {
    ...updated,
    status: status === 'succeeded' && errors > 0 ? 'failed' : status,
    isStopping: false,
    endedAt: elapsedMs === undefined ? Date.now() : run.startedAt + elapsedMs,
  }
}
