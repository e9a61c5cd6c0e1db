import { join } from 'node:path'

import { afterTest } from '../../../../test/support/afterTest'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { createProcesses } from '../system/processes'
import { createWorker, WORKER_TIMEOUT_MS, workerScript } from './worker'

const SCRIPT = `require(${JSON.stringify(workerScript('answerRequests.ts'))}).answerRequests({
  echo: (text) => text,
  refuse: () => { throw new Error('no display is on') },
  crash: () => process.kill(process.pid, 'SIGKILL'),
  hang: () => new Promise(() => {}),
})`

function startWorker() {
  const script = join(makeTempFolder({ 'worker.js': SCRIPT }), 'worker.js')
  const worker = createWorker({ processes: createProcesses(), script, failureWords: 'It failed' })
  afterTest(worker.close)
  return worker
}

afterEach(() => jest.useRealTimers())

test('requests made together each get their own answer', async () => {
  const { ask } = startWorker()
  const texts = ['潮 🌊', 'two\nlines', 'a\u2028b']

  expect(await Promise.all(texts.map((text) => ask('echo', text)))).toEqual(texts)
})

test('what the worker throws becomes a sentence', async () => {
  await expect(startWorker().ask('refuse')).rejects.toThrow('It failed: no display is on.')
})

test('a worker that has crashed starts again for the next request', async () => {
  const { ask } = startWorker()
  await Promise.allSettled([ask('crash')])

  expect(await ask('echo', 'back')).toBe('back')
})

test('a worker that hangs is given up on', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  const failure = startWorker()
    .ask('hang')
    .catch((error) => error.message)

  await jest.advanceTimersByTimeAsync(WORKER_TIMEOUT_MS)

  expect(await failure).toBe('It failed: the bridge’s helper stopped answering.')
})
