import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

interface Launch {
  env?: NodeJS.ProcessEnv
  /** A command to run it under, such as `ip netns exec NAME`. */
  under?: string[]
}

/** Runs one of the repository's commands as a user would, in a process group of its own. */
export function startNpmScript(
  name: string,
  args: string[],
  { env = process.env, under = [] }: Launch = {},
) {
  const [command = 'npm', ...words] = [...under, 'npm', 'run', '--silent', name, '--', ...args]
  const child = spawn(command, words, {
    cwd: join(__dirname, '../..'),
    env: { ...env, npm_config_update_notifier: 'false' },
    detached: true,
  })
  const exited = once(child, 'close').then(([code]) => code as number | null)
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text))
  }

  /** Waits for the pattern to be printed, and returns its first group. */
  async function printed(pattern: RegExp): Promise<string> {
    while (!pattern.test(output)) {
      const hasEnded = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exited.then(() => true),
      ])
      if (hasEnded && !pattern.test(output)) throw new Error(`npm run ${name} ended:\n${output}`)
    }
    return pattern.exec(output)?.[1] ?? ''
  }

  /** Sends SIGINT to the process group, as Ctrl-C does. */
  async function interrupt(): Promise<void> {
    if (child.pid && child.exitCode === null && !child.signalCode) {
      process.kill(-child.pid, 'SIGINT')
    }
    await exited
  }

  return { pid: child.pid, output: () => output, exited, printed, interrupt }
}
