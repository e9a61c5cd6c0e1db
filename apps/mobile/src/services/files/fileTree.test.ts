import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'
import { toTreeRows } from './treeRows'

const SOURCES = `${TIDES.path}/Sources`

function shownNames({ treeStore }) {
  const { listings, places } = treeStore.getState()
  return toTreeRows(TIDES.path, listings, places[TIDES.path]?.openFolders).map(
    (row) => row.entry?.name,
  )
}

const noteEdit = (mac) => mac.activityStore.setState({ editCounts: { [TIDES.path]: 1 } })

async function openTree() {
  const started = await startPairedApp()
  started.mac.fileTree.keepFresh(TIDES.path)
  await started.mac.fileTree.refresh(TIDES.path)
  return started
}

async function openTreeAtSources() {
  const started = await openTree()
  await started.mac.fileTree.toggle(TIDES.path, SOURCES)
  return started
}

async function relaunch({ app, phone }) {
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
  const { mac } = await openTreeAtSources()

  await mac.fileTree.toggle(TIDES.path, SOURCES)

  expect(shownNames(mac)).toEqual(['Sources', 'README.md'])
})

test('a folder of several pages is listed whole', async () => {
  const { mac, bridge } = await openTree()
  for (let index = 0; index < 2500; index += 1) {
    bridge.projects.files.set(`${TIDES.path}/${index}`, '')
  }

  await mac.fileTree.refresh(TIDES.path)

  expect(new Set(shownNames(mac)).size).toBe(2502)
})

test('an agent’s edit refreshes the open folders', async () => {
  const { mac, bridge } = await openTreeAtSources()
  bridge.projects.files.delete(`${SOURCES}/main.swift`)

  noteEdit(mac)
  await until(() => !shownNames(mac).includes('main.swift'))

  expect(shownNames(mac)).toEqual(['Sources', 'TideTable.swift', 'README.md'])
})

test('a slow answer does not replace a newer one', async () => {
  const { mac, bridge } = await openTree()
  const answers = []
  bridge.handlers['fs.list'] = () => new Promise((resolve) => answers.push(resolve))
  const [older, newer] = [mac.fileTree.refresh(TIDES.path), mac.fileTree.refresh(TIDES.path)]
  await until(() => answers.length === 2)

  answers[1]([{ name: 'newer', kind: 'file', size: 0 }])
  await newer
  answers[0]([{ name: 'older', kind: 'file', size: 0 }])
  await older

  expect(shownNames(mac)).toEqual(['newer'])
})

test('what was listed stays while the Mac is offline', async () => {
  const { mac, bridge } = await openTree()
  bridge.addresses.length = 0
  bridge.drop()

  await mac.fileTree.refresh(TIDES.path)

  expect(shownNames(mac)).toEqual(['Sources', 'README.md'])
})

test('open folders are open again after a relaunch', async () => {
  const mac = await relaunch(await openTreeAtSources())

  await mac.fileTree.refresh(TIDES.path)

  expect(shownNames(mac)).toContain('main.swift')
})

test('the top row is remembered through a relaunch', async () => {
  const started = await openTree()
  started.mac.fileTree.rememberTopPath(TIDES.path, SOURCES)

  const mac = await relaunch(started)

  expect(mac.fileTree.readTopPath(TIDES.path)).toBe(SOURCES)
})

test('only the first name search after an edit has the files listed again', async () => {
  const { mac, bridge } = await startPairedApp()
  noteEdit(mac)

  await mac.fileSearch.findNames(TIDES.path, 'm')
  await mac.fileSearch.findNames(TIDES.path, 'ma')

  expect(bridge.received('fs.find').map(({ relist }) => relist)).toEqual([true, false])
})
