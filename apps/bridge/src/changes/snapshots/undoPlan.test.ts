import fs, {
  chmodSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  symlinkSync,
  utimesSync,
} from 'node:fs'
import { basename, dirname, join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { afterTest } from '../../../../../test/support/afterTest'
import { readAllFiles } from '../../../../../test/support/randomEdits'
import { makeTempFolder } from '../../../../../test/support/tempFolder'
import { openTestProject } from '../../../../../test/support/testRepository'
import { FILE_CLOCK_LAG_MS, MAX_FILE_BYTES } from '../workingFiles'

async function startCommitted(files = {}, options?) {
  const project = await openTestProject(options)
  project.commit({ tide: 'ebb\n', 'Kit/berth': 'berth\n', ...files })
  // These files must count as older than the turn.
  await sleep(FILE_CLOCK_LAG_MS + 2)
  return { ...project, read: (name) => readFileSync(project.at(name), 'utf8') }
}

/** As on a Mac's disk, a file is found under its name in any case. */
function ignoreCaseOfFiles() {
  const { lstatSync } = fs
  const spy = jest.spyOn(fs, 'lstatSync').mockImplementation((path, options) => {
    const isMatch = (name) => name.toLowerCase() === basename(path).toLowerCase()
    const match = fs.readdirSync(dirname(path)).find(isMatch)
    return lstatSync(match ? join(dirname(path), match) : path, options)
  })
  afterTest(() => spy.mockRestore())
}

test.each([
  ['a file', '.env\n', '.env'],
  ['a folder', 'secrets/\n', 'secrets/.env'],
])('%s that the turn stopped ignoring is kept', async (_kind, pattern, name) => {
  const { write, turn, undo, read } = await startCommitted({
    '.gitignore': pattern,
    [name]: 'KEY=1\n',
  })
  const { turnId } = await turn(() => write({ '.gitignore': '' }))

  await undo(turnId)

  expect(read(name)).toBe('KEY=1\n')
})

test('an ignored file that the turn exposed and edited is named as not restored', async () => {
  const { write, turn, undo, at } = await startCommitted({
    '.gitignore': '.env\n',
    '.env': 'KEY=1\n',
  })
  const { turnId } = await turn(() => write({ '.gitignore': '', '.env': 'KEY=2\n' }))

  expect((await undo(turnId)).files).toContainEqual({ path: at('.env'), action: 'skip' })
})

test('an ignored file that the turn moved into view is not deleted', async () => {
  const { turn, undo, at } = await startCommitted({
    '.gitignore': 'Kit/.env\n',
    'Kit/.env': 'KEY=1\n',
  })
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
  const { write, turn, undo, at } = await startCommitted({
    '.gitattributes': 'chart filter=large',
    chart: 'a pointer\n',
  })
  const { turnId } = await turn(() => write({ chart: 'pixels\n', tide: '' }))

  expect((await undo(turnId)).files).toContainEqual({ path: at('chart'), action: 'skip' })
})

test.each([
  ['edited', ({ write }) => write({ tide: 'flow\n' })],
  ['made executable', ({ at }) => chmodSync(at('tide'), 0o700)],
])('a private file that the turn %s stays private', async (_change, work) => {
  const project = await startCommitted()
  const { turn, undo, at } = project
  chmodSync(at('tide'), 0o600)
  const { turnId } = await turn(() => work(project))

  await undo(turnId)

  expect(statSync(at('tide')).mode & 0o777).toBe(0o600)
})

test('nothing is written through a link that has taken a folder’s place', async () => {
  const { turn, undo, at } = await startCommitted()
  const { turnId } = await turn(() => rmSync(at('Kit'), { recursive: true }))
  symlinkSync(makeTempFolder(), at('Kit'))

  await expect(undo(turnId)).rejects.toThrow('clash in Kit/berth.')
})

test('a file that the turn moved out of an ignored folder, and edited, is kept', async () => {
  const { write, turn, undo, read, at } = await startCommitted({
    '.gitignore': 'secrets/\n',
    'secrets/key': 'KEY=1\n',
  })
  const { turnId } = await turn(() => {
    renameSync(at('secrets/key'), at('key'))
    write({ key: 'KEY=1\nMORE=2\n', tide: '' })
  })

  await undo(turnId)

  expect(read('key')).toBe('KEY=1\nMORE=2\n')
})

test('a new file that the disk stamps just before the turn’s start is deleted', async () => {
  const { write, turn, undo, at } = await startCommitted()
  const now = Date.now()
  afterTest(jest.spyOn(Date, 'now').mockReturnValue(now).mockRestore)
  const { turnId } = await turn(() => {
    write({ made: 'new\n' })
    utimesSync(at('made'), new Date(now - 4), new Date(now - 4))
  })

  await undo(turnId)

  expect(readAllFiles(at('.'))).not.toHaveProperty('made')
})

test('a file that the turn moved in from beside the project is named as kept', async () => {
  const { git, write, turn, undo, at } = await startCommitted({}, { onlyFolder: 'Kit' })
  const { turnId } = await turn(() => [git('mv', 'tide', 'Kit'), write({ 'Kit/berth': '' })])

  expect((await undo(turnId)).files[0]).toEqual({ path: at('Kit/tide'), action: 'keep' })
  expect(readAllFiles(at('Kit'))).toEqual({ tide: 'ebb\n', berth: 'berth\n' })
})

test('an ignored file that took a file’s place is kept, and so is the file that made way', async () => {
  const { write, turn, undo, read, at } = await startCommitted({ '.gitignore': 'key', key: '1' })
  const { turnId } = await turn(() => {
    renameSync(at('tide'), at('old tide'))
    renameSync(at('key'), at('tide'))
    write({ made: '' })
  })

  await undo(turnId)

  expect([read('tide'), read('old tide')]).toEqual(['1', 'ebb\n'])
})

test('a turn with nothing that can be restored is not called undone', async () => {
  const { write, turn, undo } = await startCommitted()
  const { turnId } = await turn(() => write({ tide: Buffer.alloc(MAX_FILE_BYTES + 1, 'x') }))

  await expect(undo(turnId)).rejects.toThrow('can’t restore tide')
})

test('edits that git was told not to see are not replaced by the committed file', async () => {
  const { git, write, turn, undo, read } = await startCommitted()
  git('update-index', '--skip-worktree', 'tide')
  write({ tide: 'mine\n' })
  const { turnId } = await turn(() => {
    git('update-index', '--no-skip-worktree', 'tide')
    write({ made: '' })
  })

  await undo(turnId)

  expect(read('tide')).toBe('mine\n')
})

test.each([
  ['CRLF that git stores as LF', '* text=auto', 'one\r\ntwo\r\n', {}],
  ['LF that git would check out as CRLF', '* eol=crlf', 'one\ntwo\n', {}],
  ['LF, if the turn asked git for CRLF', '', 'one\ntwo\n', { '.gitattributes': '* eol=crlf' }],
])('a file gets back its %s', async (_endings, attributes, tide, more) => {
  const { write, turn, undo, read } = await startCommitted({ '.gitattributes': attributes, tide })
  const { turnId } = await turn(() => write({ tide: 'flow\n', ...more }))

  await undo(turnId)

  expect(read('tide')).toBe(tide)
})

test('a file stays executable where git ignores modes', async () => {
  const { git, write, turn, undo, at } = await startCommitted()
  git('config', 'core.fileMode', 'false')
  chmodSync(at('tide'), 0o755)
  const { turnId } = await turn(() => write({ tide: 'flow\n' }))

  await undo(turnId)

  expect(readAllFiles(at('.')).tide).toBe('executable ebb\n')
})

describe('on a disk that ignores case', () => {
  async function startAfterRename() {
    const project = await startCommitted()
    ignoreCaseOfFiles()
    return { ...project, ...(await project.turn(() => project.git('mv', 'tide', 'Tide'))) }
  }

  test('a file that the turn gave a capital gets its old name back', async () => {
    const { undo, at, turnId } = await startAfterRename()

    await undo(turnId)

    expect(readAllFiles(at('.'))).toEqual({ tide: 'ebb\n', 'Kit/berth': 'berth\n' })
  })

  test('a file that has since got a third spelling is not written over', async () => {
    const { undo, at, turnId } = await startAfterRename()
    renameSync(at('Tide'), at('TIDE'))

    await expect(undo(turnId)).rejects.toThrow('clash in tide.')
  })
})
