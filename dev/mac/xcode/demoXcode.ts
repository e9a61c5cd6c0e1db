import { join } from 'node:path'

import type { Program } from '@farperch/bridge/src/system/processes'
import { scriptProgram } from '@farperch/bridge/src/system/scriptProgram'

const DO_NOTHING: Program = { command: 'true', args: [] }

/** Scripts that print what Xcode's tools would. They compile and launch nothing. */
export function createDemoXcode(homeFolder: string): Record<string, Program> {
  return {
    xcodebuild: scriptProgram(join(__dirname, 'xcodebuild.ts'), homeFolder),
    xcrun: scriptProgram(join(__dirname, 'xcrun.ts'), homeFolder),
    open: DO_NOTHING,
    ps: DO_NOTHING,
  }
}
