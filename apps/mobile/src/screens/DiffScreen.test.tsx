import { readFileSync } from 'node:fs'

import { screen } from '@testing-library/react-native'
import sharp from 'sharp'

import { createFakeBridge } from '../../../../test/fakeBridge/fakeBridge'
import { TIDES } from '../../../../test/fakeBridge/projectScript'
import { happen, passTime, renderChatAfterPrompt } from '../../../../test/support/renderApp'
import { renderScreen } from '../../../../test/support/renderScreen'

const code = (sixth) => `${['a', 'b', 'c', 'd', 'e', sixth, 'g'].join('\n')}\n`

async function startRepository() {
  const bridge = createFakeBridge()
  const repository = await bridge.changes.putUnderGit({ 'Tide.swift': code('ebb') })
  return { bridge, repository }
}

/** `prepare` edits the repository, and may return a source other than the uncommitted files. */
async function renderDiff(prepare = ({ write }) => void write({ 'Tide.swift': code('flow') })) {
  const { bridge, repository } = await startRepository()
  const source = (await prepare(repository)) ?? { scope: 'uncommitted' }

  return {
    ...(await renderScreen('Diff', { projectPath: TIDES.path, source }, bridge)),
    repository,
  }
}

async function renderFinishedTurn() {
  const { bridge, repository } = await startRepository()
  const app = await renderChatAfterPrompt('Turn the tide', bridge)
  const [{ sessionId, turnId }] = bridge.received('agent.send')

  const edit = () => repository.write({ 'Tide.swift': code('flow') })
  await happen(async () => {
    const { chunks } = await repository.turn(edit, sessionId, turnId)
    app.agent.send(chunks[0])
    app.agent.finish()
  })
  return {
    ...app,
    repository,
    sessionId,
    read: () => readFileSync(repository.at('Tide.swift'), 'utf8'),
  }
}

async function comment({ tap, user }, lineLabel, fieldLabel, text) {
  await tap(lineLabel)
  await user.paste(await screen.findByLabelText(`Comment on ${fieldLabel}`), text)
  await happen()
}

describe('a diff', () => {
  test('unfolds the lines around a change', async () => {
    const { tap } = await renderDiff()

    await tap('Show 2 more lines')

    expect(await screen.findByLabelText('Line 1: a')).toBeOnTheScreen()
  })

  test('updates after an edit on the Mac', async () => {
    const { repository } = await renderDiff()
    repository.write({ 'Tide.swift': code('slack') })

    await passTime(3000)

    expect(await screen.findByLabelText('added: slack')).toBeOnTheScreen()
  })

  test('opens the file at its first change', async () => {
    const { tap } = await renderDiff()

    await tap('Open file')

    expect(screen.getByRole('button', { name: 'Line 6: flow' })).toBeSelected()
  })

  test('of an old commit opens the current file at the top', async () => {
    const { tap } = await renderDiff(({ commit, write }) => {
      const commitId = commit({ 'Tide.swift': code('flow') })
      write({ 'Tide.swift': code('unrelated') })
      return { scope: 'commit', commitId }
    })

    await tap('Open file')

    expect(screen.getByRole('button', { name: 'Line 6: unrelated' })).not.toBeSelected()
  })

  test('steps to the next file', async () => {
    const { tap } = await renderDiff(
      ({ write }) => void write({ 'Tide.swift': '', notes: 'neap\n' }),
    )

    await tap('Next file')

    expect(await screen.findByLabelText('added: neap')).toBeOnTheScreen()
  })

  test('of one of many files offers a list of them', async () => {
    const files = Object.fromEntries([...'abcdef'].map((name) => [name, `in ${name}\n`]))
    const { tap } = await renderDiff(({ write }) => void write(files))
    await tap('All files')

    await tap(/^e, added/)

    expect(await screen.findByLabelText('added: in e')).toBeOnTheScreen()
  })

  test('of an image shows it before and after', async () => {
    const draw = (width) =>
      sharp({ create: { width, height: 2, channels: 3, background: 'blue' } })
        .png()
        .toBuffer()

    await renderDiff(async ({ commit, write }) => {
      commit({ 'Icon.png': await draw(3) })
      write({ 'Icon.png': await draw(4) })
    })

    expect(screen.getByText('Before · 3 × 2')).toBeOnTheScreen()
    expect(screen.getByText('After · 4 × 2')).toBeOnTheScreen()
  })
})

test.each([
  ['This turn', ['made']],
  ['Branch', ['committed', 'made', 'mine']],
])('the scope %s lists its own files', async (scope, names) => {
  const { bridge, repository } = await startRepository()
  repository.git('switch', '--create', 'side')
  repository.commit({ committed: '' })
  repository.write({ mine: '' })
  const { tap } = await renderScreen('Project', { path: TIDES.path, section: 'changes' }, bridge)
  await happen(() => repository.turn(() => repository.write({ made: '' })))

  await tap(scope, 'radio')

  const rows = await screen.findAllByRole('button', { name: /, added/ })
  expect(rows.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual(names)
})

describe('comments', () => {
  test('go to the chat that the review began in, each with its line', async () => {
    const app = await renderFinishedTurn()
    await app.tap('Review')
    await comment(app, 'removed: ebb', 'removed line 6', 'Keep this')
    await comment(app, 'Line 7: g', 'line 7', 'Rename this')

    await app.tap('Send 2 comments')

    expect(app.bridge.received('agent.send')[1]).toMatchObject({
      sessionId: app.sessionId,
      text: expect.stringMatching(
        /Tide.swift:6 \(removed\).*ebb.*Keep this.*Tide.swift:7.*Rename this/s,
      ),
    })
  })

  test('survive a relaunch', async () => {
    const app = await renderFinishedTurn()
    await app.tap('Review')
    await comment(app, 'added: flow', 'line 6', 'Too soon')

    await app.relaunch()
    await app.tap('Review')

    expect(await screen.findByDisplayValue('Too soon')).toBeOnTheScreen()
  })

  test('go to a chat of the user’s choice when the review began in none', async () => {
    const app = await renderDiff()
    await comment(app, 'added: flow', 'line 6', 'Too soon')
    await app.tap('Send 1 comment')

    await app.tap('Send to a new chat')

    expect(app.bridge.received('agent.send')).toMatchObject([
      { projectPath: TIDES.path, text: expect.stringContaining('Too soon') },
    ])
  })
})

describe('a turn’s card', () => {
  test('undoes the turn after a preview', async () => {
    const { tap, read } = await renderFinishedTurn()
    await tap('Undo')

    await tap('Undo the turn')

    expect(read()).toBe(code('ebb'))
    expect(screen.getByText('Undone')).toBeOnTheScreen()
  })

  test('redoes a turn that was undone', async () => {
    const { tap, read } = await renderFinishedTurn()
    await tap('Undo')
    await tap('Undo the turn')
    await tap('Redo')

    await tap('Redo the turn')

    expect(read()).toBe(code('flow'))
  })

  test('leads to the commit of its files', async () => {
    const { tap } = await renderFinishedTurn()

    await tap('Commit and push')

    expect(screen.getByRole('button', { name: 'Commit 1 file' })).toBeOnTheScreen()
  })

  test('still leads to the commit after a turn that only answered', async () => {
    const app = await renderFinishedTurn()

    await app.user.paste(screen.getByLabelText('Message'), 'Why?')
    await app.tap('Send')
    await happen(() => app.agent.finish())

    expect(screen.getByRole('button', { name: 'Commit and push' })).toBeOnTheScreen()
  })

  test('warns of a file that the agent did not report editing', async () => {
    const { tap } = await renderFinishedTurn()

    await tap('Undo')

    expect(screen.getByText(/didn’t report editing Tide.swift.*from the desk/)).toBeOnTheScreen()
  })

  test('names a clash, and offers no undo', async () => {
    const { tap, repository } = await renderFinishedTurn()
    repository.write({ 'Tide.swift': code('mine') })

    await tap('Undo')

    expect(screen.getByText('Clashes with a later edit')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Undo the turn' })).toBeNull()
  })
})
