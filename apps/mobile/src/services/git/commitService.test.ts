import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'
import { canCommit, isTicked } from './commitService'

test.each([
  ['an edited file', { mark: 'modified' }, true],
  ['a new file that a turn made', { mark: 'added', isFromTurn: true }, true],
  ['any other new file', { mark: 'added' }, false],
])('whether %s starts ticked', (_kind, file, expected) => {
  expect(isTicked({ ticks: {} }, { path: '/a', ...file })).toBe(expected)
})

test('a submodule can be committed only when its own commit has changed', () => {
  const edited = { path: '/kit', mark: 'modified', note: 'submodule' }
  const moved = { ...edited, counts: { added: 1, removed: 1 } }

  expect([edited, moved].filter(canCommit)).toEqual([moved])
})

test('"Tick all" does not tick a file that git later stops tracking', async () => {
  const { mac } = await startPairedApp()

  mac.commits.tick(TIDES.path, [{ path: '/.env', mark: 'modified' }], true)

  const draft = mac.commits.store.getState().drafts[TIDES.path]
  expect(isTicked(draft, { path: '/.env', mark: 'added' })).toBe(false)
})

test('the message and the ticks survive a relaunch', async () => {
  const { app, mac, phone } = await startPairedApp()
  mac.commits.writeMessage(TIDES.path, 'Sort tides')
  mac.commits.tick(TIDES.path, [{ path: '/a' }], false)
  await app.close()

  const { drafts } = (await startApp(phone)).mac().commits.store.getState()

  expect(drafts[TIDES.path]).toEqual({ message: 'Sort tides', ticks: { '/a': false } })
})

test('a commit whose answer is lost is made once, and its message is cleared', async () => {
  const bridge = createFakeBridge()
  const { git, write } = await bridge.changes.putUnderGit()
  const { mac } = await startPairedApp(bridge)
  const commit = bridge.handlers['git.commit']
  jest
    .spyOn(bridge.handlers, 'git.commit')
    .mockImplementationOnce((params) => commit(params).finally(bridge.drop))
  write({ 'README.md': 'edited\n' })
  const { repository } = await mac.changes.fetchStatus(TIDES.path)
  mac.commits.writeMessage(TIDES.path, 'Sort tides')

  const committing = mac.commits.commit(TIDES.path, repository.files, { name: 'main' })
  await until(() => bridge.received('git.commit').length === 2)
  await committing

  expect(git('rev-list', '--count', 'HEAD')).toBe('2')
  expect(mac.commits.store.getState().drafts[TIDES.path].message).toBe('')
})

test('a commit that ends while the app is closed has its message cleared at the next launch', async () => {
  const bridge = createFakeBridge()
  const { git, write } = await bridge.changes.putUnderGit()
  const { app, mac, phone } = await startPairedApp(bridge)
  const commit = bridge.handlers['git.commit']
  jest
    .spyOn(bridge.handlers, 'git.commit')
    .mockImplementationOnce((params) => app.close().then(() => commit(params)))
  write({ 'README.md': 'edited\n' })
  const { repository } = await mac.changes.fetchStatus(TIDES.path)
  mac.commits.writeMessage(TIDES.path, 'Sort tides')
  void mac.commits.commit(TIDES.path, repository.files, { name: 'main' })
  await until(() => git('log', '-1', '--format=%s') === 'Sort tides')

  const { store } = (await startApp(phone)).mac().commits
  await until(() => !store.getState().attempts[TIDES.path])

  expect(store.getState().drafts[TIDES.path]).toEqual({ message: '', ticks: {} })
})

test('a push whose answer is lost is not called a failure', async () => {
  const bridge = createFakeBridge()
  const { mac } = await startPairedApp(bridge)
  bridge.handlers['git.push'] = bridge.drop

  await expect(mac.git.push({ projectPath: TIDES.path })).rejects.toThrow('may have gone through')
})
