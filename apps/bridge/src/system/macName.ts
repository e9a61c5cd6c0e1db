import { hostname } from 'node:os'

import type { Processes, Program } from './processes'

/** Reads the name from System Settings. Without `scutil`, as on Linux, it uses the host name. */
export async function readMacName(processes: Processes, scutil?: Program): Promise<string> {
  const answer = scutil && (await processes.run(scutil, ['--get', 'ComputerName']))
  return answer?.exitCode === 0 ? answer.stdout.toString().trim() : hostname()
}
