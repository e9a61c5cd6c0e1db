import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { afterTest } from '../../../../test/support/afterTest'
import { script } from '../../../../test/support/createTestAgent'
import { isRunning } from '../../../../test/support/isRunning'
import { writeFiles } from '../../../../test/support/tempFolder'
import { until } from '../../../../test/support/until'
import { openWireSession, startWireChat } from '../../../../test/support/wireChat'
import { IDLE_TIMEOUT_MS, MAX_IDLE_SESSIONS } from './turns/liveSessions'

const settingsSentTo = (agent) =>
  agent.received('session/set_config_option').map(({ params }) => params.value)

const LEAVES_ASK_FIRST = script({
  update: { sessionUpdate: 'current_mode_update', currentModeId: 'auto' },
})

test('a chat with no project runs in the first root', async () => {
  const { agent, mac, ask } = await startWireChat()

  await ask('Hello')

  expect(agent.received('session/new')[0].params.cwd).toBe(mac.root)
})

test.each([{ projectPath: '/etc' }, { filePaths: ['/etc/hosts'] }])(
  'a prompt with %j is forbidden',
  async (paths) => {
    const { send } = await startWireChat()

    await expect(send('Hello', paths)).rejects.toMatchObject({ code: 'forbidden' })
  },
)

test('a chat opened ahead serves every prompt from one process', async () => {
  const { agent, phone, chat, ask } = await startWireChat()
  await phone.call('agent.open', chat)

  await ask('One')
  await ask('Two')

  expect(agent.received('initialize')).toHaveLength(1)
})

test('the chat that has been idle longest is closed to make room', async () => {
  const { agent, phone } = await startWireChat()

  for (let count = 0; count < MAX_IDLE_SESSIONS + 2; count += 1) {
    await phone.call('agent.open', openWireSession(phone).chat)
  }

  await expect(until(() => !isRunning(agent.received('initialize')[0].pid))).resolves.toBe(true)
})

test('a chat that has been idle for too long is closed, though there is room', async () => {
  const { agent, phone, ask } = await startWireChat()
  await ask('Hello')
  const later = Date.now() + IDLE_TIMEOUT_MS + 1
  afterTest(jest.spyOn(Date, 'now').mockReturnValue(later).mockRestore)

  await phone.call('agent.open', openWireSession(phone).chat)

  await expect(until(() => !isRunning(agent.received('initialize')[0].pid))).resolves.toBe(true)
})

test.each([
  ['no mode', {}, ['default']],
  ['a mode that the agent no longer has', { modeId: 'gone' }, ['default']],
  ['a model and a mode', { modelId: 'small', modeId: 'plan' }, ['small', 'plan']],
])('a new chat with %s is set up before its prompt', async (_name, choices, settings) => {
  const { agent, send } = await startWireChat()

  await send('Hello', choices)

  expect(settingsSentTo(agent)).toEqual(settings)
})

test('a chat that cannot be made to ask first takes no prompt', async () => {
  const { send } = await startWireChat({
    answers: { 'session/set_config_option': { error: { code: -32603, message: 'No' } } },
  })

  await expect(send('Hello')).rejects.toThrow('Claude Code failed: No')
})

test('a prompt leaves alone a mode that the agent changed itself', async () => {
  const { agent, ask } = await startWireChat()
  await ask(LEAVES_ASK_FIRST, { modeId: 'default' })

  await ask('Go on', { modeId: 'default' })

  expect(settingsSentTo(agent)).toEqual(['default'])
})

test('the user can set back a mode that the agent changed itself', async () => {
  const { phone, chat, ask } = await startWireChat()
  await ask(LEAVES_ASK_FIRST)

  const capabilities = await phone.call('agent.configure', { ...chat, modeId: 'default' })

  expect(capabilities.modes.currentId).toBe('default')
})

test('commands that come late reach the phone that opened the chat', async () => {
  const { phone, chat, ask } = await startWireChat()
  const availableCommands = [{ name: 'compact', description: 'Summarise' }]
  await phone.call('agent.open', chat)

  await ask(script({ update: { sessionUpdate: 'available_commands_update', availableCommands } }))

  expect(phone.events('agent.offer').at(-1).offer.commands).toEqual(availableCommands)
})

test('a mentioned file reaches the agent as a resource link', async () => {
  const { agent, mac, ask } = await startWireChat()
  const path = join(mac.root, 'Tide Table.swift')
  writeFiles(mac.root, { 'Tide Table.swift': '' })

  await ask('Explain', { filePaths: [path] })

  const link = { type: 'resource_link', name: 'Tide Table.swift', uri: pathToFileURL(path).href }
  expect(agent.received('session/prompt')[0].params.prompt).toContainEqual(link)
})

test('a mentioned file that has gone is named', async () => {
  const { mac, send } = await startWireChat()

  const sent = send('Explain', { filePaths: [join(mac.root, 'Gone.swift')] })

  await expect(sent).rejects.toThrow(/^Couldn’t attach Gone\.swift\./)
})

test('effort is set under the agent’s own id, after the model', async () => {
  const { agent, send } = await startWireChat({ options: { thought_level: ['low', 'high'] } })

  await send('Hello', { options: { effort: 'high' }, modelId: 'small' })

  expect(settingsSentTo(agent)).toEqual(['small', 'default', 'high'])
})

test('an agent with no mode that asks first is made read-only before its prompt', async () => {
  const { agent, send } = await startWireChat({ options: { mode: ['agent', 'plan', 'ask'] } })

  await send('Hello')

  expect(settingsSentTo(agent)).toEqual(['ask'])
})

test('the context and cost that an agent reports are part of its turn', async () => {
  const { ask } = await startWireChat()
  const cost = { amount: 0.42, currency: 'USD' }

  const turn = await ask(
    script({ update: { sessionUpdate: 'usage_update', used: 5, size: 20, cost } }),
  )

  expect(await turn.chunk('usage')).toMatchObject({ context: { used: 5, size: 20 }, cost })
})

test('a prompt past a usage limit says when the limit resets', async () => {
  const error = { code: -32003, message: 'Quota', data: { resetsAt: '2027-03-15T12:00:00Z' } }
  const { ask } = await startWireChat({ answers: { 'session/prompt': { error } } })

  const { end } = await ask('Hello')

  expect(end.reason).toMatch(/^Claude Code has reached a usage limit\. It resets on Mar 1[56]/)
})

test('an agent that takes no images refuses one', async () => {
  const { phone, sessionId, send } = await startWireChat({
    capabilities: { promptCapabilities: {} },
  })
  const imageId = randomUUID()
  await phone.call('agent.upload', { sessionId, imageId, offset: 0, data: 'AAEC' })

  await expect(send('Look', { imageIds: [imageId] })).rejects.toThrow(
    'Claude Code doesn’t take images.',
  )
})

test('an image past 10 MB is refused', async () => {
  const { phone, sessionId } = await startWireChat()

  const upload = phone.call('agent.upload', {
    sessionId,
    imageId: randomUUID(),
    offset: 10 * 1024 * 1024,
    data: 'AAEC',
  })

  await expect(upload).rejects.toMatchObject({ code: 'too_large' })
})

describe('after a crash', () => {
  const CRASHES = script({ crash: true })

  test('the turn fails with what to do', async () => {
    const { ask } = await startWireChat()

    expect((await ask(CRASHES)).end.reason).toMatch(/^Claude Code stopped unexpectedly\. Try again/)
  })

  test('the next prompt goes on with the agent’s memory', async () => {
    const { ask } = await startWireChat()
    const { remoteSessionId } = await ask(CRASHES)

    expect(await ask('Again')).toMatchObject({ remoteSessionId, end: { status: 'complete' } })
  })

  test('an agent that has lost its memory says so in the chat', async () => {
    const { ask } = await startWireChat({
      answers: { 'session/resume': { error: { code: -32002, message: 'Not found' } } },
    })
    await ask(CRASHES)

    const turn = await ask('Again')

    expect((await turn.chunk('notice')).text).toMatch(/couldn’t restore its memory/)
  })

  test('history that the agent replays is not shown again', async () => {
    const history = [
      { sessionUpdate: 'agent_message_chunk', content: { type: 'text', text: 'Old' } },
    ]
    const { ask } = await startWireChat({ capabilities: { sessionCapabilities: {} }, history })
    await ask(CRASHES)

    expect((await ask('Again')).text()).toBe('You said: Again')
  })
})
