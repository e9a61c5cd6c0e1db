import { FarperchError } from '@farperch/protocol'

import { startTestBridge } from '../../../../test/support/testBridge'
import { until } from '../../../../test/support/until'
import { createRealDesktop } from './realDesktop'

jest.mock('sharp', () => mockFailToLoad())
jest.mock('robotjs', () => mockFailToLoad())
jest.mock('node-screenshots', () => mockFailToLoad())

function mockFailToLoad() {
  throw new Error('No native build was found')
}

const FRAME = { jpeg: 'picture', width: 8, height: 5 }
const CLICK = { events: [{ kind: 'click' }] }

async function startBridgeWithDesktop({ missing = [], needsPermissions = true } = {}) {
  const session = {
    findMissingPermissions: jest.fn(async () => missing),
    capture: jest.fn(async () => FRAME),
    findCursor: async () => ({ x: 0.5, y: 0.5 }),
    perform: jest.fn(async () => undefined),
    close: jest.fn(async () => undefined),
  }
  const open = jest.fn(() => session)
  const started = await startTestBridge({
    host: { createDesktop: () => ({ needsPermissions, open }) },
  })
  const performed = () => session.perform.mock.calls.flatMap(([events]) => events)
  return { ...started, session, open, performed }
}

async function startWatching(desktop?) {
  const started = await startBridgeWithDesktop(desktop)
  const phone = await started.connect()
  await phone.call('screen.start', { quality: 'low' })
  return { ...started, phone }
}

test('the bridge starts and answers though no native library can load', async () => {
  const createDesktop = (processes) => createRealDesktop({ processes, findProgram: jest.fn() })
  const { connect } = await startTestBridge({ host: { createDesktop } })
  const phone = await connect()

  expect(await phone.call('agent.list', {})).not.toHaveLength(0)
})

test('the desktop is left alone until a phone asks for the screen', async () => {
  const { connect, open } = await startBridgeWithDesktop()

  await connect()

  expect(open).not.toHaveBeenCalled()
})

test('one ask brings one frame', async () => {
  const { phone } = await startWatching()

  await phone.call('screen.frame', {})

  expect(phone.events('screen.frame')).toEqual([FRAME])
})

test('starting again changes the quality', async () => {
  const { phone, session } = await startWatching()

  await phone.call('screen.start', { quality: 'high' })
  await phone.call('screen.frame', {})

  expect(session.capture.mock.calls).toEqual([['high']])
})

test('stopping closes the desktop', async () => {
  const { phone, session } = await startWatching()

  await phone.call('screen.stop', {})

  expect(session.close).toHaveBeenCalledTimes(1)
})

test('a capture that fails tells the phone why', async () => {
  const { phone, session } = await startWatching()
  session.capture.mockRejectedValue(new FarperchError('unavailable', 'No display is on.'))

  await expect(phone.call('screen.frame', {})).rejects.toThrow('No display is on.')
})

test('input keeps its order when calls overlap', async () => {
  const { phone, performed } = await startWatching()
  const events = [...'order'].map((text) => ({ kind: 'text', text }))

  await Promise.all(events.map((event) => phone.call('input.event', { events: [event] })))

  expect(performed()).toEqual(events)
})

test('a link that drops in mid-drag lets go of the button', async () => {
  const { phone, session, performed } = await startWatching()
  await phone.call('input.event', { events: [{ kind: 'press' }] })

  phone.socket.destroy()

  await until(() => session.close.mock.calls.length)
  expect(performed()).toEqual([{ kind: 'press' }, { kind: 'release' }])
})

test.each([
  ['a place that is not a number', { kind: 'move', x: NaN, y: 0 }],
  ['an unknown key', { kind: 'key', key: 'hyper', modifiers: [] }],
])('%s is a bad request', async (_name, event) => {
  const { phone } = await startWatching()

  await expect(phone.call('input.event', { events: [event] })).rejects.toMatchObject({
    code: 'bad_request',
  })
})

test.each([
  ['accessibility', 'input.event', CLICK],
  ['screenRecording', 'input.event', CLICK],
  ['screenRecording', 'screen.frame', {}],
])('without %s, %s is refused', async (permission, call, params) => {
  const { phone } = await startWatching({ missing: [permission] })

  await expect(phone.call(call, params)).rejects.toMatchObject({ code: 'permission_missing' })
})

test('the report at start says which permission is missing', async () => {
  const { bridge } = await startBridgeWithDesktop({ missing: ['accessibility'] })

  const report = (await bridge.report()).join('\n')

  expect(report).toContain(
    '✓ Screen Recording is allowed.\n  ✗ The Screen tab needs Accessibility.',
  )
})

test('the report touches no desktop that needs no permissions', async () => {
  const { bridge, open } = await startBridgeWithDesktop({ needsPermissions: false })

  await bridge.report()

  expect(open).not.toHaveBeenCalled()
})
