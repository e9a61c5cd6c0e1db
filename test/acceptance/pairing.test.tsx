import { screen } from '@testing-library/react-native'

import { scanAndConfirm } from '../support/macSteps'
import {
  happen,
  passTime,
  renderChatAfterPrompt,
  renderPairedApp,
  renderUnpairedApp,
} from '../support/renderApp'

const EXPIRED = 'This code has expired; refresh it on the Mac.'

async function renderScanner() {
  const app = await renderUnpairedApp()
  await app.tap('Scan QR')
  return { ...app, scan: (text) => happen(() => app.phone.showToCamera(text)) }
}

async function scanOldCode() {
  const app = await renderScanner()
  const code = app.bridge.invite()
  await passTime(120_001)
  await app.scan(code)
  return app
}

test('a scanned and confirmed code shows "connected · LAN"', async () => {
  const { bridge, scan, tap } = await renderScanner()
  await scan(bridge.invite())

  await tap('Codes match')

  expect(await screen.findByText('connected · LAN')).toBeOnTheScreen()
})

test('a paired Mac is still there after a relaunch', async () => {
  const { relaunch } = await renderPairedApp()

  await relaunch()

  expect(screen.getByRole('button', { name: 'Studio Mac, connected · LAN' })).toBeOnTheScreen()
})

test('a code older than 120 s shows the expiry message', async () => {
  await scanOldCode()

  expect(screen.getByText(EXPIRED)).toBeOnTheScreen()
})

test('a code older than 120 s saves nothing', async () => {
  const { phone } = await scanOldCode()

  const keys = [...phone.storage.keys()].filter((name) => name.includes('farperch.mac'))
  expect([...phone.sqlite.exec('SELECT * FROM macs'), ...keys]).toEqual([])
})

test('a Mac whose key was reset shows "needs re-pairing"', async () => {
  const { bridge, relaunch } = await renderPairedApp()
  bridge.resetKeys()

  await relaunch()

  expect(screen.getByText('needs re-pairing')).toBeOnTheScreen()
})

test('the phone shows the same six digits as the Mac', async () => {
  const { bridge, scan } = await renderScanner()

  await scan(bridge.invite())

  expect(screen.getByLabelText(/^Code \d/)).toHaveTextContent(bridge.confirmationCode())
})

test('after "They don’t match", the camera does not offer the same code again', async () => {
  const { bridge, scan, tap } = await renderScanner()
  const code = bridge.invite()
  await scan(code)
  await tap('They don’t match')

  await scan(code)

  expect(screen.getByText(/digits didn’t match/)).toBeOnTheScreen()
})

test('some other QR gets a message of its own', async () => {
  const { scan } = await renderScanner()

  await scan('https://example.com/menu')

  expect(screen.getByText(/isn’t a Farperch pairing code/)).toBeOnTheScreen()
})

test('a code that a newer one replaced is not blamed on the clocks', async () => {
  const { bridge, scan, tap } = await renderScanner()
  await scan(bridge.invite())
  bridge.invite()

  await tap('Codes match')

  expect(screen.getByText(/a newer one has replaced it/)).toBeOnTheScreen()
  expect(screen.queryByText(/clocks/)).toBeNull()
})

test.each([EXPIRED, /Update Farperch on this phone/])(
  'a code from a newer bridge shows %s',
  async (words) => {
    const { bridge, scan } = await renderScanner()

    await scan(bridge.invite().replace('"v":1', '"v":2'))

    expect(screen.getByText(words)).toBeOnTheScreen()
  },
)

test('a Mac that does not answer is named, with what to check', async () => {
  const { bridge, scan, tap } = await renderScanner()
  await scan(bridge.invite())
  bridge.addresses.length = 0

  await tap('Codes match')
  await passTime(8000)

  expect(screen.getByText(/Couldn’t reach Studio Mac.*same Wi-Fi/)).toBeOnTheScreen()
})

test('the Scanner finds out that the local network is denied, before any dial', async () => {
  const { phone } = await renderScanner()

  await happen(() => phone.conditions.setState({ isLocalNetworkDenied: true }))

  expect(screen.getByText(/Turn on Local Network/)).toBeOnTheScreen()
})

test('a denied camera offers the way to Settings', async () => {
  const { phone } = await renderScanner()

  await happen(() => phone.conditions.setState({ isCameraDenied: true }))

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
})

test('a pasted pairing string works with the camera denied', async () => {
  const { bridge, phone, tap } = await renderScanner()
  await happen(() => phone.conditions.setState({ isCameraDenied: true }))
  phone.effects.clipboard = bridge.invite()

  await tap('Paste the pairing string')
  await tap('Paste')
  await tap('Continue')

  expect(screen.getByRole('button', { name: 'Codes match' })).toBeOnTheScreen()
})

test('Paste says when there is nothing to paste', async () => {
  const { tap } = await renderScanner()
  await tap('Paste the pairing string')

  await tap('Paste')

  expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen()
})

test('"Pair again" leads straight to the Scanner, and keeps the history', async () => {
  const app = await renderChatAfterPrompt('explain main.swift')
  app.bridge.resetKeys()
  await happen(app.bridge.drop)

  await app.tap('Pair again')
  await scanAndConfirm(app, app.bridge)

  expect(await screen.findAllByText('explain main.swift')).not.toEqual([])
})

test.each(['Chat', 'Projects', 'Screen', 'Settings'])(
  '%s offers "Pair again" once',
  async (tab) => {
    const { bridge, tap } = await renderPairedApp()
    bridge.resetKeys()
    await happen(bridge.drop)

    await tap(tab, 'tab')

    expect(screen.getAllByRole('button', { name: 'Pair again' })).toHaveLength(1)
  },
)

test('closing the scanner cancels a slow pairing', async () => {
  const { bridge, phone, scan, tap } = await renderScanner()
  const { accept } = bridge
  bridge.accept = (stream) => setTimeout(accept, 2500, stream)
  await scan(bridge.invite())
  await tap('Codes match')

  await tap('Close scanner')
  await passTime(3000)

  expect(phone.sqlite.exec('SELECT * FROM macs')).toEqual([])
})

test('with the local network denied, a tab blames that and not the Mac', async () => {
  const { bridge, phone } = await renderPairedApp()
  bridge.addresses.length = 0

  await happen(() => phone.conditions.setState({ isLocalNetworkDenied: true }))
  await happen(bridge.drop)
  await passTime(3000)

  expect(screen.getByText(/no local network/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Allow local network' })).toBeOnTheScreen()
})

test('onboarding shares the command that starts the bridge', async () => {
  const { phone, tap } = await renderUnpairedApp()

  await tap('Share command')

  expect(phone.effects.shared).toEqual(['npm run bridge'])
})
