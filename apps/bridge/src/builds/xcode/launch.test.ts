import { spawn } from 'node:child_process'

import { MY_MAC } from '@farperch/protocol'

import { afterTest } from '../../../../../test/support/afterTest'
import { isRunning } from '../../../../../test/support/isRunning'
import { makeTempFolder } from '../../../../../test/support/tempFolder'
import { startBuilds } from '../../../../../test/support/testBuilds'
import { until } from '../../../../../test/support/until'

describe('Run', () => {
  test('boots, installs and launches', async () => {
    const { build, toolCalls } = await startBuilds()

    await build({ action: 'run' })

    expect(toolCalls().slice(3)).toEqual([
      ['xcrun', 'simctl', 'boot', 'PHONE'],
      ['xcrun', 'simctl', 'bootstatus', 'PHONE', '-b'],
      ['xcode-select', '-p'],
      ['open', '-a', 'Simulator'],
      ['xcrun', 'simctl', 'install', 'PHONE', '/Derived Data/Tides.app'],
      ['xcrun', 'simctl', 'launch', '--terminate-running-process', 'PHONE', 'com.example.Tides'],
    ])
  })

  test('shows the device in DeviceHub where the selected Xcode has that', async () => {
    const xcode = makeTempFolder({ 'Applications/DeviceHub.app/Info.plist': '' })
    const { build, toolCalls } = await startBuilds({
      developerFolder: `echo ${xcode}/Developer`,
    })

    await build({ action: 'run' })

    expect(toolCalls().filter(([tool]) => tool === 'open')).toEqual([
      ['open', '-a', `${xcode}/Applications/DeviceHub.app`, 'devices://device/open?id=PHONE'],
    ])
  })

  test('reports each step', async () => {
    const { build, phone } = await startBuilds()

    await build({ action: 'run' })

    const steps = phone.events('build.status').flatMap(({ step }) => step ?? [])
    expect(steps).toEqual(['booting', 'installing', 'launching'])
  })

  test.each([
    ['is booted already', { boot: 'echo "in current state: Booted" >&2; exit 149' }],
    ['will not show its window', { open: 'exit 1' }],
  ])('succeeds on a simulator that %s', async (_case, scripts) => {
    const { build } = await startBuilds(scripts)

    expect(await build({ action: 'run' })).toMatchObject({ status: 'succeeded' })
  })

  test('fails in the tool’s own words when the app will not install', async () => {
    const { build } = await startBuilds({ install: 'echo "No space" >&2; exit 1' })

    expect((await build({ action: 'run' })).reason).toContain('No space')
  })
})

describe('My Mac', () => {
  const ON_MAC = { action: 'run', simulatorId: MY_MAC.id } as const

  test('builds and launches with no simulator on the Mac', async () => {
    const { build, toolCalls } = await startBuilds({ devices: 'exit 72' })

    expect((await build(ON_MAC)).launched).toEqual({ app: 'Tides' })
    expect(toolCalls()[0]).toContain('platform=macOS')
    expect(toolCalls().at(-1)).toEqual(['open', '-n', '/Derived Data/Tides.app'])
  })

  test('quits the earlier build, and not an installed copy', async () => {
    const [built, installed] = [spawn('sleep', ['60']), spawn('sleep', ['60'])]
    afterTest(() => [built, installed].forEach((app) => app.kill()))
    const { build } = await startBuilds({
      processList: `echo " ${built.pid} /Derived Data/Tides.app/Contents/MacOS/Tides"
        echo " ${installed.pid} /Applications/Tides.app/Contents/MacOS/Tides"`,
    })

    await build(ON_MAC)

    await until(() => !isRunning(built.pid))
    expect(isRunning(installed.pid)).toBe(true)
  })
})
