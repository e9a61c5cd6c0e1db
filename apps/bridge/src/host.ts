import type { Network } from './discovery/network'
import type { Desktop } from './mirror/desktop'
import type { Processes, Program } from './system/processes'

/** The bridge's seam to the machine that it runs on. The demo Mac and the tests hand in their own. */
export interface Host {
  homeFolder: string
  /** An agent, `git` or one of Xcode's tools. Asked anew each time, so a fresh install is noticed. */
  findProgram: (name: string) => Promise<Program | undefined>
  network: Network
  createDesktop: (processes: Processes) => Desktop
}
