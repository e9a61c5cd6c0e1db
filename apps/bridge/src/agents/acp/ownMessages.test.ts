import { createTestAgent, script } from '../../../../../test/support/createTestAgent'
import { startTestBridge } from '../../../../../test/support/testBridge'
import { openWireSession } from '../../../../../test/support/wireChat'
import { createOwnMessages } from './ownMessages'

const says = (text) => ({ sessionUpdate: 'agent_message_chunk', content: { type: 'text', text } })
const rewriteAll = (...updates) => updates.flatMap(createOwnMessages('editorAssistant').rewrite)
const API_ERROR = `${JSON.stringify({ error: { message: 'No such model.' } }, null, 2)}\n\n`

test('a turn that Copilot ends with an error has failed', async () => {
  const mac = await startTestBridge({ programs: { copilot: createTestAgent().program } })
  const { ask } = openWireSession(await mac.connect())

  const { end } = await ask(script({ say: 'Error: 400 Bad request' }), {
    agentId: 'editorAssistant',
  })

  expect(end).toMatchObject({ status: 'failed', reason: 'Copilot failed: 400 Bad request' })
})

test('text that looks like an error stays in the reply if the reply continues', () => {
  const reply = [says('Error: no such module'), says(' means this.')]

  expect(rewriteAll(...reply)).toEqual(reply)
})

test('Copilot’s own remark is a notice', () => {
  expect(rewriteAll(says('Info: Trying again'))).toEqual([
    { sessionUpdate: 'notice', severity: 'info', title: 'Trying again' },
  ])
})

test('an API error from Codex is the turn’s reason, and not part of its reply', async () => {
  const mac = await startTestBridge({ programs: { 'codex-acp': createTestAgent().program } })
  const { ask } = openWireSession(await mac.connect())

  const turn = await ask(script({ say: API_ERROR }), { agentId: 'cliAgent' })

  expect([turn.text(), turn.end.reason]).toEqual(['', 'Codex failed: No such model.'])
})

test('an API error that Codex’s model quotes stays in the reply', () => {
  const quote = { ...says(API_ERROR), messageId: 'msg_1' }

  expect(createOwnMessages('cliAgent').rewrite(quote)).toEqual([quote])
})
