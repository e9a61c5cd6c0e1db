import { gitCalls } from '@farperch/protocol'
import * as v from 'valibot'

import { openGitProject } from '../../../../test/support/testGit'

const setUp = () => openGitProject({ 'a.txt': 'a\n' })

test('a new branch takes the typed name and keeps uncommitted work', async () => {
  const { write, call, listStatus } = await setUp()
  write({ 'a.txt': 'edited\n' })

  await call('git.createBranch', { branch: ' sort tides ' })

  expect(await call('git.branch')).toMatchObject({ name: 'sort-tides' })
  expect(listStatus()).toEqual(['.M a.txt'])
})

test('a name that git would misread is refused', async () => {
  const { call } = await setUp()

  for (const branch of ['--force', 'a..b', '@{-1}', '@', 'HEAD']) {
    await expect(call('git.createBranch', { branch })).rejects.toThrow('Git doesn’t allow')
  }
})

test('a branch that only the remote has is listed, and switching to it tracks it', async () => {
  const { git, call, addRemote } = await setUp()
  addRemote()
  git('push', 'origin', 'main', 'main:fix/widget')
  git('remote', 'set-head', 'origin', 'main')

  expect((await call('git.branches')).branches).toMatchObject([
    { name: 'main', remote: undefined, isCurrent: true, subject: 'Start' },
    { name: 'fix/widget', remote: 'origin', isCurrent: false },
  ])

  await call('git.switch', { branch: 'fix/widget', remote: 'origin' })
  expect(await call('git.branch')).toMatchObject({ upstream: { name: 'origin/fix/widget' } })
})

test('a switch whose post-checkout hook fails has still happened', async () => {
  const { git, writeScript, call } = await setUp()
  git('branch', 'other')
  writeScript('.git/hooks/post-checkout', 'exit 1')

  await call('git.switch', { branch: 'other' })

  expect(git('branch', '--show-current')).toBe('other')
})

describe('a switch is refused', () => {
  test('where it would overwrite an ignored file', async () => {
    const { git, write, read, commit, call } = await setUp()
    git('switch', '--create', 'old')
    commit({ '.env': 'sample\n' })
    git('switch', 'main')
    commit({ '.gitignore': '.env\n' })
    write({ '.env': 'mine\n' })

    await expect(call('git.switch', { branch: 'old' })).rejects.toThrow('Switching would overwrite')
    expect(read('.env')).toBe('mine\n')
  })

  test('while a turn works in the project', async () => {
    const { git, call, turn } = await setUp()
    git('branch', 'other')
    turn.isWorking = true

    await expect(call('git.switch', { branch: 'other' })).rejects.toMatchObject({ code: 'busy' })
  })

  test('where it would leave commits on no branch', async () => {
    const { git, commit, call } = await setUp()
    git('switch', '--detach')
    commit({ 'b.txt': '' })

    await expect(call('git.switch', { branch: 'main' })).rejects.toThrow('Create a branch first')
  })

  test('in a repository that reaches beyond the roots', async () => {
    const { git, call } = await openGitProject({ 'app/a': '' }, { onlyFolder: 'app' })
    git('branch', 'other')

    await expect(call('git.switch', { branch: 'other' })).rejects.toMatchObject({
      code: 'forbidden',
    })
  })
})

describe('the history', () => {
  async function startCommitted() {
    const project = await openGitProject({ 'Tide.swift': 'one\ntwo\nthree\n' })
    return { ...project, show: (commitId) => project.call('git.show', { commitId }) }
  }

  test('commits that no remote has are listed, newest first', async () => {
    const { git, commit, listUnpushed } = await startCommitted()
    git('update-ref', 'refs/remotes/origin/main', 'HEAD')
    git('switch', '--create', 'no-upstream')
    commit({}, 'Second')
    commit({}, 'Third')

    expect((await listUnpushed()).unpushed.map(({ subject }) => subject)).toEqual([
      'Third',
      'Second',
    ])
  })

  test('a commit shows its message and its files', async () => {
    const { commit, show, at } = await startCommitted()
    const id = commit({ 'Tide.swift': 'one\n' }, 'Trim the marée\n\nIt was long.')

    expect(await show(id)).toMatchObject({
      subject: 'Trim the marée',
      body: 'It was long.',
      files: [{ path: at('Tide.swift'), mark: 'modified', counts: { added: 0, removed: 2 } }],
    })
  })

  test('the first commit shows its files as new', async () => {
    const { git, show } = await startCommitted()

    expect((await show(git('rev-parse', 'HEAD'))).files).toMatchObject([{ mark: 'added' }])
  })

  test('a merge shows what it brought in', async () => {
    const { git, commit, show, at } = await startCommitted()
    git('switch', '--create', 'side')
    commit({ 'Side.swift': 'side\n' })
    git('switch', 'main')
    commit({ 'Main.swift': 'main\n' })
    git('merge', '--no-edit', 'side')

    expect((await show(git('rev-parse', 'HEAD'))).files).toMatchObject([{ path: at('Side.swift') }])
  })

  test('a commit that has gone is not found', async () => {
    const { show } = await startCommitted()

    await expect(show('a'.repeat(40))).rejects.toMatchObject({ code: 'not_found' })
  })

  test('an option does not pass for a commit', () => {
    const params = { projectPath: '/Tides', commitId: '--output=written' }

    expect(v.is(gitCalls['git.show'].params, params)).toBe(false)
  })

  test('a commit made between two pages of history shifts neither', async () => {
    const { importCommits, commit, call } = await setUp()
    importCommits(Array.from({ length: 50 }, (_, index) => ({ message: `${index + 1}` })))

    const first = await call('git.log')
    commit({}, 'Later')
    const second = await call('git.log', { headId: first.headId, offset: first.commits.length })

    expect([first.commits[0].subject, first.hasMore]).toEqual(['50', true])
    expect(second).toMatchObject({ commits: [{ subject: 'Start' }], hasMore: false })
  })
})
