import { QueryObserver } from '@tanstack/react-query'

import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { afterTest } from '../../../../../test/support/afterTest'
import { startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'
import { projectKey, shownData } from './queries'

/** Watches the git status, as a screen does. */
function watchStatus({ queries, changes }) {
  const observer = new QueryObserver(queries.client, {
    queryKey: projectKey(TIDES.path, 'gitStatus'),
    queryFn: () => changes.fetchStatus(TIDES.path),
  })
  afterTest(observer.subscribe(() => undefined))

  return () => until(() => !observer.getCurrentResult().isFetching && observer.getCurrentResult())
}

test('concurrent queries share one call', async () => {
  const { mac, bridge } = await startPairedApp()

  await Promise.all([watchStatus(mac)(), watchStatus(mac)()])

  expect(bridge.received('git.status')).toHaveLength(1)
})

test('an edit during the first call leads to one more', async () => {
  const { mac, bridge } = await startPairedApp()
  watchStatus(mac)

  await mac.queries.invalidateProject(TIDES.path)

  expect(bridge.received('git.status')).toHaveLength(2)
})

test('cached data stays visible while offline', async () => {
  const { mac, bridge } = await startPairedApp()
  bridge.changes.setStatus(TIDES.path, { branch: 'spring' })
  const settled = watchStatus(mac)
  await settled()
  bridge.addresses.length = 0
  bridge.drop()
  await until(() => !mac.connection.isConnected())

  await mac.queries.invalidateProject(TIDES.path)

  expect(shownData(await settled()).repository.branch).toBe('spring')
})

test('only the first name search after an edit has the files listed again', async () => {
  const { mac, bridge } = await startPairedApp()
  await mac.files.findNames(TIDES.path, '')
  await mac.queries.invalidateProject(TIDES.path)

  await mac.files.findNames(TIDES.path, 'm')
  await mac.files.findNames(TIDES.path, 'ma')

  expect(
    bridge
      .received('fs.find')
      .map(({ relist }) => relist)
      .slice(1),
  ).toEqual([true, false])
})
