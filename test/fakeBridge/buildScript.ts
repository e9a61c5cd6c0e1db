import { createLogReader } from '@farperch/bridge/src/builds/log/logReader'
import type { HandlersFor } from '@farperch/bridge/src/server/handlers'
import {
  type buildCalls,
  type BuildProgress,
  FarperchError,
  type LogLine,
  type Simulator,
} from '@farperch/protocol'

import type { Emit } from './script'

function beginFakeRun(runId: string, emit: Emit) {
  const reader = createLogReader()
  const lines: LogLine[] = []
  const count = (level: LogLine['level']) => lines.filter((line) => line.level === level).length
  let progress: BuildProgress = { status: 'queued', errors: 0, warnings: 0 }

  function report(changes: Partial<BuildProgress> = {}): void {
    progress = { ...progress, errors: count('error'), warnings: count('warning'), ...changes }
    emit('build.status', { runId, ...progress })
  }

  function sendAfter(afterSeq: number, changes?: Partial<BuildProgress>): void {
    emit('build.log', { runId, lines: lines.slice(afterSeq) })
    report(changes)
  }

  function print(texts: string[]): void {
    const lastSeq = lines.length
    for (const text of texts) lines.push({ seq: lines.length + 1, ...reader.read(text) })
    sendAfter(lastSeq, { status: 'running' })
  }

  function finish(): void {
    const reason = reader.firstError()
    report({ status: reason ? 'failed' : 'succeeded', reason, step: undefined })
  }

  return { runId, report, sendAfter, print, finish }
}

/** Keeps runs as the real bridge does. The test speaks for `xcodebuild`, to the latest run. */
export function createBuildScript(emit: Emit) {
  const schemes = ['Tides', 'Tides Widget']
  const simulators: Simulator[] = [
    { id: 'iphone-17', name: 'iPhone 17', runtime: 'iOS 26.1', isBooted: true },
    { id: 'iphone-16', name: 'iPhone 16', runtime: 'iOS 18.6', isBooted: false },
  ]
  const runs: ReturnType<typeof beginFakeRun>[] = []
  const find = (runId: string) => runs.find((run) => run.runId === runId)

  function latest() {
    const run = runs.at(-1)
    if (!run) throw new Error('No build has reached the fake bridge')
    return run
  }

  const handlers: HandlersFor<typeof buildCalls> = {
    'build.schemes': () => schemes,
    'build.simulators': () => simulators,
    'build.start'({ runId }) {
      runs.push(beginFakeRun(runId, emit))
      return {}
    },
    'build.follow'({ runId, afterSeq }) {
      const run = find(runId)
      if (!run) throw new FarperchError('not_found', 'The Mac has no record of this build.')

      run.sendAfter(afterSeq)
      return {}
    },
    'build.stop'({ runId }) {
      find(runId)?.report({ status: 'stopped' })
      return {}
    },
  }

  return {
    handlers,
    schemes,
    simulators,
    runs,
    print: (texts: string[]) => latest().print(texts),
    report: (changes: Partial<BuildProgress>) => latest().report(changes),
    finish: () => latest().finish(),
  }
}
