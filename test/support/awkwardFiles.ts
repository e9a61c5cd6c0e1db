import { execFileSync } from 'node:child_process'
import { chmodSync, truncateSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

import { afterTest } from './afterTest'

const NOBODY = 65_534

export function makePipe(path: string): void {
  execFileSync('mkfifo', [path])
}

/** Makes a file with a size and no blocks, like an iCloud placeholder. */
export function makeDataless(path: string, size: number): void {
  writeFileSync(path, '')
  truncateSync(path, size)
}

/** Root may read anything, so under root the rest of the test runs as nobody. */
export function makeUnreadable(folder: string): void {
  chmodSync(dirname(folder), 0o755)
  chmodSync(folder, 0o000)
  afterTest(() => chmodSync(folder, 0o755))
  if (process.geteuid?.() !== 0) return

  process.seteuid?.(NOBODY)
  afterTest(() => process.seteuid?.(0))
}
