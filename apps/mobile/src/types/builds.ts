import type { BuildAction, BuildStatus, LaunchedApp, RunStep, TestCounts } from '@farperch/protocol'

export interface XcodeRequest {
  action: BuildAction
  projectPath: string
  scheme: string
  /** The id of a simulator, or of the My Mac destination. */
  simulatorId: string
  simulatorName: string
}

export interface ScriptRequest {
  action: 'script'
  projectPath: string
  command: string
}

export type RunRequest = XcodeRequest | ScriptRequest

/** One build, test run or script, from its start to its result. */
export interface BuildRun {
  id: string
  request: RunRequest
  status: BuildStatus
  step: RunStep | null
  /** Stop was tapped, and the Mac has yet to say how the run ended. */
  isStopping: boolean
  /** The project's files may have changed since this run started. */
  isOutdated: boolean
  errors: number
  warnings: number
  tests: TestCounts | null
  launched: LaunchedApp | null
  reason: string | null
  startedAt: number
  endedAt: number | null
  /** Measured on the Mac. Null until the run ends, or if the Mac could not measure it. */
  durationMs: number | null
}

export type XcodeRun = BuildRun & { request: XcodeRequest }
