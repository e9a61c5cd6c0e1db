import { mkdirSync, rmSync, symlinkSync, utimesSync } from 'node:fs'
import { join, relative } from 'node:path'

import { makePipe } from '../../../../test/support/awkwardFiles'
import { makeRepository, openTestProject } from '../../../../test/support/testRepository'

const THREE_LINES = 'one\ntwo\nthree\n'

const manyFiles = (count, text) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [index, text]))

async function startCommitted() {
  const project = await openTestProject()
  return { ...project, firstId: project.commit({ 'Tide.swift': THREE_LINES }) }
}

describe('a row for', () => {
  let rows

  // Each case has a file of its own, so one repository and one status serve them all.
  beforeAll(async () => {
    const { git, commit, write, status, at } = await openTestProject()
    commit({ staged: THREE_LINES, deleted: 'a\nb\nc\n', old: 'old\n', touched: '', forgotten: 'f' })
    write({ staged: 'one\n2\nthree\n' })
    git('add', 'staged')
    write({ staged: 'one\n2\nthree\nfour\n', 'New folder/🌊': 'one\ntwo', binary: '\0' })
    rmSync(at('deleted'))
    git('mv', 'old', 'High tide')
    git('rm', '--cached', 'forgotten')
    git('worktree', 'add', '.claude/worktrees/side')
    makeRepository(at('inner'))
    symlinkSync('staged', at('link'))
    utimesSync(at('touched'), 1, 1)

    rows = (await status()).files.map((file) => ({ ...file, name: relative(at('.'), file.path) }))
  })

  const CASES = [
    [
      'staged and unstaged edits counts both',
      'staged',
      { mark: 'modified', counts: { added: 2, removed: 1 } },
    ],
    [
      'a new file in a new folder has its lines',
      'New folder/🌊',
      { mark: 'added', counts: { added: 2, removed: 0 } },
    ],
    [
      'a deleted file has the lines that it had',
      'deleted',
      { mark: 'deleted', counts: { added: 0, removed: 3 } },
    ],
    [
      'a moved file says where it was',
      'High tide',
      { mark: 'renamed', oldPath: expect.stringMatching(/^\/.*\/Tides\/old$/) },
    ],
    [
      'a file that git forgot says that it is still on disk',
      'forgotten',
      { mark: 'deleted', note: 'untracked' },
    ],
    ['a binary file has no counts', 'binary', { mark: 'added', counts: undefined }],
    ['a repository within has no counts', 'inner', { mark: 'added', counts: undefined }],
    ['a new symbolic link has one line', 'link', { note: 'symlink', counts: { added: 1 } }],
  ]

  test.each(CASES)('%s', (_case, name, row) => {
    expect(rows.filter((each) => each.name === name)).toMatchObject([row])
  })

  test('a file that was only touched, or a worktree within, is not there', () => {
    expect(rows.map(({ name }) => name).sort()).toEqual(CASES.map(([, name]) => name).sort())
  })
})

describe('changed files', () => {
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
