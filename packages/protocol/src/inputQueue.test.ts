import { createInputQueue } from './inputQueue'
import { MAX_INPUT_EVENTS } from './schemas/mirror'

const CLICK = { kind: 'click' }
const moveTo = (x) => ({ kind: 'move', x, y: 0 })
const scrollBy = (dy) => ({ kind: 'scroll', dx: 0, dy })

async function deliverBehindSlowBatch(events) {
  let finish
  const deliver = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finish = resolve)))
  const queue = createInputQueue(deliver)
  queue.add(CLICK)

  for (const event of events) {
    await Promise.resolve()
    queue.add(event)
  }
  finish()
  await queue.whenSettled()
  return deliver.mock.calls.slice(1).map(([batch]) => batch)
}

test('moves that wait become the last of them', async () => {
  expect(await deliverBehindSlowBatch([0.1, 0.2, 0.3].map(moveTo))).toEqual([[moveTo(0.3)]])
})

test('scrolls that wait add up', async () => {
  expect(await deliverBehindSlowBatch([1, 2, -0.5].map(scrollBy))).toEqual([[scrollBy(2.5)]])
})

test('a click keeps its place between two moves', async () => {
  const events = [moveTo(0.1), CLICK, moveTo(0.2)]

  expect(await deliverBehindSlowBatch(events)).toEqual([events])
})

test('no batch is larger than a call may be', async () => {
  const batches = await deliverBehindSlowBatch(Array(MAX_INPUT_EVENTS + 1).fill(CLICK))

  expect(batches.map((batch) => batch.length)).toEqual([MAX_INPUT_EVENTS, 1])
})

test('a failed batch does not hold up the next', async () => {
  const deliver = jest.fn().mockRejectedValueOnce(new Error('lost')).mockResolvedValue('delivered')
  const queue = createInputQueue(deliver)
  await Promise.allSettled([queue.add(CLICK)])

  await expect(queue.add(CLICK)).resolves.toBe('delivered')
})
