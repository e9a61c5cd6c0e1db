import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { startApp, startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

const KIT = { path: '/Users/dev/Developer/Kit', name: 'Kit', kind: 'package' }

const listedIn = (mac) => mac.projects.store.getState().projects

async function startWithTwoProjects() {
  const bridge = createFakeBridge()
  bridge.projects.found.push(KIT)
  const started = await startPairedApp(bridge)
  await until(() => listedIn(started.mac).length > 0)
  return started
}

test('until a project is used, the order is the Mac’s', async () => {
  const { mac } = await startWithTwoProjects()

  expect(listedIn(mac)).toEqual([TIDES, KIT])
})

test('the project used last stays first through a refresh', async () => {
  const { mac } = await startWithTwoProjects()
  for (const { path } of [KIT, TIDES, KIT]) await mac.projects.markUsed(path)

  await mac.projects.refresh()

  expect(listedIn(mac)).toEqual([KIT, TIDES])
})

test('a used project that has left the Mac leaves the list on the next connect', async () => {
  const { mac, bridge } = await startWithTwoProjects()
  await mac.projects.markUsed(KIT.path)
  bridge.projects.found.pop()

  bridge.drop()
  await until(() => listedIn(mac).length === 1)

  expect(listedIn(mac)).toEqual([TIDES])
})

test('the list is there after a relaunch with the Mac away', async () => {
  const { app, phone, bridge } = await startWithTwoProjects()
  await app.close()
  bridge.addresses.length = 0

  const { mac } = await startApp(phone)

  expect(listedIn(mac())).toEqual([TIDES, KIT])
})

test('using a worktree puts its project first, with the worktree under it', async () => {
  const { mac, bridge } = await startWithTwoProjects()
  const task = { ...KIT, path: `${KIT.path}.worktrees/a`, worktree: { of: KIT.path, branch: 'a' } }
  bridge.projects.found.push(task)
  await mac.projects.refresh()

  await mac.projects.markUsed(task.path)

  expect(listedIn(mac)).toEqual([KIT, task, TIDES])
})
