import { stripVTControlCharacters } from 'node:util'

import { FarperchError, shorten } from '@farperch/protocol'

import type { FeatureContext } from '../../feature'
import type { Child } from '../../system/child'
import type { Program, StartOptions } from '../../system/processes'
import { ADVICE, describeExit, findAdvice } from './advice'

/** A simulator's first boot, or a project's first fetch of its packages, can take minutes. */
const TOOL_TIMEOUT_MS = 5 * 60_000
const MAX_COMPLAINT_LENGTH = 400
/** Xcode 27 renamed the app that shows a simulator. */
const SIMULATOR_APPS = ['Simulator', 'DeviceHub']

type ToolName = 'xcodebuild' | 'xcrun'
export type XcodeTools = ReturnType<typeof createXcodeTools>

/** The user's own `xcodebuild` and `xcrun`. No shell stands between, so an argument stays whole. */
export function createXcodeTools({ host, processes }: FeatureContext) {
  async function find(tool: ToolName): Promise<Program> {
    const program = await host.findProgram(tool)
    if (!program) throw new FarperchError('unavailable', ADVICE.noXcode)

    return program
  }

  async function start(tool: ToolName, args: string[], options: StartOptions): Promise<Child> {
    return processes.start(await find(tool), args, options)
  }

  /** Gives what the tool printed. A failure is thrown, with advice or the tool's own words. */
  async function ask(tool: ToolName, args: string[], options: StartOptions = {}): Promise<string> {
    const outcome = await processes.run(await find(tool), args, {
      ...options,
      timeoutMs: TOOL_TIMEOUT_MS,
    })
    const { exitCode, cutShortBy } = outcome
    const stdout = stripVTControlCharacters(outcome.stdout.toString())
    const stderr = stripVTControlCharacters(outcome.stderr.toString())
    if (exitCode === 0) return stdout
    if (cutShortBy === 'time') {
      throw new FarperchError('unavailable', 'Xcode didn’t answer in five minutes. Try again.')
    }

    const complaint = shorten(stderr.trim(), MAX_COMPLAINT_LENGTH)
    const failure = `${describeExit(tool, exitCode)} ${complaint}`.trim()
    throw new FarperchError('unavailable', findAdvice(stdout + stderr, exitCode) ?? failure)
  }

  /** Brings the simulator's window up for the Screen tab. A run does not depend on it. */
  async function showSimulator(signal: AbortSignal): Promise<void> {
    const open = await host.findProgram('open')
    if (!open) return

    for (const app of SIMULATOR_APPS) {
      const { exitCode, cutShortBy } = await processes.run(open, ['-a', app], { signal })
      if (exitCode === 0 || cutShortBy) return
    }
  }

  return { find, start, ask, showSimulator }
}
