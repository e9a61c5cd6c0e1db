import { symlinkSync } from 'node:fs'
import { basename, join } from 'node:path'

import { afterTest } from '../../../../test/support/afterTest'
import { makeDataless, makePipe, makeUnreadable } from '../../../../test/support/awkwardFiles'
import { makeTempFolder, writeFiles } from '../../../../test/support/tempFolder'
import { createProcesses } from '../system/processes'
import { openRoots } from '../system/roots'
import { createRipgrep } from './ripgrep'
import { createTextSearch } from './textSearch'

async function openProject(files, processes = createProcesses()) {
  const root = makeTempFolder(files)
  const roots = await openRoots([root])
  const searchText = createTextSearch(roots, createRipgrep(processes, roots))
  const peer = { signal: new AbortController().signal }
  return { root, search: (query, path = root) => searchText({ path, query }, peer) }
}

async function searchBesideFileInICloud(files) {
  const { root, search } = await openProject({})
  const project = join(root, 'Documents')
  writeFiles(project, files)
  makeDataless(join(project, 'away.swift'), 4096)
  return search('tide', project)
}

const namesOf = ({ files }) => files.map(({ path }) => basename(path))

test('a match has its line, its place in that line and the lines around it', async () => {
  const { search } = await openProject({ 'a.swift': '//\nstruct A {\n  let tide = 1\n}\n' })

  const { files } = await search('TIDE')

  expect(files[0].matches).toEqual([
    {
      line: 3,
      column: 6,
      text: 'let tide = 1',
      start: 4,
      end: 8,
      lineBefore: 'struct A {',
      lineAfter: '}',
    },
  ])
})

test.each(['--files', '-v', '$(echo x); `id`', '.*', '[a-z]\\d('])(
  '%s is only text',
  async (query) => {
    const { search } = await openProject({ '-has': `say ${query}`, lacks: 'x a1(' })

    expect(namesOf(await search(query))).toEqual(['-has'])
  },
)

test.each([
  ['CRLF', '"café"\r\n'],
  ['a BOM', '\uFEFF"café"'],
  ['UTF-16', Buffer.from('\uFEFF"café"', 'utf16le')],
  ['decomposed accents', '"cafe\u0301"'],
])('a file with %s reads like a clean one', async (_case, content) => {
  const { search } = await openProject({ 'a.strings': content })

  const { files } = await search('café')

  expect(files[0].matches[0].text.normalize('NFC')).toBe('"café"')
})

test('quotes that the keyboard curled find straight ones', async () => {
  const { search } = await openProject({ 'a.swift': 'print("hi")' })

  expect(namesOf(await search('“hi”'))).toEqual(['a.swift'])
})

test('of a 400 KB line, only the part around the match is sent', async () => {
  const padding = 'x'.repeat(200_000)
  const { search } = await openProject({ 'a.json': `${padding}tide${padding}` })

  const { files } = await search('tide')

  expect(files[0].matches[0].text).toMatch(/^…x{1,30}tidex{1,120}…$/)
})

test.each([
  ['an ignored file', { '.gitignore': 'odd', odd: 'tide' }],
  ['git’s own folder', { '.git/config': 'tide' }],
  ['a binary file', { odd: '\0tide' }],
  ['a file too large to open', { odd: 'tide'.padEnd(512 * 1024 + 1) }],
])('%s is left out', async (_case, files) => {
  const { search } = await openProject({ ...files, plain: 'tide' })

  expect(namesOf(await search('tide'))).toEqual(['plain'])
})

test('a file of exactly 512 KB is searched', async () => {
  const { search } = await openProject({ large: 'tide'.padEnd(512 * 1024) })

  expect(namesOf(await search('tide'))).toEqual(['large'])
})

test.each([
  ['a pipe', makePipe],
  ['a looping link', (path) => symlinkSync('.', path)],
  ['a link that leads out', (path) => symlinkSync(makeTempFolder({ secret: 'tide' }), path)],
])('%s is passed over', async (_case, make) => {
  const { root, search } = await openProject({ plain: 'tide' })
  make(join(root, 'odd'))

  expect(namesOf(await search('tide'))).toEqual(['plain'])
})

test('a file that is only in iCloud is passed over', async () => {
  expect(namesOf(await searchBesideFileInICloud({ '-here': 'tide' }))).toEqual(['-here'])
})

test('a file that is only in iCloud is counted', async () => {
  expect(await searchBesideFileInICloud({ here: 'tide' })).toMatchObject({ inICloudCount: 1 })
})

test('beside a file in iCloud, ignored, binary and large files are still left out', async () => {
  const found = await searchBesideFileInICloud({
    '.gitignore': 'ignored',
    ignored: 'tide',
    binary: 'tide\n\0',
    large: 'tide'.padEnd(512 * 1024 + 1),
    plain: 'tide',
  })

  expect(namesOf(found)).toEqual(['plain'])
})

test('the user’s ripgrep config is not read', async () => {
  const { search } = await openProject({ has: 'tide', lacks: 'other' })
  const config = join(makeTempFolder({ config: '--invert-match' }), 'config')
  const replaced = jest.replaceProperty(process, 'env', {
    ...process.env,
    RIPGREP_CONFIG_PATH: config,
  })
  afterTest(() => replaced.restore())

  expect(namesOf(await search('tide'))).toEqual(['has'])
})

test('an unreadable project says so, rather than that nothing matched', async () => {
  const { root, search } = await openProject({ 'locked/a': 'tide' })
  makeUnreadable(join(root, 'locked'))

  await expect(search('tide', join(root, 'locked'))).rejects.toThrow('permission denied')
})

test.each([
  [20, false],
  [30, true],
])('a file with %i matches gives 20, and hasMore is %s', async (count, hasMore) => {
  const { search } = await openProject({ a: 'tide\n'.repeat(count) })

  const { files } = await search('tide')

  expect([files[0].matches.length, files[0].hasMore]).toEqual([20, hasMore])
})

test.each([
  [200, undefined],
  [210, 'count'],
])('with %i matches in all, cutShortBy is %s', async (count, cutShortBy) => {
  const files = Array.from({ length: count / 10 }, (_, index) => [index, 'tide\n'.repeat(10)])
  const { search } = await openProject(Object.fromEntries(files))

  expect((await search('tide')).cutShortBy).toBe(cutShortBy)
})

test('a ripgrep that cannot start says so, rather than that nothing matched', async () => {
  const start = () => createProcesses().start({ command: '/no/such/rg', args: [] }, [])
  const { search } = await openProject({ a: 'tide' }, { start })

  await expect(search('tide')).rejects.toMatchObject({ code: 'unavailable' })
})

test('a newer search cancels an older one', async () => {
  const { search } = await openProject({ a: 'tide' })

  const outcomes = await Promise.allSettled([search('ti'), search('tide')])

  expect(outcomes).toMatchObject([{ reason: { code: 'busy' } }, { status: 'fulfilled' }])
})

test('a search that runs out of time says so', async () => {
  const { search } = await openProject({ a: 'tide' })
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort())
  afterTest(() => timeout.mockRestore())

  expect(await search('tide')).toMatchObject({ cutShortBy: 'time' })
})
