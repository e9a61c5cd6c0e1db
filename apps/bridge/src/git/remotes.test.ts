import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:http'

import { afterTest } from '../../../../test/support/afterTest'
import { openGitProject } from '../../../../test/support/testGit'
import { createProcesses } from '../system/processes'
import { createUserGit, MAX_SILENCE_MS } from './userGit'

async function setUp() {
  const files = { 'a.txt': 'a\n', '.gitignore': '.env\n' }
  const project = await openGitProject(files, { isPushed: true })

  const listRemoteRefs = () =>
    project.remoteGit('for-each-ref', '--format=%(refname:short): %(subject)').split('\n')
  return { ...project, listRemoteRefs }
}

test('ahead and behind are as of the last fetch', async () => {
  const { commit, call, pushFromElsewhere } = await setUp()
  pushFromElsewhere({ 'theirs.txt': '' })
  commit({ 'mine.txt': '' })

  expect((await call('git.branch')).upstream).toEqual({ name: 'origin/main', ahead: 1, behind: 0 })
  await call('git.fetch')
  expect((await call('git.branch')).upstream).toEqual({ name: 'origin/main', ahead: 1, behind: 1 })
})

test('looking runs none of the repository’s programs', async () => {
  const { git, at, write, writeScript, call } = await setUp()
  const program = JSON.stringify(
    writeScript('.git/hooks/post-index-change', `touch "${at('../ran')}"; cat`),
  )
  write({ '.gitattributes': '* filter=spy\n', 'a.txt': 'b\n' })
  for (const key of [
    'core.fsmonitor',
    'filter.spy.clean',
    'remote.origin.uploadpack',
    'pager.branch',
  ]) {
    git('config', key, program)
  }

  const looks = ['git.branch', 'git.branches', 'git.log', 'git.discards', 'git.worktree']
  await Promise.all(looks.map((name) => call(name)))

  expect(existsSync(at('../ran'))).toBe(false)
})

describe('a push', () => {
  test.each(['main', 'origin/main'])(
    'of a branch made from %s names its remote, and sets the upstream',
    async (start) => {
      const { git, commit, call } = await setUp()
      git('switch', '--create', 'sort', start)
      commit({ 'b.txt': '' })
      expect((await call('git.branch')).push).toEqual({ remote: 'origin', commits: 1, isNew: true })

      expect(await call('git.push')).toEqual({ remote: 'origin', branch: 'sort' })

      expect(await call('git.branch')).toMatchObject({
        upstream: { name: 'origin/sort', ahead: 0 },
        push: { commits: 0, isNew: false },
      })
    },
  )

  test('sends only this branch, whatever the config asks for', async () => {
    const { git, commit, call, listRemoteRefs } = await setUp()
    commit({}, 'Private')
    git('switch', '--create', 'sort', '--track', 'origin/main')
    commit({}, 'Sort')
    git('tag', '--message', 'Private', 'v1')
    git('config', 'push.default', 'upstream')
    git('config', 'push.followTags', 'true')
    git('config', 'remote.origin.mirror', 'true')

    await call('git.push')

    expect(listRemoteRefs()).toEqual(['main: Start', 'sort: Sort'])
  })

  test('never forces, and explains the rejection', async () => {
    const { git, commit, call, pushFromElsewhere, listRemoteRefs } = await setUp()
    git('config', 'remote.origin.push', '+refs/heads/*:refs/heads/*')
    pushFromElsewhere({ 'theirs.txt': '' })
    commit({ 'mine.txt': '' })

    await expect(call('git.push')).rejects.toThrow('origin has commits on main that this Mac lacks')
    expect(listRemoteRefs()).toEqual(['main: From elsewhere'])
  })

  test('never sends a commit that the user did not see', async () => {
    const { commit, call, listRemoteRefs } = await setUp()
    const headId = commit({}, 'Seen')
    commit({}, 'Not seen')

    await expect(call('git.push', { headId })).rejects.toThrow('Nothing was pushed')
    expect(listRemoteRefs()).toEqual(['main: Start'])
  })

  test('from a single-branch clone leaves nothing to push', async () => {
    const { git, call } = await setUp()
    git('remote', 'set-branches', 'origin', 'main')
    git('switch', '--create', 'sort')

    await call('git.push')

    expect((await call('git.branch')).push).toMatchObject({ commits: 0, isNew: false })
  })

  test('does not guess among remotes, and takes only a configured one', async () => {
    const { git, call, addRemote } = await openGitProject({ 'a.txt': '' })
    addRemote('home')
    addRemote('work')

    await expect(call('git.push')).rejects.toThrow('Choose a remote to push to: home, work')
    await expect(call('git.push', { remote: git('remote', 'get-url', 'work') })).rejects.toThrow(
      'Choose',
    )
    expect(await call('git.push', { remote: 'work' })).toMatchObject({ remote: 'work' })
  })

  test('fails at once when the remote wants a password', async () => {
    const { git, writeScript, call } = await setUp()
    const server = createServer((_request, response) =>
      response.writeHead(401, { 'WWW-Authenticate': 'Basic' }).end(),
    ).listen(0, '127.0.0.1')
    afterTest(() => server.close())
    await once(server, 'listening')
    git('remote', 'set-url', 'origin', `http://127.0.0.1:${server.address().port}/tides.git`)
    git('config', 'http.proxy', '')
    git('config', 'core.askPass', writeScript('.git/ask', 'sleep 600'))

    await expect(call('git.push')).rejects.toThrow('origin wants a password or key')
  })
})

describe('a pull', () => {
  test('fast-forwards, and keeps uncommitted work', async () => {
    const { write, read, call, pushFromElsewhere } = await setUp()
    pushFromElsewhere({ 'theirs.txt': 'theirs' })
    write({ 'a.txt': 'mine' })

    expect(await call('git.pull')).toEqual({ upstream: 'origin/main', commits: 1 })
    expect([read('theirs.txt'), read('a.txt')]).toEqual(['theirs', 'mine'])
  })

  test('leaves alone a branch that was switched to during its fetch', async () => {
    const { git, writeScript, call, pushFromElsewhere } = await setUp()
    pushFromElsewhere({ 'theirs.txt': '' })
    git('branch', 'other')
    writeScript('.git/hooks/reference-transaction', 'echo "ref: refs/heads/other" > .git/HEAD')

    await expect(call('git.pull')).rejects.toThrow('no longer on main')
    expect(git('log', '--format=%s', 'other')).toBe('Start')
  })

  test('never merges or rebases', async () => {
    const { git, commit, call, pushFromElsewhere } = await setUp()
    pushFromElsewhere({ 'theirs.txt': '' })
    const mine = commit({ 'mine.txt': '' })

    await expect(call('git.pull')).rejects.toThrow('they need a merge or a rebase')
    expect(git('rev-parse', 'HEAD')).toBe(mine)
  })

  test.each(['a.txt', '.env'])(
    'that clashes with %s changes nothing, and names it',
    async (name) => {
      const { git, write, read, call, pushFromElsewhere } = await setUp()
      git('config', 'merge.autoStash', 'true')
      pushFromElsewhere({ [name]: 'theirs' })
      write({ [name]: 'mine' })

      await expect(call('git.pull')).rejects.toThrow(new RegExp(`clash.*${name}`, 's'))
      expect(read(name)).toBe('mine')
    },
  )
})

describe('a transfer', () => {
  function runInPlaceOfGit(script) {
    const processes = createProcesses()
    afterTest(processes.endAll)
    return createUserGit(processes, { command: 'sh', args: ['-c', script, 'git'] }, '/')([])
  }

  test('that stays silent, as behind a keychain dialog, is stopped', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
    const running = runInPlaceOfGit('sleep 600')

    jest.advanceTimersByTime(MAX_SILENCE_MS)
    jest.useRealTimers()

    await expect(running).rejects.toThrow('Git was silent for two minutes')
  })

  test('that fails shows the end of a long output, without its progress lines', async () => {
    const running = runInPlaceOfGit(
      'seq 100000; printf "1%%\\r50%%\\r100%%\\nfailed\\r\\n"; exit 1',
    )

    await expect(running).rejects.toThrow(/^.{1,8100}100000\n100%\nfailed$/s)
  })
})
