import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { createTestAgent, script } from '../../../../../test/support/createTestAgent'
import { isRunning } from '../../../../../test/support/isRunning'
import { startTestBridge } from '../../../../../test/support/testBridge'
import { until } from '../../../../../test/support/until'

const ODD_FOLDER = `Tide's $(tables)`

const says = (sessionUpdate, text) => ({ sessionUpdate, content: { type: 'text', text } })
const userSays = (text) => says('user_message_chunk', text)
const agentSays = (text) => says('agent_message_chunk', text)

async function startDesk(quirks = {}) {
  const agent = createTestAgent({ history: [userSays('Why?'), agentSays('Because.')], ...quirks })
  const { root, dataFolder, connect } = await startTestBridge({
    files: { [`${ODD_FOLDER}/main.swift`]: '' },
    programs: { 'claude-agent-acp': agent.program },
  })
  const chat = {
    agentId: 'terminalAgent',
    sessionId: randomUUID(),
    projectPath: join(root, ODD_FOLDER),
    remoteSessionId: 'desk-1',
  }
  return { agent, dataFolder, chat, phone: await connect() }
}

describe('bringing a chat over', () => {
  test('gives turns whose replies can be followed', async () => {
    const { phone, chat } = await startDesk()
    const { turns } = await phone.call('agent.import', chat)

    await phone.call('agent.follow', { turnId: turns[0].turnId, afterSeq: 0 })

    await until(() => phone.events('agent.chunk').length === 2)
    expect(phone.events('agent.chunk')).toMatchObject([
      { kind: 'text', text: 'Because.' },
      { kind: 'end', status: 'complete' },
    ])
  })

  test('sends the next prompt into the same chat', async () => {
    const { agent, phone, chat } = await startDesk()
    await phone.call('agent.import', chat)

    await phone.call('agent.send', { ...chat, turnId: randomUUID(), text: 'Go on' })

    const prompt = await until(() => agent.received('session/prompt')[0])
    expect(prompt.params.sessionId).toBe('desk-1')
  })

  test('hands a long history over in pieces', async () => {
    const prompts = Array.from({ length: 15 }, (_, index) => `${index}`.padEnd(20_000, '.'))
    const history = prompts.flatMap((prompt) => [userSays(prompt), agentSays('Yes.')])
    const { phone, chat } = await startDesk({ history })
    const first = await phone.call('agent.import', chat)

    const rest = await phone.call('agent.import', { ...chat, offset: first.turns.length })

    expect(rest.turns.map(({ prompt }) => parseInt(prompt))).toEqual([12, 13, 14])
  })

  test('says so when the chat is still open at the desk', async () => {
    const error = { code: -32603, message: 'Busy', data: { reason: 'thread_active_writer' } }
    const { phone, chat } = await startDesk({ answers: { 'session/load': { error } } })

    await expect(phone.call('agent.import', chat)).rejects.toThrow(
      'This chat is still open in Claude Code on your Mac.',
    )
  })

  test('fails when the history cannot be written down', async () => {
    const { phone, chat, dataFolder } = await startDesk()
    writeFileSync(join(dataFolder, 'sessions', chat.sessionId), 'in the way of its folder')

    await expect(phone.call('agent.import', chat)).rejects.toMatchObject({ code: 'unavailable' })
  })
})

describe('handing a chat back', () => {
  test('ends the bridge’s agent', async () => {
    const { agent, phone, chat } = await startDesk()
    await phone.call('agent.open', chat)
    const [{ pid }] = agent.received('initialize')

    await phone.call('agent.release', chat)

    await expect(until(() => !isRunning(pid))).resolves.toBe(true)
  })

  test('gives a command that a shell reads as meant, whatever the folder is called', async () => {
    const { phone, chat } = await startDesk()

    const { resumeCommand } = await phone.call('agent.release', chat)

    const standIn = 'claude() { echo "$PWD" "$@"; }'
    const said = execFileSync('sh', ['-c', `${standIn}; ${resumeCommand}`], { encoding: 'utf8' })
    expect(said).toBe(`${chat.projectPath} --resume desk-1\n`)
  })

  test('gives no command for an agent that has none', async () => {
    const { phone, chat } = await startDesk()

    expect(await phone.call('agent.release', { ...chat, agentId: 'aiEditor' })).toEqual({})
  })
})

test.each(['agent.import', 'agent.release'])(
  '%s is refused while the agent works',
  async (call) => {
    const { phone, chat } = await startDesk()
    const text = script({ waitForCancel: true })
    await phone.call('agent.send', { ...chat, turnId: randomUUID(), text })

    await expect(phone.call(call, chat)).rejects.toThrow('The agent is still working in this chat.')
  },
)
