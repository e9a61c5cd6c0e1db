import { randomUUID } from 'node:crypto'
import fs, { existsSync, readFileSync } from 'node:fs'

import { fc } from '../../../../../test/support/properties'
import {
  applyEdits,
  randomEdits,
  readAllFiles,
  START_FILES,
} from '../../../../../test/support/randomEdits'
import { openTestProject } from '../../../../../test/support/testRepository'

const RUNS = Number(process.env.GIT_RUNS ?? 6)

const lines = (words) => `${words.replaceAll(' ', '\n')}\n`

async function startCommitted() {
  const project = await openTestProject()
  project.commit({ tide: lines('1 2 3 4 5 6'), 'Kit/berth': 'berth\n' })
  return { ...project, read: (name) => readFileSync(project.at(name), 'utf8') }
}

async function startAfterTurn() {
  const project = await startCommitted()
  const edit = () => project.write({ tide: lines('agent 2 3 4 5 6'), made: 'new\n' })
  return { ...project, turnId: (await project.turn(edit)).turnId }
}

async function startAfterNewFiles() {
  const project = await openTestProject()
  return { ...project, ...(await project.turn(() => project.write({ made: '', tide: '' }))) }
}

test(
  'whatever a turn did, undo gives the files from before it and redo those after',
  () => {
    const property = fc.asyncProperty(randomEdits, randomEdits, async (atDesk, byAgent) => {
      const project = await openTestProject()
      const readAll = () => readAllFiles(project.at('.'))
      project.commit(START_FILES)
      applyEdits(project, atDesk)
      const before = readAll()
      const { turnId, chunks } = await project.turn(() => applyEdits(project, byAgent))
      const after = readAll()
      if (chunks.length === 0) return expect(after).toEqual(before)

      await project.undo(turnId)
      expect(readAll()).toEqual(before)
      await project.redo(turnId)
      expect(readAll()).toEqual(after)
    })
    return fc.assert(property, { numRuns: RUNS })
  },
  RUNS * 5000,
)

test('an edit made since, elsewhere in the file, is kept', async () => {
  const { write, undo, read, turnId } = await startAfterTurn()
  write({ tide: lines('agent 2 3 4 5 mine') })

  await undo(turnId)

  expect(read('tide')).toBe(lines('1 2 3 4 5 mine'))
})

test('a clash changes nothing, and names its file', async () => {
  const { write, undo, at, turnId } = await startAfterTurn()
  write({ tide: lines('mine 2 3 4 5 6') })
  const before = readAllFiles(at('.'))

  await expect(undo(turnId)).rejects.toThrow('later edits clash in tide.')
  expect(readAllFiles(at('.'))).toEqual(before)
})

test('a new file that has been edited since is not deleted', async () => {
  const { write, undo, turnId } = await startAfterTurn()
  write({ made: 'new\nmine\n' })

  await expect(undo(turnId)).rejects.toThrow('clash in made.')
})

test('a preview says what would happen to each file, and does none of it', async () => {
  const { previewUndo, at, turnId } = await startAfterTurn()

  expect((await previewUndo(turnId)).files).toEqual([
    { path: at('made'), action: 'delete' },
    { path: at('tide'), action: 'restore' },
  ])
  expect(existsSync(at('made'))).toBe(true)
})

test('HEAD and the index stay as they are, even after a turn that committed', async () => {
  const { commit, turn, undo, at } = await startCommitted()
  const { turnId } = await turn(() => commit({ tide: 'agent\n' }))
  const before = readAllFiles(at('.git'))

  await undo(turnId)

  expect(readAllFiles(at('.git'))).toEqual(before)
})

test('an undo that is sent again does nothing more', async () => {
  const { write, undo, read, turnId } = await startAfterTurn()
  await undo(turnId)
  write({ made: 'new\n' })

  await undo(turnId)

  expect(read('made')).toBe('new\n')
})

test('an undo that failed part of the way does not merge a file a second time', async () => {
  const { commit, write, turn, undo, read } = await startCommitted()
  commit({ repeats: lines('a a b a a a b'), tide: '' })
  const { turnId } = await turn(() => write({ repeats: lines('a a b a a a a a b'), tide: 'new' }))
  write({ repeats: lines('a b b a a a a a b') })
  const { renameSync } = fs
  const locked = Object.assign(new Error(), { code: 'EPERM' })
  jest
    .spyOn(fs, 'renameSync')
    .mockImplementationOnce(renameSync)
    .mockImplementationOnce(() => {
      fs.renameSync.mockRestore()
      throw locked
    })
  await expect(undo(turnId)).rejects.toThrow(/can’t change tide.*try again to finish/)

  await undo(turnId)

  expect([read('repeats'), read('tide')]).toEqual([lines('a b b a a a b'), ''])
})

test('a turn that committed on a detached HEAD can be undone', async () => {
  const { git, commit, turn, undo, read } = await startCommitted()
  git('switch', '--detach')
  const { turnId } = await turn(() => commit({ 'Kit/berth': 'quay\n' }))

  await undo(turnId)

  expect(read('Kit/berth')).toBe('berth\n')
})

test('it is refused after a detached HEAD has gone back', async () => {
  const { git, commit, turn, undo } = await startCommitted()
  git('switch', '--detach')
  const { turnId } = await turn(() => commit({ made: '' }))
  git('switch', '--detach', 'HEAD^')

  await expect(undo(turnId)).rejects.toThrow('Switch back first')
})

test('it is refused for a turn that itself switched branch', async () => {
  const { git, write, turn, undo } = await startCommitted()
  const { turnId } = await turn(() => [git('switch', '--create', 'side'), write({ made: '' })])

  await expect(undo(turnId)).rejects.toThrow('switched from main to side')
})

test('it is refused after a branch switch', async () => {
  const { git, undo, turnId } = await startAfterNewFiles()
  git('switch', '--create', 'side')

  await expect(undo(turnId)).rejects.toThrow('worked on main, and the project is now on side')
})

test('it is refused while a turn works in the project', async () => {
  const { turn, undo, turnId } = await startAfterNewFiles()

  await turn(() => expect(undo(turnId)).rejects.toMatchObject({ code: 'busy' }))
})

test('the preview says when another chat worked there at the same time', async () => {
  const { write, turn, previewUndo } = await startCommitted()

  const { turnId } = await turn(() => turn(() => write({ tide: '' }), randomUUID()))

  expect((await previewUndo(turnId)).wasShared).toBe(true)
})

test('the preview says when there are commits that will stay', async () => {
  const { commit, previewUndo, turnId } = await startAfterNewFiles()
  commit({})

  expect((await previewUndo(turnId)).hasNewCommits).toBe(true)
})

describe('the agent', () => {
  const idle = () => undefined

  test('is told of an undo once, with the next prompt', async () => {
    const { undo, turn, turnId } = await startAfterNewFiles()
    await undo(turnId)

    expect((await turn(idle)).note).toMatch(/undid .* "made", "tide"/)
    expect((await turn(idle)).note).toBeUndefined()
  })

  test('is told again if that prompt failed', async () => {
    const { undo, turn, snapshots, sessionId, at, turnId } = await startAfterNewFiles()
    await undo(turnId)
    const failing = await snapshots.watchTurn({ sessionId, turnId: randomUUID(), folder: at('.') })
    await failing.finish('failed')

    expect((await turn(idle)).note).toMatch(/undid/)
  })

  test('is told nothing of an undo that was itself undone', async () => {
    const { undo, redo, turn, turnId } = await startAfterNewFiles()
    await undo(turnId)
    await redo(turnId)

    expect((await turn(idle)).note).toBeUndefined()
  })
})
