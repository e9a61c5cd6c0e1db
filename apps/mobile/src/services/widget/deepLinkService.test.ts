import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { afterTest } from '../../../../../test/support/afterTest'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

async function startWithProject() {
  const paired = await startPairedApp()
  const { links, widget } = paired.phone.device
  await until(() => paired.mac.projects.store.getState().projects.length)

  return { ...paired, tapBuild: () => links.deliver(widget.look().buildUrl) }
}

function untilFailure(app) {
  return until(() => {
    const { toast } = app.toasts.store.getState()
    return toast?.isFailure && toast.text
  })
}

const untilBuild = (bridge, index = 0) => until(() => bridge.received('build.start')[index])

describe('the widget’s build link', () => {
  test('builds the project that was built last, not the one opened last', async () => {
    const { mac, bridge, tapBuild } = await startWithProject()
    await mac.builds.startRemembered(TIDES.path, 'run')
    bridge.builds.finish()
    mac.projects.store.setState({ projects: [{ ...TIDES, path: '/Users/dev/Ledger' }, TIDES] })

    tapBuild()

    expect(await untilBuild(bridge, 1)).toMatchObject({ projectPath: TIDES.path, action: 'build' })
  })

  test('builds when the last build ended while the app was closed', async () => {
    const { app, mac, phone, bridge, tapBuild } = await startWithProject()
    await mac.builds.startRemembered(TIDES.path, 'build')
    await app.close()
    bridge.builds.finish()

    tapBuild()
    await startApp(phone)

    expect(await untilBuild(bridge, 1)).toMatchObject({ projectPath: TIDES.path })
  })

  test('dials again when the socket has died unnoticed, even with auto-reconnect off', async () => {
    const { app, bridge, tapBuild } = await startWithProject()
    app.settings.change({ autoReconnect: false })
    bridge.drop()

    tapBuild()

    expect(await untilBuild(bridge)).toMatchObject({ projectPath: TIDES.path })
  })

  test('says so when the Mac needs re-pairing', async () => {
    const { app, bridge, tapBuild } = await startWithProject()
    bridge.resetKeys()
    bridge.drop()

    tapBuild()

    expect(await untilFailure(app)).toBe('Studio Mac needs re-pairing, so Tides wasn’t built.')
  })

  test('says so when a build is running', async () => {
    const { app, mac, tapBuild } = await startWithProject()
    await mac.builds.startRemembered(TIDES.path, 'build')

    tapBuild()

    expect(await untilFailure(app)).toBe('Tides is building. One build at a time.')
  })

  test('says so when there is no project', async () => {
    const { app, mac, tapBuild } = await startWithProject()
    mac.projects.store.setState({ projects: [] })

    tapBuild()

    expect(await untilFailure(app)).toBe('There is no project to build yet.')
  })
})

describe('the widget’s build link with the Mac out of reach', () => {
  const A_MINUTE_MS = 60_000

  async function startWithoutWifi() {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
    afterTest(jest.useRealTimers)
    const paired = await startWithProject()

    paired.phone.conditions.setState({ isWifiOff: true })
    return paired
  }

  async function startWhileDialling() {
    const paired = await startWithoutWifi()
    await jest.advanceTimersByTimeAsync(A_MINUTE_MS)
    paired.mac.connection.tryNow()
    await jest.advanceTimersByTimeAsync(0)
    return paired
  }

  async function startAfterOfflineTap() {
    const paired = await startWithoutWifi()
    paired.tapBuild()
    await jest.advanceTimersByTimeAsync(A_MINUTE_MS)
    return paired
  }

  test('says why it cannot build', async () => {
    const { app } = await startAfterOfflineTap()

    expect(await untilFailure(app)).toBe('Studio Mac is offline, so Tides wasn’t built.')
  })

  test('does not build when the Mac comes back later', async () => {
    const { phone, mac, bridge } = await startAfterOfflineTap()

    phone.conditions.setState({ isWifiOff: false })
    await jest.advanceTimersByTimeAsync(A_MINUTE_MS)
    await until(mac.connection.isConnected)

    expect(bridge.received('build.start')).toEqual([])
  })

  test('does not rely on a dial from before the tap', async () => {
    const { app, phone, bridge, tapBuild } = await startWhileDialling()
    app.settings.change({ autoReconnect: false })
    phone.conditions.setState({ isWifiOff: false })

    tapBuild()

    expect(await untilBuild(bridge)).toMatchObject({ projectPath: TIDES.path })
  })

  test('does not build when the app was suspended while it waited', async () => {
    const { app, phone, mac, tapBuild } = await startWhileDialling()
    tapBuild()
    await jest.advanceTimersByTimeAsync(0)

    jest.setSystemTime(Date.now() + 60 * A_MINUTE_MS)
    phone.conditions.setState({ isWifiOff: false })
    mac.connection.tryIfAllowed()

    expect(await untilFailure(app)).toBe(
      'You left before Studio Mac answered, so Tides wasn’t built.',
    )
  })
})

test('a link that the app does not know says so', async () => {
  const { app, phone } = await startPairedApp()

  phone.device.links.deliver('farperch://erase')

  expect(await untilFailure(app)).toBe('Farperch doesn’t know that link.')
})
