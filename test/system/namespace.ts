import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'

import { afterTest } from '../support/afterTest'

export type Namespace = ReturnType<typeof createNamespace>

/** A network of its own that has only loopback. It needs Linux and root. */
export function createNamespace() {
  const name = `farperch-${randomBytes(4).toString('hex')}`
  const ip = (...args: string[]) => execFileSync('ip', ['-n', name, ...args])

  execFileSync('ip', ['netns', 'add', name])
  afterTest(() => execFileSync('ip', ['netns', 'delete', name]))
  ip('link', 'set', 'lo', 'up')

  return {
    name,
    ip,
    /** The words to put before a command, to run it in there. */
    under: ['ip', 'netns', 'exec', name],
  }
}
