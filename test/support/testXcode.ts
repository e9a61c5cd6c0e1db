import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { makeTempFolder } from './tempFolder'

const TOOL_NAMES = ['xcodebuild', 'xcrun', 'xcode-select', 'open', 'ps']
const DEVICES = {
  'com.apple.CoreSimulator.SimRuntime.iOS-26-1': [
    { udid: 'PHONE', name: 'iPhone 17', state: 'Shutdown' },
  ],
  'com.apple.CoreSimulator.SimRuntime.xrOS-26-0': [
    { udid: 'VISION', name: 'Apple Vision Pro', state: 'Shutdown' },
  ],
}
const APP_SETTINGS = {
  WRAPPER_EXTENSION: 'app',
  TARGET_BUILD_DIR: '/Derived Data',
  FULL_PRODUCT_NAME: 'Tides.app',
  PRODUCT_BUNDLE_IDENTIFIER: 'com.example.Tides',
}

export const printJson = (value: unknown) => `echo '${JSON.stringify(value, null, 2)}'`

/** The shell commands that stand in for each job of Xcode's tools. */
const USUAL_SCRIPTS = {
  schemes: printJson({ workspace: { schemes: ['Tides'] } }),
  settings: printJson([{ buildSettings: APP_SETTINGS }]),
  build: 'echo "** BUILD SUCCEEDED **"',
  devices: printJson({ devices: DEVICES }),
  boot: 'true',
  install: 'true',
  open: 'true',
  developerFolder: 'echo /Old/Xcode.app/Contents/Developer',
  processList: 'true',
}

export type ToolScripts = Partial<typeof USUAL_SCRIPTS>

export function createTestXcode(changes: ToolScripts = {}) {
  const scripts = { ...USUAL_SCRIPTS, ...changes }
  const folder = makeTempFolder({
    calls: '',
    tool: `printf '%s\\t' "$@" >> "\${0%/*}/calls"; echo >> "\${0%/*}/calls"
      case "$*" in
        'xcodebuild -list'*) ${scripts.schemes};;
        xcodebuild*-showBuildSettings*) ${scripts.settings};;
        xcodebuild*) ${scripts.build};;
        'xcrun simctl list'*) ${scripts.devices};;
        'xcrun simctl boot '*) ${scripts.boot};;
        'xcrun simctl install'*) ${scripts.install};;
        open*) ${scripts.open};;
        xcode-select*) ${scripts.developerFolder};;
        ps*) ${scripts.processList};;
      esac`,
  })
  const program = (name: string) => ({ command: '/bin/sh', args: [join(folder, 'tool'), name] })

  /** Each call so far, as the tool's name and its arguments. */
  function toolCalls(): string[][] {
    const lines = readFileSync(join(folder, 'calls'), 'utf8').split('\t\n').slice(0, -1)
    return lines.map((line) => line.split('\t'))
  }

  return {
    programs: Object.fromEntries(TOOL_NAMES.map((name) => [name, program(name)])),
    toolCalls,
  }
}
