import { render, screen, waitFor } from '@testing-library/react-native'

import { createFakeNetwork } from '../../../test/fakeBridge/fakeNetwork'
import { captureErrors } from '../../../test/support/captureErrors'
import {
  happen,
  renderApp,
  renderPairedApp,
  renderUnpairedApp,
} from '../../../test/support/renderApp'
import { createTestPhone } from '../../../test/support/testPhone'
import { Root } from './Root'

const openWhileRunning = ({ phone }, url) => happen(() => phone.device.links.deliver(url))

async function openFromCold({ phone }, url) {
  screen.unmount()
  await happen()
  phone.device.links.deliver(url)
  await renderApp(phone)
}

const widgetOf = ({ phone }) => phone.device.widget.look()

describe.each([
  ['warm', openWhileRunning],
  ['cold', openFromCold],
])('from a %s start', (_start, openLink) => {
  test('Open chat shows Chat', async () => {
    const app = await renderPairedApp()
    await app.tap('Projects', 'tab')

    await openLink(app, widgetOf(app).chatUrl)

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected()
  })

  test('Build last project builds unasked, and shows the log', async () => {
    const app = await renderPairedApp()

    await openLink(app, widgetOf(app).buildUrl)

    expect(await screen.findByText('Build log')).toBeOnTheScreen()
    expect(app.bridge.received('build.start')).toHaveLength(1)
  })
})

test('a link to another tab closes the sheet that was open', async () => {
  const app = await renderPairedApp()
  await app.tap('Settings', 'tab')
  await app.tap('Clear chat history')
  expect(screen.getByText('Clear chat history?')).toBeOnTheScreen()

  await openWhileRunning(app, widgetOf(app).chatUrl)

  expect(screen.queryByText('Clear chat history?', { includeHiddenElements: true })).toBeNull()
})

test('a build link closes the sheet of the tab that it covers', async () => {
  const app = await renderPairedApp()
  await app.tap(/^Chat options/)

  await openWhileRunning(app, 'farperch://build')
  await app.tap('Build')

  expect(screen.queryByTestId('sheet-content', { includeHiddenElements: true })).toBeNull()
})

describe('a build link from elsewhere', () => {
  test.each([
    ['Build', 1],
    ['Cancel', 0],
  ])('asks first, and does as %s says', async (answer, buildCount) => {
    const app = await renderPairedApp()
    await openWhileRunning(app, 'farperch://build?key=guess')

    await app.tap(answer)

    expect(app.bridge.received('build.start')).toHaveLength(buildCount)
  })

  test('asks for a Mac when none is paired', async () => {
    const app = await renderUnpairedApp()

    await openWhileRunning(app, 'farperch://build')

    expect(screen.getByText('Pair a Mac first.')).toBeOnTheScreen()
  })
})

describe('a screen that throws', () => {
  async function renderCrashedScanner() {
    captureErrors()
    const phone = await createTestPhone(createFakeNetwork().openSocket)
    const camera = jest.spyOn(phone.device, 'QrCamera').mockImplementation(() => {
      throw new Error('The camera broke')
    })
    const { tap } = await renderApp(phone)
    await tap('Scan QR')
    return { tap, camera }
  }

  test('offers a way back', async () => {
    const { tap } = await renderCrashedScanner()

    await tap('Go back')

    expect(screen.getByRole('button', { name: 'Scan QR' })).toBeOnTheScreen()
  })

  test('can be tried again', async () => {
    const { tap, camera } = await renderCrashedScanner()
    camera.mockRestore()

    await tap('Retry')

    expect(screen.queryByText('This screen stopped working')).not.toBeOnTheScreen()
  })
})

test('a database from a newer version is explained in place of the app', async () => {
  const phone = await createTestPhone(createFakeNetwork().openSocket)
  phone.sqlite.run('PRAGMA user_version = 999')

  await renderApp(phone)

  expect(screen.getByText(/saved by a newer version of Farperch/)).toBeOnTheScreen()
})

test('a database that failed to open can be tried again', async () => {
  captureErrors()
  const phone = await createTestPhone(createFakeNetwork().openSocket)
  jest.spyOn(phone.device, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'))
  const { tap } = await renderApp(phone)

  await tap('Retry')

  expect(screen.getByRole('button', { name: 'Scan QR' })).toBeOnTheScreen()
})

test('an app that is left while it starts is closed', async () => {
  const phone = await createTestPhone(createFakeNetwork().openSocket)
  const stopHearingLinks = jest.fn()
  jest.spyOn(phone.device.links, 'onReceive').mockReturnValue(stopHearingLinks)
  render(<Root device={phone.device} />)

  screen.unmount()

  await waitFor(() => expect(stopHearingLinks).toHaveBeenCalled())
})
