import { createInterface } from 'node:readline'

import { createWorkQueue, FarperchError } from '@farperch/protocol'

import type { Child } from '../system/child'
import type { Processes, Program } from '../system/processes'
import { toLine, type WorkerAnswer, type WorkerMethods } from './workers/answerRequests'

export const WORKER_TIMEOUT_MS = 10_000

interface Setup {
  processes: Pick<Processes, 'start'>
  program: Program
  env?: NodeJS.ProcessEnv
  /** The start of each error message, such as "The screen couldn’t be captured". */
  errorPrefix: string
}

/**
 * Runs native code in a child process, so that a crash or a hang cannot affect the bridge. The
 * child starts on the first request, and restarts on the first one after it dies.
 */
export function createWorker<Methods extends WorkerMethods>(setup: Setup) {
  const exchanges = createWorkQueue()
  let running: { child: Child; lines: AsyncIterator<string, undefined> } | undefined
  let isClosed = false

  const fail = (cause: string) =>
    new FarperchError('unavailable', `${setup.errorPrefix}: ${cause}.`)

  function start() {
    const child = setup.processes.start(setup.program, [], { env: setup.env, isLongLived: true })
    // Only stderr shows why a library crashed or did not load.
    createInterface({ input: child.stderr }).on('line', (line) => console.error(line))
    return { child, lines: createInterface({ input: child.stdout })[Symbol.asyncIterator]() }
  }

  async function exchange(request: unknown): Promise<unknown> {
    if (isClosed) throw fail('the mirror has stopped')

    running ??= start()
    const { child, lines } = running
    const timer = setTimeout(() => void child.end(), WORKER_TIMEOUT_MS)
    child.stdin.write(toLine(request))
    const { value: line } = await lines.next()
    clearTimeout(timer)

    // A worker that dies in mid-answer leaves half a line.
    if (!line?.endsWith('}')) {
      running = undefined
      throw fail('the bridge’s helper stopped. Its terminal may say why')
    }

    const answer = JSON.parse(line) as WorkerAnswer
    if ('failure' in answer) throw fail(answer.failure)
    return answer.result
  }

  function ask<Name extends keyof Methods>(method: Name, ...inputs: Parameters<Methods[Name]>) {
    const answer = exchanges.add(() => exchange({ method, inputs }))
    return answer as Promise<Awaited<ReturnType<Methods[Name]>>>
  }

  /** Ends the child between two requests, so that the next starts a new one. */
  function restart(): Promise<void> {
    return exchanges.add(async () => {
      await running?.child.end()
      running = undefined
    })
  }

  async function close(): Promise<void> {
    isClosed = true
    await running?.child.end()
  }

  return { ask, restart, close }
}
