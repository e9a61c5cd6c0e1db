import { join } from 'node:path'

import { afterTest } from '../../../../test/support/afterTest'
import { captureErrors } from '../../../../test/support/captureErrors'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { until } from '../../../../test/support/until'
import { createProcesses } from '../system/processes'
import { scriptProgram } from '../system/scriptProgram'
import { createWorker, WORKER_TIMEOUT_MS } from './worker'

const STOPPED = 'It failed: the bridge’s helper stopped. Its terminal may say why.'
const SCRIPT = `require(${JSON.stringify(require.resolve('./workers/answerRequests'))}).answerRequests({
  echo: (text) => text,
  refuse: () => { throw new Error('no display is on') },
})`

function startWorker(program) {
  const worker = createWorker({ processes: createProcesses(), program, errorPrefix: 'It failed' })
  afterTest(worker.close)
  return worker
}

const startNodeWorker = () =>
  startWorker(scriptProgram(join(makeTempFolder({ 'worker.js': SCRIPT }), 'worker.js')))

const startShellWorker = (script) => startWorker({ command: 'sh', args: ['-c', script] })

afterEach(() => jest.useRealTimers())

test('requests made together each get their own answer', async () => {
  const { ask } = startNodeWorker()
  const texts = ['潮 🌊', 'two\nlines', 'a\u2028b']

  expect(await Promise.all(texts.map((text) => ask('echo', text)))).toEqual(texts)
})

test('what the worker throws becomes a sentence', async () => {
  await expect(startNodeWorker().ask('refuse')).rejects.toThrow('It failed: no display is on.')
})

test('a worker that dies in mid-answer fails with a sentence', async () => {
  const { ask } = startShellWorker(`printf '{"result":"ha'`)

  await expect(ask('capture')).rejects.toThrow(STOPPED)
})

test('why a library did not load is shown in the bridge’s terminal', async () => {
  const printed = captureErrors()

  await Promise.allSettled([startShellWorker('echo No native build >&2').ask('capture')])

  expect(await until(() => printed[0])).toBe('No native build')
})

test('a worker that has crashed starts again for the next request', async () => {
  const { ask } = startShellWorker(`head -n 1 | grep -q crash || echo '{"result":"back"}'`)
  await Promise.allSettled([ask('crash')])

  expect(await ask('capture')).toBe('back')
})

test('a worker that hangs is given up on', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  const { ask } = startShellWorker('while read -r request; do :; done')
  const failure = ask('capture').catch((error) => error.message)

  await jest.advanceTimersByTimeAsync(WORKER_TIMEOUT_MS)

  expect(await failure).toBe(STOPPED)
})
