import { join } from 'node:path'

import type { Program } from '@farperch/bridge/src/system/processes'
import { scriptProgram } from '@farperch/bridge/src/system/scriptProgram'

/** Scripts that print what Xcode's tools would. They compile and launch nothing. */
export function createDemoXcode(homeFolder: string): Record<string, Program> {
  return {
    xcodebuild: scriptProgram(join(__dirname, 'xcodebuild.ts'), homeFolder),
    xcrun: scriptProgram(join(__dirname, 'xcrun.ts'), homeFolder),
  }
}
