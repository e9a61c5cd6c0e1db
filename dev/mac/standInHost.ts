import type { Host } from '@farperch/bridge/src/host'
import type { Desktop } from '@farperch/bridge/src/mirror/desktop'
import type { Program } from '@farperch/bridge/src/system/processes'

import { loopbackNetwork } from './loopbackNetwork'

const GIT: Program = { command: 'git', args: [] }

/** A Host that has git and the given programs, and never finds anything else on this machine. */
export function createStandInHost(
  homeFolder: string,
  programs: Record<string, Program | undefined>,
  desktop: Desktop,
): Host {
  return {
    homeFolder,
    findProgram: (name) => Promise.resolve({ git: GIT, ...programs }[name]),
    network: loopbackNetwork,
    createDesktop: () => desktop,
  }
}
