import { existsSync, rmSync } from 'node:fs'

import { openGitProject } from '../../../../test/support/testGit'

const TEN_LINES = Array.from({ length: 10 }, (_, index) => `line ${index}\n`).join('')

async function setUp(files = { 'a.txt': 'a\n', 'b.txt': 'b\n' }, options?) {
  const project = await openGitProject(files, options)
  return {
    ...project,
    commitFiles: (...names) =>
      project.call('git.commit', { paths: names.map(project.at), message: 'Sort tides' }),
    listCommitted: () => project.git('show', '--name-status', '--format=').split('\n'),
  }
}

test('a commit holds the ticked files, the message and the user’s identity', async () => {
  const { git, write, commitFiles, listCommitted, listStatus } = await setUp()
  write({ 'a.txt': 'edited\n', 'b.txt': 'edited\n', 'new.txt': 'new\n' })

  const { commitId } = await commitFiles('a.txt', 'new.txt')

  expect(git('log', '-1', '--format=%H %an: %s')).toBe(`${commitId} Desk User: Sort tides`)
  expect(listCommitted()).toEqual(['M\ta.txt', 'A\tnew.txt'])
  expect(listStatus()).toEqual(['.M b.txt'])
})

test('a file that is staged but not ticked stays out, and stays staged', async () => {
  const { git, write, commitFiles, listCommitted, listStatus } = await setUp()
  write({ 'a.txt': 'edited\n', 'b.txt': 'edited\n' })
  git('add', 'b.txt')

  await commitFiles('a.txt')

  expect(listCommitted()).toEqual(['M\ta.txt'])
  expect(listStatus()).toEqual(['M. b.txt'])
})

test('a staged removal stays a removal, and the file stays on disk', async () => {
  const { git, commitFiles, listCommitted, listStatus } = await setUp({ '.env': 'KEY=1\n' })
  git('rm', '--cached', '.env')

  await commitFiles('.env')

  expect(listCommitted()).toEqual(['D\t.env'])
  expect(listStatus()).toEqual(['?? .env'])
})

test('a move is committed whole, without the new file at its old name', async () => {
  const { git, write, commitFiles, listCommitted, listStatus } = await setUp({ A: TEN_LINES })
  git('mv', 'A', 'B')
  write({ A: 'another file\n' })

  await commitFiles('B')

  expect(listCommitted()).toEqual(['R100\tA\tB'])
  expect(listStatus()).toEqual(['?? A'])
})

test('a move may be given by both its names', async () => {
  const { git, commitFiles, listCommitted } = await setUp({ A: TEN_LINES })
  git('mv', 'A', 'B')

  await commitFiles('A', 'B')

  expect(listCommitted()).toEqual(['R100\tA\tB'])
})

test('names and the message stay text', async () => {
  const { git, at, write, call, listCommitted } = await setUp()
  write({ '*.txt': '', '--all': '', 'a.txt': 'edited\n' })

  await call('git.commit', { paths: [at('*.txt'), at('--all')], message: '#12 $(id)\r\n\r\nMarée' })

  expect(listCommitted()).toEqual(['A\t*.txt', 'A\t--all'])
  expect(git('log', '-1', '--format=%B')).toBe('#12 $(id)\n\nMarée')
})

test('the first commit of a repository works', async () => {
  const { write, commitFiles, listCommitted } = await setUp(null)
  write({ 'a.txt': '', 'b.txt': '' })

  await commitFiles('a.txt')

  expect(listCommitted()).toEqual(['A\ta.txt'])
})

test('a project in a larger repository leaves what is staged outside it', async () => {
  const project = await setUp({ 'app/a': 'a', other: 'b' }, { onlyFolder: 'app' })
  project.write({ 'app/a': 'edited', other: 'edited' })
  project.git('add', 'other')

  await project.commitFiles('app/a')

  expect(project.listStatus()).toEqual(['M. other'])
})

test('a folder that replaces a file is committed only with that file’s removal', async () => {
  const { at, write, commitFiles, listCommitted } = await setUp({ notes: 'old\n' })
  rmSync(at('notes'))
  write({ 'notes/today': 'new\n' })

  await expect(commitFiles('notes/today')).rejects.toThrow('notes/today replaces notes')
  await commitFiles('notes', 'notes/today')

  expect(listCommitted()).toEqual(['D\tnotes', 'A\tnotes/today'])
})

describe('as at the desk', () => {
  test('a failing hook shows its output, and leaves the index as it was', async () => {
    const { git, write, writeScript, commitFiles, listStatus } = await setUp()
    writeScript(
      '.git/hooks/pre-commit',
      'printf "\\033[31ma.txt:1: trailing space\\033[0m\\n"; exit 1',
    )
    write({ 'a.txt': 'staged\n' })
    git('add', 'a.txt')
    write({ 'a.txt': 'edited again\n', 'new.txt': '' })

    await expect(commitFiles('a.txt', 'new.txt')).rejects.toMatchObject({
      code: 'rejected',
      message: 'Git or one of its hooks rejected the commit.\n\na.txt:1: trailing space',
    })
    expect(listStatus()).toEqual(['MM a.txt', '?? new.txt'])
  })

  test('a failing hook leaves staged a folder that replaces the ticked file', async () => {
    const { git, write, writeScript, commitFiles, listStatus } = await setUp({ notes: 'old\n' })
    writeScript('.git/hooks/pre-commit', 'exit 1')
    git('rm', 'notes')
    write({ 'notes/today': 'new\n' })
    git('add', 'notes')

    await expect(commitFiles('notes')).rejects.toThrow('rejected the commit')
    expect(listStatus()).toEqual(['D. notes', 'A. notes/today'])
  })

  test('what a hook reformats and stages leaves no change behind', async () => {
    const { git, write, writeScript, commitFiles, listStatus } = await setUp()
    writeScript('.git/hooks/pre-commit', 'echo tidy | tee a.txt > b.txt; git add "*.txt"')
    write({ 'a.txt': 'messy\n' })

    await commitFiles('a.txt')

    expect([git('show', 'HEAD:a.txt'), listStatus()]).toEqual(['tidy', []])
  })

  test('filters apply', async () => {
    const { git, write, commitFiles } = await setUp({ '.gitattributes': '*.txt filter=upper\n' })
    git('config', 'filter.upper.clean', 'tr a-z A-Z')
    write({ 'a.txt': 'tide\n' })

    await commitFiles('a.txt')

    expect(git('show', 'HEAD:a.txt')).toBe('TIDE')
  })

  test('a commit that cannot be signed is not made', async () => {
    const { git, write, commitFiles } = await setUp()
    git('config', 'commit.gpgSign', 'true')
    git('config', 'gpg.program', 'false')
    write({ 'a.txt': 'edited\n' })

    await expect(commitFiles('a.txt')).rejects.toThrow('Git couldn’t sign the commit')
  })
})

describe('it refuses', () => {
  test('a file that has changed since it was shown', async () => {
    const { write, call, choose, listStatus } = await setUp()
    write({ 'a.txt': 'seen\n' })
    const shown = await choose('a.txt')
    write({ 'a.txt': 'not seen\n' })

    await expect(call('git.commit', { ...shown, message: 'Edit' })).rejects.toThrow(
      'changes in a.txt',
    )
    expect(listStatus()).toEqual(['.M a.txt'])
  })

  test('a file that is saved while it is being staged', async () => {
    const { git, write, commitFiles, listStatus } = await setUp()
    git('config', 'filter.slow.clean', 'cat; echo not seen > b.txt')
    write({ '.git/info/attributes': 'a.txt filter=slow\n', 'a.txt': 'seen\n', 'b.txt': 'seen\n' })

    await expect(commitFiles('a.txt', 'b.txt')).rejects.toThrow('changes in b.txt')
    expect(listStatus()).toEqual(['.M a.txt', '.M b.txt'])
  })

  test('a branch that the user did not see', async () => {
    const { git, at, write, call } = await setUp()
    write({ 'a.txt': 'edited\n' })
    git('switch', '--create', 'other')

    const params = { paths: [at('a.txt')], branch: 'main', message: 'Edit' }
    await expect(call('git.commit', params)).rejects.toThrow('no longer on main')
  })

  test.each([
    ['merge', ['merge', '--no-ff', '--no-commit', 'side']],
    ['rebase', ['-c', 'sequence.editor=echo break >', 'rebase', '--interactive', 'side']],
  ])('during a %s', async (operation, command) => {
    const { git, write, commit, commitFiles } = await setUp()
    git('switch', '--create', 'side')
    commit({ 'side.txt': '' })
    git('switch', 'main')
    git(...command)
    write({ 'a.txt': 'edited\n' })

    await expect(commitFiles('a.txt')).rejects.toThrow(`A ${operation} is in progress`)
  })

  test('rather than revert a commit that was made meanwhile', async () => {
    const { git, write, writeScript, commit, commitFiles } = await setUp()
    const theirs = commit({ 'b.txt': 'theirs\n' })
    git('reset', '--soft', 'HEAD~')
    writeScript('.git/hooks/post-index-change', `git update-ref HEAD ${theirs}`)
    write({ 'a.txt': 'edited\n' })

    await expect(commitFiles('a.txt')).rejects.toThrow('Another commit was just made')
  })

  test('while another git command holds the index', async () => {
    const { at, write, commitFiles } = await setUp()
    write({ 'a.txt': 'edited\n', '.git/index.lock': '' })

    await expect(commitFiles('a.txt')).rejects.toThrow('Another git command is working')
    expect(existsSync(at('.git/index.lock'))).toBe(true)
  })
})
