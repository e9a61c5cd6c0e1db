import { readdirSync, rmSync, symlinkSync } from 'node:fs'

import { makeTempFolder } from '../../../../test/support/tempFolder'
import { openTestChanges, shareRoot } from '../../../../test/support/testChanges'
import { makeRepository, openTestProject } from '../../../../test/support/testRepository'

const FORBIDDEN = { code: 'forbidden' }

describe('a root inside a larger repository', () => {
  async function shareOnlyKit() {
    const project = await openTestProject({ onlyFolder: 'Kit' })
    project.commit({ 'Kit/Berth.swift': 'one\n', diary: 'private\n' }, 'Add Kit')
    return project
  }

  test('lists only its own changes', async () => {
    const { write, status, at } = await shareOnlyKit()
    write({ 'Kit/Berth.swift': 'two\n', diary: '' })

    expect((await status()).files).toMatchObject([
      { path: at('Kit/Berth.swift'), mark: 'modified', counts: { added: 1, removed: 1 } },
    ])
  })

  test('does not say where outside it a file was moved from', async () => {
    const { git, status, at } = await shareOnlyKit()
    git('mv', 'diary', 'Kit/notes')

    expect((await status()).files).toMatchObject([
      { path: at('Kit/notes'), mark: 'added', counts: { added: 1, removed: 0 } },
    ])
  })

  test('lists only the commits that touch it', async () => {
    const { commit, status } = await shareOnlyKit()
    commit({ diary: '' }, 'Clear the diary')

    expect((await status()).unpushed).toMatchObject([{ subject: 'Add Kit' }])
  })

  test('shows only its own part of a commit', async () => {
    const { git, show, at } = await shareOnlyKit()

    const { files } = await show(git('rev-parse', 'HEAD'))

    expect(files).toMatchObject([{ path: at('Kit/Berth.swift') }])
  })

  test('does not show a commit that never touched it', async () => {
    const { commit, show } = await shareOnlyKit()

    await expect(show(commit({ diary: '' }))).rejects.toMatchObject({ code: 'not_found' })
  })

  test('gives no diff of a file beside it', async () => {
    const { diff } = await shareOnlyKit()

    await expect(diff('diary')).rejects.toMatchObject(FORBIDDEN)
  })

  test('is not under git if the repository holds nothing of it', async () => {
    const { commit, status } = await openTestProject({ onlyFolder: 'Developer' })
    commit({ '.zshrc': '' })

    expect(await status()).toBeUndefined()
  })
})

describe('the boundary', () => {
  async function startBesidePrivateRepository() {
    const outside = makeRepository(makeTempFolder())
    outside.write({ diary: 'private\n' })
    return { ...(await openTestProject()), outside }
  }

  test('keeps out a project that is not under a root', async () => {
    const { status, outside } = await startBesidePrivateRepository()

    await expect(status(outside.at('.'))).rejects.toMatchObject(FORBIDDEN)
  })

  test('is not crossed by a .git file that points out', async () => {
    const { at, write, status, outside } = await startBesidePrivateRepository()
    rmSync(at('.git'), { recursive: true })
    write({ '.git': `gitdir: ${outside.at('.git')}` })

    await expect(status()).rejects.toMatchObject(FORBIDDEN)
  })

  test('is not crossed by core.worktree', async () => {
    const { git, status, outside } = await startBesidePrivateRepository()
    git('config', 'core.worktree', outside.at('.'))

    await expect(status()).rejects.toMatchObject(FORBIDDEN)
  })

  test('is not crossed by the diff of a link that leads out', async () => {
    const { at, diff, outside } = await startBesidePrivateRepository()
    symlinkSync(outside.at('diary'), at('link'))

    expect((await diff('link')).hunks).toMatchObject([{ lines: [{ text: outside.at('diary') }] }])
  })

  test('is not crossed by a file’s old path', async () => {
    const { diff, outside } = await startBesidePrivateRepository()

    await expect(diff('file', { oldPath: outside.at('diary') })).rejects.toMatchObject(FORBIDDEN)
  })
})

test('a turn in a folder with no repository does not wait for git', async () => {
  const folder = makeTempFolder()
  const git = { command: 'sh', args: ['-c', 'touch started'] }
  const { turn } = await openTestChanges(shareRoot(folder, git), folder)

  await turn(() => undefined)

  expect(readdirSync(folder)).toEqual([])
})
