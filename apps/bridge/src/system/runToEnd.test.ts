import { afterTest } from '../../../../test/support/afterTest'
import { createProcesses } from './processes'
import { MAX_OUTPUT_BYTES } from './runToEnd'

function run(command, args, options?) {
  const processes = createProcesses()
  afterTest(processes.endAll)
  return processes.run({ command, args }, [], options)
}

test('a program gets its input', async () => {
  const { stdout } = await run('cat', [], { input: 'marée 🌊' })

  expect(stdout.toString()).toBe('marée 🌊')
})

test('a program that hangs is cut short', async () => {
  const outcome = await run('sleep', ['600'], { timeoutMs: 1 })

  expect(outcome).toMatchObject({ exitCode: null, cutShortBy: 'time' })
})

test('a program that prints too much is cut short', async () => {
  const { cutShortBy } = await run('head', ['-c', String(MAX_OUTPUT_BYTES + 1), '/dev/zero'])

  expect(cutShortBy).toBe('size')
})

test('a program that cannot start has no exit code', async () => {
  expect(await run('/no/such/program', [])).toMatchObject({ exitCode: null, cutShortBy: undefined })
})
