import { createCaptureAhead, FRESH_FOR_MS } from './captureAhead'

const CAPTURE_MS = 100
const DISPLAY = 1
const MOVING = { expectsMore: true }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const slowCapture = () => new Promise((resolve) => setTimeout(resolve, CAPTURE_MS, 'ahead'))

async function takeOneAndWait(ms, captureAhead = slowCapture) {
  const capture = jest
    .fn(async () => 'new')
    .mockResolvedValueOnce('first')
    .mockImplementationOnce(captureAhead)
  const take = createCaptureAhead(capture)
  await take(DISPLAY, MOVING)
  await jest.advanceTimersByTimeAsync(ms)
  return take
}

test('a still screen is not captured ahead', async () => {
  const capture = jest.fn(async () => 'first')

  await createCaptureAhead(capture)(DISPLAY, { expectsMore: false })

  expect(capture).toHaveBeenCalledTimes(1)
})

test('two captures do not start at the same moment', () => {
  const capture = jest.fn(slowCapture)

  createCaptureAhead(capture)(DISPLAY, MOVING)

  expect(capture).toHaveBeenCalledTimes(1)
})

test('a capture that is under way is waited for', async () => {
  const take = await takeOneAndWait(CAPTURE_MS - 1)

  const picture = take(DISPLAY, MOVING)

  jest.runAllTimers()
  expect(await picture).toBe('ahead')
})

test('a capture that has just finished is handed over once', async () => {
  const take = await takeOneAndWait(CAPTURE_MS)

  expect([await take(DISPLAY, { expectsMore: false }), await take(DISPLAY, MOVING)]).toEqual([
    'ahead',
    'new',
  ])
})

test('a capture that has waited for a slow connection is thrown away', async () => {
  const take = await takeOneAndWait(CAPTURE_MS + FRESH_FOR_MS)

  expect(await take(DISPLAY, MOVING)).toBe('new')
})

test('a failure that nobody asked for is forgotten', async () => {
  const take = await takeOneAndWait(FRESH_FOR_MS, () => Promise.reject(new Error('no display')))

  expect(await take(DISPLAY, MOVING)).toBe('new')
})

test('a capture of another display is thrown away', async () => {
  const take = await takeOneAndWait(CAPTURE_MS)

  expect(await take(DISPLAY + 1, MOVING)).toBe('new')
})
