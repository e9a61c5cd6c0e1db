import { rmSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'

import { makeTempFolder } from '../../../../test/support/tempFolder'
import { isWithin, openRoots } from './roots'

async function openCodeAsRoot() {
  const home = makeTempFolder({ 'Code/App/main.swift': '', 'Code-private/secret.txt': '' })
  symlinkSync(join(home, 'Code-private'), join(home, 'Code/out'))
  symlinkSync('App', join(home, 'Code/in'))
  symlinkSync('loop', join(home, 'Code/loop'))
  symlinkSync('nowhere', join(home, 'Code/broken'))
  return { home, roots: await openRoots([join(home, 'Code')]) }
}

test.each([
  ['the parent', 'Code/..'],
  ['a way out through ..', 'Code/App/../../Code-private/secret.txt'],
  ['a sibling whose name starts the same', 'Code-private/secret.txt'],
  ['a link that leads out', 'Code/out'],
  ['a file behind that link', 'Code/out/secret.txt'],
  ['a missing file outside', 'Code-private/missing.txt'],
  ['a missing file behind the link', 'Code/out/missing.txt'],
])('%s is forbidden', async (_case, path) => {
  const { home, roots } = await openCodeAsRoot()

  await expect(roots.resolve(`${home}/${path}`)).rejects.toMatchObject({ code: 'forbidden' })
})

test.each([
  ['a missing file', 'Code/App/missing.swift'],
  ['a broken link', 'Code/broken'],
  ['a looping link', 'Code/loop'],
  ['a neighbour of a link’s target', 'Code/out/../Code-private/secret.txt'],
])('%s is not found', async (_case, path) => {
  const { home, roots } = await openCodeAsRoot()

  await expect(roots.resolve(`${home}/${path}`)).rejects.toMatchObject({ code: 'not_found' })
})

test('a link that stays inside gives its real path', async () => {
  const { home, roots } = await openCodeAsRoot()

  expect(await roots.resolve(`${home}/Code/in/main.swift`)).toBe(`${home}/Code/App/main.swift`)
})

test('a root that is a link is kept as its real path', async () => {
  const { home } = await openCodeAsRoot()

  const { folders } = await openRoots([join(home, 'Code/in')])

  expect(folders).toEqual([join(home, 'Code/App')])
})

test('a root that has gone is not found, rather than forbidden', async () => {
  const { home, roots } = await openCodeAsRoot()
  rmSync(join(home, 'Code'), { recursive: true })

  await expect(roots.resolve(`${home}/Code/App`)).rejects.toMatchObject({ code: 'not_found' })
})

test.each([
  ['missing', 'no such file or directory'],
  ['notes.txt', 'it is not a folder'],
])('%s is refused as a root, with the cause', async (name, cause) => {
  const home = makeTempFolder({ 'notes.txt': '' })

  await expect(openRoots([join(home, name)])).rejects.toThrow(cause)
})

test('to git, a folder is the same with its accents composed or not', () => {
  expect(isWithin('/cafe\u0301', '/café/menu.txt')).toBe(true)
})
