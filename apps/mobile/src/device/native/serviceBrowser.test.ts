import { DeviceEventEmitter, NativeModules } from 'react-native'

// The library's own JavaScript runs, over a stand-in for its native half, which it reads on import.
const native = { scan: jest.fn(), stop: jest.fn() }
NativeModules.RNZeroconf = native
const { serviceBrowser } = jest.requireActual('./serviceBrowser')

const RECORD = { name: 'Studio Mac', addresses: ['198.51.100.20'], port: 7420, txt: { v: '1' } }

function startBrowsing() {
  const heard = []
  const stop = serviceBrowser.browse({
    onFound: (record) => heard.push(record),
    onLost: (name) => heard.push(`lost ${name}`),
    onDenied: () => heard.push('denied'),
    onFailed: () => heard.push('failed'),
  })
  const [scanId] = native.scan.mock.lastCall
  const emit = (event, payload) =>
    DeviceEventEmitter.emit(`RNZeroconf${event}`, { scanId, ...payload })
  return { heard, stop, scanId, emit }
}

test('it scans for _macbridge._tcp', () => {
  startBrowsing()

  expect(native.scan.mock.lastCall.slice(1, 4)).toEqual(['macbridge', 'tcp', 'local.'])
})

test.each([
  ['a resolved service is found', 'Resolved', { ...RECORD, host: 'farperch.local.' }, [RECORD]],
  ['a service that is not resolved yet is not', 'Found', { name: 'Studio Mac' }, []],
  ['a removed service is lost', 'Remove', { name: 'Studio Mac' }, ['lost Studio Mac']],
  ['error -65570 is a denial', 'Error', { code: -65570 }, ['denied']],
  ['another error of the search is a failure', 'Error', { code: -65563 }, ['failed']],
  [
    'an error about one service is passed over',
    'Error',
    { code: 'TIMEOUT', serviceName: 'Slow' },
    [],
  ],
])('%s', (_name, event, payload, expected) => {
  const { heard, emit } = startBrowsing()

  emit(event, payload)

  expect(heard).toEqual(expected)
})

test('stopping ends the native scan', () => {
  const { stop, scanId } = startBrowsing()

  stop()

  expect(native.stop).toHaveBeenCalledWith(scanId)
})

test('no event is reported after stopping', () => {
  const { heard, stop, emit } = startBrowsing()
  stop()

  emit('Resolved', RECORD)

  expect(heard).toEqual([])
})
