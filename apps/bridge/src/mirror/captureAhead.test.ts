import { createCaptureAhead, FRESH_FOR_MS } from './captureAhead'

const CAPTURE_MS = 100

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const slowCapture = () => new Promise((resolve) => setTimeout(resolve, CAPTURE_MS, 'early'))

async function startAndWait(ms, earlyCapture = slowCapture) {
  const capture = jest.fn(async () => 'new').mockImplementationOnce(earlyCapture)
  const captures = createCaptureAhead(capture)
  captures.startNext()
  await jest.advanceTimersByTimeAsync(ms)
  return captures
}

test('a capture that is under way is waited for', async () => {
  const captures = await startAndWait(CAPTURE_MS - 1)

  const picture = captures.take()

  jest.runAllTimers()
  expect(await picture).toBe('early')
})

test('a capture that has just finished is handed over once', async () => {
  const captures = await startAndWait(CAPTURE_MS)

  expect([await captures.take(), await captures.take()]).toEqual(['early', 'new'])
})

test('a capture that has waited for a slow link is thrown away', async () => {
  const captures = await startAndWait(CAPTURE_MS + FRESH_FOR_MS)

  expect(await captures.take()).toBe('new')
})

test('a failure that nobody asked for is forgotten', async () => {
  const captures = await startAndWait(FRESH_FOR_MS, () => Promise.reject(new Error('no display')))

  expect(await captures.take()).toBe('new')
})
