import { basename } from 'node:path'

import { hasCode, type RunStep } from '@farperch/protocol'

import { type Job, xcodebuildArgs } from './job'
import { parseBuiltApp } from './xcode/builtApp'

function allowAlreadyBooted(error: unknown): void {
  const isBooted = hasCode(error, 'unavailable') && error.message.includes('current state: Boot')
  if (!isBooted) throw error
}

/** Boots the simulator, then installs and launches the app that has just been built. */
export async function launch(job: Job): Promise<void> {
  const { run, tools, buildable, scheme, simulator } = job
  const options = { cwd: buildable.folder, signal: run.signal }
  const simctl = (...args: string[]) => tools.ask('xcrun', ['simctl', ...args], options)

  function announce(step: RunStep, text: string): void {
    run.signal.throwIfAborted()
    run.addLine({ text, level: 'info' })
    run.markRunning(step)
  }

  const settingsArgs = [...xcodebuildArgs(job), '-showBuildSettings', '-json']
  const app = parseBuiltApp(await tools.ask('xcodebuild', settingsArgs, options), scheme)

  announce('booting', `Booting ${simulator.name}`)
  await simctl('boot', simulator.id).catch(allowAlreadyBooted)
  await simctl('bootstatus', simulator.id, '-b')
  await tools.showSimulator(run.signal)

  announce('installing', `Installing ${basename(app.path)}`)
  await simctl('install', simulator.id, app.path)

  announce('launching', `Launching ${app.bundleId}`)
  await simctl('launch', '--terminate-running-process', simulator.id, app.bundleId)
  run.addLine({ text: `${basename(app.path)} is running on ${simulator.name}`, level: 'info' })
}
