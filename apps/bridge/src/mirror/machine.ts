import type { Host } from '../host'
import type { Processes } from '../system/processes'

/** What the real desktop needs of the computer that it runs on. */
export interface Machine {
  processes: Processes
  findProgram: Host['findProgram']
}
