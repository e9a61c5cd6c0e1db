import { FarperchError } from '@farperch/protocol'

import { createScriptedDesktop } from '../../../../test/support/scriptedDesktop'
import { startTestBridge } from '../../../../test/support/testBridge'
import { until } from '../../../../test/support/until'
import { createRealDesktop } from './realDesktop'

jest.mock('sharp', () => mockFailToLoad())
jest.mock('robotjs', () => mockFailToLoad())
jest.mock('node-screenshots', () => mockFailToLoad())

function mockFailToLoad() {
  throw new Error('No native build was found')
}

const CLICK = { events: [{ kind: 'click' }] }
const SIMULATOR = { kind: 'window', app: 'Simulator', title: 'iPhone 17' }

async function startBridgeWithDesktop({ missing = [], needsPermissions = true } = {}) {
  const script = createScriptedDesktop()
  const { session } = script
  script.missingPermissions.push(...missing)
  for (const method of Object.keys(session)) jest.spyOn(session, method)

  const open = jest.fn(() => session)
  const started = await startTestBridge({
    host: { createDesktop: () => ({ needsPermissions, open }) },
  })
  return { ...started, ...script, open }
}

async function startWatching({ source, ...desktop } = {}) {
  const started = await startBridgeWithDesktop(desktop)
  const phone = await started.connect()
  await phone.call('screen.start', { quality: 'low', source })

  async function nextFrame(params = {}) {
    await phone.call('screen.frame', params)
    return phone.events('screen.frame').at(-1)
  }

  return { ...started, phone, nextFrame }
}

async function watchSimulator() {
  const watching = await startWatching({ source: SIMULATOR })
  const touch = { x: 0.5, y: 0.5, frameId: (await watching.nextFrame()).id }
  const send = (...events) => watching.phone.call('input.event', { events })
  return { ...watching, touch, send }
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

test('one call brings one frame', async () => {
  const { phone } = await startWatching()

  await phone.call('screen.frame', {})

  expect(phone.events('screen.frame')).toMatchObject([{ jpeg: 'desktop', width: 1280 }])
})

test.each([
  ['the frame that the phone has drawn', 'patches', (id) => id],
  ['nothing, as in release 1.0', 'jpeg', () => undefined],
])('a change after %s comes as %s', async (_name, field, chooseAfter) => {
  const { nextFrame, show } = await startWatching()
  const { id } = await nextFrame()

  show('typed')

  expect(await nextFrame({ after: chooseAfter(id) })).toHaveProperty(field)
})

test('an unknown frame is followed by a whole one, though nothing has changed', async () => {
  const { nextFrame } = await startWatching()
  await nextFrame()

  expect(await nextFrame({ after: 99 })).toMatchObject({ jpeg: 'desktop' })
})

test('starting again changes the quality', async () => {
  const { phone, session, nextFrame } = await startWatching()

  await phone.call('screen.start', { quality: 'high' })
  await nextFrame()

  expect(session.capture.mock.calls).toMatchObject([[{ quality: 'high' }]])
})

test('a window’s app is raised once, not again for a change of quality', async () => {
  const { phone, session, simulator } = await watchSimulator()

  await phone.call('screen.start', { quality: 'high', source: SIMULATOR })

  expect(session.raise.mock.calls).toEqual([[simulator]])
})

test('the window of an app that is still launching is waited for', async () => {
  const { phone, session, layout, nextFrame } = await startWatching()
  session.readLayout.mockResolvedValueOnce({ ...layout, windows: [] })

  await phone.call('screen.start', { quality: 'low', source: SIMULATOR })

  expect(await nextFrame()).toMatchObject({ sourceSize: { width: 301, height: 601 } })
})

test('a touch clicks at its place in the window', async () => {
  const { send, touch, session, simulator } = await watchSimulator()

  await send({ kind: 'click', touch })

  expect(session.perform.mock.calls).toMatchObject([
    [{ kind: 'move', x: 0.5, y: 0.5 }, simulator.bounds],
    [{ kind: 'click' }, simulator.bounds],
  ])
})

test.each([
  ['its window has moved', ({ simulator }) => (simulator.bounds.x += 5)],
  [
    'another lies over it',
    ({ layout, simulator }) => layout.windows.unshift({ ...simulator, id: 9 }),
  ],
])('a touch is dropped once %s', async (_name, change) => {
  const watching = await watchSimulator()
  change(watching)

  await expect(watching.send({ kind: 'click', touch: watching.touch })).rejects.toThrow('ignored')
  expect(watching.input).toEqual([])
})

test('a window that moves elsewhere does not stop a touch', async () => {
  const { send, touch, layout, input } = await watchSimulator()
  layout.windows[0].bounds.x += 5

  await send({ kind: 'click', touch })

  expect(input).toHaveLength(2)
})

describe('while another app is active', () => {
  async function typeBesideEditor(editorWidth) {
    const { phone, layout, simulator, input } = await startWatching({ source: SIMULATOR })
    simulator.isAppActive = false
    layout.windows[0].isAppActive = true
    layout.windows[0].bounds.width = editorWidth

    await phone.call('input.event', { events: [{ kind: 'text', text: 'a' }] })
    return input
  }

  test('typing is refused if that app is out of view', async () => {
    await expect(typeBesideEditor(700)).rejects.toThrow('That would have gone to Xcode')
  })

  test('typing goes ahead if that app shows over the window', async () => {
    expect(await typeBesideEditor(900)).toEqual([{ kind: 'text', text: 'a' }])
  })
})

test('a snapshot needs no watch, and closes the desktop after it', async () => {
  const { connect, session } = await startBridgeWithDesktop()
  const phone = await connect()

  const snapshot = await phone.call('screen.snapshot', { source: SIMULATOR })

  expect(snapshot).toMatchObject({ width: 301, height: 601 })
  expect(session.close).toHaveBeenCalledTimes(1)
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
  const { phone, input } = await startWatching()
  const events = [...'order'].map((text) => ({ kind: 'text', text }))

  await Promise.all(events.map((event) => phone.call('input.event', { events: [event] })))

  expect(input).toEqual(events)
})

test('a connection that drops in mid-drag lets go of the button', async () => {
  const { phone, session, input } = await startWatching()
  await phone.call('input.event', { events: [{ kind: 'press' }] })

  phone.socket.destroy()

  await until(() => session.close.mock.calls.length)
  expect(input).toEqual([{ kind: 'press' }, { kind: 'release' }])
})

test.each([
  ['a place that is not a number', { kind: 'move', x: NaN, y: 0 }],
  ['a place off the screen', { kind: 'move', x: 1.1, y: 0 }],
  ['a scroll of 1,000 screens', { kind: 'scroll', dx: 0, dy: 1000 }],
  ['an unknown key', { kind: 'key', key: 'hyper', modifiers: [] }],
  ['an unknown modifier', { kind: 'key', key: 'a', modifiers: ['fn'] }],
  ['text with a NUL', { kind: 'text', text: 'a\0b' }],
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
  ['screenRecording', 'screen.snapshot', {}],
])('without %s, %s is refused', async (permission, call, params) => {
  const { phone } = await startWatching({ missing: [permission] })

  await expect(phone.call(call, params)).rejects.toMatchObject({ code: 'permission_missing' })
})
