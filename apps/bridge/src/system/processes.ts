import { spawn } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'

import type { Child } from './child'
import { type RunOptions, runToEnd } from './runToEnd'
import { readTerminalEnvironment } from './terminalEnvironment'

/** An executable, with the arguments that always come first. */
export interface Program {
  command: string
  args: string[]
}

export interface StartOptions {
  cwd?: string
  /** Added to the environment of the terminal that started the bridge. */
  env?: NodeJS.ProcessEnv
  /** Kills the process at once when aborted. */
  signal?: AbortSignal
  /** Adds a watchdog, so that the process ends even if the bridge is killed with SIGKILL. */
  isLongLived?: boolean
}

export type Processes = ReturnType<typeof createProcesses>

function signalGroup(pid: number | undefined, signal: NodeJS.Signals): void {
  try {
    if (pid) process.kill(-pid, signal)
  } catch {
    // The group has already exited.
  }
}

/** Starts a shell that blocks on a pipe from the bridge, and kills the group if the bridge dies. */
function startWatchdog(pid: number) {
  const script = 'read -r line; kill -s KILL -- "-$1"'
  return spawn('/bin/sh', ['-c', script, 'farperch-watchdog', String(pid)], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  }).on('error', console.error)
}

/** Starts and ends every child process. Each leads its own group, so its children end with it. */
export function createProcesses() {
  const terminalEnvironment = readTerminalEnvironment()
  const running = new Set<Child>()

  function start(program: Program, args: string[], options: StartOptions = {}): Child {
    const spawned = spawn(program.command, [...program.args, ...args], {
      cwd: options.cwd,
      env: { ...terminalEnvironment, ...options.env },
      detached: true,
    })
    const { pid, stdin, stdout, stderr } = spawned
    const watchdog = options.isLongLived && pid ? startWatchdog(pid) : undefined
    const kill = () => signalGroup(pid, 'SIGKILL')
    const outputClosed = new Promise((resolve) => spawned.on('close', resolve))
    let graceOver = Promise.resolve()

    const exited = new Promise<number | null>((resolve) => {
      spawned.on('exit', resolve).on('error', () => resolve(null))
    }).finally(async () => {
      // A shell exits on SIGTERM at once, while its children may still be cleaning up.
      await Promise.race([outputClosed, graceOver])
      kill()
      watchdog?.kill('SIGKILL')
      options.signal?.removeEventListener('abort', kill)
      running.delete(child)
    })

    async function end(graceMs = 0): Promise<void> {
      if (!running.has(child)) return

      signalGroup(pid, 'SIGTERM')
      graceOver = sleep(graceMs, undefined, { ref: false })
      const timer = setTimeout(kill, graceMs)
      await exited
      clearTimeout(timer)
    }

    // Writing to a dead child fails. The caller learns of that from `exited`.
    stdin.on('error', () => stdin.destroy())
    options.signal?.addEventListener('abort', kill)
    if (options.signal?.aborted) kill()

    const child: Child = { stdin, stdout, stderr, exited, end }
    running.add(child)
    return child
  }

  function run(program: Program, args: string[], options: StartOptions & RunOptions = {}) {
    return runToEnd(start(program, args, options), options)
  }

  async function endAll(): Promise<void> {
    await Promise.all([...running].map((child) => child.end()))
  }

  return { start, run, endAll }
}
