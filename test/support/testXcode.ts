import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { isBuildActive, type Params } from '@farperch/protocol'

import { type FileTree, makeTempFolder } from './tempFolder'
import { startTestBridge } from './testBridge'
import { until } from './until'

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

export function createTestXcode(changes: Partial<typeof USUAL_SCRIPTS> = {}) {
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

type Setup = Partial<typeof USUAL_SCRIPTS> & { files?: FileTree }

/** The real bridge and a connected phone. The bridge's root is the project. */
export async function startBridgeWithXcode({ files, ...scripts }: Setup = {}) {
  const { programs, toolCalls } = createTestXcode(scripts)
  const mac = await startTestBridge({ programs, files: files ?? { 'Package.swift': '' } })
  const phone = await mac.connect()

  async function start(changes: Partial<Params<'build.start'>> = {}): Promise<string> {
    const runId = changes.runId ?? randomUUID()
    const usual = { runId, projectPath: mac.root, scheme: 'Tides', simulatorId: 'PHONE' }
    await phone.call('build.start', { ...usual, action: 'build', ...changes })
    return runId
  }

  async function startScript(command: string): Promise<string> {
    const runId = randomUUID()
    await phone.call('script.start', { runId, projectPath: mac.root, command })
    return runId
  }

  const lines = (client = phone) => client.events('build.log').flatMap((event) => event.lines)
  const untilEnded = (client = phone) =>
    until(() => client.events('build.status').find((progress) => !isBuildActive(progress)))

  return {
    mac,
    phone,
    toolCalls,
    start,
    startScript,
    lines,
    untilEnded,
    /** Gives the last status. */
    build: (changes?: Partial<Params<'build.start'>>) => start(changes).then(() => untilEnded()),
  }
}
