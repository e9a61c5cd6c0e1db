import type { Chunk } from '@farperch/protocol'

import type { Config } from '../config'
import type { Host } from '../host'
import type { Processes } from '../system/processes'

/** A locked phone can look connected, so only an acknowledgement shows that the user was told. */
export const ACKNOWLEDGE_TIMEOUT_MS = 10_000
export const ALERT_TIME_LIMIT_MS = 10_000

const NEEDS_ANSWER = 'An agent needs your answer in Farperch.'
const FINISHED = 'An agent has finished in Farperch.'
const FAILED = 'An agent has failed in Farperch.'

interface Dependencies {
  alertCommand: Config['alertCommand']
  findProgram: Host['findProgram']
  processes: Pick<Processes, 'run'>
  log: (line: string) => void
}

interface PendingAlert {
  chunk: Chunk
  message: string
  timer: NodeJS.Timeout
}

export type Alerts = ReturnType<typeof createAlerts>

function chooseMessage(chunk: Chunk): string | undefined {
  if (chunk.kind === 'approval' || chunk.kind === 'question') return NEEDS_ANSWER
  if (chunk.kind !== 'end' && chunk.kind !== 'lateWork') return undefined
  if (chunk.status === 'complete') return FINISHED

  return chunk.status === 'failed' ? FAILED : undefined
}

/** Runs the user's `alertCommand` when no phone acknowledges a request or a turn's end. */
export function createAlerts({ alertCommand, findProgram, processes, log }: Dependencies) {
  const pending = new Set<PendingAlert>()

  function take(matches: (chunk: Chunk) => boolean): PendingAlert[] {
    const taken = [...pending].filter(({ chunk }) => matches(chunk))
    for (const alert of taken) {
      clearTimeout(alert.timer)
      pending.delete(alert)
    }
    return taken
  }

  /** Returns the problem, or undefined on success. */
  async function run(message: string): Promise<string | undefined> {
    const program = alertCommand && (await findProgram(alertCommand.command))
    if (!program) return 'isn’t installed'

    const { exitCode, cutShortBy } = await processes.run(program, [...alertCommand.args, message], {
      timeoutMs: ALERT_TIME_LIMIT_MS,
    })
    if (cutShortBy === 'time') return `was ended after ${ALERT_TIME_LIMIT_MS / 1000} seconds`

    return exitCode === 0 ? undefined : 'failed'
  }

  /** Sends one alert for all of a turn's pending ones. A request's message takes priority. */
  async function raise({ turnId }: Chunk, message: string): Promise<void> {
    const covered = take((chunk) => chunk.turnId === turnId)
    const needsAnswer = covered.some((alert) => alert.message === NEEDS_ANSWER)

    const problem = await run(needsAnswer ? NEEDS_ANSWER : message)
    if (problem) log(`The alertCommand in config.json ${problem}.`)
  }

  function observe(chunk: Chunk): void {
    if (chunk.kind === 'resolved') {
      take((asked) => 'requestId' in asked && asked.requestId === chunk.requestId)
    }

    const message = alertCommand && chooseMessage(chunk)
    if (!message) return

    const onTimeout = () => void raise(chunk, message).catch(console.error)
    pending.add({ chunk, message, timer: setTimeout(onTimeout, ACKNOWLEDGE_TIMEOUT_MS).unref() })
  }

  async function report(): Promise<string[]> {
    if (!alertCommand || (await findProgram(alertCommand.command))) return []

    return [`  ✗ The alertCommand in config.json, \`${alertCommand.command}\`, isn’t installed.`]
  }

  return {
    observe,
    acknowledge: (turnId: string, seq: number) =>
      void take((chunk) => chunk.turnId === turnId && chunk.seq <= seq),
    report,
    close: () => void take(() => true),
  }
}
