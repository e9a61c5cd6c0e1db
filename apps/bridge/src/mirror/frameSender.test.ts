import { MAIN_DISPLAY, WHOLE_REGION } from '@farperch/protocol'

import { createScriptedDesktop } from '../../../../test/support/scriptedDesktop'
import { createFrameSender } from './frameSender'

const VIEW = { source: MAIN_DISPLAY, region: WHOLE_REGION, quality: 'medium' }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function waitOnStillScreen(view = VIEW) {
  const desktop = createScriptedDesktop()
  const capture = jest.spyOn(desktop.session, 'capture')
  const emit = jest.fn()
  const sender = createFrameSender(desktop.session, { emit })
  sender.show(view)
  await sender.sendNext(0)
  const waiting = sender.sendNext(1)
  await jest.advanceTimersByTimeAsync(5000)

  capture.mockClear()
  const sent = (event) => emit.mock.calls.filter(([name]) => name === event).map(([, data]) => data)
  const scopes = () => capture.mock.calls.map(([{ scope }]) => scope)
  return { ...desktop, sender, waiting, capture, sent, scopes }
}

test('a still screen sends its picture and its cursor once', async () => {
  const { sent } = await waitOnStillScreen()

  expect([sent('screen.frame').length, sent('screen.cursor').length]).toEqual([1, 1])
})

test('a screen that keeps changing sends one frame, however often it was asked for', async () => {
  const { sender, capture, sent } = await waitOnStillScreen()
  sender.sendNext(1)

  capture.mockResolvedValue({ patches: [] })
  await jest.advanceTimersByTimeAsync(5000)

  expect(sent('screen.frame')).toHaveLength(2)
})

test('a still screen is captured four times a second', async () => {
  const { scopes } = await waitOnStillScreen()

  await jest.advanceTimersByTimeAsync(1000)

  expect(scopes()).toEqual(['all', 'all', 'all', 'all'])
})

test('a still screen that is slow to capture is captured less often', async () => {
  const { capture } = await waitOnStillScreen()
  capture.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 70)))

  await jest.advanceTimersByTimeAsync(3000)

  expect(capture).toHaveBeenCalledTimes(2)
})

test('input is followed at once by a capture of the recent area, and soon by one of all', async () => {
  const { sender, scopes } = await waitOnStillScreen()

  sender.recordInput([{ kind: 'click' }])
  await jest.advanceTimersByTimeAsync(30)

  expect(scopes()[0]).toBe('recent')
  expect(scopes()).toContain('all')
})

test('steady input still lets everything be captured', async () => {
  const { sender, scopes } = await waitOnStillScreen()

  for (let step = 0; step < 5; step += 1) {
    sender.recordInput([{ kind: 'move' }])
    await jest.advanceTimersByTimeAsync(10)
  }

  expect(scopes()).toContain('all')
})

test('steady typing lets large changes through in every second frame', async () => {
  const { sender, capture, sent } = await waitOnStillScreen()
  capture.mockResolvedValue({ patches: [] })

  for (const text of 'abc') {
    sender.recordInput([{ kind: 'text', text }])
    sender.sendNext(sent('screen.frame').at(-1).id)
    await jest.advanceTimersByTimeAsync(100)
  }

  const forms = capture.mock.calls.map(([{ form }]) => form)
  expect(forms).toEqual(['smallPatchesFirst', 'patches', 'smallPatchesFirst'])
})

test('a zoom answers the waiting call with a whole frame of its region', async () => {
  const { sender, waiting, sent } = await waitOnStillScreen()
  const region = { x: 0.5, y: 0, width: 0.5, height: 0.25 }

  sender.show({ ...VIEW, region })
  await waiting

  expect(sent('screen.frame').at(-1)).toMatchObject({ region, width: 640, height: 200 })
})

test('a window that moves is followed', async () => {
  const source = { kind: 'window', app: 'Simulator' }
  const { simulator, capture } = await waitOnStillScreen({ ...VIEW, source })

  simulator.bounds.x = 20
  await jest.advanceTimersByTimeAsync(500)

  expect(capture.mock.lastCall[0].area).toEqual(simulator.bounds)
})

test('nothing is captured after a pause', async () => {
  const { sender, capture } = await waitOnStillScreen()

  await sender.pause()
  await jest.advanceTimersByTimeAsync(1000)

  expect(capture).not.toHaveBeenCalled()
})
