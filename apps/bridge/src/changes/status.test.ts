import { mkdirSync, rmSync, symlinkSync, utimesSync } from 'node:fs'
import { join } from 'node:path'

import { makePipe } from '../../../../test/support/awkwardFiles'
import { makeRepository, openTestProject } from '../../../../test/support/testRepository'

const THREE_LINES = 'one\ntwo\nthree\n'

const manyFiles = (count, text) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [index, text]))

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

    expect((await status()).files).toMatchObject([
      { path: at('Tide.swift'), mark: 'modified', counts: { added: 2, removed: 1 } },
    ])
  })

  test('a new file in a new folder is listed with its lines', async () => {
    const { write, status, at } = await startCommitted()
    write({ 'New folder/🌊.swift': 'one\ntwo' })

    expect((await status()).files).toMatchObject([
      { path: at('New folder/🌊.swift'), mark: 'added', counts: { added: 2, removed: 0 } },
    ])
  })

  test('a deleted file is listed with the lines that it had', async () => {
    const { status, at } = await startCommitted()
    rmSync(at('Tide.swift'))

    expect((await status()).files).toMatchObject([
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

  test('a conflict comes before all else that a merge brought in', async () => {
    const { git, commit, status, firstId } = await startCommitted()
    commit({ ...manyFiles(3, ''), 'Tide.swift': 'ours\n' })
    git('switch', '--create', 'side', firstId)
    commit({ 'Tide.swift': 'theirs\n' })
    git('read-tree', '-mu', firstId, 'side', 'main')

    expect((await status()).files.map(({ mark }) => mark)).toEqual([
      'conflicted',
      'added',
      'added',
      'added',
    ])
  })

  test('a file that was only touched is not listed', async () => {
    const { status, at } = await startCommitted()
    utimesSync(at('Tide.swift'), 1, 1)

    expect((await status()).files).toEqual([])
  })

  test('a file that git was told to forget is listed once, as still on disk', async () => {
    const { git, status } = await startCommitted()
    git('rm', '--cached', 'Tide.swift')

    expect((await status()).files).toMatchObject([{ mark: 'deleted', note: 'untracked' }])
  })

  test.each([
    ['a binary file', ({ write }) => write({ odd: Buffer.from([0, 1]) })],
    ['a repository within', ({ at }) => makeRepository(at('odd'))],
  ])('%s is listed with no counts', async (_kind, make) => {
    const project = await startCommitted()
    make(project)

    expect((await project.status()).files).toMatchObject([
      { path: project.at('odd'), mark: 'added', counts: undefined },
    ])
  })

  test('a new symbolic link is one line, wherever it points', async () => {
    const { status, at } = await startCommitted()
    symlinkSync('Tide.swift', at('link'))

    expect((await status()).files).toMatchObject([{ note: 'symlink', counts: { added: 1 } }])
  })

  test('a worktree inside the project is no change', async () => {
    const { git, status } = await startCommitted()
    git('worktree', 'add', '.claude/worktrees/side')

    expect((await status()).files).toEqual([])
  })

  test('a submodule is listed for an edit inside it', async () => {
    const { commit, status, at } = await startCommitted()
    const submodule = makeRepository(at('Kit'))
    submodule.commit({ file: 'old\n' })
    commit({ '.gitmodules': '[submodule "Kit"]\npath = Kit\n' })
    submodule.write({ file: 'newer\n' })

    expect((await status()).files).toMatchObject([{ path: at('Kit'), note: 'submodule' }])
  })

  test('a file’s version changes with an edit that keeps its size and its time', async () => {
    const { write, status, at } = await startCommitted()
    async function editAndReadVersion(text) {
      write({ 'Tide.swift': text })
      utimesSync(at('Tide.swift'), 1, 1)
      return (await status()).files[0].version
    }

    expect(await editAndReadVersion('one')).not.toBe(await editAndReadVersion('two'))
  })

  test('the total counts each of 250 new files', async () => {
    const { write, status } = await startCommitted()
    write(manyFiles(250, 'one\ntwo\n'))

    expect((await status()).total).toEqual({ added: 500, removed: 0, isPartial: false })
  })

  test('a file that git cannot read does not hide the others', async () => {
    const { commit, write, status, at } = await openTestProject()
    commit({ edited: 'old\n', piped: 'old\n' })
    write({ edited: 'newer\n' })
    rmSync(at('piped'))
    makePipe(at('piped'))

    expect((await status()).files).toMatchObject([{ path: at('edited') }, { path: at('piped') }])
  })

  test('files past the first 1,000 are only counted, and the total says that it is partial', async () => {
    const { write, status } = await startCommitted()
    write(manyFiles(1003, ''))

    expect(await status()).toMatchObject({
      files: { length: 1000 },
      omittedFiles: 3,
      total: { isPartial: true },
    })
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

describe('a branch’s changes', () => {
  test('hold its commits and its uncommitted files, and not what its base has gained', async () => {
    const { git, commit, write, branchChanges, at, firstId } = await startCommitted()
    commit({ 'Later.swift': 'main\n' })
    git('switch', '--create', 'side', firstId)
    commit({ 'Tide.swift': 'one\n' })
    write({ notes: 'new\n' })

    expect(await branchChanges()).toMatchObject({
      base: { name: 'main', id: firstId },
      files: [{ path: at('Tide.swift'), counts: { removed: 2 } }, { path: at('notes') }],
    })
  })

  test('are against the remote’s copy when the branch is itself the main one', async () => {
    const { git, commit, branchChanges } = await startCommitted()
    git('update-ref', 'refs/remotes/origin/main', 'HEAD')
    commit({ 'Tide.swift': 'one\n' })

    expect(await branchChanges()).toMatchObject({ base: { name: 'origin/main' }, files: [{}] })
  })

  test('have no base when there is no other branch', async () => {
    const { branchChanges } = await startCommitted()

    expect((await branchChanges()).base).toBeUndefined()
  })
})
