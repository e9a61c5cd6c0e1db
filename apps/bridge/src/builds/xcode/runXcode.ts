import { type BuildAction, FarperchError, MY_MAC } from '@farperch/protocol'

import type { FindFile } from '../log/fileFinder'
import { readOutput } from '../log/readOutput'
import { createXcodeLogReader } from '../log/xcodeLog'
import type { Ending, Run } from '../run'
import { ADVICE, describeExit, findAdvice } from './advice'
import type { Buildable } from './buildable'
import { launchOnMac, launchOnSimulator, parseBuiltApp } from './launch'
import { destinationOf, listSimulators } from './simulators'
import type { XcodeTools } from './tools'

const BUILD_FAILED_EXIT_CODE = 65
/** `xcodebuild` reports set-up problems within its last lines. */
const LINES_KEPT_FOR_ADVICE = 200

/** Without this, Xcode prints the whole environment, secrets included, before each script. */
const HIDE_ENVIRONMENT = '-hideShellScriptEnvironment'
/** Tests that run in parallel print only that they failed, and not where or why. */
const TEST_ARGS = ['-parallel-testing-enabled', 'NO', 'test']

interface Job {
  run: Run
  tools: XcodeTools
  buildable: Buildable
  scheme: string
  simulatorId: string
  action: BuildAction
  findFile?: FindFile
}

async function findSimulator({ run, tools, simulatorId }: Job) {
  const simulators = await listSimulators(tools, run.signal)
  const simulator = simulators.find(({ id }) => id === simulatorId)
  if (!simulator) throw new FarperchError('unavailable', ADVICE.simulatorGone)

  return simulator
}

function findCause(exitCode: number | null, firstError: string | undefined, lastLines: string[]) {
  // After an ordinary failure, the last lines are the project's own and could match by chance.
  if (firstError && exitCode === BUILD_FAILED_EXIT_CODE) {
    return findAdvice(firstError, exitCode) ?? firstError
  }

  const advice = findAdvice(lastLines.join('\n'), exitCode)
  return advice ?? firstError ?? describeExit('xcodebuild', exitCode)
}

/** Builds or tests, and logs the output. Throws the cause unless `xcodebuild` exits with 0. */
async function runXcodebuild(job: Job, targetArgs: string[]): Promise<void> {
  const { run, tools, buildable, action, findFile } = job
  const args = [...targetArgs, HIDE_ENVIRONMENT, ...(action === 'test' ? TEST_ARGS : ['build'])]
  const child = await tools.start('xcodebuild', args, {
    cwd: buildable.folder,
    env: { NSUnbufferedIO: 'YES' },
    isLongLived: true,
  })
  run.markRunning()

  const reader = createXcodeLogReader(run, findFile)
  const lastLines: string[] = []
  const exitCode = await readOutput(child, run.signal, (text) => {
    reader.read(text)
    lastLines.push(text)
    if (lastLines.length > LINES_KEPT_FOR_ADVICE) lastLines.shift()
  })

  const hasFailed = exitCode !== 0
  const firstError = reader.finish({ hasFailed })
  if (hasFailed) throw new FarperchError('unavailable', findCause(exitCode, firstError, lastLines))
}

/** Builds, tests or runs a scheme, for a simulator or for the Mac itself. */
export async function runXcode(job: Job): Promise<Ending> {
  const { run, tools, buildable, scheme, simulatorId, action } = job
  const simulator = simulatorId === MY_MAC.id ? undefined : await findSimulator(job)
  const destination = simulator ? destinationOf(simulator) : 'platform=macOS'
  const targetArgs = [...buildable.args, '-scheme', scheme, '-destination', destination]

  await runXcodebuild(job, targetArgs)
  // Sets counts of 0, so that the phone can show that no tests ran.
  if (action === 'test') run.addTests({})
  if (action !== 'run') return { status: 'succeeded' }

  const settings = await tools.exec('xcodebuild', [...targetArgs, '-showBuildSettings', '-json'], {
    cwd: buildable.folder,
    signal: run.signal,
  })
  const app = parseBuiltApp(settings, scheme)
  const launched = simulator
    ? await launchOnSimulator({ run, tools, app }, simulator)
    : await launchOnMac({ run, tools, app })
  return { status: 'succeeded', launched }
}
