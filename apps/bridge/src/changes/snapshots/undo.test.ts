import { randomUUID } from 'node:crypto'
import {
  chmodSync,
  existsSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs'

import { fc } from '../../../../../test/support/properties'
import {
  applyEdits,
  randomEdits,
  readAllFiles,
  START_FILES,
} from '../../../../../test/support/randomEdits'
import { makeTempFolder } from '../../../../../test/support/tempFolder'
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

test.each([
  ['a file', '.env\n', '.env'],
  ['a folder', 'secrets/\n', 'secrets/.env'],
])('%s that the turn stopped ignoring is kept', async (_kind, pattern, name) => {
  const { commit, write, turn, undo, read } = await startCommitted()
  commit({ '.gitignore': pattern, [name]: 'KEY=1\n' })
  const { turnId } = await turn(() => write({ '.gitignore': '' }))

  await undo(turnId)

  expect(read(name)).toBe('KEY=1\n')
})

test('an ignored file that the turn exposed and edited is named as not restored', async () => {
  const { commit, write, turn, undo, at } = await startCommitted()
  commit({ '.gitignore': '.env\n', '.env': 'KEY=1\n' })
  const { turnId } = await turn(() => write({ '.gitignore': '', '.env': 'KEY=2\n' }))

  expect((await undo(turnId)).files).toContainEqual({ path: at('.env'), action: 'skip' })
})

test('an ignored file that the turn moved into view is not deleted', async () => {
  const { commit, turn, undo, at } = await startCommitted()
  commit({ '.gitignore': 'Kit/.env\n', 'Kit/.env': 'KEY=1\n' })
  const { turnId } = await turn(() => renameSync(at('Kit'), at('Harbor')))

  await undo(turnId)

  expect(readAllFiles(at('Harbor'))).toEqual({ '.env': 'KEY=1\n' })
})

test('a turn from before the first commit can be undone', async () => {
  const { write, commit, turn, undo, at } = await openTestProject()
  write({ mine: 'mine\n' })
  const { turnId } = await turn(() => commit({ mine: 'the agent’s\n', made: 'new\n' }))

  await undo(turnId)

  expect(readAllFiles(at('.'))).toEqual({ mine: 'mine\n' })
})

test('a file that the turn edited and then ignored is restored', async () => {
  const { write, turn, undo, read } = await startCommitted()
  write({ notes: 'mine\n' })
  const { turnId } = await turn(() => write({ '.gitignore': 'notes\n', notes: 'the agent’s\n' }))

  await undo(turnId)

  expect(read('notes')).toBe('mine\n')
})

test('a file that a filter stores is never replaced by its stored form', async () => {
  const { commit, write, turn, undo, at } = await startCommitted()
  commit({ '.gitattributes': 'chart filter=large', chart: 'a pointer\n' })
  const { turnId } = await turn(() => write({ chart: 'pixels\n' }))

  expect((await undo(turnId)).files).toEqual([{ path: at('chart'), action: 'skip' }])
})

test('a private file stays private', async () => {
  const { undo, at, turnId } = await startAfterTurn()
  chmodSync(at('tide'), 0o600)

  await undo(turnId)

  expect(statSync(at('tide')).mode & 0o777).toBe(0o600)
})

test('nothing is written through a link that has taken a folder’s place', async () => {
  const { turn, undo, at } = await startCommitted()
  const { turnId } = await turn(() => rmSync(at('Kit'), { recursive: true }))
  symlinkSync(makeTempFolder(), at('Kit'))

  await expect(undo(turnId)).rejects.toThrow('clash in Kit/berth.')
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

test('it is refused after a branch switch', async () => {
  const { git, undo, turnId } = await startAfterTurn()
  git('switch', '--create', 'side')

  await expect(undo(turnId)).rejects.toThrow('worked on main, and the project is now on side')
})

test('it is refused while a turn works in the project', async () => {
  const { turn, undo, turnId } = await startAfterTurn()

  await turn(() => expect(undo(turnId)).rejects.toMatchObject({ code: 'busy' }))
})

test('the preview says when another chat worked there at the same time', async () => {
  const { write, turn, previewUndo } = await startCommitted()

  const { turnId } = await turn(() => turn(() => write({ tide: '' }), randomUUID()))

  expect((await previewUndo(turnId)).wasShared).toBe(true)
})

describe('the agent', () => {
  const idle = () => undefined

  test('is told of an undo once, with the next prompt', async () => {
    const { undo, turn, turnId } = await startAfterTurn()
    await undo(turnId)

    expect((await turn(idle)).note).toMatch(/undid .* "made", "tide"/)
    expect((await turn(idle)).note).toBeUndefined()
  })

  test('is told again if that prompt failed', async () => {
    const { undo, turn, snapshots, sessionId, at, turnId } = await startAfterTurn()
    await undo(turnId)
    const failing = await snapshots.watchTurn({ sessionId, turnId: randomUUID(), folder: at('.') })
    await failing.finish('failed')

    expect((await turn(idle)).note).toMatch(/undid/)
  })

  test('is told nothing of an undo that was itself undone', async () => {
    const { undo, redo, turn, turnId } = await startAfterTurn()
    await undo(turnId)
    await redo(turnId)

    expect((await turn(idle)).note).toBeUndefined()
  })
})
