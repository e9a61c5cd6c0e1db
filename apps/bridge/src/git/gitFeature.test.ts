import { fc } from '../../../../test/support/properties'
import {
  applyEdits,
  randomEdits,
  readAllFiles,
  START_FILES,
} from '../../../../test/support/randomEdits'
import { openGitProject } from '../../../../test/support/testGit'

const RUNS = Number(process.env.GIT_RUNS ?? 4)

const edit = (kind, name) => ({ kind, name, other: name, count: 1 })
const EMPTY_FOLDER_FOR_FILE = [edit('remove', 'a/inner')]
const FOLDER_ONLY_STAGED = [edit('write', 'a/inner'), edit('stage', 'a'), edit('write', 'a')]

jest.setTimeout(RUNS * 8000)

/** `check` gets the project with all its changes chosen, and its files as they are. */
function afterRandomEdits(check) {
  const property = fc.asyncProperty(randomEdits, async (edits) => {
    const project = await openGitProject(START_FILES)
    applyEdits(project, edits)
    const chosen = await project.choose()
    fc.pre(chosen.paths.length > 0)

    await check({ ...project, chosen, before: readAllFiles(project.projectPath) })
  })
  return fc.assert(property, {
    numRuns: RUNS,
    examples: [[EMPTY_FOLDER_FOR_FILE], [FOLDER_ONLY_STAGED]],
  })
}

test('after any edits, committing them all leaves the files alone, and none differs from the commit', () =>
  afterRandomEdits(async ({ git, call, projectPath, chosen, before }) => {
    await call('git.commit', { ...chosen, message: 'Everything' })

    expect(readAllFiles(projectPath)).toEqual(before)
    expect(git('diff', 'HEAD', '--name-status')).toBe('')
  }))

test('after any edits, a discard gives the last commit, and its undo gives the files and the index back', () =>
  afterRandomEdits(async ({ git, call, choose, projectPath, chosen, before }) => {
    const staged = git('ls-files', '--stage')

    const discarded = await call('git.discard', chosen)
    expect((await choose()).paths).toEqual([])

    await call('git.undoDiscard', discarded)
    expect([readAllFiles(projectPath), git('ls-files', '--stage')]).toEqual([before, staged])
  }))

describe('a repeated commit', () => {
  test('waits for the first, and gets the same commit', async () => {
    const { git, at, call } = await openGitProject({ '.env': 'KEY=1\n' })
    git('rm', '--cached', '.env')
    const send = () => call('git.commit', { paths: [at('.env')], message: 'Stop tracking .env' })

    const [first, second] = await Promise.all([send(), send()])

    expect(second).toEqual(first)
    expect(git('rev-list', '--count', 'HEAD')).toBe('2')
  })

  test('never adds back a file whose removal it committed', async () => {
    const { git, call, choose } = await openGitProject({ '.env': 'KEY=1\n' })
    git('rm', '--cached', '.env')
    const params = { ...(await choose('.env')), message: 'Stop tracking .env' }
    const first = await call('git.commit', params)
    git('commit', '--allow-empty', '--message', 'Later')

    expect(await call('git.commit', params)).toEqual(first)
    await expect(call('git.commit', { ...params, message: 'Again' })).rejects.toMatchObject({
      code: 'conflict',
    })
  })

  test('is a new commit once the first has been reset', async () => {
    const { git, at, write, call } = await openGitProject({ 'a.txt': '' })
    write({ 'a.txt': 'edited\n' })
    const params = { paths: [at('a.txt')], message: 'Sort tides' }
    await call('git.commit', params)
    git('reset', '--soft', 'HEAD~')

    await call('git.commit', params)

    expect(git('log', '--format=%s')).toBe('Sort tides\nStart')
  })

  test('is a new commit once the file has been edited again', async () => {
    const { git, at, write, call } = await openGitProject({ 'a.txt': '' })

    for (const text of ['one', 'and two']) {
      write({ 'a.txt': text })
      await call('git.commit', { paths: [at('a.txt')], message: 'Save' })
    }

    expect(git('rev-list', '--count', 'HEAD')).toBe('3')
  })
})
