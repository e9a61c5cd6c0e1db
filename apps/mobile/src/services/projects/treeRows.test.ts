import { countByFolder, findStartIndex, toTreeRows } from './treeRows'

const README = { name: 'README.md', kind: 'file' }
const SOURCES = { name: 'Sources', kind: 'folder' }
const MAIN = { name: 'main.swift', kind: 'file' }

const ready = (...entries) => ({ status: 'ready', entries })

function findStartAtMain(project, sources) {
  const rows = toTreeRows('/app', { '/app': project, '/app/Sources': sources }, ['/app/Sources'])
  return findStartIndex(rows, project, '/app/Sources/main.swift')
}

test('the tree starts at the row that was on top', () => {
  expect(findStartAtMain(ready(SOURCES), ready(README, MAIN))).toBe(2)
})

test('the tree starts at the top once that row has gone', () => {
  expect(findStartAtMain(ready(SOURCES), ready(README))).toBe(0)
})

test.each([
  ['the Mac is offline', { status: 'failed', entries: [], error: { code: 'offline' } }],
  ['the project has more pages to come', { status: 'loading', entries: [README] }],
  ['that row’s folder is loading', ready(SOURCES)],
])('the tree does not give up its place while %s', (_case, project) => {
  expect(findStartAtMain(project)).toBeUndefined()
})

test('a changed file counts in every folder above it', () => {
  const counts = countByFolder(['/app/Sources/a.swift', '/app/README.md'])

  expect(Object.fromEntries(counts)).toEqual({ '/app': 2, '/app/Sources': 1 })
})
