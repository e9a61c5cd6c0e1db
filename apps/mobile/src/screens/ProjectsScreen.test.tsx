import { join } from 'node:path'

import { FarperchError } from '@farperch/protocol'
import { fireEvent, screen } from '@testing-library/react-native'
import { Dimensions, RefreshControl } from 'react-native'

import { createFakeBridge } from '../../../../test/fakeBridge/fakeBridge'
import { TIDES } from '../../../../test/fakeBridge/projectScript'
import { afterTest } from '../../../../test/support/afterTest'
import { happen, passTime, renderPairedApp } from '../../../../test/support/renderApp'

const SITE = { path: join(TIDES.path, '../site'), name: 'site', kind: 'folder' }

async function renderProjects(found = [TIDES, SITE]) {
  const bridge = createFakeBridge()
  bridge.projects.found.splice(0, Infinity, ...found)
  const app = await renderPairedApp(bridge)
  await app.tap('Projects', 'tab')
  return app
}

async function renderTides() {
  const app = await renderProjects()
  await app.tap(/Workspace · ~\/Developer\/Tides/)
  return app
}

async function renderSearchFor(query) {
  const app = await renderTides()
  await app.user.paste(screen.getByLabelText('Find a file or text'), query)
  await passTime(200)
  return app
}

function makeTextLargeOnSmallPhone() {
  const window = { width: 320, height: 568, scale: 2, fontScale: 2 }
  const spy = jest.spyOn(Dimensions, 'get').mockReturnValue(window)
  afterTest(() => spy.mockRestore())
}

test('a Mac with no projects says where the bridge looked, and how to add a folder', async () => {
  await renderProjects([])

  expect(screen.getByText('No projects found on this Mac')).toBeOnTheScreen()
  expect(screen.getByText(/in ~\/Developer\..*--root/s)).toBeOnTheScreen()
})

test('pulling the list down finds a new project', async () => {
  const { bridge } = await renderProjects([TIDES])
  bridge.projects.found.push(SITE)

  await happen(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'))

  expect(screen.getByText('Folder · ~/Developer/site')).toBeOnTheScreen()
})

test('Chat starts a session in that project', async () => {
  const { tap, user, bridge } = await renderProjects()

  await tap('Chat in site')
  await user.paste(screen.getByLabelText('Message'), 'hi')
  await tap('Send')

  expect(bridge.received('agent.send')).toMatchObject([{ projectPath: SITE.path }])
})

test('a plain repository has no Builds', async () => {
  const { tap } = await renderProjects()

  await tap(/Folder · /)

  expect(screen.getByLabelText('Section')).toHaveTextContent('FilesChangesScripts')
})

test('with large text on a small phone, the dock is hidden under Files', async () => {
  makeTextLargeOnSmallPhone()

  await renderTides()

  expect(screen.queryByRole('button', { name: 'Build' })).not.toBeOnTheScreen()
})

test('with large text on a small phone, the dock is under Builds', async () => {
  makeTextLargeOnSmallPhone()
  const { tap } = await renderTides()

  await tap('Builds', 'radio')

  expect(screen.getByRole('button', { name: 'Build' })).toBeOnTheScreen()
})

test('a closed folder says how many of its files have changed', async () => {
  const { tap, bridge } = await renderProjects()
  const files = [{ path: `${TIDES.path}/Sources/main.swift`, mark: 'modified' }]
  bridge.changes.setStatus(TIDES.path, { branch: 'main', files })

  await tap(/Workspace · /)

  expect(screen.getByRole('button', { name: 'Sources, 1 changed' })).toBeOnTheScreen()
})

test('Retry on a folder’s error lists the folder', async () => {
  const { tap, bridge } = await renderTides()
  jest
    .spyOn(bridge.handlers, 'fs.list')
    .mockRejectedValueOnce(new FarperchError('not_found', 'Gone.'))
  await tap('Sources')

  await tap('Retry')

  expect(screen.getByText('main.swift')).toBeOnTheScreen()
})

test('a search shows the names and the lines that match', async () => {
  await renderSearchFor('table')

  expect(screen.getByRole('button', { name: 'Sources/TideTable.swift' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Line 3: print(table.title)' })).toBeOnTheScreen()
})

test('a match deep in a long line opens at that part of it', async () => {
  const { tap, user, bridge } = await renderTides()
  bridge.projects.writeFiles({ 'bundle.txt': `${'x'.repeat(100_000)}needle${'x'.repeat(100_000)}` })
  await user.paste(screen.getByLabelText('Find a file or text'), 'needle')
  await passTime(200)

  await tap(/^Line 1: …x+needle/)

  expect(screen.getByRole('button', { name: /^Line 1: needlex{494}$/ })).toBeOnTheScreen()
})

test('a text search keeps the spaces that were typed', async () => {
  const { bridge } = await renderSearchFor(' station ')

  expect(bridge.received('fs.search')).toMatchObject([{ query: ' station ' }])
})

test('a double tap on a folder opens it once', async () => {
  const { tap, bridge } = await renderProjects()
  bridge.projects.writeFiles({ '../Notes/ideas.md': '' })
  await tap('Chat in another folder')
  const folder = screen.getByRole('button', { name: 'Notes' })

  await happen(async () => {
    await fireEvent.press(folder)
    await fireEvent.press(folder)
  })
  await tap('Back')

  expect(screen.queryByRole('button', { name: 'Chat in Notes' })).toBeNull()
  expect(screen.getByRole('button', { name: 'Notes' })).toBeOnTheScreen()
})

test('a folder with no git can be chosen for a chat', async () => {
  const { tap, user, bridge } = await renderProjects()
  bridge.projects.writeFiles({ '../Notes/ideas.md': '' })

  await tap('Chat in another folder')
  await tap('Notes')
  await tap('Chat in Notes')
  await user.paste(screen.getByLabelText('Message'), 'hi')
  await tap('Send')

  expect(bridge.received('agent.send')).toMatchObject([
    { projectPath: join(TIDES.path, '../Notes') },
  ])
})

test('Cancel closes the search and shows the tree', async () => {
  const { tap } = await renderSearchFor('nothing like it')

  await tap('Cancel')

  expect(screen.getByText('README.md')).toBeOnTheScreen()
})
