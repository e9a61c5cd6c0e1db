import { startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

async function startWatching(missingPermissions = []) {
  const started = await startPairedApp()
  const { mac, bridge } = started
  bridge.mirror.missingPermissions.push(...missingPermissions)

  const shownFrame = () => mac.mirror.store.getState().frame
  const stopWatching = mac.mirror.feed.watch()
  await until(() => bridge.received('screen.frame').length === 2)

  /** Whatever the phone has sent reaches the bridge before this is answered. */
  const catchUp = () => mac.connection.call('ping', {})
  return { ...started, shownFrame, stopWatching, catchUp }
}

test('the phone asks for no more while a frame is owed', async () => {
  const { bridge, catchUp } = await startWatching()

  await catchUp()

  expect(bridge.received('screen.frame')).toHaveLength(2)
})

test('frames stop in the background', async () => {
  const { phone, bridge, catchUp } = await startWatching()

  phone.conditions.setState({ isInBackground: true })

  await catchUp()
  expect(bridge.received('screen.stop')).toHaveLength(1)
})

test('frames resume in the foreground', async () => {
  const { phone, bridge, shownFrame, catchUp } = await startWatching()
  phone.conditions.setState({ isInBackground: true })
  await catchUp()
  bridge.mirror.show('later')

  phone.conditions.setState({ isInBackground: false })

  await until(() => shownFrame().number === 2)
  expect(shownFrame().jpeg).toBe('later')
})

test('frames resume after a reconnect', async () => {
  const { bridge, shownFrame } = await startWatching()

  bridge.drop()

  await until(() => shownFrame().number === 2)
  expect(bridge.received('screen.start')).toHaveLength(2)
})

test('a change of resolution is followed', async () => {
  const { bridge, shownFrame, catchUp } = await startWatching()

  bridge.mirror.show('wide', { width: 1280, height: 540 })

  await catchUp()
  expect(shownFrame().height).toBe(540)
})

test('the cursor starts where the Mac has it', async () => {
  const { mac, bridge, catchUp } = await startWatching()

  bridge.mirror.moveCursor({ x: 0.1, y: 0.9 })

  await catchUp()
  expect(mac.mirror.pointerStore.getState().cursor).toEqual({ x: 0.1, y: 0.9 })
})

test('the quality starts from the setting', async () => {
  const { app, mac, bridge } = await startPairedApp()
  app.settings.change({ screenQuality: 'high' })

  mac.mirror.feed.watch()

  expect(await until(() => bridge.received('screen.start')[0])).toEqual({ quality: 'high' })
})

test('a restart while starting leaves the first frame to the new start', async () => {
  const { mac, bridge } = await startPairedApp()
  bridge.handlers['screen.frame'] = () => new Promise(jest.fn())
  mac.mirror.feed.watch()

  mac.mirror.feed.restart()

  await until(() => bridge.received('screen.frame').length)
  await mac.connection.call('ping', {})
  expect(bridge.received('screen.frame')).toHaveLength(1)
})

test('choosing a quality leaves the setting alone', async () => {
  const { app, mac } = await startWatching()

  mac.mirror.feed.setQuality('low')

  expect(app.settings.store.getState().screenQuality).toBe('medium')
})

test('without Accessibility the screen can still be watched', async () => {
  const { shownFrame } = await startWatching(['accessibility'])

  expect(shownFrame().jpeg).toBe('desktop')
})

test('a click before the first frame is dropped', async () => {
  const { mac, bridge } = await startPairedApp()
  bridge.handlers['screen.frame'] = () => new Promise(jest.fn())
  mac.mirror.feed.watch()
  await until(() => bridge.received('screen.frame').length)

  mac.mirror.pointer.click()

  await mac.connection.call('ping', {})
  expect(bridge.received('input.event')).toEqual([])
})
