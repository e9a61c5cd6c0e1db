import { startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

const TIDES = '/Code/Tides'

test('all who ask at once share one call', async () => {
  const { mac, bridge } = await startPairedApp()

  await Promise.all([mac.gitStatuses.refresh(TIDES), mac.gitStatuses.refresh(TIDES)])

  expect(bridge.received('git.status')).toHaveLength(1)
})

test('an edit during the call leads to one more', async () => {
  const { mac, bridge } = await startPairedApp()
  const refreshing = mac.gitStatuses.refresh(TIDES)

  mac.activityStore.setState({ editCounts: { [TIDES]: 3 } })
  await refreshing

  expect(bridge.received('git.status')).toHaveLength(2)
})

test('the last answer outlasts a lost connection', async () => {
  const { mac, bridge } = await startPairedApp()
  bridge.changes.setStatus(TIDES, { branch: 'spring' })
  await mac.gitStatuses.refresh(TIDES)
  bridge.addresses.length = 0
  bridge.drop()
  await until(() => !mac.connection.isConnected())

  await mac.gitStatuses.refresh(TIDES)

  expect(mac.gitStatusStore.getState()[TIDES].answer.repository.branch).toBe('spring')
})
