import type { HandlersFor } from '@farperch/bridge/src/server/handlers'
import {
  type buildCalls,
  type BuildProgress,
  FarperchError,
  type LogLine,
  type PackageScript,
  type ScriptRun,
  type Simulator,
} from '@farperch/protocol'

import type { Emit } from './script'

/** A string is shorthand for an `info` line. */
type ScriptedLine = string | Omit<LogLine, 'seq'>

function createScriptedRun(runId: string, emit: Emit) {
  const lines: LogLine[] = []
  let progress: BuildProgress = { status: 'queued', errors: 0, warnings: 0 }

  function report(changes: Partial<BuildProgress> = {}): void {
    progress = { ...progress, ...changes }
    emit('build.status', { runId, ...progress })
  }

  function sendAfter(afterSeq: number, changes?: Partial<BuildProgress>): void {
    emit('build.log', { runId, lines: lines.slice(afterSeq) })
    report(changes)
  }

  function print(scriptedLines: ScriptedLine[]): void {
    const lastSeq = lines.length
    for (const line of scriptedLines) {
      const seq = lines.length + 1
      lines.push(typeof line === 'string' ? { seq, text: line, level: 'info' } : { seq, ...line })
    }
    sendAfter(lastSeq, { status: 'running' })
  }

  return { runId, report, sendAfter, print }
}

/** Sends the lines and statuses that a test scripts, and replays them to a follower. */
export function createBuildScript(emit: Emit) {
  const schemes = ['Tides', 'Tides Widget']
  const simulators: Simulator[] = [
    { id: 'iphone-17', name: 'iPhone 17', runtime: 'iOS 26.1', isBooted: true },
    { id: 'iphone-16', name: 'iPhone 16', runtime: 'iOS 18.6', isBooted: false },
  ]
  const packageScripts: PackageScript[] = [{ name: 'test', body: 'jest', command: 'npm run test' }]
  const runningScripts: ScriptRun[] = []
  const runs: ReturnType<typeof createScriptedRun>[] = []
  const find = (runId: string) => runs.find((run) => run.runId === runId)

  function latest() {
    const run = runs.at(-1)
    if (!run) throw new Error('No run has reached the fake bridge')
    return run
  }

  function start({ runId }: { runId: string }) {
    runs.push(createScriptedRun(runId, emit))
    return {}
  }

  const handlers: HandlersFor<typeof buildCalls> = {
    'build.schemes': () => schemes,
    'build.simulators': () => simulators,
    'build.start': start,
    'build.lines': () => [],
    'script.list': () => packageScripts,
    'script.start': start,
    'script.running': () => runningScripts,
    'build.follow'({ runId, afterSeq }) {
      const run = find(runId)
      if (!run) throw new FarperchError('not_found', 'The Mac no longer has this log.')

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
    runningScripts,
    runs,
    print: (lines: ScriptedLine[]) => latest().print(lines),
    report: (changes: Partial<BuildProgress>) => latest().report(changes),
    finish: () => latest().report({ status: 'succeeded' }),
  }
}
