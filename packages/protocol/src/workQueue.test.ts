import { setImmediate as nextTurnOfLoop } from 'node:timers/promises'

import { createWorkQueue } from './workQueue'

test('work waits for the slower work before it', async () => {
  const queue = createWorkQueue()
  const done = []
  queue.add(() => nextTurnOfLoop().then(() => done.push('slow')))

  await queue.add(async () => done.push('quick'))

  expect(done).toEqual(['slow', 'quick'])
})

test('a failure reaches only its own caller', async () => {
  const queue = createWorkQueue()

  const outcomes = await Promise.allSettled([
    queue.add(() => Promise.reject(new Error('No'))),
    queue.add(async () => 'done'),
  ])

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: 'done' }])
})
