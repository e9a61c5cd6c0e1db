import { createTestAgent } from '../../../../test/support/createTestAgent'
import { startTestBridge } from '../../../../test/support/testBridge'
import { startWireChat } from '../../../../test/support/wireChat'

const SIGN_IN =
  'Claude Code needs you to sign in. Run `claude-agent-acp --cli auth login` on your Mac.'
const AUTHENTICATION_REQUIRED = { error: { code: -32000, message: 'Authentication required' } }

const WAYS_TO_BE_SIGNED_OUT = [
  ['session/new', { answers: { 'session/new': AUTHENTICATION_REQUIRED } }],
  [
    'auth/status',
    {
      capabilities: { auth: { status: {} } },
      answers: { 'auth/status': { result: { state: 'unauthenticated' } } },
    },
  ],
]

async function connectWith(programs) {
  const phone = await (await startTestBridge({ programs })).connect()
  return async (agentId) => (await phone.call('agent.list', {})).find(({ id }) => id === agentId)
}

async function meetSignedOutAgent(quirks) {
  const chat = await startWireChat(quirks)
  await Promise.allSettled([chat.send('Hello')])
  return chat
}

test('all four agents are listed, installed or not', async () => {
  const { phone } = await startWireChat()

  expect(await phone.call('agent.list', {})).toMatchObject([
    { id: 'terminalAgent', label: 'Claude Code', available: true },
    { id: 'aiEditor', label: 'Cursor', available: false },
    { id: 'editorAssistant', label: 'Copilot', available: false },
    { id: 'cliAgent', label: 'Codex', available: false },
  ])
})

test.each([
  [
    'claude',
    'terminalAgent',
    /adapter isn’t.*Node 22.*npm install -g @agentclientprotocol\/claude-agent-acp/,
  ],
  ['codex', 'cliAgent', /adapter isn’t.*Node 20.*npm install -g @agentclientprotocol\/codex-acp/],
])(
  '%s without its adapter gets the install command and its Node version',
  async (command, agentId, reason) => {
    const describeAgent = await connectWith({ [command]: createTestAgent().program })

    expect((await describeAgent(agentId)).reason).toMatch(reason)
  },
)

test('an agent that is installed later shows up with no restart', async () => {
  const programs = {}
  const describeAgent = await connectWith(programs)
  await describeAgent('editorAssistant')

  programs.copilot = createTestAgent().program

  expect(await describeAgent('editorAssistant')).toMatchObject({ available: true })
})

test('a prompt to a missing agent says how to install it', async () => {
  const { send } = await startWireChat()

  await expect(send('Hello', { agentId: 'editorAssistant' })).rejects.toThrow(
    'npm install -g @github/copilot',
  )
})

describe.each(WAYS_TO_BE_SIGNED_OUT)(
  'an agent that shows at %s that it is signed out',
  (_name, quirks) => {
    test('refuses a prompt with how to sign in', async () => {
      const { send } = await startWireChat(quirks)

      await expect(send('Hello')).rejects.toMatchObject({ code: 'unavailable', message: SIGN_IN })
    })

    test('is then listed as unavailable', async () => {
      const { phone } = await meetSignedOutAgent(quirks)

      const [listed] = await phone.call('agent.list', {})

      expect(listed).toMatchObject({ available: false, reason: SIGN_IN })
    })

    test('is available again once the user has signed in', async () => {
      const { agent, phone } = await meetSignedOutAgent(quirks)
      agent.setQuirks({})

      const [listed] = await phone.call('agent.list', {})

      expect(listed).toMatchObject({ available: true })
    })
  },
)

test('a sign-in that lapses in mid-chat fails the turn with how to sign in', async () => {
  const { ask } = await startWireChat({ answers: { 'session/prompt': AUTHENTICATION_REQUIRED } })

  expect((await ask('Hello')).end).toMatchObject({ status: 'failed', reason: SIGN_IN })
})
