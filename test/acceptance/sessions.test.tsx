import { FarperchError } from '@farperch/protocol'
import { screen } from '@testing-library/react-native'

import { createFakeBridge } from '../fakeBridge/fakeBridge'
import { happen, passTime, renderChatAfterPrompt, renderPairedApp } from '../support/renderApp'

const NO_SESSIONS = 'No sessions yet — say hi to an agent'
const DAY_MS = 24 * 60 * 60 * 1000

const queryRow = (name) => screen.queryByRole('button', { name })

async function renderSessionsAtWork() {
  const app = await renderChatAfterPrompt('Sort the tides')
  await app.tap('Sessions')
  return app
}

async function renderSessions() {
  const app = await renderSessionsAtWork()
  await happen(() => app.agent.say('They are sorted at the Café.'))
  await happen(app.agent.finish)
  return app
}

async function renderAfterChoosing(option) {
  const app = await renderSessions()
  await app.tap('Options for Sort the tides')
  await app.tap(option)
  return app
}

async function renderSearchOffline(query) {
  const app = await renderSessions()
  app.phone.conditions.setState({ isWifiOff: true })
  await app.user.paste(screen.getByLabelText('Search all chats'), query)
  await passTime(500)
  return app
}

async function renderDeskChats() {
  const bridge = createFakeBridge()
  bridge.history.deskChats.push({
    agentId: 'terminalAgent',
    remoteSessionId: 'desk-1',
    title: 'The blank widget',
    projectPath: '/Code/Tides',
    history: [{ prompt: 'Why is it blank?', reply: 'It has no forecast.' }],
  })
  const app = await renderPairedApp(bridge)
  await app.tap('Sessions')
  await app.tap('Continue from your Mac')
  return app
}

async function renderSignedOutCursor() {
  const bridge = createFakeBridge()
  const cursor = bridge.agent.agents.find(({ label }) => label === 'Cursor')
  cursor.available = false
  cursor.reason = 'Cursor needs you to sign in. Run `cursor-agent login` on your Mac.'

  const app = await renderPairedApp(bridge)
  await app.tap('Cursor, unavailable', 'radio')
  return { ...app, cursor }
}

describe('acceptance 12: a deleted session', () => {
  test('vanishes from the list', async () => {
    const { tap } = await renderAfterChoosing('Delete session')

    await tap('Delete for good')

    expect(screen.getByText(NO_SESSIONS)).toBeOnTheScreen()
  })

  test('stays gone after a relaunch', async () => {
    const { tap, relaunch } = await renderAfterChoosing('Delete session')
    await tap('Delete for good')

    await relaunch()
    await tap('Sessions')

    expect(screen.getByText(NO_SESSIONS)).toBeOnTheScreen()
  })
})

describe('Sessions', () => {
  test('shows a session’s agent and state', async () => {
    await renderSessionsAtWork()

    expect(queryRow(/^Sort the tides, Claude Code.*, Working$/)).toBeOnTheScreen()
  })

  test('puts a session under its day', async () => {
    const { tap } = await renderChatAfterPrompt()
    jest.setSystemTime(Date.now() + DAY_MS)

    await tap('Sessions')

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen()
  })

  test('filters by agent', async () => {
    const { user, tap } = await renderChatAfterPrompt('For Claude Code')
    await tap('Codex', 'radio')
    await user.paste(screen.getByLabelText('Message'), 'For Codex')
    await tap('Send')
    await tap('Sessions')

    await tap('Codex', 'radio')

    expect(screen.getByText(/^For /)).toHaveTextContent('For Codex')
  })

  test('renames a session', async () => {
    const { user, tap } = await renderAfterChoosing('Rename')
    await user.paste(screen.getByLabelText('Title'), 'Tide order')

    await tap('Save')

    expect(queryRow(/^Tide order, /)).toBeOnTheScreen()
  })

  test('gives the command that resumes a session in a terminal', async () => {
    await renderAfterChoosing('Continue in a terminal')

    expect(screen.getByText(/^claude --resume /)).toBeOnTheScreen()
  })
})

describe('a search, even offline,', () => {
  test('shows the snippet', async () => {
    await renderSearchOffline('CAFE')

    expect(await screen.findByText('Claude Code: They are sorted at the Café.')).toBeOnTheScreen()
  })

  test('leads to the message', async () => {
    const { tap } = await renderSearchOffline('CAFE')

    await tap(/Café/)

    expect(await screen.findByText('They are sorted at the Café.')).toBeOnTheScreen()
  })
})

describe('a chat begun at the desk', () => {
  test('opens with its history', async () => {
    const { tap } = await renderDeskChats()

    await tap(/The blank widget/)

    expect(await screen.findByText('It has no forecast.')).toBeOnTheScreen()
  })

  test('says so when it is still open there', async () => {
    const { bridge, tap } = await renderDeskChats()
    const refusal = new FarperchError('busy', 'This chat is still open on your Mac.')
    bridge.handlers['agent.import'] = () => Promise.reject(refusal)

    await tap(/The blank widget/)

    expect(screen.getByText(refusal.message)).toBeOnTheScreen()
  })
})

describe('an unavailable agent', () => {
  test('has a fix that can be copied', async () => {
    const { phone, tap } = await renderSignedOutCursor()

    await tap('Copy command')

    expect(phone.effects.clipboard).toBe('cursor-agent login')
  })

  test('can be used as soon as it is fixed', async () => {
    const { cursor, tap } = await renderSignedOutCursor()
    cursor.available = true

    await tap('Check again')
    await tap('Switch to Cursor')

    expect(screen.getByRole('radio', { name: 'Cursor' })).toBeChecked()
  })
})
