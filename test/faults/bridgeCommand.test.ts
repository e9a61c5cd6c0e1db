import { startBridgeCommand, startOnFolders } from '../support/bridgeCommand'
import { createTestAgent, script } from '../support/createTestAgent'
import { isRunning } from '../support/isRunning'
import { startNpmScript } from '../support/npmScript'
import { until } from '../support/until'
import { openWireSession } from '../support/wireChat'
import { connectWireClient, readIdentity } from '../support/wireClient'

async function startBridgeWithStubbornAgent() {
  const agent = createTestAgent()
  const bridge = await startBridgeCommand({ terminalAgent: agent.program })
  const phone = await connectWireClient(bridge.port, readIdentity(bridge.pairingString))

  const turn = await openWireSession(phone).send(script({ say: 'Working' }, { hang: true }))
  await turn.chunk('text')
  return { bridge, agentPid: agent.received('initialize')[0].pid }
}

test('Ctrl-C leaves no child running', async () => {
  const { bridge, agentPid } = await startBridgeWithStubbornAgent()

  await bridge.interrupt()

  expect(isRunning(agentPid)).toBe(false)
})

test('a bridge that is killed outright leaves no child running', async () => {
  const { bridge, agentPid } = await startBridgeWithStubbornAgent()

  process.kill(-bridge.pid, 'SIGKILL')

  await expect(until(() => !isRunning(agentPid))).resolves.toBe(true)
})

test('a bridge that is killed outright can start again at once', async () => {
  const { pid, exited, dataFolder, root } = await startBridgeCommand({})
  process.kill(-pid, 'SIGKILL')
  await exited

  const again = await startOnFolders(dataFolder, root)

  expect(again.output()).toContain('is listening')
})

test('a bad start fails with one line', async () => {
  const bridge = startNpmScript('bridge', ['--host', '127.0.0.1', '--root', '/no/such/folder'])

  const outcome = { exitCode: await bridge.exited, output: bridge.output() }

  expect(outcome).toEqual({ exitCode: 1, output: expect.stringMatching(/^Cannot use .*\n$/) })
})
