import { mkdirSync, rmSync, symlinkSync, utimesSync } from 'node:fs'
import { join } from 'node:path'

import { changeCalls } from '@farperch/protocol'
import * as v from 'valibot'

import { makePipe } from '../../../../test/support/awkwardFiles'
import { makeRepository, openTestProject } from '../../../../test/support/testRepository'

const THREE_LINES = 'one\ntwo\nthree\n'

async function startCommitted() {
  const project = await openTestProject()
  return { ...project, firstId: project.commit({ 'Tide.swift': THREE_LINES }) }
}

describe('changed files', () => {
  test('staged and unstaged edits are counted together', async () => {
    const { write, git, status, at } = await startCommitted()
    write({ 'Tide.swift': 'one\n2\nthree\n' })
    git('add', '.')
    write({ 'Tide.swift': 'one\n2\nthree\nfour\n' })

    expect((await status()).files).toEqual([
      { path: at('Tide.swift'), mark: 'modified', counts: { added: 2, removed: 1 } },
    ])
  })

  test('a new file in a new folder is listed with its lines', async () => {
    const { write, status, at } = await startCommitted()
    write({ 'New folder/🌊.swift': 'one\ntwo' })

    expect((await status()).files).toEqual([
      { path: at('New folder/🌊.swift'), mark: 'added', counts: { added: 2, removed: 0 } },
    ])
  })

  test('a deleted file is listed with the lines that it had', async () => {
    const { status, at } = await startCommitted()
    rmSync(at('Tide.swift'))

    expect((await status()).files).toEqual([
      { path: at('Tide.swift'), mark: 'deleted', counts: { added: 0, removed: 3 } },
    ])
  })

  test('a renamed file says where it was', async () => {
    const { git, status, at } = await startCommitted()
    git('mv', 'Tide.swift', 'High tide.swift')

    expect((await status()).files).toMatchObject([
      { path: at('High tide.swift'), oldPath: at('Tide.swift'), mark: 'renamed' },
    ])
  })

  test('a file that a merge left in conflict is marked so', async () => {
    const { git, commit, status, firstId } = await startCommitted()
    commit({ 'Tide.swift': 'ours\n' })
    git('switch', '--create', 'side', firstId)
    commit({ 'Tide.swift': 'theirs\n' })
    git('read-tree', '-m', firstId, 'side', 'main')

    expect((await status()).files).toMatchObject([{ mark: 'conflicted' }])
  })

  test('a file that was only touched is not listed', async () => {
    const { status, at } = await startCommitted()
    utimesSync(at('Tide.swift'), 1, 1)

    expect((await status()).files).toEqual([])
  })

  test('a file that git was told to forget is listed once', async () => {
    const { git, status } = await startCommitted()
    git('rm', '--cached', 'Tide.swift')

    expect((await status()).files).toMatchObject([{ mark: 'deleted' }])
  })

  test.each([
    ['a binary file', ({ write }) => write({ odd: Buffer.from([0, 1]) })],
    ['a looping link', ({ at }) => symlinkSync('odd', at('odd'))],
    ['a repository within', ({ at }) => makeRepository(at('odd'))],
  ])('%s is listed with no counts', async (_kind, make) => {
    const project = await startCommitted()
    make(project)

    expect((await project.status()).files).toEqual([{ path: project.at('odd'), mark: 'added' }])
  })

  test('a file that git cannot read does not hide the others', async () => {
    const { commit, write, status, at } = await openTestProject()
    commit({ edited: 'old\n', piped: 'old\n' })
    write({ edited: 'newer\n' })
    rmSync(at('piped'))
    makePipe(at('piped'))

    expect((await status()).files).toMatchObject([{ path: at('edited') }, { path: at('piped') }])
  })

  test('files past the first 1,000 are only counted', async () => {
    const { write, status } = await startCommitted()
    write(Object.fromEntries(Array.from({ length: 1003 }, (_, index) => [index, ''])))

    expect(await status()).toMatchObject({ files: { length: 1000 }, omittedFiles: 3 })
  })
})

describe('the repository', () => {
  test('a project with no git has none', async () => {
    const { root, status } = await openTestProject()
    mkdirSync(join(root, 'Plain'))

    expect(await status(join(root, 'Plain'))).toBeUndefined()
  })

  test('before the first commit, every file is new', async () => {
    const { write, git, status } = await openTestProject()
    write({ staged: THREE_LINES, untracked: THREE_LINES })
    git('add', 'staged')

    const newFile = { mark: 'added', counts: { added: 3, removed: 0 } }
    expect(await status()).toMatchObject({
      branch: 'main',
      files: [newFile, newFile],
      unpushed: [],
    })
  })

  test('a detached HEAD goes by its short id', async () => {
    const { git, status, firstId } = await startCommitted()
    git('switch', '--detach')

    expect((await status()).branch).toBe(firstId.slice(0, 7))
  })

  test('a Mac with no git says so', async () => {
    const { status } = await openTestProject({ hasGit: false })

    await expect(status()).rejects.toThrow('Git isn’t installed')
  })

  test('a damaged repository gives git’s own reason', async () => {
    const { write, status } = await startCommitted()
    write({ '.git/index': 'damaged' })

    await expect(status()).rejects.toThrow(/^Git stopped on the Mac: .*index/)
  })
})

describe('commits', () => {
  test('those that no remote has are listed, newest first', async () => {
    const { git, commit, status } = await startCommitted()
    git('update-ref', 'refs/remotes/origin/main', 'HEAD')
    git('switch', '--create', 'no-upstream')
    commit({}, 'Second')
    commit({}, 'Third')

    expect((await status()).unpushed.map(({ subject }) => subject)).toEqual(['Third', 'Second'])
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
    const { show, firstId } = await startCommitted()

    expect((await show(firstId)).files).toMatchObject([{ mark: 'added' }])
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

    expect(v.is(changeCalls['git.show'].params, params)).toBe(false)
  })
})
