import { startTestBridge } from '../support/testBridge'
import { openWireSession } from '../support/wireChat'
import { prepareRealCodex } from './realCodex'

const agentId = 'cliAgent'

async function startCodexChat() {
  const mac = await startTestBridge({ programs: { 'codex-acp': await prepareRealCodex() } })
  const phone = await mac.connect()
  const { chat, ask } = openWireSession(phone)

  return {
    open: () => phone.call('agent.open', { ...chat, agentId }),
    ask: (text, choices = {}) => ask(text, { agentId, ...choices }),
  }
}

test('Codex opens asking first, with its effort, speed and planning to choose', async () => {
  const { open } = await startCodexChat()

  const { modes, options } = await open()

  expect(modes.choices.find(({ id }) => id === modes.currentId).label).toBe('Ask first')
  expect(options.map(({ id }) => id)).toEqual(['effort', 'fast-mode', 'collaboration_mode'])
})

test('the chosen effort reaches Codex’s model, also when it changes in mid-chat', async () => {
  const { ask } = await startCodexChat()

  const first = await ask('which effort', { options: { effort: 'high' } })
  const second = await ask('which effort', { options: { effort: 'low' } })

  expect([first.text(), second.text()]).toEqual(['My effort is high.', 'My effort is low.'])
})

test('Codex reports the tokens and the limit that its model counted', async () => {
  const { ask } = await startCodexChat()

  const turn = await ask('hello')

  const reports = turn.chunks().filter(({ kind }) => kind === 'usage')
  expect(Object.assign({}, ...reports)).toMatchObject({
    context: { used: 64_600, size: 258_400 },
    limits: [{ label: '5h limit', usedPercent: 42, resetsAt: Date.UTC(2099, 2, 15, 12) }],
  })
})

test('a prompt past Codex’s usage limit says when it resets', async () => {
  const { ask } = await startCodexChat()

  const { end } = await ask('exceed the limit')

  expect(end.reason).toMatch(/^Codex has reached a usage limit\..* Mar 1[56]/)
})

test('a request that Codex’s model rejects fails with the model’s own words', async () => {
  const { ask } = await startCodexChat()

  const { end } = await ask('send a bad request')

  expect(end.reason).toBe('Codex failed: That model does not exist.')
})

test('a reply that Codex’s model cuts off fails with Codex’s own words, and no text', async () => {
  const { ask } = await startCodexChat()

  const turn = await ask('cut the stream')

  expect(turn.end.reason).toMatch(/^Codex failed: stream disconnected before completion/)
  expect(turn.text()).toBe('')
})
