import type { Processes } from '../../system/processes'
import type { FindFile } from '../log/fileFinder'
import { readOutput } from '../log/readOutput'
import { createScriptLogReader } from '../log/scriptLog'
import type { Ending, Run } from '../run'

/** Starts the user's own shell. With both outputs in one pipe, lines keep their order. */
const USER_SHELL = {
  command: '/bin/sh',
  args: ['-c', 'exec "${SHELL:-/bin/sh}" -c "$1" </dev/null 2>&1', 'farperch-script'],
}
const COMMAND_NOT_FOUND = 127

interface Job {
  run: Run
  processes: Processes
  folder: string
  command: string
  findFile: FindFile
}

function describeFailure(exitCode: number | null): string {
  if (exitCode === null) return 'It was ended on the Mac, or couldn’t start.'
  if (exitCode !== COMMAND_NOT_FOUND) return `It exited with code ${exitCode}.`

  return 'It exited with code 127: a command wasn’t found. Scripts get the PATH of the terminal that started the bridge, but not its aliases.'
}

/** Runs a command into the run's log. Only its exit code decides the result. */
export async function runScript({
  run,
  processes,
  folder,
  command,
  findFile,
}: Job): Promise<Ending> {
  run.signal.throwIfAborted()
  const child = processes.start(USER_SHELL, [command], { cwd: folder, isLongLived: true })
  run.markRunning()

  const exitCode = await readOutput(child, run.signal, createScriptLogReader(run, findFile))
  if (exitCode === 0) return { status: 'succeeded' }

  return { status: 'failed', reason: describeFailure(exitCode) }
}
