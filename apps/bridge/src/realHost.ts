import { homedir } from 'node:os'

import which from 'which'

import { realNetwork } from './discovery/realNetwork'
import type { Host } from './host'
import { createRealDesktop } from './mirror/realDesktop'
import type { Program } from './system/processes'

async function findProgram(name: string): Promise<Program | undefined> {
  const command = await which(name, { nothrow: true })
  return command ? { command, args: [] } : undefined
}

export const realHost: Host = {
  homeFolder: homedir(),
  findProgram,
  network: realNetwork,
  createDesktop: (processes) => createRealDesktop({ processes, findProgram }),
}
