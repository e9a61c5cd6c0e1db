import { FarperchError } from '@farperch/protocol'
import { screen } from '@testing-library/react-native'

import { createFakeBridge } from '../fakeBridge/fakeBridge'
import { TIDES } from '../fakeBridge/projectScript'
import { happen, passTime, renderPairedApp } from '../support/renderApp'

const FIRST_ERROR = 'TideTable.swift:2:7: error: cannot find type'
const SECOND_ERROR = "main.swift:3:7: error: cannot find 'table' in scope"
const inSources = (error) => `${TIDES.path}/Sources/${error}`

async function renderProject(bridge = createFakeBridge()) {
  const app = await renderPairedApp(bridge)
  await app.tap('Projects', 'tab')
  await app.tap(/^Tides/)
  return { ...app, xcode: bridge.builds }
}

async function renderLiveLog(button = 'Build') {
  const app = await renderProject()
  await app.tap(button)
  await happen(() => app.xcode.print(['Resolve Package Graph']))
  return app
}

async function renderFailedBuild(stepsBetween = 0) {
  const app = await renderLiveLog()
  const steps = Array(stepsBetween).fill('Compiling')
  await happen(() =>
    app.xcode.print([...steps, inSources(FIRST_ERROR), ...steps, inSources(SECOND_ERROR)]),
  )
  await happen(app.xcode.finish)
  return app
}

async function goOffline({ phone }) {
  phone.conditions.setState({ isWifiOff: true })
  await passTime(20_000)
}

describe('acceptance 7: a running build', () => {
  test('shows its lines live', async () => {
    await renderLiveLog()

    expect(screen.getByText('Resolve Package Graph')).toBeOnTheScreen()
  })

  test('ends stopped after Stop', async () => {
    const { tap } = await renderLiveLog()

    await tap('Stop')

    expect(screen.getByText('Stopped')).toBeOnTheScreen()
  })
})

describe('acceptance 8: a build with 2 errors', () => {
  test('ends failed, and the counter shows 2', async () => {
    await renderFailedBuild()

    expect(screen.getByText('Failed')).toBeOnTheScreen()
    expect(screen.getByLabelText('2 errors, 0 warnings')).toBeOnTheScreen()
  })

  test('scrolls to each error in turn', async () => {
    const { tap } = await renderFailedBuild(40)
    await screen.findByText(FIRST_ERROR)
    expect(screen.queryByText(SECOND_ERROR)).not.toBeOnTheScreen()

    await tap('Error 1 of 2')

    expect(await screen.findByText(SECOND_ERROR)).toBeOnTheScreen()
  })
})

test('a tap on an error opens its file', async () => {
  const { tap } = await renderFailedBuild()

  await tap(SECOND_ERROR)

  expect(screen.getByRole('heading', { name: 'main.swift' })).toBeOnTheScreen()
})

test('Fix with agent puts the errors in the chat’s draft', async () => {
  const { tap } = await renderFailedBuild()

  await tap('Fix with agent')

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/Sources\/main\.swift:3:7: error/)
})

test('the log can be shared', async () => {
  const { tap, phone } = await renderLiveLog()

  await tap('Share the log')

  expect(phone.effects.shared).toEqual([expect.stringContaining('Resolve Package Graph')])
})

test('an app that has been launched offers the Screen tab', async () => {
  const { xcode } = await renderLiveLog('Run')

  await happen(xcode.finish)

  expect(screen.getByRole('button', { name: 'Open Screen' })).toBeOnTheScreen()
})

test('an old log opens offline', async () => {
  const { phone, relaunch, tap } = await renderFailedBuild()
  phone.conditions.setState({ isWifiOff: true })
  await relaunch()

  await tap('Projects', 'tab')
  await tap(/^Tides/)
  await tap('Builds', 'radio')
  await tap(/^Build Tides for iPhone 17/)

  expect(screen.getByRole('button', { name: SECOND_ERROR })).toBeOnTheScreen()
})

test('a build uses what was picked in the sheets', async () => {
  const { tap, bridge } = await renderProject()
  await tap('Scheme: Tides')
  await tap('Tides Widget', 'radio')
  await tap('Simulator: iPhone 17')
  await tap('iPhone 16', 'radio')

  await tap('Build')

  expect(bridge.received('build.start')).toMatchObject([
    { scheme: 'Tides Widget', simulatorId: 'iphone-16' },
  ])
})

describe('Build is disabled, with its reason,', () => {
  function expectDisabledBecause(reason) {
    expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled()
    expect(screen.getByText(reason)).toBeOnTheScreen()
  }

  test('offline', async () => {
    await goOffline(await renderProject())

    expectDisabledBecause('Studio Mac is offline, so it can’t start a build.')
  })

  test('on a Mac with no Xcode', async () => {
    const bridge = createFakeBridge()
    const refusal = new FarperchError('unavailable', 'Install Xcode.')
    bridge.handlers['build.simulators'] = () => Promise.reject(refusal)

    await renderProject(bridge)

    expectDisabledBecause('Install Xcode.')
  })
})
