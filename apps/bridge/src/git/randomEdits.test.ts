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
