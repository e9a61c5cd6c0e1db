import { addAbortListener } from 'node:events'

import { FarperchError } from '@farperch/protocol'

import type { Child } from '../system/child'
import { type Job, xcodebuildArgs } from './job'
import { createLogReader } from './log/logReader'
import { readLines } from './log/readLines'
import { describeExit, findAdvice } from './xcode/advice'

const BUILD_FAILED_EXIT_CODE = 65
const STOP_GRACE_MS = 5000
const PIPE_GRACE_MS = 2000
/** When the set-up is at fault, `xcodebuild` says so within its last lines. */
const LINES_KEPT_FOR_ADVICE = 200

async function readUntilExit(child: Child, onLine: (text: string) => void): Promise<number | null> {
  const outputs = [child.stdout, child.stderr]
  const reading = Promise.allSettled(outputs.map((output) => readLines(output, onLine)))
  child.stdin.end()
  const exitCode = await child.exited

  // A daemon that a script left behind can hold the pipes open for ever.
  const timer = setTimeout(() => outputs.forEach((output) => output.destroy()), PIPE_GRACE_MS)
  await reading
  clearTimeout(timer)
  return exitCode
}

function findCause(exitCode: number | null, firstError: string | undefined, lastLines: string[]) {
  // The end of an ordinary failure's log is the project's own text, which could say anything.
  if (firstError && exitCode === BUILD_FAILED_EXIT_CODE) {
    return findAdvice(firstError, exitCode) ?? firstError
  }

  const advice = findAdvice(lastLines.join('\n'), exitCode)
  return advice ?? firstError ?? describeExit('xcodebuild', exitCode)
}

/** Runs `xcodebuild build` into the run's log. Throws the cause if the build fails. */
export async function compile(job: Job): Promise<void> {
  const { run, tools, buildable } = job
  const child = await tools.start('xcodebuild', [...xcodebuildArgs(job), 'build'], {
    cwd: buildable.folder,
    env: { NSUnbufferedIO: 'YES' },
    isLongLived: true,
  })
  addAbortListener(run.signal, () => void child.end(STOP_GRACE_MS))
  run.markRunning()

  const reader = createLogReader()
  const lastLines: string[] = []
  const exitCode = await readUntilExit(child, (text) => {
    run.addLine(reader.read(text))
    lastLines.push(text)
    if (lastLines.length > LINES_KEPT_FOR_ADVICE) lastLines.shift()
  })
  run.signal.throwIfAborted()

  const unexplainedFailure = reader.finish()
  if (unexplainedFailure) run.addLine(unexplainedFailure)

  const firstError = reader.firstError()
  if (exitCode !== 0 || firstError) {
    throw new FarperchError('unavailable', findCause(exitCode, firstError, lastLines))
  }
}
