import { screen } from '@testing-library/react-native'

import { createFakeBridge } from '../fakeBridge/fakeBridge'
import { advertise, enter, scanAndConfirm } from '../support/macSteps'
import {
  happen,
  passTime,
  renderChatAfterPrompt,
  renderPairedApp,
  renderUnpairedApp,
} from '../support/renderApp'
import { createBridgeOnVpn, createTravelBridge, VPN_ADDRESS } from '../support/testMacs'

const NO_MACS = 'No Macs found. Is the bridge running on the same Wi-Fi?'
const PROMPT = 'a secret of Studio Mac'

async function renderDiscovery() {
  const app = await renderUnpairedApp()
  await app.tap('Find on network')
  return app
}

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

describe('Discovery', () => {
  test('a Mac on the same Wi-Fi is listed with no wait', async () => {
    const app = await renderUnpairedApp()
    await advertise(app, app.bridge)

    await app.tap('Find on network')

    expect(screen.getByRole('button', { name: 'Studio Mac, 198.51.100.20:7420' })).toBeOnTheScreen()
  })

  test('a Mac that goes away leaves the list', async () => {
    const app = await renderDiscovery()
    await advertise(app, app.bridge)

    await happen(() => app.phone.device.serviceBrowser.withdraw('Studio Mac'))

    expect(screen.queryByText('Studio Mac')).toBeNull()
  })

  test('after 5 s with nothing, Discovery says so', async () => {
    await renderDiscovery()

    await passTime(5000)

    expect(screen.getByText(NO_MACS)).toBeOnTheScreen()
  })

  test('Discovery keeps looking after the 5 s', async () => {
    const app = await renderDiscovery()
    await passTime(5000)

    await advertise(app, app.bridge)

    expect(screen.getByText('Studio Mac')).toBeOnTheScreen()
  })

  test('leaving Discovery stops the search', async () => {
    const { phone, tap } = await renderDiscovery()

    await tap('Back')

    expect(phone.device.serviceBrowser.isBrowsing()).toBe(false)
  })

  test('two Macs of the same name are told apart', async () => {
    const twin = createFakeBridge({ bridgeId: 'c3d4-0', name: 'iMac' })
    const app = await renderDiscovery()

    await advertise(app, createFakeBridge({ bridgeId: 'a1b2-0', name: 'iMac' }))
    await advertise(app, twin, '198.51.100.21', { name: 'iMac (2)' })

    expect(screen.getAllByText(/^iMac \((A1B2|C3D4)\)$/)).toHaveLength(2)
  })

  test('a bridge of another version says which side to update', async () => {
    const app = await renderDiscovery()

    await advertise(app, app.bridge, undefined, { txt: { id: 'new', name: 'New Mac', v: '2' } })

    expect(screen.getByText(/Update Farperch on this phone/)).toBeOnTheScreen()
  })

  test('a denied permission is explained', async () => {
    const { phone } = await renderDiscovery()

    await happen(() => phone.conditions.setState({ isLocalNetworkDenied: true }))

    expect(screen.getByText(/Turn on Local Network/)).toBeOnTheScreen()
  })

  test('a typed address pairs with the permission denied', async () => {
    const app = await renderDiscovery()
    app.bridge.addresses.splice(0, 1, VPN_ADDRESS)
    await happen(() => app.phone.conditions.setState({ isLocalNetworkDenied: true }))
    await app.tap('Enter an address')

    await enter(app, 'Host', ` HTTP://${VPN_ADDRESS.host}:7420/ `, 'Continue')
    await scanAndConfirm(app, app.bridge)
    await passTime(3000)

    expect(screen.getByText('connected · VPN')).toBeOnTheScreen()
  })

  test('a bad address is explained', async () => {
    const app = await renderDiscovery()
    await app.tap('Enter an address')

    await enter(app, 'Host', '198.51.100', 'Continue')

    expect(screen.getByText(/four numbers from 0 to 255/)).toBeOnTheScreen()
  })

  test('the Scanner notices a code from a different Mac', async () => {
    const app = await renderDiscovery()
    await advertise(app, createTravelBridge())
    await app.tap(/^Travel MacBook/)

    await happen(() => app.phone.showToCamera(app.bridge.invite()))

    expect(screen.getByText(/You chose Travel MacBook, but/)).toBeOnTheScreen()
  })

  test('a paired Mac is marked, and a tap on it just connects', async () => {
    const app = await renderPairedApp()
    await app.tap(/^Studio Mac, connected/)
    await advertise(app, app.bridge)
    await app.tap('Add a Mac')

    await app.tap('Studio Mac, 198.51.100.20:7420, paired')

    expect(screen.getByRole('button', { name: 'Studio Mac, connected · LAN' })).toBeOnTheScreen()
  })
})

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
    for (const name of [/^Studio Mac, connected/, 'Options for Studio Mac', 'Unpair…']) {
      await tap(name)
    }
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
