import { createTestAgent, script } from '../../../../../test/support/createTestAgent'
import { startTestBridge } from '../../../../../test/support/testBridge'
import { openWireSession } from '../../../../../test/support/wireChat'
import { createCopilotMessages } from './copilotMessages'

const says = (text) => ({ sessionUpdate: 'agent_message_chunk', content: { type: 'text', text } })
const rewriteAll = (...updates) => updates.flatMap(createCopilotMessages().rewrite)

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
