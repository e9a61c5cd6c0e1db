import { createStore } from 'zustand/vanilla'

import { recordFor } from '../../../../../dev/phone/standInServiceBrowser'
import { fc } from '../../../../../test/support/properties'
import { createNearbyStore } from '../../stores/nearbyStore'
import { createMacDiscovery, readRecord } from './macDiscovery'

const STUDIO = recordFor(
  { bridgeId: 'studio', name: 'Studio Mac' },
  { host: '198.51.100.20', port: 7420 },
)

afterEach(() => jest.useRealTimers())

function startWatching() {
  const searches = new Set()
  const foreground = createStore(() => true)
  const nearbyStore = createNearbyStore()

  function browse(listener) {
    searches.add(listener)
    return () => searches.delete(listener)
  }

  const lifecycle = { isInForeground: foreground.getState, onChange: foreground.subscribe }
  const macDiscovery = createMacDiscovery({
    device: { serviceBrowser: { browse }, lifecycle },
    nearbyStore,
  })
  const letGo = macDiscovery.watch()
  const [search] = searches
  return { macDiscovery, letGo, search, searches, foreground, nearby: nearbyStore.getState }
}

test('a Mac with several records and addresses is listed once, newest and IPv4 first', () => {
  const { search, nearby } = startWatching()

  search.onFound(STUDIO)
  search.onFound({
    ...STUDIO,
    name: 'Studio Mac (2)',
    addresses: ['fe80::1', '2001:db8::1', '203.0.113.5'],
  })

  const hosts = nearby().macs.map(({ addresses }) => addresses.map(({ host }) => host))
  expect(hosts).toEqual([['203.0.113.5', '2001:db8::1', '198.51.100.20']])
})

test.each([
  ['no TXT record', { txt: undefined }],
  ['no id', { txt: { name: 'Studio Mac', v: '1' } }],
  ['a blank name', { txt: { ...STUDIO.txt, name: ' ' } }],
  ['a version that is no number', { txt: { ...STUDIO.txt, v: 'one' } }],
  ['port 0', { port: 0 }],
  ['no address', { addresses: [] }],
  ['no address that can be dialled', { addresses: ['0.0.0.0', '224.0.0.251', 'studio.local'] }],
])('a record with %s is skipped', (_name, change) => {
  const { search, nearby } = startWatching()

  search.onFound({ ...STUDIO, ...change })

  expect(nearby().macs).toEqual([])
})

test('a record with anything in any field is skipped, or gives an address', () => {
  fc.assert(
    fc.property(fc.constantFrom('addresses', 'port', 'txt'), fc.anything(), (field, value) => {
      const mac = readRecord({ ...STUDIO, [field]: value })
      return mac === undefined || mac.addresses[0].host === STUDIO.addresses[0]
    }),
  )
})

test('a flood of records stops at a hundred', () => {
  const { search, nearby } = startWatching()

  for (let index = 0; index < 120; index += 1) {
    search.onFound({ ...STUDIO, name: `Mac ${index}`, txt: { ...STUDIO.txt, id: `${index}` } })
  }

  expect(nearby().macs).toHaveLength(100)
})

test('the search goes on while a second watcher needs it', () => {
  const { macDiscovery, letGo, searches, search } = startWatching()
  macDiscovery.watch()

  letGo()

  expect(searches.has(search)).toBe(true)
})

test.each([
  ['the last watcher lets go', ({ letGo }) => letGo()],
  ['the app goes to the background', ({ foreground }) => foreground.setState(false)],
])('the search stops when %s', (_name, event) => {
  const watching = startWatching()

  event(watching)

  expect(watching.searches.size).toBe(0)
})

test('coming back from Settings forgets a denial', () => {
  const { search, foreground, nearby } = startWatching()
  search.onDenied()

  foreground.setState(false)
  foreground.setState(true)

  expect(nearby().isDenied).toBe(false)
})

test('a search that broke is replaced after 5 s', () => {
  jest.useFakeTimers()
  const { search, searches } = startWatching()

  search.onFailed()
  jest.advanceTimersByTime(5000)

  expect([...searches].map((each) => each === search)).toEqual([false])
})
