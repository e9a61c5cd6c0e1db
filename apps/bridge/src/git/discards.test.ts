import {
  chmodSync,
  existsSync,
  readFileSync,
  readlinkSync,
  rmSync,
  statSync,
  symlinkSync,
  truncateSync,
} from 'node:fs'
import { join } from 'node:path'

import { makeTempFolder, writeFiles } from '../../../../test/support/tempFolder'
import { openGitProject } from '../../../../test/support/testGit'

const TEN_LINES = Array.from({ length: 10 }, (_, index) => `line ${index}\n`).join('')

async function setUp(files = { 'a.txt': 'committed\n' }) {
  const project = await openGitProject(files)
  const discard = (...names) => project.call('git.discard', { paths: names.map(project.at) })
  return { ...project, discard }
}

async function changeEverything() {
  const project = await setUp({
    edited: 'old\n',
    deleted: 'old\n',
    moved: TEN_LINES,
    kept: 'old\n',
  })
  const { git, write, at } = project
  write({ edited: 'staged\n' })
  git('add', 'edited')
  git('mv', 'moved', 'moved here')
  write({ edited: 'on disk\r\n', 'new/run.sh': Buffer.from([0, 255]), kept: 'not chosen\n' })
  chmodSync(at('new/run.sh'), 0o755)
  symlinkSync('/nowhere', at('link'))
  rmSync(at('deleted'))

  const before = project.listStatus()
  const discarded = await project.discard('edited', 'deleted', 'moved here', 'new/run.sh', 'link')
  return { ...project, before, discarded }
}

test('a discard puts the chosen files back as they were committed, and no others', async () => {
  const { at, listStatus } = await changeEverything()

  expect(listStatus()).toEqual(['.M kept'])
  expect(existsSync(at('new'))).toBe(false)
})

test('an undo brings back bytes, modes, symlinks and what was staged, even after git’s clean-up', async () => {
  const { git, at, read, call, listStatus, before, discarded } = await changeEverything()
  git('prune')

  await call('git.undoDiscard', discarded)

  expect(listStatus()).toEqual(before)
  expect([read('edited'), git('show', ':edited')]).toEqual(['on disk\r\n', 'staged'])
  expect([...readFileSync(at('new/run.sh'))]).toEqual([0, 255])
  expect(statSync(at('new/run.sh')).mode & 0o777).toBe(0o755)
  expect(readlinkSync(at('link'))).toBe('/nowhere')
})

test('a discard is listed until it is undone', async () => {
  const { at, write, call, discard } = await setUp()
  write({ 'a.txt': 'edited\n' })

  const { discardId } = await discard('a.txt')
  expect(await call('git.discards')).toMatchObject([{ id: discardId, paths: [at('a.txt')] }])

  await call('git.undoDiscard', { discardId })
  expect(await call('git.discards')).toEqual([])
})

test('an undo never overwrites a later edit', async () => {
  const { write, read, call, discard } = await setUp()
  write({ 'a.txt': 'discarded\n' })
  const discarded = await discard('a.txt')
  write({ 'a.txt': 'later\n' })

  await expect(call('git.undoDiscard', discarded)).rejects.toThrow('later changes to a.txt')
  expect(read('a.txt')).toBe('later\n')
})

test('a file that a folder replaced comes back, and goes again with the undo', async () => {
  const { at, write, read, call, discard } = await setUp({ notes: 'file\n' })
  rmSync(at('notes'))
  write({ 'notes/today': 'inside\n' })

  const discarded = await discard('notes', 'notes/today')
  expect(read('notes')).toBe('file\n')

  await call('git.undoDiscard', discarded)
  expect(read('notes/today')).toBe('inside\n')
})

describe('nothing is discarded', () => {
  test('from a file that has changed since it was shown', async () => {
    const { write, read, call, choose } = await setUp()
    write({ 'a.txt': 'seen\n' })
    const shown = await choose()
    write({ 'a.txt': 'not seen\n' })

    await expect(call('git.discard', shown)).rejects.toMatchObject({ code: 'conflict' })
    expect(read('a.txt')).toBe('not seen\n')
  })

  test('when a folder that was not chosen is in the way', async () => {
    const { at, write, discard, listStatus } = await setUp({ 'a.txt': 'old\n', notes: 'file\n' })
    rmSync(at('notes'))
    write({ 'a.txt': 'edited\n', 'notes/today': 'inside\n' })

    await expect(discard('a.txt', 'notes')).rejects.toThrow('Nothing was discarded')
    expect(listStatus()).toEqual(['.M a.txt', '.D notes', '?? notes/today'])
  })

  test('through a symlink that replaced a folder', async () => {
    const { at, discard } = await setUp({ 'docs/a.txt': 'committed\n' })
    writeFiles(at('..'), { 'elsewhere/a.txt': 'not ours\n' })
    rmSync(at('docs'), { recursive: true })
    symlinkSync(at('../elsewhere'), at('docs'))

    await expect(discard('docs/a.txt')).rejects.toThrow('Nothing was discarded')
    expect(readFileSync(at('../elsewhere/a.txt'), 'utf8')).toBe('not ours\n')
  })

  test('when the copy would be too large', async () => {
    const { at, write, discard } = await setUp()
    write({ 'video.mov': 'x' })
    truncateSync(at('video.mov'), 201 * 1024 * 1024)

    await expect(discard('video.mov')).rejects.toMatchObject({ code: 'too_large' })
  })

  test('when the copy cannot be written', async () => {
    const { write, read, discard, dataFolder } = await setUp()
    write({ 'a.txt': 'edited\n' })
    symlinkSync(join(makeTempFolder(), 'missing'), join(dataFolder, 'discards'))

    await expect(discard('a.txt')).rejects.toThrow('The bridge can’t write')
    expect(read('a.txt')).toBe('edited\n')
  })

  test('from a repository inside the project', async () => {
    const { git, discard } = await setUp()
    git('init', '--template=', 'inner')

    await expect(discard('inner')).rejects.toThrow('inner is a repository of its own')
  })
})

test('a discard and its undo wait for a turn, which would count them as its own changes', async () => {
  const { call, discard, discarded, turn } = await changeEverything()
  turn.isWorking = true

  await expect(discard('kept')).rejects.toMatchObject({ code: 'busy' })
  await expect(call('git.undoDiscard', discarded)).rejects.toMatchObject({ code: 'busy' })
})
