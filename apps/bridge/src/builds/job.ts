import type { Simulator } from '@farperch/protocol'

import type { Run } from './run'
import type { Buildable } from './xcode/buildable'
import { destinationOf } from './xcode/simulators'
import type { XcodeTools } from './xcode/tools'

/** What to build, for which simulator, and where to write down how it goes. */
export interface Job {
  run: Run
  tools: XcodeTools
  buildable: Buildable
  scheme: string
  simulator: Simulator
}

export function xcodebuildArgs({ buildable, scheme, simulator }: Job): string[] {
  return [...buildable.args, '-scheme', scheme, '-destination', destinationOf(simulator)]
}
