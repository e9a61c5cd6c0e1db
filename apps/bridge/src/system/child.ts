import type { Readable, Writable } from 'node:stream'

/** A child process that leads its own process group. */
export interface Child {
  stdin: Writable
  stdout: Readable
  stderr: Readable
  /** The exit code, or null if it was killed or could not start. It never rejects. */
  exited: Promise<number | null>
  /** Sends SIGTERM to the whole process group, and SIGKILL after `graceMs`. */
  end: (graceMs?: number) => Promise<void>
}
