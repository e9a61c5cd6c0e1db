import { homedir } from 'node:os'
import { join } from 'node:path'

import which from 'which'

import { realNetwork } from './discovery/realNetwork'
import type { Host } from './host'
import { createRealDesktop } from './mirror/realDesktop'
import type { Program } from './system/processes'
import { readTerminalEnvironment } from './system/terminalEnvironment'

/** Finds a program as the user's shell would: on the terminal's PATH, with `~` as the home folder. */
export async function findProgram(name: string, home = homedir()): Promise<Program | undefined> {
  const expanded = name.startsWith('~/') ? join(home, name.slice(1)) : name
  const command = await which(expanded, { nothrow: true, path: readTerminalEnvironment().PATH })
  return command ? { command, args: [] } : undefined
}

export const realHost: Host = {
  homeFolder: homedir(),
  findProgram,
  network: realNetwork,
  createDesktop: (processes) => createRealDesktop({ processes, findProgram }),
}
