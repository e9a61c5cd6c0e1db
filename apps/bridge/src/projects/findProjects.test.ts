import { symlinkSync, utimesSync } from 'node:fs'
import { join, relative } from 'node:path'

import { makeUnreadable } from '../../../../test/support/awkwardFiles'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { reportRoots } from './checkRoots'
import { findDefaultRoots } from './defaultRoots'
import { findProjects } from './findProjects'
import { findXcodeContainer } from './xcodeContainer'

const makeRoot = (...paths) => makeTempFolder(Object.fromEntries(paths.map((path) => [path, ''])))

/** The first root is the home folder too. */
const findIn = (...roots) => findProjects(roots, roots[0])

async function findKindsByPath(root) {
  const projects = await findIn(root)
  return Object.fromEntries(projects.map(({ path, kind }) => [relative(root, path), kind]))
}

test.each([
  ['an Xcode project is found', ['A/A.xcodeproj/project.xcworkspace/x'], { A: 'project' }],
  ['a Swift package is found', ['Work/Kit/Package.swift'], { 'Work/Kit': 'package' }],
  ['any other repository is a folder', ['site/.git/HEAD'], { site: 'folder' }],
  ['a worktree is a repository too', ['fix/.git'], { fix: 'folder' }],
  ['a plain folder is no project', ['Taxes/2026.pdf'], {}],
  [
    'a workspace hides the project beside it',
    ['A/A.xcodeproj/x', 'A/A.xcworkspace/x'],
    { A: 'workspace' },
  ],
  [
    'a repository with its workspace in ios/ is one project',
    ['app/.git/HEAD', 'app/ios/App.xcworkspace/x'],
    { app: 'workspace' },
  ],
  [
    'an ios/ that is a repository hides none beside it',
    ['app/ios/.git/HEAD', 'app/ios/App.xcworkspace/x', 'app/server/.git/HEAD'],
    { 'app/ios': 'workspace', 'app/server': 'folder' },
  ],
  [
    'an app’s own packages are part of it',
    ['A/A.xcodeproj/x', 'A/Kit/Package.swift'],
    { A: 'project' },
  ],
  [
    'an app deep in a repository is listed as well',
    ['all/.git/HEAD', 'all/apps/A/A.xcodeproj/x'],
    { all: 'folder', 'all/apps/A': 'project' },
  ],
  [
    'a project loose in a root hides no other',
    ['Loose.xcodeproj/x', 'Kit/Package.swift'],
    { '': 'project', Kit: 'package' },
  ],
  ['a root can be the project', ['ios/App.xcworkspace/x'], { '': 'workspace' }],
])('%s', async (_case, paths, expected) => {
  expect(await findKindsByPath(makeRoot(...paths))).toEqual(expected)
})

test.each(['node_modules', 'Pods', 'Carthage', 'DerivedData', 'build', '.build', 'Library'])(
  'what is in %s is skipped',
  async (folder) => {
    expect(await findIn(makeRoot(`${folder}/Kit/Package.swift`))).toEqual([])
  },
)

test('a project in a folder named ios goes by its workspace’s name', async () => {
  const root = makeRoot('ios/.git/HEAD', 'ios/Moorings.xcworkspace/x')

  expect(await findIn(root)).toMatchObject([{ name: 'Moorings' }])
})

test('a link to a project outside is not followed', async () => {
  const root = makeRoot()
  symlinkSync(makeRoot('Package.swift'), join(root, 'Kit'))

  expect(await findIn(root)).toEqual([])
})

test('an unreadable folder hides no other project', async () => {
  const root = makeRoot('Locked/Package.swift', 'Kit/Package.swift')
  makeUnreadable(join(root, 'Locked'))

  expect(await findKindsByPath(root)).toEqual({ Kit: 'package' })
})

test('a project under two roots is listed once', async () => {
  const root = makeRoot('Work/Kit/Package.swift')

  expect(await findIn(root, join(root, 'Work'))).toHaveLength(1)
})

test('the project with the latest edit comes first', async () => {
  const root = makeRoot(
    'A/Package.swift',
    'B/Package.swift',
    'B/Sources/b.swift',
    'C/Package.swift',
  )
  const soon = new Date(Date.now() + 60_000)
  utimesSync(join(root, 'B/Sources/b.swift'), soon, soon)

  const [first] = await findIn(root)

  expect(first.name).toBe('B')
})

test.each([
  [['A/A.xcodeproj/x', 'A/0 Old.xcodeproj/x'], 'A/A.xcodeproj'],
  [['A/ios/App.xcodeproj/x', 'A/ios/App.xcworkspace/x'], 'A/ios/App.xcworkspace'],
  [['A/Package.swift'], 'A'],
])('of %j, Xcode is given %s', async (paths, expected) => {
  const root = makeRoot(...paths)

  expect(await findXcodeContainer(join(root, 'A'))).toMatchObject({ path: join(root, expected) })
})

test('the usual roots are the usual folders that exist, in any case', async () => {
  const home = makeRoot('code/x', 'Developer/x', 'Music/x', 'src')

  expect(await findDefaultRoots(home)).toEqual([join(home, 'Developer'), join(home, 'code')])
})

test('a root that cannot be read is reported at start', async () => {
  const locked = join(makeRoot('Locked/x'), 'Locked')
  makeUnreadable(locked)

  expect(await reportRoots([locked])).toEqual([
    expect.stringMatching(/Locked: .*permission denied/),
  ])
})
