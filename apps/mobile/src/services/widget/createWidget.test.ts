import { createFakeBridge } from '../../../../../test/fakeBridge/fakeBridge'
import { TIDES } from '../../../../../test/fakeBridge/projectScript'
import { startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

test('the widget shows the Mac that was paired', async () => {
  const { phone } = await startPairedApp()

  expect(phone.device.widget.look()).toMatchObject({
    macName: 'Studio Mac',
    connection: { text: 'Connected · LAN', tone: 'good' },
    lastBuild: { text: 'No builds yet' },
    reply: { text: 'No reply pending' },
  })
})

test('the widget has the time of its last update', async () => {
  const startedAt = Date.now()

  const { phone } = await startPairedApp()

  expect(phone.device.widget.look().updatedAt).toBeGreaterThanOrEqual(startedAt)
})

test('the widget shows that the Mac has gone offline', async () => {
  const { phone, mac } = await startPairedApp()

  mac.connectionStore.setState({ status: 'offline', failures: [] }, true)

  expect(phone.device.widget.look().connection).toEqual({ text: 'Offline', tone: 'failed' })
})

test('the widget shows how the last build ended', async () => {
  const { phone, mac, bridge } = await startPairedApp()
  await mac.builds.startRemembered(TIDES.path, 'build')

  bridge.builds.report({ status: 'failed', errors: 2 })
  await until(() => mac.builds.store.getState().runs[0].endedAt)

  expect(phone.device.widget.look().lastBuild.text).toBe('Tides · Failed · 2 errors')
})

test.each([
  [{ first: 'working' }, 'Reply pending'],
  [{ first: 'working', second: 'waiting' }, 'An agent needs you'],
])('the widget describes the sessions %j as “%s”', async (bySession, words) => {
  const { phone, mac } = await startPairedApp()

  mac.chat.activityStore.setState({ bySession })

  expect(phone.device.widget.look().reply.text).toBe(words)
})

test('a change that the widget would not show is not written', async () => {
  const { phone, mac } = await startPairedApp()
  const show = jest.spyOn(phone.device.widget, 'show')

  mac.connectionStore.setState({ latencyMs: 42 })

  expect(show).not.toHaveBeenCalled()
})

test('the widget follows a switch to another Mac', async () => {
  const { app, phone, network } = await startPairedApp()
  const mini = createFakeBridge({ name: 'Mac mini', bridgeId: 'mini', host: 'mini.test' })
  network.bridges.push(mini)

  await app.pairing.pair(app.pairing.readCode(mini.invite()))

  expect(phone.device.widget.look().macName).toBe('Mac mini')
})

test('the widget follows a new name', async () => {
  const { app, phone } = await startPairedApp()

  await app.macs.rename(app.macs.store.getState().macs[0], 'Attic')

  expect(phone.device.widget.look().macName).toBe('Attic')
})

test('unpairing clears the widget', async () => {
  const { app, phone } = await startPairedApp()

  await app.macs.unpair(app.macs.store.getState().macs[0])

  expect(phone.device.widget.look()).toBeUndefined()
})

test('each phone has its own build link', async () => {
  const [first, second] = [await startPairedApp(), await startPairedApp()]

  expect(first.phone.device.widget.look().buildUrl).not.toBe(
    second.phone.device.widget.look().buildUrl,
  )
})
