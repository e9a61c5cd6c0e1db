import { screen } from '@testing-library/react-native'

import { advertise, enter, scanAndConfirm } from '../support/macSteps'
import { happen, passTime, renderChatAfterPrompt, renderPairedApp } from '../support/renderApp'
import { createBridgeOnVpn, createTravelBridge, VPN_ADDRESS } from '../support/testMacs'

const PROMPT = 'a secret of Studio Mac'

/** Studio Mac has a chat, and Travel MacBook has just been added. */
async function renderTwoMacs() {
  const app = await renderChatAfterPrompt(PROMPT)
  const travel = createTravelBridge()
  app.network.bridges.push(travel)
  await advertise(app, travel)

  for (const name of [/^Studio Mac, connected/, 'Add a Mac', /^Travel MacBook/]) await app.tap(name)
  await scanAndConfirm(app, travel)
  return app
}

async function renderSwitcher(bridge?) {
  const app = await renderPairedApp(bridge)
  await app.tap(/^Studio Mac, connected/)
  return app
}

async function renderDetailsOfLostMac() {
  const app = await renderSwitcher()
  await app.tap('Connection details')
  const addresses = app.bridge.addresses.splice(0)
  await happen(app.bridge.drop)
  await passTime(3000)
  return { ...app, addresses }
}

describe('the Mac Switcher', () => {
  test('one Mac’s chat does not show under another', async () => {
    await renderTwoMacs()

    expect(screen.queryByText(PROMPT, { includeHiddenElements: true })).toBeNull()
  })

  test('switching back to a nearby Mac shows its chat again', async () => {
    const app = await renderTwoMacs()
    await advertise(app, app.bridge, '198.51.100.21')
    await app.tap(/^Travel MacBook, connected/)

    await app.tap('Studio Mac, nearby, Last seen just now')

    expect(await screen.findAllByText(PROMPT)).not.toEqual([])
  })

  test('a Mac can be renamed', async () => {
    const app = await renderSwitcher()
    await app.tap('Options for Studio Mac')
    await app.tap('Rename')

    await enter(app, 'Name', 'Desk', 'Save')

    expect(screen.getByRole('button', { name: 'Options for Desk' })).toBeOnTheScreen()
  })

  test('unpairing the last Mac leads to Onboarding, even in mid-reply', async () => {
    const { agent, tap } = await renderChatAfterPrompt()
    for (const name of [/^Studio Mac, connected/, 'Options for Studio Mac', 'Unpair…'])
      await tap(name)
    await happen(() => agent.say('Half a reply'))

    await tap('Unpair this Mac')

    expect(screen.getByRole('button', { name: 'Find on network' })).toBeOnTheScreen()
  })
})

describe('Connection details', () => {
  test.each([
    ['with no VPN says how to reach it from elsewhere', () => undefined, /on a mesh VPN/],
    ['on a VPN shows the address that it reported', createBridgeOnVpn, VPN_ADDRESS.host],
  ])('a Mac %s', async (_name, createBridge, words) => {
    const { tap } = await renderSwitcher(createBridge())

    await tap('Connection details')

    expect(screen.getByText(words)).toBeOnTheScreen()
  })

  test.each(['Nothing answered at that address.', 'In 1 s'])(
    'a lost Mac shows "%s"',
    async (words) => {
      await renderDetailsOfLostMac()

      expect(screen.getByText(words)).toBeOnTheScreen()
    },
  )

  test('Try now connects, and the latency shows', async () => {
    const { bridge, addresses, tap } = await renderDetailsOfLostMac()
    bridge.addresses.push(...addresses)

    await tap('Try now')

    expect(screen.getByLabelText(/^Latency: \d+ ms$/)).toBeOnTheScreen()
  })
})

test('"Pair again" leads straight to the Scanner, and keeps the history', async () => {
  const app = await renderChatAfterPrompt(PROMPT)
  app.bridge.resetKeys()
  await happen(app.bridge.drop)

  await app.user.press(screen.getAllByRole('button', { name: 'Pair again' })[0])
  await scanAndConfirm(app, app.bridge)

  expect(await screen.findAllByText(PROMPT)).not.toEqual([])
})
