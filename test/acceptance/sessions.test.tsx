import { FarperchError } from '@farperch/protocol'
import { screen } from '@testing-library/react-native'
import { startOfTomorrow } from 'date-fns/startOfTomorrow'

import { createFakeBridge } from '../fakeBridge/fakeBridge'
import { captureErrors } from '../support/captureErrors'
import { exchange, startTurn } from '../support/chatHistory'
import { happen, passTime, renderApp, renderPairedApp } from '../support/renderApp'
import { renderScreen } from '../support/renderScreen'
import { startPairedApp } from '../support/testApp'

const NO_SESSIONS = 'No sessions yet — say hi to an agent'

const queryRow = (name) => screen.queryByRole('button', { name })

const sortTides = (paired) => exchange(paired, 'Sort the tides', 'They are sorted at the Café.')

async function renderSessions(chat = sortTides) {
  const app = await renderScreen('Sessions', {}, createFakeBridge())
  await happen(() => chat(app))
  return app
}

async function renderAppAboutToDelete() {
  const paired = await startPairedApp()
  await sortTides(paired)
  await paired.app.close()

  const app = await renderApp(paired.phone)
  await app.tap('Sessions')
  await app.tap('Options for Sort the tides')
  await app.tap('Delete session')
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
  await happen(() => app.phone.conditions.setState({ isWifiOff: true }))
  await app.user.paste(screen.getByLabelText('Search all chats'), query)
  await happen()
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
  const app = await renderScreen('Sessions', {}, bridge)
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

describe('a deleted session', () => {
  test('vanishes from the list', async () => {
    const { tap } = await renderAppAboutToDelete()

    await tap('Delete for good')

    expect(screen.getByText(NO_SESSIONS)).toBeOnTheScreen()
  })

  test('stays gone after a relaunch', async () => {
    const { tap, relaunch } = await renderAppAboutToDelete()
    await tap('Delete for good')

    await relaunch()
    await tap('Sessions')

    expect(screen.getByText(NO_SESSIONS)).toBeOnTheScreen()
  })
})

describe('Sessions', () => {
  test('shows a session’s agent and state', async () => {
    await renderSessions((paired) => startTurn(paired, 'Sort the tides'))

    expect(queryRow(/^Sort the tides, Claude Code.*, Working$/)).toBeOnTheScreen()
  })

  test('moves a session under Yesterday when the day has changed', async () => {
    await renderSessions()
    jest.setSystemTime(startOfTomorrow())

    await passTime(60_000)

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen()
  })

  test('filters by agent', async () => {
    const { tap } = await renderSessions(async (paired) => {
      await exchange(paired, 'For Claude Code')
      await paired.mac.sessions.startNew({ agentId: 'cliAgent' })
      await exchange(paired, 'For Codex')
    })

    await tap('Codex', 'radio')

    expect(screen.getByRole('button', { name: /^For .*, / })).toHaveAccessibleName(/^For Codex/)
  })

  test('says so when a filter has no sessions left', async () => {
    const { tap } = await renderSessions(async (paired) => {
      await exchange(paired, 'For Claude Code')
      await paired.mac.sessions.startNew({ agentId: 'cliAgent' })
      await exchange(paired, 'For Codex')
    })
    await tap('Codex', 'radio')

    for (const name of ['Options for For Codex', 'Delete session', 'Delete for good']) {
      await tap(name)
    }

    expect(screen.getByText('No sessions with Codex')).toBeOnTheScreen()
  })

  test('shows a line of the reply as soon as it has ended', async () => {
    const { bridge } = await renderSessions((paired) => startTurn(paired, 'Sort the tides'))
    await happen(() => bridge.agent.say('They are **sorted**.'))

    await happen(bridge.agent.finish)

    expect(await screen.findByText('They are sorted.')).toBeOnTheScreen()
  })

  test('puts a waiting session first, with what it asks', async () => {
    const question = { requestId: '1', options: [], allowsSeveral: false, allowsNote: true }
    await renderSessions(async (paired) => {
      await startTurn(paired, 'For older')
      paired.bridge.agent.send({ kind: 'question', text: 'Which table?', ...question })
      await paired.mac.sessions.startNew()
      await startTurn(paired, 'For newer')
    })

    expect(screen.getAllByRole('button', { name: /^For / })[0]).toHaveTextContent(/Which table\?/)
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

test('a search, even offline, gives a snippet that leads to its message', async () => {
  const { tap } = await renderSearchOffline('CAFE')

  await tap(/Claude Code: They are sorted at the Café/)

  expect(await screen.findByText('They are sorted at the Café.')).toBeOnTheScreen()
})

test('a search that fails says why', async () => {
  const { phone, user } = await renderSessions()
  captureErrors()
  phone.sqlite.run('ALTER TABLE messages RENAME searchText TO unreadable')

  await user.paste(screen.getByLabelText('Search all chats'), 'tides')

  expect(await screen.findByText(/couldn’t use this phone’s storage/)).toBeOnTheScreen()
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

  test('says so when another check finds no change', async () => {
    const { tap } = await renderSignedOutCursor()

    await tap('Check again')

    expect(screen.getByText('Still not ready')).toBeOnTheScreen()
  })

  test('can be used as soon as it is fixed', async () => {
    const { cursor, tap } = await renderSignedOutCursor()
    cursor.available = true

    await tap('Check again')
    await tap('Switch to Cursor')

    expect(screen.getByRole('radio', { name: 'Cursor' })).toBeChecked()
  })
})
