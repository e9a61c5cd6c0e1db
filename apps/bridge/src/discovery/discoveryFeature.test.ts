import { afterTest } from '../../../../test/support/afterTest'
import { createDiscoveryFeature } from './discoveryFeature'

const WIFI = '198.51.100.20'
const OTHER = '203.0.113.5'
const MESH = '100.64.0.7'
const BRIDGE_ID = '5f2c9a10-0000-4000-8000-000000000000'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const describeInterface = ([name, addresses]) => [
  name,
  [addresses].flat().map((address) => ({
    address,
    family: address.includes(':') ? 'IPv6' : 'IPv4',
    internal: name === 'lo0',
  })),
]

/** A Mac with these addresses, by interface. Nothing real is opened. */
async function start(addresses, { isBlocked = () => false, ...changes } = {}) {
  const onAir = new Set()
  const logged = []
  const network = {
    interfaces: () =>
      Object.fromEntries(Object.entries({ lo0: '127.0.0.1', ...addresses }).map(describeInterface)),
    isBlocked: async () => isBlocked(),
    advertise: jest.fn((advertisement) => {
      onAir.add(advertisement)
      return { announced: Promise.resolve(), withdraw: async () => onAir.delete(advertisement) }
    }),
  }
  const discovery = createDiscoveryFeature(
    { network, log: (line) => logged.push(line) },
    { bridgeId: BRIDGE_ID, name: 'Studio Mac', port: 7420, ...changes },
  )
  afterTest(discovery.close)
  await jest.advanceTimersByTimeAsync(0)

  const advertisedHosts = () =>
    [...onAir].flatMap((each) => each.addresses.map(({ address }) => address))
  return { discovery, network, addresses, onAir, advertisedHosts, logged }
}

describe('the pairing code', () => {
  test.each(['utun4', 'ppp0', 'bridge100', 'docker0', 'br-4f1c', 'vmnet8', 'feth12'])(
    'carries the LAN address, not that of %s',
    async (name) => {
      const { discovery } = await start({ [name]: OTHER, wlan0: WIFI })

      expect(discovery.lanHost()).toBe(WIFI)
    },
  )

  test.each([
    ['passes over a self-assigned address', { en0: '169.254.3.4', en5: WIFI }, WIFI],
    ['prefers the Wi-Fi to a Thunderbolt cable', { bridge0: OTHER, en0: WIFI }, WIFI],
    ['takes the lowest interface', { en10: OTHER, en2: WIFI }, WIFI],
    ['carries the VPN address when there is no LAN', { utun4: MESH }, MESH],
  ])('%s', async (_name, addresses, expected) => {
    const { discovery } = await start(addresses)

    expect(discovery.lanHost()).toBe(expected)
  })

  test.each([
    ['0.0.0.0', WIFI],
    [OTHER, OTHER],
  ])('with --host %s carries %s', async (listenHost, expected) => {
    const { discovery } = await start({ en0: WIFI, en1: OTHER }, { listenHost })

    expect(discovery.lanHost()).toBe(expected)
  })
})

test.each([
  ['Tailscale is reported', { en0: WIFI, utun4: MESH }, undefined, MESH],
  [
    'Tailscale wins over an office VPN in its range',
    { en0: WIFI, utun3: '100.64.0.1', utun4: [MESH, 'fd7a:115c:a1e0::7'] },
    undefined,
    MESH,
  ],
  ['ZeroTier is reported', { en0: WIFI, feth12: OTHER }, undefined, OTHER],
  ['an office VPN is not', { en0: WIFI, utun4: OTHER }, undefined, undefined],
  ['a Wi-Fi that uses the mesh range is not', { en0: MESH }, undefined, undefined],
  ['one that the bridge does not listen on is not', { en0: WIFI, utun4: MESH }, WIFI, undefined],
])('as the VPN address, %s', async (_name, addresses, listenHost, expected) => {
  const { discovery } = await start(addresses, { listenHost })

  expect(discovery.handlers['bridge.vpn']()).toEqual({ host: expected })
})

describe('the advertisement', () => {
  test('holds the id, the name and the version, and nothing else', async () => {
    const [{ txt }] = (await start({ en0: WIFI })).onAir

    expect(txt).toEqual({ id: BRIDGE_ID, name: 'Studio Mac', v: '1' })
  })

  test('fits a long name into a DNS label, in whole characters', async () => {
    const [{ instanceName }] = (await start({ en0: WIFI }, { name: `a.${'🦜'.repeat(29)}` })).onAir

    expect(instanceName).toBe(`a-${'🦜'.repeat(13)}`)
  })

  test('is not made for a loopback --host', async () => {
    const { network } = await start({ en0: WIFI }, { listenHost: '127.0.0.1' })

    expect(network.advertise).not.toHaveBeenCalled()
  })

  test.each([
    ['a change of address', { en0: WIFI }],
    ['joining a network after the start', {}],
  ])('follows %s', async (_name, before) => {
    const { addresses, advertisedHosts } = await start(before)

    addresses.en0 = OTHER
    await jest.advanceTimersByTimeAsync(1000)

    expect(advertisedHosts()).toEqual([OTHER])
  })

  test('is left alone while nothing changes', async () => {
    const { network } = await start({ en0: WIFI })

    await jest.advanceTimersByTimeAsync(60_000)

    expect(network.advertise).toHaveBeenCalledTimes(1)
  })

  test('is made again after sleep', async () => {
    const { network } = await start({ en0: WIFI })

    jest.setSystemTime(Date.now() + 3_600_000)
    await jest.advanceTimersByTimeAsync(1000)

    expect(network.advertise).toHaveBeenCalledTimes(2)
  })

  test('is withdrawn when the bridge stops', async () => {
    const { discovery, advertisedHosts } = await start({ en0: WIFI })

    await discovery.close()

    expect(advertisedHosts()).toEqual([])
  })
})

describe('an advertisement that fails', () => {
  async function startFailingOnce() {
    const started = await start({})
    started.network.advertise.mockImplementationOnce(() => {
      throw new Error('no multicast')
    })
    started.addresses.en0 = WIFI
    await jest.advanceTimersByTimeAsync(1000)
    return started
  }

  test('is reported at the desk', async () => {
    const { logged } = await startFailingOnce()

    expect(logged).toEqual([expect.stringContaining('Couldn’t advertise this Mac')])
  })

  test('is tried again after 30 s', async () => {
    const { advertisedHosts } = await startFailingOnce()

    await jest.advanceTimersByTimeAsync(30_000)

    expect(advertisedHosts()).toEqual([WIFI])
  })
})

describe('with the local network denied', () => {
  test('the bridge says so, and not that phones will find it', async () => {
    const { discovery, logged } = await start({ en0: WIFI }, { isBlocked: () => true })

    expect([...logged, ...(await discovery.report())]).toEqual([
      expect.stringContaining('won’t find'),
    ])
  })

  test('it advertises again once that is allowed', async () => {
    const isBlocked = jest.fn().mockReturnValueOnce(true).mockReturnValue(false)
    const { network, logged } = await start({ en0: WIFI }, { isBlocked })

    await jest.advanceTimersByTimeAsync(31_000)

    expect(network.advertise).toHaveBeenCalledTimes(2)
    expect(logged.at(-1)).toContain('allowed now')
  })
})
