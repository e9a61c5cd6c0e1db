import { readdirSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { readAllFiles } from '../../../../../test/support/randomEdits'
import { makeRepository, openTestProject } from '../../../../../test/support/testRepository'
import { MAX_FILE_BYTES } from '../workingFiles'
import { openTurnStore } from './turnStore'

const THREE_LINES = 'one\ntwo\nthree\n'

async function startCommitted(files = {}, options?) {
  const project = await openTestProject(options)
  project.commit({ 'Tide.swift': THREE_LINES, 'Kit/Berth.swift': 'berth\n', ...files })
  return project
}

test('a turn’s card lists what it changed, and not what was already uncommitted', async () => {
  const { write, turn, at } = await startCommitted()
  write({ 'Tide.swift': `${THREE_LINES}mine\n`, notes: 'mine\n' })

  const { chunks } = await turn(() => write({ 'Tide.swift': `${THREE_LINES}mine\nagent\n` }))

  expect(chunks).toMatchObject([
    { kind: 'changes', files: [{ path: at('Tide.swift'), counts: { added: 1, removed: 0 } }] },
  ])
})

test('a turn that commits its work still shows it', async () => {
  const { commit, turn, at } = await startCommitted()

  const { files } = await turn(() => commit({ 'Tide.swift': 'one\n' }))

  expect(files).toMatchObject([{ path: at('Tide.swift'), counts: { added: 0, removed: 2 } }])
})

test('a turn that only commits earlier edits has changed nothing', async () => {
  const { write, commit, turn } = await startCommitted()
  write({ 'Tide.swift': 'mine\n' })

  expect((await turn(() => commit({}))).chunks).toEqual([])
})

test('a file that a command moved is one row', async () => {
  const { turn, at } = await startCommitted()

  const { files } = await turn(() => renameSync(at('Tide.swift'), at('Kit/Tide.swift')))

  expect(files).toMatchObject([
    { mark: 'renamed', path: at('Kit/Tide.swift'), oldPath: at('Tide.swift') },
  ])
})

test('a turn’s diff leaves out later edits', async () => {
  const { write, turn, diff } = await startCommitted()
  const { turnId } = await turn(() => write({ 'Tide.swift': 'one\n2\nthree\n' }))
  write({ 'Tide.swift': 'later\n' })

  expect(await diff('Tide.swift', { turnId, withText: true })).toMatchObject({
    added: 1,
    removed: 1,
    newText: 'one\n2\nthree\n',
  })
})

test('a turn’s diff shows a file that it made, and one that it deleted', async () => {
  const { write, turn, diff, at } = await startCommitted()
  const { turnId } = await turn(() => {
    write({ made: 'new\n' })
    rmSync(at('Tide.swift'))
  })

  expect(await diff('made', { turnId, withText: true })).toMatchObject({ added: 1, removed: 0 })
  expect(await diff('Tide.swift', { turnId, withText: true })).toMatchObject({
    added: 0,
    removed: 3,
  })
})

test('line endings that git converts are no change', async () => {
  const { write, turn } = await startCommitted({
    '.gitattributes': 'script eol=crlf',
    script: 'one\r\ntwo\r\n',
  })

  const { files } = await turn(() => write({ script: 'one\r\n2\r\n' }))

  expect(files).toMatchObject([{ counts: { added: 1, removed: 1 } }])
})

test('a project inside a larger repository records only its own files', async () => {
  const { write, turn, at } = await startCommitted({}, { onlyFolder: 'Kit' })

  const { files } = await turn(() => write({ 'Tide.swift': '', 'Kit/Berth.swift': 'quay\n' }))

  expect(files).toMatchObject([{ path: at('Kit/Berth.swift'), counts: { added: 1, removed: 1 } }])
})

test('ignored files are left out', async () => {
  const { write, turn } = await startCommitted({ '.gitignore': 'build/\n' })

  expect((await turn(() => write({ 'build/app': 'built' }))).chunks).toEqual([])
})

test('a file past the size limit is named, and not copied', async () => {
  const { write, turn } = await startCommitted()

  const { files } = await turn(() => write({ huge: Buffer.alloc(MAX_FILE_BYTES + 1, 'x') }))

  expect(files).toMatchObject([{ mark: 'added', note: 'skipped' }])
})

test('an edit inside a submodule names the submodule', async () => {
  const { commit, turn, at } = await startCommitted()
  const submodule = makeRepository(at('Charts'))
  submodule.commit({ file: 'old\n' })
  commit({ '.gitmodules': '[submodule "Charts"]\npath = Charts\n' })

  const { files } = await turn(() => submodule.write({ file: 'newer\n' }))

  expect(files).toMatchObject([{ path: at('Charts'), mark: 'modified', note: 'skipped' }])
})

test('nothing is written to the repository', async () => {
  const { git, write, turn, at } = await startCommitted()
  git('config', 'core.splitIndex', 'true')
  const before = readAllFiles(at('.git'))

  await turn(() => write({ 'Tide.swift': 'secret\n', new: 'secret\n' }))

  expect(readAllFiles(at('.git'))).toEqual(before)
})

test('a project with no git has no snapshot', async () => {
  const { write, turn, undo, at } = await startCommitted()
  rmSync(at('.git'), { recursive: true })

  const { turnId } = await turn(() => write({ 'Tide.swift': '' }))

  await expect(undo(turnId)).rejects.toThrow('no snapshot of this turn')
})

test('a snapshot that fails tells the user, and lets the turn end', async () => {
  const { write, turn } = await startCommitted()
  write({ '.git/index': 'damaged' })

  const { chunks } = await turn(() => undefined)

  expect(chunks).toMatchObject([{ kind: 'notice', text: expect.stringContaining('no snapshot') }])
})

test('the status says which new files a turn made', async () => {
  const { write, turn, status } = await startCommitted()
  write({ mine: '' })
  await turn(() => write({ made: '' }))

  expect((await status()).files.map(({ isFromTurn }) => isFromTurn)).toEqual([true, false])
})

describe('late work', () => {
  async function startAfterTurn() {
    const project = await openTestProject()
    return { ...project, ...(await project.turn(() => project.write({ made: 'early\n' }))) }
  }

  test('is undone with its turn', async () => {
    const { write, endLateWork, undo, turnId, at } = await startAfterTurn()
    write({ later: 'late\n' })
    await endLateWork()

    await undo(turnId)

    expect(readAllFiles(at('.'))).toEqual({})
  })

  test('that takes the turn’s changes back empties its card', async () => {
    const { endLateWork, at } = await startAfterTurn()
    rmSync(at('made'))

    expect(await endLateWork()).toMatchObject([{ kind: 'changes', files: [] }])
  })

  test('after an undo leaves the redo whole', async () => {
    const { endLateWork, undo, redo, turnId, at } = await startAfterTurn()
    await undo(turnId)
    await endLateWork()

    await redo(turnId)

    expect(readAllFiles(at('.'))).toEqual({ made: 'early\n' })
  })
})

describe('a snapshot', () => {
  async function startWithTurn() {
    const project = await openTestProject()
    const { turnId } = await project.turn(() => project.write({ 'Tide.swift': '' }))
    const listStored = () => readdirSync(join(project.dataFolder, 'snapshots'))
    return { ...project, turnId, listStored }
  }

  async function reopen(dataFolder) {
    const store = await openTurnStore(dataFolder)
    store.close()
    return store
  }

  test('survives a restart', async () => {
    const { dataFolder, turnId } = await startWithTurn()

    expect((await reopen(dataFolder)).get(turnId).edits).toMatchObject([{ name: 'Tide.swift' }])
  })

  test('is deleted after 30 days', async () => {
    const { dataFolder, turnId, listStored } = await startWithTurn()
    utimesSync(join(dataFolder, 'snapshots', turnId, 'after'), 1, 1)

    await reopen(dataFolder)

    expect(listStored()).toEqual([])
  })

  test('is not deleted for a record that cannot be read', async () => {
    const { dataFolder, turnId, listStored } = await startWithTurn()
    writeFileSync(join(dataFolder, 'snapshots', turnId, 'turn.json'), '{}')

    await reopen(dataFolder)

    expect(listStored()).toEqual([turnId])
  })

  test('is deleted with its chat', async () => {
    const { snapshots, sessionId, listStored } = await startWithTurn()

    await snapshots.forgetSession(sessionId)

    expect(listStored()).toEqual([])
  })
})
