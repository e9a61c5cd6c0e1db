import { hostname } from 'node:os'

import type { Processes, Program } from './processes'

/** The name from System Settings, such as "Studio Mac". Without `scutil`, as on Linux, the host name. */
export async function readMacName(processes: Processes, scutil?: Program): Promise<string> {
  const answer = scutil && (await processes.run(scutil, ['--get', 'ComputerName']))
  return answer?.exitCode === 0 ? answer.stdout.toString().trim() : hostname()
}
