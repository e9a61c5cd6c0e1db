import { symlinkSync } from 'node:fs'
import { join, relative } from 'node:path'

import { makeTempFolder, writeFiles } from '../../../../test/support/tempFolder'
import { createProcesses } from '../system/processes'
import { openRoots } from '../system/roots'
import { createNameSearch } from './nameSearch'
import { createRipgrep } from './ripgrep'

async function openProjectOf(...paths) {
  const root = makeTempFolder(Object.fromEntries(paths.map((path) => [path, ''])))
  const roots = await openRoots([root])
  const findNames = createNameSearch(roots, createRipgrep(createProcesses(), roots))

  async function find(query, relist = false) {
    const matches = await findNames({ path: root, query, relist })
    return matches.map(({ path }) => relative(root, path))
  }
  return { root, find, findNames }
}

test('scattered letters find a file, and the closest name comes first', async () => {
  const { find } = await openProjectOf(
    'Tests/TideTableTests.swift',
    'Sources/TideTable.swift',
    'README.md',
  )

  expect(await find('tidtab')).toEqual(['Sources/TideTable.swift', 'Tests/TideTableTests.swift'])
})

test('a match says which characters matched', async () => {
  const { root, findNames } = await openProjectOf('cafe\u0301/main.swift')

  expect(await findNames({ path: root, query: 'main' })).toMatchObject([{ indexes: [5, 6, 7, 8] }])
})

test.each([
  ['café', 'cafe\u0301.txt'],
  ['cafe', 'café.txt'],
  ['🌊', 'tide 🌊.txt'],
  ['swift main', 'main.swift'],
  ['--files', '--files'],
  ['$(x)', '$(x).sh'],
])('%s finds %s, as the disk spells it', async (query, name) => {
  const { find } = await openProjectOf(name, 'other')

  expect(await find(query)).toEqual([name])
})

test('an empty query offers the files near the top first', async () => {
  const { find } = await openProjectOf('Sources/Charts/Chart.swift', 'README.md')

  expect(await find('')).toEqual(['README.md', 'Sources/Charts/Chart.swift'])
})

test.each([
  ['a repository', '.git/tide'],
  ['a project with no git', 'Pods/tide'],
])('in %s, ignored files are left out', async (_case, marker) => {
  const { root, find } = await openProjectOf(marker, 'tide.log', '.tide')
  writeFiles(root, { '.gitignore': '*.log' })

  expect(await find('tide')).toEqual(['.tide'])
})

test('names behind a link that leads out are left out', async () => {
  const { root, find } = await openProjectOf()
  symlinkSync(makeTempFolder({ secret: '' }), join(root, 'out'))

  expect(await find('secret')).toEqual([])
})

test.each([
  ['a second search reuses the list', false, []],
  ['relist finds a file made since the last search', true, ['new.swift']],
])('%s', async (_case, relist, expected) => {
  const { root, find } = await openProjectOf('old.swift')
  await find('old')
  writeFiles(root, { 'new.swift': '' })

  expect(await find('new', relist)).toEqual(expected)
})
