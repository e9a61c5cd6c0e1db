import { stripVTControlCharacters } from 'node:util'

import { FarperchError, shorten } from '@farperch/protocol'
import * as v from 'valibot'

import type { Host } from '../../host'
import type { Child } from '../../system/child'
import type { Processes, Program, StartOptions } from '../../system/processes'
import { ADVICE, describeExit, findAdvice } from './advice'

/** A simulator's first boot, or a project's first fetch of its packages, can take minutes. */
const TOOL_TIMEOUT_MS = 5 * 60_000
const MAX_STDERR_LENGTH = 400

type ToolName = 'xcodebuild' | 'xcrun' | 'xcode-select' | 'open' | 'ps'
export type XcodeTools = ReturnType<typeof createXcodeTools>

/** Xcode's tools print notices around their JSON, and some of those start with a brace. */
function cutOutJson(output: string): string {
  const lines = output.split('\n').map((line) => line.trimEnd())
  const first = lines.findIndex((line) => line === '{' || line === '[')
  const last = lines.findLastIndex((line) => line === '}' || line === ']')

  return first === -1 ? output : lines.slice(first, last + 1).join('\n')
}

export function parseToolJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  output: string,
): Output {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), cutOutJson(output))
  if (parsed.success) return parsed.output

  throw new FarperchError(
    'unavailable',
    'Xcode’s answer couldn’t be read. Open Xcode on the Mac to check that it works.',
  )
}

/** Runs Xcode's tools without a shell, so arguments need no quoting. */
export function createXcodeTools(host: Pick<Host, 'findProgram'>, processes: Processes) {
  async function find(tool: ToolName): Promise<Program> {
    const program = await host.findProgram(tool)
    if (program) return program

    const isPartOfXcode = tool.startsWith('xc')
    const advice = isPartOfXcode ? ADVICE.noXcode : `\`${tool}\` isn’t on the bridge’s PATH.`
    throw new FarperchError('unavailable', advice)
  }

  async function start(tool: ToolName, args: string[], options: StartOptions): Promise<Child> {
    return processes.start(await find(tool), args, options)
  }

  /** Returns the tool's stdout. On failure, throws advice or the tool's own error text. */
  async function exec(tool: ToolName, args: string[], options: StartOptions = {}): Promise<string> {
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

    const detail = shorten(stderr.trim(), MAX_STDERR_LENGTH)
    const failure = `${describeExit(tool, exitCode)} ${detail}`.trim()
    throw new FarperchError('unavailable', findAdvice(stdout + stderr, exitCode) ?? failure)
  }

  return { find, start, exec }
}
