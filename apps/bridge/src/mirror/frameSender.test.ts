import { createFrameSender } from './frameSender'

const FRAME = { jpeg: 'picture', width: 8, height: 5 }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function waitOnStillScreen() {
  const session = { capture: jest.fn(), findCursor: async () => ({ x: 0, y: 0 }) }
  const emit = jest.fn()
  const sender = createFrameSender(session, { emit })
  sender.sendNext()
  await jest.advanceTimersByTimeAsync(5000)

  session.capture.mockClear()
  return { sender, capture: session.capture, sent: () => emit.mock.calls.map(([name]) => name) }
}

test('a still screen sends the cursor once and no picture', async () => {
  const { sent } = await waitOnStillScreen()

  expect(sent()).toEqual(['screen.cursor'])
})

test('a screen that keeps changing sends one frame, however often it was asked for', async () => {
  const { sender, capture, sent } = await waitOnStillScreen()
  sender.sendNext()

  capture.mockResolvedValue(FRAME)
  await jest.advanceTimersByTimeAsync(5000)

  expect(sent()).toEqual(['screen.cursor', 'screen.frame'])
})

test('a still screen is captured four times a second', async () => {
  const { capture } = await waitOnStillScreen()

  await jest.advanceTimersByTimeAsync(1000)

  expect(capture).toHaveBeenCalledTimes(4)
})

test('input brings back the full pace', async () => {
  const { sender, capture } = await waitOnStillScreen()

  sender.expectChange()
  await jest.advanceTimersByTimeAsync(1000)

  expect(capture.mock.calls.length).toBeGreaterThanOrEqual(29)
})

test('nothing is captured after a stop', async () => {
  const { sender, capture } = await waitOnStillScreen()

  sender.stop()
  await jest.advanceTimersByTimeAsync(1000)

  expect(capture).not.toHaveBeenCalled()
})
