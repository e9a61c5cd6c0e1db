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

test('a commit made between two pages of history shifts neither', async () => {
  const { git, commit, call } = await setUp()
  git('-c', 'alias.many=!for n in $(seq 50); do git commit -q --allow-empty -m $n; done', 'many')

  const first = await call('git.log')
  commit({}, 'Later')
  const second = await call('git.log', { headId: first.headId, offset: first.commits.length })

  expect([first.commits[0].subject, first.hasMore]).toEqual(['50', true])
  expect(second).toMatchObject({ commits: [{ subject: 'Start' }], hasMore: false })
})
