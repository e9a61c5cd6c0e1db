import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

const listAvailable = (mac) =>
  mac.agents.store.getState().agents.flatMap(({ id, available }) => (available ? [id] : []))

async function startWithOnly(...agentIds) {
  const bridge = createFakeBridge()
  for (const agent of bridge.agent.agents) agent.available = agentIds.includes(agent.id)

  const paired = await startPairedApp(bridge)
  await until(() => listAvailable(paired.mac).length === agentIds.length)
  return paired
}

async function leaveAndComeBack({ phone, mac }) {
  phone.conditions.setState({ isInBackground: true })
  phone.conditions.setState({ isInBackground: false })
  // Answers come in order, so whatever coming back asked has been answered by then.
  await mac.connection.call('ping', {})
}

test.each([
  ['the preferred agent, when it is available', ['aiEditor', 'cliAgent'], 'cliAgent'],
  ['the first available one, when it is not', ['aiEditor', 'editorAssistant'], 'aiEditor'],
  ['the preferred agent, when none is available', [], 'cliAgent'],
])('the pick is %s', async (_name, availableIds, picked) => {
  const { mac } = await startWithOnly(...availableIds)

  expect(mac.agents.pickAvailable('cliAgent')).toBe(picked)
})

test('an empty chat moves to an agent that the Mac has', async () => {
  const { mac } = await startWithOnly('cliAgent')

  await until(() => mac.sessions.store.getState().current.agentId !== 'terminalAgent')

  expect(mac.sessions.store.getState().current.agentId).toBe('cliAgent')
})

test('an agent that was installed meanwhile shows up on coming back to the app', async () => {
  const paired = await startWithOnly('terminalAgent')
  paired.bridge.agent.agents[3].available = true

  await leaveAndComeBack(paired)

  expect(listAvailable(paired.mac)).toEqual(['terminalAgent', 'cliAgent'])
})

test('returning to the app makes no call when every agent is available', async () => {
  const paired = await startPairedApp()

  await leaveAndComeBack(paired)

  expect(paired.bridge.received('agent.list')).toHaveLength(1)
})

test('an offline launch uses the cached agents', async () => {
  const { app, phone } = await startWithOnly('cliAgent')
  await app.close()
  phone.conditions.setState({ isWifiOff: true })

  const { mac } = await startApp(phone)

  expect(listAvailable(mac())).toEqual(['cliAgent'])
})
