import type { Host } from '../host'
import type { Processes } from '../system/processes'
import type { Desktop } from './desktop'

export function createRealDesktop(_machine: {
  processes: Processes
  findProgram: Host['findProgram']
}): Desktop {
  return {}
}
