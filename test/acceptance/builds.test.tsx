import { screen } from '@testing-library/react-native'

import { TIDES } from '../fakeBridge/projectScript'
import { chatOn } from '../support/chatApp'
import { happen } from '../support/renderApp'
import { renderScreenOf } from '../support/renderScreen'
import { toolChunk } from '../support/replies'
import { startApp, startPairedApp } from '../support/testApp'

const BUILD = {
  action: 'build',
  projectPath: TIDES.path,
  scheme: 'Tides',
  simulatorId: 'iphone-17',
  simulatorName: 'iPhone 17',
} as const
const FIRST_ERROR = 'TideTable.swift:2:7: error: cannot find type'
const SECOND_ERROR = "main.swift:3:7: error: cannot find 'table' in scope"
const EDIT = toolChunk({ action: 'edit', files: [{ path: `${TIDES.path}/README.md` }] })

function inSources(summary) {
  const [name, line] = summary.split(':')
  const path = `${TIDES.path}/Sources/${name}`
  return {
    text: summary.replace(name, path),
    summary,
    level: 'error',
    location: { path, line: Number(line) },
  }
}

/** Starts a run with no taps, lets `meanwhile` script it, and then opens its log. */
async function renderLog(request, meanwhile) {
  const paired = await startPairedApp()
  const xcode = paired.bridge.builds
  const runId = await paired.mac.builds.start(request)
  await happen(() => meanwhile(xcode))

  const open = () => renderScreenOf(paired, 'BuildLog', { runId })
  async function openAgain() {
    screen.unmount()
    await open()
  }
  return { ...(await open()), xcode, openAgain }
}

const renderLiveLog = (action = 'build') =>
  renderLog({ ...BUILD, action }, (xcode) => xcode.print(['Resolve Package Graph']))

function fail(xcode, stepsBetween = 0) {
  const steps = Array(stepsBetween).fill('Compiling')
  xcode.print([...steps, inSources(FIRST_ERROR), ...steps, inSources(SECOND_ERROR)])
  xcode.report({ status: 'failed', errors: 2, reason: FIRST_ERROR })
}

const renderFailedBuild = (stepsBetween?) => renderLog(BUILD, (xcode) => fail(xcode, stepsBetween))

describe('a running build', () => {
  test('keeps the phone awake until it ends', async () => {
    const { phone, xcode } = await renderLiveLog()
    expect(phone.effects.keepAwakeCount).toBe(1)

    await happen(xcode.finish)

    expect(phone.effects.keepAwakeCount).toBe(0)
  })

  test('ends stopped after Stop', async () => {
    const { tap } = await renderLiveLog()

    await tap('Stop')

    expect(screen.getByText('Stopped')).toBeOnTheScreen()
  })
})

describe('a build with 2 errors', () => {
  test('ends failed, and the counter shows 2', async () => {
    const { xcode } = await renderLiveLog()

    await happen(() => fail(xcode))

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

  expect(screen.getByText('print(table.title)')).toBeOnTheScreen()
})

test('Fix with agent quotes the errors once, however often it is tapped', async () => {
  const { tap, bridge, openAgain } = await renderFailedBuild()

  await tap('Fix with agent')
  await openAgain()
  await tap('Fix with agent')
  await tap('Send')

  const [{ text }] = bridge.received('agent.send')
  expect(text.match(/Fix these errors|Sources\/main\.swift:3:7/g)).toHaveLength(2)
})

test('a failed log can build again', async () => {
  const { tap, bridge } = await renderFailedBuild()

  await tap('Build again')

  expect(bridge.received('build.start')).toHaveLength(2)
})

test('a build that succeeds has no errors to step through', async () => {
  const { xcode } = await renderLiveLog()
  await happen(() => xcode.print([inSources(FIRST_ERROR)]))
  const button = screen.getByRole('button', { name: 'Next error' })

  await happen(xcode.finish)

  expect(button).not.toBeOnTheScreen()
})

test('a test run shows how many tests failed and passed', async () => {
  const { xcode } = await renderLiveLog('test')

  await happen(() => xcode.report({ status: 'failed', tests: { passed: 11, failed: 1 } }))

  expect(screen.getByText('1 test failed, 11 passed')).toBeOnTheScreen()
})

test('lines that the phone has not kept can be fetched', async () => {
  const { tap, bridge, xcode } = await renderLiveLog()
  const lineAt = (seq) => ({ seq, text: `line ${seq}`, level: 'info' })
  bridge.handlers['build.lines'] = ({ afterSeq }) => [lineAt(afterSeq + 1)]
  await happen(() => bridge.emit('build.log', { runId: xcode.runs[0].runId, lines: [lineAt(3)] }))

  await tap('Show')

  expect(await screen.findByText('line 2')).toBeOnTheScreen()
})

describe('a script', () => {
  const SCRIPT = { action: 'script', projectPath: TIDES.path, command: 'npm run test' }

  test('sends its output to the agent, in place of an earlier quote of it', async () => {
    const { tap, bridge, xcode, openAgain } = await renderLog(SCRIPT, ({ print }) => print(['one']))
    await tap('Send to agent')
    await happen(() => xcode.print(['two']))
    await openAgain()

    await tap('Send to agent')
    await tap('Send')

    const [{ text }] = bridge.received('agent.send')
    expect(text).toContain('$ npm run test\none\ntwo')
    expect(text.match(/one|two/g)).toEqual(['one', 'two'])
  })
})

describe('after a turn that edited a project with no git', () => {
  async function renderOffer() {
    const app = await renderFailedBuild()
    await app.tap('Fix with agent')
    await app.tap('Send')
    await happen(() => {
      app.bridge.agent.send(EDIT)
      app.bridge.agent.finish()
    })
    return app
  }

  test('the chat does not pass the old result off as new', async () => {
    await renderOffer()

    expect(await screen.findByText('Not run yet')).toBeOnTheScreen()
  })

  test('one tap builds again, and the chat shows the result', async () => {
    const { tap, xcode } = await renderOffer()

    await tap('Build Tides for iPhone 17')
    await happen(xcode.finish)

    expect(screen.getByLabelText('Build Tides for iPhone 17: Succeeded')).toBeOnTheScreen()
  })

  test('a later turn that edits nothing leaves the new result standing', async () => {
    const { tap, mac, bridge, xcode } = await renderOffer()
    await tap('Build Tides for iPhone 17')
    await happen(xcode.finish)

    await happen(() => chatOn(mac).send('Why?'))
    await happen(() => bridge.agent.finish())

    expect(screen.getByLabelText('Build Tides for iPhone 17: Succeeded')).toBeOnTheScreen()
  })
})

test('the log can be shared', async () => {
  const { tap, phone } = await renderLiveLog()

  await tap('Share the log')

  expect(phone.effects.shared).toEqual([expect.stringContaining('Resolve Package Graph')])
})

test('an app that has been launched can be opened', async () => {
  const { xcode } = await renderLiveLog('run')

  await happen(() => xcode.report({ status: 'succeeded', launched: { app: 'Tides' } }))

  expect(screen.getByRole('button', { name: 'Open the app' })).toBeOnTheScreen()
})

test('an old log opens offline', async () => {
  const { app, mac, phone, bridge } = await startPairedApp()
  await mac.builds.start(BUILD)
  await happen(() => fail(bridge.builds))
  await app.close()
  phone.conditions.setState({ isWifiOff: true })
  const relaunched = await startApp(phone)
  const offline = { app: relaunched.app, mac: relaunched.mac(), phone, bridge }
  const { tap } = await renderScreenOf(offline, 'Project', { path: TIDES.path, section: 'builds' })

  await tap(/^Build Tides for iPhone 17/)

  expect(screen.getByRole('button', { name: SECOND_ERROR })).toBeOnTheScreen()
})
