import { exchange } from '../../../../../test/support/chatHistory'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

async function startEmpty() {
  const paired = await startPairedApp()
  const { sessions } = paired.mac
  return {
    ...paired,
    sessions,
    firstId: sessions.store.getState().current.id,
    current: () => sessions.store.getState().current,
    listed: () => sessions.store.getState().sessions,
  }
}

async function startAfterPrompt(text = 'Sort the tides') {
  const started = await startEmpty()
  await exchange(started, text)
  return started
}

describe('switching agent', () => {
  test('changes an empty session in place', async () => {
    const { sessions, listed, firstId } = await startEmpty()

    await sessions.switchTo({ agentId: 'cliAgent' })

    expect(listed()).toMatchObject([{ id: firstId, agentId: 'cliAgent' }])
  })

  test('starts a new session beside one that has messages', async () => {
    const { sessions, listed } = await startAfterPrompt()

    await sessions.switchTo({ agentId: 'cliAgent' })

    expect(listed()).toMatchObject([{ agentId: 'cliAgent' }, { agentId: 'terminalAgent' }])
  })

  test('stays in the project', async () => {
    const started = await startEmpty()
    await started.sessions.switchTo({ projectPath: '/Code/Tides' })
    await exchange(started, 'Sort the tides')

    await started.sessions.switchTo({ agentId: 'cliAgent' })

    expect(started.current().projectPath).toBe('/Code/Tides')
  })

  test('to the same one stays in the session', async () => {
    const { sessions, current, firstId } = await startAfterPrompt()

    await sessions.switchTo({ agentId: 'terminalAgent' })

    expect(current().id).toBe(firstId)
  })
})

describe('a title', () => {
  test.each([
    ['on one line', '  Sort\r\nthe tides ', 'Sort the tides'],
    ['cut to 80 characters', 'x'.repeat(500), `${'x'.repeat(79)}…`],
  ])('is the first prompt, %s', async (_name, prompt, title) => {
    const { current } = await startAfterPrompt(prompt)

    expect(current().title).toBe(title)
  })

  test('is not changed by a later prompt', async () => {
    const started = await startAfterPrompt('Sort the tides')

    await exchange(started, 'Now test it')

    expect(started.current().title).toBe('Sort the tides')
  })

  test.each([
    ['replaces the prompt', 'Tide order', 'Tide order'],
    ['is ignored if it is blank', ' ', 'Sort the tides'],
  ])('from the agent %s', async (_name, given, title) => {
    const { sessions, current, firstId } = await startAfterPrompt('Sort the tides')

    await sessions.setAgentTitle(firstId, given)

    expect(current().title).toBe(title)
  })

  test('that the user typed is not replaced by the first prompt', async () => {
    const started = await startEmpty()
    await started.sessions.rename(started.firstId, 'Mine')

    await exchange(started, 'Sort the tides')

    expect(started.current().title).toBe('Mine')
  })

  test('that the user typed is not replaced by the agent’s, even one that comes at the same moment', async () => {
    const { sessions, current, firstId } = await startAfterPrompt()

    await Promise.all([sessions.rename(firstId, 'Mine'), sessions.setAgentTitle(firstId, 'Its')])

    expect(current().title).toBe('Mine')
  })

  test.each([
    ['blank', ' \n\uFEFF', 'A title can’t be blank.'],
    ['too long', 'x'.repeat(81), 'A title can be at most 80 characters. This one has 81.'],
  ])('that is %s is refused', async (_name, title, message) => {
    const { sessions, firstId } = await startEmpty()

    await expect(sessions.rename(firstId, title)).rejects.toThrow(message)
  })
})

describe('leaving a session', () => {
  test('that is blank deletes it', async () => {
    const { sessions, firstId } = await startEmpty()

    await sessions.startNew()

    expect(sessions.find(firstId)).toBeUndefined()
  })

  test('that has only a draft keeps it', async () => {
    const { mac, sessions, firstId } = await startEmpty()
    await mac.composer.drafts.change(firstId, { text: 'Sort the' })

    await sessions.startNew()

    expect(sessions.find(firstId)).toMatchObject({ hasDraft: true })
  })
})

test('two sessions started at the same moment leave a current one that is saved', async () => {
  const { sessions, current, listed } = await startEmpty()

  await Promise.all([sessions.startNew(), sessions.startNew()])

  expect(listed()).toContain(current())
})

test('a session that has been deleted is not opened', async () => {
  const { mac, sessions, firstId } = await startAfterPrompt()
  await mac.history.removeSessions([firstId])

  await expect(sessions.open(firstId)).rejects.toThrow('That session has been deleted.')
})

describe('a new default agent', () => {
  test('takes over an empty chat', async () => {
    const { app, current } = await startEmpty()

    app.settings.change({ defaultAgent: 'cliAgent' })

    await until(() => current().agentId !== 'terminalAgent')
    expect(current().agentId).toBe('cliAgent')
  })

  test('starts each new chat', async () => {
    const { app, sessions, current } = await startAfterPrompt()
    app.settings.change({ defaultAgent: 'cliAgent' })

    await sessions.startNew()

    expect(current().agentId).toBe('cliAgent')
  })
})

test('a prompt moves its session to the top', async () => {
  const started = await startAfterPrompt('Older')
  await started.sessions.startNew()
  await exchange(started, 'Newer')
  await started.sessions.open(started.firstId)

  await exchange(started, 'Again')

  expect(started.listed().map(({ title }) => title)).toEqual(['Older', 'Newer'])
})

test('a relaunch opens the session that was open', async () => {
  const started = await startAfterPrompt('Older')
  await started.sessions.startNew()
  await exchange(started, 'Newer')
  await started.sessions.open(started.firstId)
  await started.app.close()

  const { mac } = await startApp(started.phone)

  expect(mac().sessions.store.getState().current.title).toBe('Older')
})

describe('opening a project’s chat', () => {
  test('goes to its latest session', async () => {
    const started = await startEmpty()
    await started.sessions.switchTo({ projectPath: '/Code/Tides' })
    await exchange(started, 'Sort the tides')
    await started.sessions.startNew()

    await started.sessions.openLatestIn('/Code/Tides')

    expect(started.current().id).toBe(started.firstId)
  })

  test('stays in the open session, though the project has a later one', async () => {
    const started = await startEmpty()
    await started.sessions.switchTo({ projectPath: '/Code/Tides' })
    await exchange(started, 'Sort the tides')
    await started.sessions.startNew({ projectPath: '/Code/Tides' })
    await exchange(started, 'Chart the tides')
    await started.sessions.open(started.firstId)

    await started.sessions.openLatestIn('/Code/Tides')

    expect(started.current().id).toBe(started.firstId)
  })

  test('starts one if it has none', async () => {
    const { sessions, current } = await startAfterPrompt()

    await sessions.openLatestIn('/Code/Logbook')

    expect(current()).toMatchObject({ projectPath: '/Code/Logbook', isEmpty: true })
  })
})

test('sending in one session reads no other session again', async () => {
  const paired = await startPairedApp()
  const { id } = await exchange(paired, 'Older')
  await paired.mac.sessions.startNew()
  const older = paired.mac.sessions.find(id)

  await exchange(paired, 'Newer')

  expect(paired.mac.sessions.store.getState().sessions[1]).toBe(older)
})

test('a prompt sent in place of an unsent first one gives the title', async () => {
  const paired = await startPairedApp()
  await exchange(paired, 'Withdrawn')
  paired.phone.sqlite.run('DELETE FROM messages')

  const session = await exchange(paired, 'Sort the tides')

  expect(session.title).toBe('Sort the tides')
})
