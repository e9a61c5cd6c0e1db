import { startHeartbeat } from './heartbeat'

beforeEach(() => jest.useFakeTimers({ now: 0 }))
afterEach(() => jest.useRealTimers())

/** A link whose pings are answered after the delay, or never. */
function startLink(route, answerDelayMs?) {
  const link = { bytes: 0, pingedAt: [], latencies: [], closedAt: undefined }

  async function call() {
    link.pingedAt.push(Date.now())
    await new Promise((resolve) => answerDelayMs && setTimeout(resolve, answerDelayMs))
    link.bytes += 1
  }

  const client = {
    call,
    bytesReceived: () => link.bytes,
    close: () => (link.closedAt = Date.now()),
  }
  const heartbeat = startHeartbeat(client, route, (latencyMs) => link.latencies.push(latencyMs))
  return { link, heartbeat }
}

test('a ping goes out every 10 s', async () => {
  const { link } = startLink('lan', 40)

  await jest.advanceTimersByTimeAsync(25_000)

  expect(link.pingedAt).toEqual([0, 10_000, 20_000])
})

test('an answer gives the latency', async () => {
  const { link } = startLink('lan', 40)

  await jest.advanceTimersByTimeAsync(100)

  expect(link.latencies).toEqual([40])
})

test.each([
  ['lan', 3000],
  ['vpn', 10_000],
])(
  'on the %s, two pings in a row that each wait %d ms close the connection',
  async (route, timeoutMs) => {
    const { link } = startLink(route)

    await jest.advanceTimersByTimeAsync(60_000)

    expect(link).toMatchObject({ pingedAt: [0, timeoutMs], closedAt: 2 * timeoutMs })
  },
)

test('any bytes count as an answer, so a slow download stays connected', async () => {
  const { link } = startLink('lan')
  setInterval(() => (link.bytes += 100), 2000)

  await jest.advanceTimersByTimeAsync(60_000)

  expect(link.closedAt).toBeUndefined()
})

test('checking a dead connection repeatedly does not keep it alive', async () => {
  const { link, heartbeat } = startLink('lan')
  setInterval(heartbeat.pingNow, 2500)

  await jest.advanceTimersByTimeAsync(6000)

  expect(link.closedAt).toBe(6000)
})
