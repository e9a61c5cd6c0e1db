import { createTestAgent, script } from '../../../../../test/support/createTestAgent'
import { startTestBridge } from '../../../../../test/support/testBridge'
import { openWireSession } from '../../../../../test/support/wireChat'
import { createOwnMessages } from './ownMessages'

const says = (text) => ({ sessionUpdate: 'agent_message_chunk', content: { type: 'text', text } })
const API_ERROR = `${JSON.stringify({ error: { message: 'No such model.' } }, null, 2)}\n\n`
const CODEX_FAILURE = {
  code: -32603,
  message: 'Internal error',
  data: { message: 'Codex turn failed.' },
}

/** Gives what is shown of a turn that has these updates, and then succeeds. */
async function playTurn(agentId, ...updates) {
  const shown = []
  const { handleUpdate, awaitAnswer } = createOwnMessages(agentId, 'Agent', (update) =>
    shown.push(update),
  )

  await awaitAnswer(Promise.resolve().then(() => updates.forEach(handleUpdate)))
  return shown
}

async function askCodex(...steps) {
  const mac = await startTestBridge({ programs: { 'codex-acp': createTestAgent().program } })
  const { ask } = openWireSession(await mac.connect())

  return ask(script(...steps), { agentId: 'cliAgent' })
}

test('a turn that Copilot ends with an error has failed', async () => {
  const mac = await startTestBridge({ programs: { copilot: createTestAgent().program } })
  const { ask } = openWireSession(await mac.connect())

  const { end } = await ask(script({ say: 'Error: 400 Bad request' }), {
    agentId: 'editorAssistant',
  })

  expect(end).toMatchObject({ status: 'failed', reason: 'Copilot failed: 400 Bad request' })
})

test('text that looks like an error stays in the reply if the reply continues', async () => {
  const reply = [says('Error: no such module'), says(' means this.')]

  expect(await playTurn('editorAssistant', ...reply)).toEqual(reply)
})

test('Copilot’s own remark is a notice', async () => {
  expect(await playTurn('editorAssistant', says('Info: Trying again'))).toEqual([
    { sessionUpdate: 'notice', severity: 'info', title: 'Trying again' },
  ])
})

test('an error between turns shows at once', () => {
  const show = jest.fn()
  const error = says('Error: 400 Bad request')

  createOwnMessages('editorAssistant', 'Copilot', show).handleUpdate(error)

  expect(show.mock.calls).toEqual([[error]])
})

test('an API error from Codex is the turn’s reason, and not part of its reply', async () => {
  const turn = await askCodex({ say: API_ERROR })

  expect([turn.text(), turn.end.reason]).toEqual(['', 'Codex failed: No such model.'])
})

test('Codex’s last words are the reason when it fails with no cause', async () => {
  const turn = await askCodex({ say: 'stream disconnected\n\n' }, { endWithError: CODEX_FAILURE })

  expect([turn.text(), turn.end.reason]).toEqual(['', 'Codex failed: stream disconnected'])
})

test('Codex’s last words stay in the reply when its failure has a cause', async () => {
  const turn = await askCodex(
    { say: 'Upgrade your plan.\n\n' },
    { endWithError: { code: -32003, message: 'Quota exceeded' } },
  )

  expect([turn.text(), turn.end.reason]).toEqual([
    'Upgrade your plan.\n\n',
    'Codex has reached a usage limit. Quota exceeded',
  ])
})

test('the output of Codex’s slash command is the reply', async () => {
  const output = says('Model: gpt-5.5\n\n')

  expect(await playTurn('cliAgent', output)).toEqual([output])
})

test('an API error that Codex’s model quotes stays in the reply', async () => {
  const quote = { ...says(API_ERROR), messageId: 'msg_1' }

  expect(await playTurn('cliAgent', quote)).toEqual([quote])
})
