import { existsSync } from 'node:fs'
import { basename, join } from 'node:path'

import {
  FarperchError,
  hasCode,
  type LaunchedApp,
  MY_MAC,
  type RunStep,
  type Simulator,
} from '@farperch/protocol'
import * as v from 'valibot'

import type { Run } from '../run'
import { ADVICE } from './advice'
import { parseToolJson, type XcodeTools } from './tools'

const PROCESS_ROW = /^ *(\d+) (.+)$/gm

const appTargetSchema = v.object({
  target: v.optional(v.string()),
  buildSettings: v.object({
    WRAPPER_EXTENSION: v.literal('app'),
    TARGET_BUILD_DIR: v.string(),
    FULL_PRODUCT_NAME: v.string(),
    PRODUCT_BUNDLE_IDENTIFIER: v.string(),
    PLATFORM_NAME: v.optional(v.string()),
  }),
})

interface Launch {
  run: Run
  tools: XcodeTools
  app: ReturnType<typeof parseBuiltApp>
}

/** Finds the app among a scheme's targets, preferring the one with the scheme's name. */
export function parseBuiltApp(buildSettings: string, scheme: string) {
  const targets = parseToolJson(v.array(v.unknown()), buildSettings)
  const apps = targets.filter((target) => v.is(appTargetSchema, target))
  const settings = (apps.find(({ target }) => target === scheme) ?? apps[0])?.buildSettings
  if (!settings) throw new FarperchError('unavailable', ADVICE.nothingToRun)

  return {
    path: join(settings.TARGET_BUILD_DIR, settings.FULL_PRODUCT_NAME),
    fileName: settings.FULL_PRODUCT_NAME,
    bundleId: settings.PRODUCT_BUNDLE_IDENTIFIER,
    platform: settings.PLATFORM_NAME,
  }
}

function beginStep(run: Run, step: RunStep, text: string): void {
  run.signal.throwIfAborted()
  run.addLine({ text, level: 'info' })
  run.markRunning(step)
}

function allowAlreadyBooted(error: unknown): void {
  const isBooted = hasCode(error, 'unavailable') && error.message.includes('current state: Boot')
  if (!isBooted) throw error
}

/** Opens the simulator's window, and returns the name of its app. Failures are ignored. */
async function showSimulator({ run: { signal }, tools }: Launch, { id }: Simulator) {
  const developerFolder = await tools
    .exec('xcode-select', ['-p'], { signal })
    .catch(() => undefined)
  // From Xcode 27, DeviceHub shows simulators, and opens a device's window only for its URL.
  const deviceHub = developerFolder && join(developerFolder.trim(), '../Applications/DeviceHub.app')
  const hasDeviceHub = deviceHub && existsSync(deviceHub)
  const args = hasDeviceHub ? [deviceHub, `devices://device/open?id=${id}`] : ['Simulator']

  await tools.exec('open', ['-a', ...args], { signal }).catch(() => undefined)
  return hasDeviceHub ? 'DeviceHub' : 'Simulator'
}

export async function launchOnSimulator(
  launch: Launch,
  simulator: Simulator,
): Promise<LaunchedApp> {
  const { run, tools, app } = launch
  const simctl = (...args: string[]) =>
    tools.exec('xcrun', ['simctl', ...args], { signal: run.signal })

  beginStep(run, 'booting', `Booting ${simulator.name}`)
  await simctl('boot', simulator.id).catch(allowAlreadyBooted)
  await simctl('bootstatus', simulator.id, '-b')
  const viewer = await showSimulator(launch, simulator)

  beginStep(run, 'installing', `Installing ${app.fileName}`)
  await simctl('install', simulator.id, app.path)

  beginStep(run, 'launching', `Launching ${app.bundleId}`)
  await simctl('launch', '--terminate-running-process', simulator.id, app.bundleId)
  run.addLine({ text: `${app.fileName} is running on ${simulator.name}`, level: 'info' })
  return { app: viewer, title: simulator.name }
}

/** Matches by the built app's path, so that a copy in /Applications keeps running. */
async function quitEarlierBuild({ run, tools, app }: Launch): Promise<void> {
  const processList = await tools.exec('ps', ['-xww', '-o', 'pid=', '-o', 'comm='], {
    signal: run.signal,
  })

  for (const [, pid, executable] of processList.matchAll(PROCESS_ROW)) {
    try {
      if (executable?.startsWith(`${app.path}/`)) process.kill(Number(pid))
    } catch {
      // The process has already exited.
    }
  }
}

export async function launchOnMac(launch: Launch): Promise<LaunchedApp> {
  const { run, tools, app } = launch
  if (app.platform === 'iphoneos') throw new FarperchError('unavailable', ADVICE.notAMacApp)

  beginStep(run, 'launching', `Launching ${app.bundleId}`)
  await quitEarlierBuild(launch)
  // Without -n, `open` would only bring forward a copy that is still running.
  await tools.exec('open', ['-n', app.path], { signal: run.signal })
  run.addLine({ text: `${app.fileName} is running on ${MY_MAC.name}`, level: 'info' })
  return { app: basename(app.fileName, '.app') }
}
