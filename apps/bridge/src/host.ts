import type { Network } from './discovery/network'
import type { Desktop } from './mirror/desktop'
import type { Processes, Program } from './system/processes'

/** The bridge's interface to its machine. The demo Mac and the tests inject their own. */
export interface Host {
  homeFolder: string
  /** Finds an agent, `git` or an Xcode tool. It is not cached, so a new install is noticed. */
  findProgram: (name: string) => Promise<Program | undefined>
  network: Network
  createDesktop: (processes: Processes) => Desktop
}
