import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { afterTest } from '../../../../test/support/afterTest'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { until } from '../../../../test/support/until'
import { readConfig } from '../config'
import { createProcesses } from '../system/processes'
import { ACKNOWLEDGE_TIMEOUT_MS, ALERT_TIME_LIMIT_MS, createAlerts } from './alerts'

const APPROVAL = {
  turnId: 'turn',
  seq: 1,
  kind: 'approval',
  requestId: 'request',
  command: 'rm secret',
}
const END = { turnId: 'turn', seq: 2, kind: 'end', status: 'complete' }

/** The alert command logs each of its arguments on a line, and then runs `rest`. */
function startAlerts(rest = '') {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  afterTest(jest.useRealTimers)
  const log = join(makeTempFolder({ log: '' }), 'log')
  const logged = []
  const alerts = createAlerts({
    alertCommand: { command: '/bin/sh', args: ['-c', `printf '%s\\n' "$@" >> "$0"; ${rest}`, log] },
    findProgram: (command) => Promise.resolve({ command, args: [] }),
    processes: createProcesses(),
    log: (line) => logged.push(line),
  })

  function untilRaised() {
    jest.advanceTimersByTime(ACKNOWLEDGE_TIMEOUT_MS)
    return until(() => readFileSync(log, 'utf8'))
  }
  return { alerts, logged, untilRaised }
}

test.each([
  ['An agent needs your answer in Farperch.', [APPROVAL]],
  ['An agent has finished in Farperch.', [END]],
  ['An agent has failed in Farperch.', [{ ...END, status: 'failed' }]],
  ['An agent needs your answer in Farperch.', [END, APPROVAL]],
])(
  'a chunk that no phone acknowledges runs the command with only “%s”',
  async (sentence, chunks) => {
    const { alerts, untilRaised } = startAlerts()

    chunks.forEach(alerts.observe)

    expect(await untilRaised()).toBe(`${sentence}\n`)
  },
)

test.each([
  ['acknowledged', (alerts) => alerts.acknowledge('turn', 1)],
  ['answered', (alerts) => alerts.observe({ kind: 'resolved', requestId: 'request' })],
])('a request that was %s raises no alert, though a later chunk does', async (_name, settle) => {
  const { alerts, untilRaised } = startAlerts()
  alerts.observe(APPROVAL)
  alerts.observe(END)

  settle(alerts)

  expect(await untilRaised()).toBe('An agent has finished in Farperch.\n')
})

test('a command that hangs is ended, and the terminal says so', async () => {
  const { alerts, logged, untilRaised } = startAlerts('sleep 60')
  alerts.observe(END)
  await untilRaised()

  jest.advanceTimersByTime(ALERT_TIME_LIMIT_MS)

  expect(await until(() => logged[0])).toMatch(/ended after 10 seconds/)
})

test('an alertCommand written as a shell line is rejected with the right form', async () => {
  const folder = makeTempFolder({ 'config.json': '{"alertCommand": "say hello"}' })

  await expect(readConfig(folder)).rejects.toThrow('{"command": "…", "args": […]} at alertCommand')
})
