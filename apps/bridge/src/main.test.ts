import { startBridgeCommand } from '../../../test/support/bridgeCommand'
import { createTestAgent, script } from '../../../test/support/createTestAgent'
import { isRunning } from '../../../test/support/isRunning'
import { startNpmScript } from '../../../test/support/npmScript'
import { until } from '../../../test/support/until'
import { openWireSession } from '../../../test/support/wireChat'
import { connectWireClient, readIdentity } from '../../../test/support/wireClient'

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

test('a bad start prints one line and fails', async () => {
  const bridge = startNpmScript('bridge', ['--host', '127.0.0.1', '--root', '/no/such/folder'])

  expect([await bridge.exited, bridge.output()]).toEqual([
    1,
    expect.stringMatching(/^Cannot use .*\n$/),
  ])
})
