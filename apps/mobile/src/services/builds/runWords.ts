import { type BuildStatus, countOf, type RunStep } from '@farperch/protocol'

import type { BuildRun } from '../../db/buildRunTable'
import type { Tone } from '../../theme'
import { formatAgo } from '../common/format'

const STATUS_WORDS: Record<BuildStatus, { label: string; tone: Tone }> = {
  queued: { label: 'Queued', tone: 'warning' },
  running: { label: 'Building', tone: 'accent' },
  succeeded: { label: 'Succeeded', tone: 'good' },
  failed: { label: 'Failed', tone: 'failed' },
  stopped: { label: 'Stopped', tone: 'faint' },
}

const STEP_LABELS: Record<RunStep, string> = {
  booting: 'Booting',
  installing: 'Installing',
  launching: 'Launching',
}

export function describeStatus({ status, step, isStopping }: BuildRun): {
  label: string
  tone: Tone
} {
  if (isStopping) return { label: 'Stopping', tone: 'warning' }

  return step ? { label: STEP_LABELS[step], tone: 'accent' } : STATUS_WORDS[status]
}

/** "Built 4 min ago", "Failed just now", "Building". */
export function describeLatest(run: BuildRun, now: number): { label: string; tone: Tone } {
  const { label, tone } = describeStatus(run)
  if (run.endedAt === null) return { label, tone }

  const outcome = run.status === 'succeeded' ? 'Built' : label
  return { label: `${outcome} ${formatAgo(run.endedAt, now)}`, tone }
}

/** "38 s", "4 min 5 s". */
function describeDuration({ startedAt, endedAt }: BuildRun, now: number): string {
  const seconds = Math.max(0, Math.round(((endedAt ?? now) - startedAt) / 1000))
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`
}

/** "38 s · 4 min ago", or only the time so far. */
export function describeTimes(run: BuildRun, now: number): string {
  const duration = describeDuration(run, now)
  return run.endedAt === null ? duration : `${duration} · ${formatAgo(run.endedAt, now)}`
}

export function describeCounts({ errors, warnings }: BuildRun): string {
  return `${countOf(errors, 'error')}, ${countOf(warnings, 'warning')}`
}

/** "Run Tides on iPhone 17", "Build Tides for iPhone 17". */
export function describeRequest({ action, scheme, simulatorName }: BuildRun): string {
  return action === 'run'
    ? `Run ${scheme} on ${simulatorName}`
    : `Build ${scheme} for ${simulatorName}`
}

/** Why the Mac cannot start any build now, if it cannot. */
export function describeMacObstacle(
  offlineReason: string | undefined,
  activeRun: BuildRun | undefined,
): string | undefined {
  if (offlineReason) return `${offlineReason}, so it can’t start a build.`

  return activeRun && `${activeRun.scheme} is building. One build at a time.`
}
