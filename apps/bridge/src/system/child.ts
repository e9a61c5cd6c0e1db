import type { Readable, Writable } from 'node:stream'

/** A running program, at the head of its own process group. */
export interface Child {
  stdin: Writable
  stdout: Readable
  stderr: Readable
  /** The exit code, or null if it was killed or could not start. It never rejects. */
  exited: Promise<number | null>
  /** Sends SIGTERM to the whole process group, and SIGKILL once the grace has passed. */
  end: (graceMs?: number) => Promise<void>
}
