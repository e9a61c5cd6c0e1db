import { rmSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'

import { makeDataless, makePipe, makeUnreadable } from '../../../../test/support/awkwardFiles'
import { makeTempFolder, writeFiles } from '../../../../test/support/tempFolder'
import { openRoots } from '../system/roots'
import { createFolderPager } from './folderPages'

async function openFolderOf(...paths) {
  const root = makeTempFolder(Object.fromEntries(paths.map((path) => [path, ''])))
  const listPage = createFolderPager(await openRoots([root]))
  const peer = {}
  return {
    root,
    list: (folder = '', offset = 0) => listPage({ path: join(root, folder), offset }, peer),
  }
}

async function openAfterFirstPage() {
  const folder = await openFolderOf(...Array.from({ length: 1002 }, (_, index) => `file${index}`))
  await folder.list()
  return folder
}

const namesOf = (entries) => entries.map(({ name }) => name)

test('an entry has its name, kind and size', async () => {
  const { root, list } = await openFolderOf('Sources/a')
  writeFiles(root, { 'main.swift': 'let a = 1' })

  expect(await list()).toEqual([
    { name: 'Sources', kind: 'folder', size: 0 },
    { name: 'main.swift', kind: 'file', size: 9 },
  ])
})

test('folders come first, and names are in natural order', async () => {
  const { list } = await openFolderOf('File10', 'file2', 'zoo/a', 'éclair', 'Apple')

  expect(namesOf(await list())).toEqual(['zoo', 'Apple', 'éclair', 'file2', 'File10'])
})

test('dotfiles are shown, and .git is not', async () => {
  const { list } = await openFolderOf('.git/HEAD', '.github/ci.yml', '.gitignore')

  expect(namesOf(await list())).toEqual(['.github', '.gitignore'])
})

test.each(['two words', '🌊', 'cafe\u0301', '--help', '$(echo x); *'])(
  'a folder named %s opens by its listed name',
  async (name) => {
    const { list } = await openFolderOf(`${name}/inside`)
    const [folder] = await list()

    expect(namesOf(await list(folder.name))).toEqual(['inside'])
  },
)

test.each([
  ['a pipe', makePipe, 'special'],
  ['a broken link', (path) => symlinkSync('nowhere', path), 'broken_link'],
  ['a looping link', (path) => symlinkSync(path, path), 'broken_link'],
  ['a file that is only in iCloud', (path) => makeDataless(path, 4096), 'in_icloud'],
])('%s is marked, and does not affect other entries', async (_case, make, obstacle) => {
  const { root, list } = await openFolderOf('plain')
  make(join(root, 'odd'))

  expect(await list()).toMatchObject([{ name: 'odd', obstacle }, { name: 'plain' }])
})

test('a link that leads out gives away neither the kind nor the size of its target', async () => {
  const { root, list } = await openFolderOf()
  symlinkSync(join(makeTempFolder({ secret: 'secret' }), 'secret'), join(root, 'out'))

  expect(await list()).toEqual([{ name: 'out', kind: 'file', size: 0, obstacle: 'outside_link' }])
})

test('a link to a shared folder is sorted with the folders', async () => {
  const { root, list } = await openFolderOf('a.txt', 'real/x')
  symlinkSync('real', join(root, 'shortcut'))

  expect(namesOf(await list())).toEqual(['real', 'shortcut', 'a.txt'])
})

test('an unreadable folder says so', async () => {
  const { root, list } = await openFolderOf('locked/x')
  makeUnreadable(join(root, 'locked'))

  await expect(list('locked')).rejects.toThrow('permission denied')
})

test('listing a pipe fails without waiting on it', async () => {
  const { root, list } = await openFolderOf()
  makePipe(join(root, 'pipe'))

  await expect(list('pipe')).rejects.toThrow('not a directory')
})

test('a file made between pages makes no entry repeat', async () => {
  const { root, list } = await openAfterFirstPage()
  writeFiles(root, { added: '' })

  expect(namesOf(await list('', 1000))).toEqual(['file1000', 'file1001'])
})

test('a file that has just gone does not spoil its page', async () => {
  const { root, list } = await openAfterFirstPage()
  rmSync(join(root, 'file1000'))

  expect(namesOf(await list('', 1000))).toContain('file1001')
})
