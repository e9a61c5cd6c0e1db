import { countOf, isBuildActive, type RunStep } from '@farperch/protocol'

import type { Tone } from '../../theme'
import type { BuildRun, RunRequest } from '../../types/builds'
import { formatAgo } from '../common/format'
import { isScript } from './runStates'

interface StatusLabel {
  label: string
  tone: Tone
}

export const ACTION_LABELS = {
  build: { verb: 'Build', during: 'Building', after: 'Built' },
  run: { verb: 'Run', during: 'Building', after: 'Built' },
  test: { verb: 'Test', during: 'Testing', after: 'Tested' },
  script: { verb: 'Run', during: 'Running', after: 'Ran' },
}

const STEP_LABELS: Record<RunStep, string> = {
  booting: 'Booting',
  installing: 'Installing',
  launching: 'Launching',
}

export function describeStatus({ request, status, step, isStopping }: BuildRun): StatusLabel {
  if (isStopping) return { label: 'Stopping', tone: 'warning' }
  if (step) return { label: STEP_LABELS[step], tone: 'accent' }

  switch (status) {
    case 'queued':
      return { label: 'Queued', tone: 'warning' }
    case 'running':
      return { label: ACTION_LABELS[request.action].during, tone: 'accent' }
    case 'succeeded':
      return { label: 'Succeeded', tone: 'good' }
    case 'failed':
      return { label: 'Failed', tone: 'failed' }
    case 'stopped':
      return { label: 'Stopped', tone: 'faint' }
  }
}

/** "Built 4 min ago", "Failed just now", "Building". */
export function describeLatest(run: BuildRun, now: number): StatusLabel {
  const { label, tone } = describeStatus(run)
  if (run.endedAt === null) return { label, tone }

  const outcome = run.status === 'succeeded' ? ACTION_LABELS[run.request.action].after : label
  return { label: `${outcome} ${formatAgo(run.endedAt, now)}`, tone }
}

/** "38 s", "4 min 5 s", "2 h 10 min". */
function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.round(durationMs / 1000))
  const minutes = Math.floor(seconds / 60)
  if (minutes === 0) return `${seconds} s`
  if (minutes < 60) return `${minutes} min ${seconds % 60} s`

  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`
}

/** "38 s · 4 min ago", or only the time so far. A duration that nobody measured is left out. */
export function describeTimes({ startedAt, endedAt, durationMs }: BuildRun, now: number): string {
  if (endedAt === null) return formatDuration(now - startedAt)

  const ago = formatAgo(endedAt, now)
  return durationMs === null ? ago : `${formatDuration(durationMs)} · ${ago}`
}

export function describeCounts({ errors, warnings }: BuildRun): string {
  return `${countOf(errors, 'error')}, ${countOf(warnings, 'warning')}`
}

/** "12 tests passed", or "1 test failed, 11 passed". */
export function describeTests(run: BuildRun): string | undefined {
  // A watcher reruns the same tests, so only a script that exits has accurate totals.
  const mayBeWatcher = isScript(run) && (isBuildActive(run) || run.status === 'stopped')
  if (!run.tests || mayBeWatcher) return undefined

  const { passed, failed } = run.tests
  if (failed > 0) return `${countOf(failed, 'test')} failed, ${passed} passed`

  return passed > 0 ? `${countOf(passed, 'test')} passed` : 'No tests ran'
}

/** The one line that best says how a run went, beyond its status. */
export function describeOutcome(run: BuildRun): string | undefined {
  const hasFailedTests = run.tests !== null && run.tests.failed > 0
  return hasFailedTests ? describeTests(run) : (run.reason ?? describeTests(run))
}

/** "Run Tides on iPhone 17", "Build Tides for My Mac", or a script's command. */
export function describeRequest(request: RunRequest): string {
  if (request.action === 'script') return request.command

  const { action, scheme, simulatorName } = request
  return `${ACTION_LABELS[action].verb} ${scheme} ${action === 'build' ? 'for' : 'on'} ${simulatorName}`
}

export function describeBlockingRun({ request }: BuildRun): string {
  if (request.action === 'script') return 'That command is already running.'

  const activity = ACTION_LABELS[request.action].during.toLowerCase()
  return `${request.scheme} is ${activity}. One build at a time.`
}

export function describeOffline(offlineReason: string, action: RunRequest['action']): string {
  return `${offlineReason}, so it can’t start a ${action === 'script' ? 'script' : 'build'}.`
}
