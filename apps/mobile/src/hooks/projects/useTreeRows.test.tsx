import { rmSync } from 'node:fs'

import { screen } from '@testing-library/react-native'

import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { happen } from '../../../../../test/support/renderApp'
import { renderMacHook } from '../../../../../test/support/renderMacHook'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { useTreeRows } from './useTreeRows'

const SOURCES = `${TIDES.path}/Sources`

async function showTree(mac) {
  const tree = await renderMacHook(mac, () => useTreeRows(TIDES.path))
  return {
    shownNames: () => tree.current.rows.map((row) => row.entry?.name),
    toggleSources: () => happen(() => mac.fileTree.toggle(TIDES.path, SOURCES)).then(happen),
    noteEdit: () => happen(() => void mac.queries.invalidateProject(TIDES.path)),
  }
}

async function openTree() {
  const started = await startPairedApp()
  return { ...started, ...(await showTree(started.mac)) }
}

async function openTreeAtSources() {
  const tree = await openTree()
  await tree.toggleSources()
  return tree
}

async function relaunch({ app, phone }) {
  screen.unmount()
  await app.close()
  const { mac, untilConnected } = await startApp(phone)
  await untilConnected()
  return mac()
}

test('a closed folder is not listed', async () => {
  const { bridge } = await openTree()

  expect(bridge.received('fs.list').map(({ path }) => path)).toEqual([TIDES.path])
})

test('closing a folder hides what is in it', async () => {
  const { shownNames, toggleSources } = await openTreeAtSources()

  await toggleSources()

  expect(shownNames()).toEqual(['Sources', 'README.md'])
})

test('a folder of several pages is listed whole', async () => {
  const { bridge, shownNames, noteEdit } = await openTree()
  for (let index = 0; index < 2500; index += 1) {
    bridge.projects.writeFiles({ [index]: '' })
  }

  await noteEdit()

  expect(new Set(shownNames()).size).toBe(2502)
})

test('an agent’s edit refreshes the open folders', async () => {
  const { shownNames, noteEdit } = await openTreeAtSources()
  rmSync(`${SOURCES}/main.swift`)

  await noteEdit()

  expect(shownNames()).toEqual(['Sources', 'TideTable.swift', 'README.md'])
})

test('a slow answer does not replace a newer one', async () => {
  const { bridge, shownNames, noteEdit } = await openTree()
  const answers = []
  bridge.handlers['fs.list'] = () => new Promise((resolve) => answers.push(resolve))
  await noteEdit()
  await noteEdit()

  await happen(() => answers[1]([{ name: 'newer', kind: 'file', size: 0 }]))
  await happen(() => answers[0]([{ name: 'older', kind: 'file', size: 0 }]))

  expect(shownNames()).toEqual(['newer'])
})

test('what was listed stays while the Mac is offline', async () => {
  const { bridge, shownNames, noteEdit } = await openTree()
  bridge.addresses.length = 0
  await happen(bridge.drop)

  await noteEdit()

  expect(shownNames()).toEqual(['Sources', 'README.md'])
})

test('open folders are open again after a relaunch', async () => {
  const mac = await relaunch(await openTreeAtSources())

  const { shownNames } = await showTree(mac)

  expect(shownNames()).toContain('main.swift')
})

test('the top row is remembered through a relaunch', async () => {
  const started = await openTree()
  await happen(() => started.mac.fileTree.rememberTopPath(TIDES.path, SOURCES))

  const mac = await relaunch(started)

  expect(mac.fileTree.readTopPath(TIDES.path)).toBe(SOURCES)
})
