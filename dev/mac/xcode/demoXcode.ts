import { join } from 'node:path'

import type { Program } from '@farperch/bridge/src/system/processes'
import { scriptProgram } from '@farperch/bridge/src/system/scriptProgram'

/** Records the launched app, so that the simulated desktop shows its window. */
const RECORD_LAUNCHED_APP = '[ "$1" != -n ] || printf %s "$2" > "$0"'
const DO_NOTHING: Program = { command: 'true', args: [] }

/** Scripts that print what Xcode's tools would. They compile and launch nothing. */
export function createDemoXcode(homeFolder: string): Record<string, Program> {
  return {
    xcodebuild: scriptProgram(join(__dirname, 'xcodebuild.ts'), homeFolder),
    xcrun: scriptProgram(join(__dirname, 'xcrun.ts'), homeFolder),
    open: { command: 'sh', args: ['-c', RECORD_LAUNCHED_APP, join(homeFolder, '.launched-app')] },
    ps: DO_NOTHING,
  }
}
