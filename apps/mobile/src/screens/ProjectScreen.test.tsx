import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'

import { FarperchError } from '@farperch/protocol'
import { fireEvent, screen } from '@testing-library/react-native'

import { createFakeBridge } from '../../../../test/fakeBridge/fakeBridge'
import { TIDES } from '../../../../test/fakeBridge/projectScript'
import { happen, passTime, renderPairedApp } from '../../../../test/support/renderApp'
import { renderScreen } from '../../../../test/support/renderScreen'

async function renderChanges(prepare?) {
  const bridge = createFakeBridge()
  const project = await bridge.changes.putUnderGit()
  project.write({ 'README.md': 'edited\n', 'notes.md': 'mine\n' })
  const prepared = prepare?.(project)

  const app = await renderScreen('Project', { path: TIDES.path, section: 'changes' }, bridge)
  const writeMessage = (text) => app.user.paste(screen.getByLabelText('Commit message'), text)
  return { ...app, ...project, prepared, writeMessage }
}

function addPushedRemote({ git, addRemote }) {
  const remoteGit = addRemote()
  git('push', '--set-upstream', 'origin', 'main')
  return remoteGit
}

test('an edit is committed and pushed, and a new file that no turn made stays out', async () => {
  const { tap, writeMessage, prepared: remoteGit } = await renderChanges(addPushedRemote)

  await writeMessage('Sort tides')
  await tap('Commit 1 file')
  await tap('Push')
  await tap('Push to origin')

  expect(remoteGit('show', '--format=%s', '--name-only')).toBe('Sort tides\n\nREADME.md')
  expect(screen.getByText('Nothing to push')).toBeOnTheScreen()
})

test('a failing hook shows its output, keeps the message and can go to the agent', async () => {
  const { tap, mac, writeMessage } = await renderChanges(({ writeScript }) =>
    writeScript('.git/hooks/pre-commit', 'echo "README.md: no title"; exit 1'),
  )
  await writeMessage('Sort tides')

  await tap('Commit 1 file')
  expect(screen.getByText('README.md: no title')).toBeOnTheScreen()
  expect(screen.getByLabelText('Commit message')).toHaveDisplayValue('Sort tides')

  await tap('Ask the agent')
  const draft = mac.composer.drafts.read(mac.sessions.store.getState().current.id)
  expect(draft.quotes).toEqual([{ source: 'git', text: 'README.md: no title' }])
})

test('a long press discards a file after confirmation, and Undo restores it', async () => {
  const { tap, at, read } = await renderChanges()

  await happen(() => fireEvent(screen.getByText('notes.md'), 'longPress'))
  await tap('Discard')
  expect(existsSync(at('notes.md'))).toBe(false)

  await tap('Undo the discard of notes.md')
  expect(read('notes.md')).toBe('mine\n')
})

test('a commit in the history leads to its own diff', async () => {
  const { tap } = await renderChanges(({ commit }) =>
    commit({ 'notes.md': 'Neap tides\n' }, 'Add notes'),
  )

  await tap('History')
  await tap(/^Add notes, /)
  await tap(/^notes.md, added/)

  expect(screen.getByText('Neap tides')).toBeOnTheScreen()
})

test('tapping a branch switches to it', async () => {
  const { tap } = await renderChanges(({ git }) => git('branch', 'widget'))

  await tap(/^main, /)
  await tap(/^widget/, 'radio')

  expect(screen.getByRole('button', { name: 'widget, No remote' })).toBeOnTheScreen()
})

test('"On a new branch" sends the chat’s prompts to a worktree, which Sessions names', async () => {
  const bridge = createFakeBridge()
  const projectPath = `${TIDES.path}.worktrees/sort-tides`
  bridge.projects.found.push({ ...TIDES, path: projectPath, name: 'Tides (sort-tides)' })
  await bridge.changes.putUnderGit()
  const { tap, user } = await renderPairedApp(bridge)
  await user.paste(screen.getByLabelText('Message'), 'Sort tides')

  await tap('On a new branch')
  await tap('Create branch')
  await tap('Send')
  await tap(/^Sessions/)

  expect(bridge.received('agent.send')).toMatchObject([{ projectPath }])
  expect(
    screen.getByRole('button', { name: /^Sort tides, .*Tides \(sort-tides\)/ }),
  ).toBeOnTheScreen()
})

async function renderBuilds(bridge = createFakeBridge(), section = 'builds') {
  const app = await renderScreen('Project', { path: TIDES.path, section }, bridge)
  return { ...app, xcode: bridge.builds }
}

test('Build opens the log, which shows its lines live', async () => {
  const { tap, xcode } = await renderBuilds()

  await tap('Build')
  await happen(() => xcode.print(['Resolve Package Graph']))

  expect(screen.getByText('Resolve Package Graph')).toBeOnTheScreen()
})

test('a build uses what was picked in the sheets', async () => {
  const { tap, bridge } = await renderBuilds()
  await tap('Scheme: Tides')
  await tap('Tides Widget', 'radio')
  await tap('Destination: iPhone 17')
  await tap('iPhone 16', 'radio')

  await tap('Build')

  expect(bridge.received('build.start')).toMatchObject([
    { scheme: 'Tides Widget', simulatorId: 'iphone-16' },
  ])
})

test('My Mac can be picked on a Mac with no simulators', async () => {
  const bridge = createFakeBridge()
  bridge.handlers['build.simulators'] = () =>
    Promise.reject(new FarperchError('unavailable', 'None.'))
  const { tap } = await renderBuilds(bridge)
  await tap('Destination: not chosen')
  await tap('My Mac', 'radio')

  await tap('Build')

  expect(bridge.received('build.start')).toMatchObject([{ scheme: 'Tides', simulatorId: 'my-mac' }])
})

describe('Build is disabled, with its reason,', () => {
  function expectDisabledBecause(reason) {
    expect(screen.getByRole('button', { name: 'Build' })).toBeDisabled()
    expect(screen.getByText(reason)).toBeOnTheScreen()
  }

  test('offline', async () => {
    const { phone } = await renderBuilds()

    phone.conditions.setState({ isWifiOff: true })
    await passTime(20_000)

    expectDisabledBecause('Studio Mac is offline, so it can’t start a build.')
  })

  test('on a Mac with no Xcode', async () => {
    const bridge = createFakeBridge()
    const refusal = new FarperchError('unavailable', 'Install Xcode.')
    bridge.handlers['build.simulators'] = () => Promise.reject(refusal)

    await renderBuilds(bridge)

    expectDisabledBecause('Install Xcode.')
  })
})

describe('a script', () => {
  const renderScripts = (bridge?) => renderBuilds(bridge, 'scripts')

  test('of package.json starts from the list, and shows its output', async () => {
    const { tap, xcode } = await renderScripts()

    await tap('Run npm run test')
    await happen(() => xcode.print(['Expected: 12']))

    expect(screen.getByText('Expected: 12')).toBeOnTheScreen()
  })

  test('that another phone started can be stopped', async () => {
    const bridge = createFakeBridge()
    const runId = randomUUID()
    bridge.builds.runningScripts.push({ runId, projectPath: TIDES.path, command: 'vite' })
    const { tap } = await renderScripts(bridge)

    await tap('Stop vite')

    expect(bridge.received('build.stop')).toEqual([{ runId }])
  })
})
