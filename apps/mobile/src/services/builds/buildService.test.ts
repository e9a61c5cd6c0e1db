import { FarperchError, KEPT_LOG_LINES } from '@farperch/protocol'

import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'
import { KEPT_RUNS_PER_PROJECT } from './buildService'

const latestRun = (mac) => mac.builds.store.getState().runs[0]
const liveLines = (mac) => mac.builds.liveLogStore.getState()[latestRun(mac).id]
const untilEnded = (mac) => until(() => latestRun(mac).endedAt !== null && latestRun(mac))
const textsOf = (lines) => lines.map(({ text }) => text)

async function startBuilding() {
  const paired = await startPairedApp()
  const runId = await paired.mac.builds.startRemembered(TIDES.path, 'build')
  paired.bridge.builds.print(['one'])
  await until(() => liveLines(paired.mac).length > 0)

  async function relaunch() {
    await paired.app.close()
    return (await startApp(paired.phone)).mac()
  }
  return { ...paired, xcode: paired.bridge.builds, runId, relaunch }
}

describe('starting', () => {
  test('does not guess among other schemes', async () => {
    const { mac, bridge } = await startPairedApp()
    bridge.builds.schemes[0] = 'Staging'

    await expect(mac.builds.startRemembered(TIDES.path, 'build')).rejects.toThrow('Choose a scheme')
  })

  test('twice at once makes one build, of the scheme named after the project, on the booted simulator', async () => {
    const { mac, bridge } = await startPairedApp()
    const start = () => mac.builds.startRemembered(TIDES.path, 'build')

    await Promise.allSettled([start(), start()])

    expect(bridge.received('build.start')).toMatchObject([
      { projectPath: TIDES.path, scheme: 'Tides', simulatorId: 'iphone-17', action: 'build' },
    ])
  })

  test('an old run again uses its own scheme, whatever has been chosen since', async () => {
    const { mac, bridge, xcode } = await startBuilding()
    xcode.finish()
    await mac.builds.choices.chooseScheme(TIDES.path, 'Tides Widget')

    const runId = await mac.builds.start((await untilEnded(mac)).request)

    expect(bridge.received('build.start')[1]).toMatchObject({ runId, scheme: 'Tides' })
  })

  test('leaves no run behind when the Mac refuses', async () => {
    const { mac, bridge } = await startPairedApp()
    bridge.handlers['build.start'] = () => Promise.reject(new FarperchError('busy', 'Busy.'))

    await expect(mac.builds.startRemembered(TIDES.path, 'build')).rejects.toThrow('Busy.')

    expect(latestRun(mac)).toBeUndefined()
  })
})

describe('after a lost connection', () => {
  test('the log catches up', async () => {
    const { mac, bridge, xcode } = await startBuilding()

    bridge.drop()
    xcode.print(['two'])
    xcode.finish()
    await untilEnded(mac)

    expect(textsOf(liveLines(mac))).toEqual(['one', 'two'])
  })

  test('a line that is sent again shows once', async () => {
    const { mac, xcode } = await startBuilding()

    xcode.runs[0].sendAfter(0, { status: 'succeeded' })
    await untilEnded(mac)

    expect(textsOf(liveLines(mac))).toEqual(['one'])
  })

  test('a run that the Mac does not know fails, rather than starting again', async () => {
    const { mac, bridge, xcode } = await startBuilding()

    xcode.runs.pop()
    bridge.drop()

    expect((await untilEnded(mac)).status).toBe('failed')
    expect(bridge.received('build.start')).toHaveLength(1)
  })

  test('a Stop that was tapped offline arrives', async () => {
    const { mac, bridge, runId } = await startBuilding()
    const addresses = bridge.addresses.splice(0)
    bridge.drop()
    await until(() => !mac.connection.isConnected())

    await mac.builds.stop(runId)
    bridge.addresses.push(...addresses)
    mac.connection.tryNow()

    expect((await untilEnded(mac)).status).toBe('stopped')
  })

  test('a new build waits to hear that the last one has ended', async () => {
    const { mac, bridge, xcode } = await startBuilding()
    bridge.handlers['build.follow'] = () => ({})
    bridge.drop()
    await until(() => bridge.received('build.follow')[0])

    const starting = mac.builds.startRemembered(TIDES.path, 'build')
    await Promise.all([starting, mac.connection.call('ping', {}).then(xcode.finish)])

    expect(bridge.received('build.start')).toHaveLength(2)
  })
})

describe('after a relaunch', () => {
  test('an unfinished run goes on from its last saved line', async () => {
    const { bridge, relaunch } = await startBuilding()

    await relaunch()

    expect(await until(() => bridge.received('build.follow')[0])).toMatchObject({ afterSeq: 1 })
  })

  test('each project has its own choices', async () => {
    const { mac, relaunch } = await startBuilding()
    await mac.builds.choices.chooseScheme('/Logbook', 'Logbook Beta')

    const { choices } = (await relaunch()).builds.store.getState()

    expect(choices).toMatchObject({
      [TIDES.path]: { scheme: 'Tides', simulatorName: 'iPhone 17' },
      '/Logbook': { scheme: 'Logbook Beta', simulatorName: null },
    })
  })
})

test('a log keeps its newest lines, and the errors and warnings before them', async () => {
  const { mac, xcode, runId } = await startBuilding()
  const newest = Array.from({ length: KEPT_LOG_LINES }, (_, index) => `line ${index}`)

  xcode.print([
    { text: 'no', level: 'error' },
    { text: 'slow', level: 'warning' },
    'two',
    ...newest,
  ])
  xcode.finish()
  await untilEnded(mac)

  expect(textsOf(liveLines(mac))).toEqual(['no', 'slow', ...newest])
  expect(textsOf(await mac.builds.readLog(runId))).toEqual(['no', 'slow', ...newest])
})

test('a project keeps only its newest runs', async () => {
  const { mac, xcode, relaunch } = await startBuilding()

  for (let count = 0; count < KEPT_RUNS_PER_PROJECT; count += 1) {
    xcode.finish()
    await untilEnded(mac)
    await mac.builds.startRemembered(TIDES.path, 'build')
  }

  expect((await relaunch()).builds.store.getState().runs).toHaveLength(KEPT_RUNS_PER_PROJECT)
})

describe('a worktree', () => {
  const WORKTREE = {
    ...TIDES,
    path: '/Tides.worktrees/sort',
    worktree: { of: TIDES.path, branch: 'sort' },
  }

  async function startWithWorktree() {
    const paired = await startPairedApp()
    paired.bridge.projects.found.push(WORKTREE)
    await paired.mac.projects.refresh()
    return paired
  }

  test('builds its own files, with what was chosen for its project', async () => {
    const { mac, bridge } = await startWithWorktree()
    await mac.builds.choices.chooseScheme(TIDES.path, 'Tides Widget')

    await mac.builds.startRemembered(WORKTREE.path, 'build')

    expect(bridge.received('build.start')).toMatchObject([
      { projectPath: WORKTREE.path, scheme: 'Tides Widget' },
    ])
  })

  test('saves a typed command on its main project', async () => {
    const { mac } = await startWithWorktree()

    await mac.builds.scripts.startTyped(WORKTREE.path, 'make')

    expect(mac.builds.store.getState().commands).toEqual([
      { projectPath: TIDES.path, command: 'make' },
    ])
  })
})

describe('a script', () => {
  const startTyped = (mac, command) => mac.builds.scripts.startTyped(TIDES.path, command)

  test('runs beside a build, and each catches up on its own log', async () => {
    const { mac, bridge, xcode, runId } = await startBuilding()
    const scriptId = await startTyped(mac, 'npm start')

    bridge.drop()
    xcode.runs[0].print(['two'])
    xcode.print(['listening'])
    xcode.finish()
    await untilEnded(mac)

    const logs = () => mac.builds.liveLogStore.getState()
    await until(() => logs()[runId].length > 1)
    expect([logs()[runId], logs()[scriptId]].map(textsOf)).toEqual([['one', 'two'], ['listening']])
  })

  test('is not started again while it runs', async () => {
    const { mac } = await startPairedApp()
    await startTyped(mac, 'npm start')

    await expect(startTyped(mac, 'npm start')).rejects.toThrow('already running')
  })

  test('that was typed is remembered once, for its project', async () => {
    const { mac, xcode, relaunch } = await startBuilding()
    await startTyped(mac, 'make test')
    xcode.finish()
    await untilEnded(mac)
    await startTyped(mac, 'make test ')

    const { commands } = (await relaunch()).builds.store.getState()

    expect(commands).toEqual([{ projectPath: TIDES.path, command: 'make test' }])
  })
})
