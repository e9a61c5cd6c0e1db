import { FarperchError, MAIN_DISPLAY } from '@farperch/protocol'

import { startPairedApp } from '../../../../../test/support/testApp'
import { until } from '../../../../../test/support/until'

async function startWatching(missingPermissions = []) {
  const started = await startPairedApp()
  const { mac, bridge } = started
  bridge.mirror.missingPermissions.push(...missingPermissions)

  const state = mac.mirror.store.getState
  const topLayer = () =>
    state()
      .pictures.flatMap((picture) => [picture, ...picture.patches])
      .at(-1)
  const untilShown = (jpeg) => until(() => topLayer()?.jpeg === jpeg && topLayer())
  const untilAsked = (times) => until(() => bridge.received('screen.frame')[times - 1])

  mac.mirror.feed.watch(MAIN_DISPLAY)
  mac.mirror.pictures.markDrawn((await untilShown('desktop')).key)
  await untilAsked(2)

  /** Whatever the phone has sent reaches the bridge before this is answered. */
  const catchUp = () => mac.connection.call('ping', {})
  return { ...started, state, topLayer, untilShown, untilAsked, catchUp }
}

test('the phone asks for no more until it has drawn the last frame', async () => {
  const { bridge, untilShown, catchUp } = await startWatching()

  bridge.mirror.show('typed')
  await untilShown('typed')

  await catchUp()
  expect(bridge.received('screen.frame')).toEqual([{ after: 0 }, { after: 1 }])
})

test('a patch that cannot be drawn is replaced by a whole frame', async () => {
  const { mac, bridge, state, untilShown } = await startWatching()
  bridge.mirror.show('typed')
  await untilShown('typed')

  mac.mirror.pictures.giveUpFrame()

  expect(await until(() => state().pictures[1])).toMatchObject({ jpeg: 'typed', width: 1280 })
})

test('frames stop in the background', async () => {
  const { phone, bridge, catchUp } = await startWatching()

  phone.conditions.setState({ isInBackground: true })

  await catchUp()
  expect(bridge.received('screen.stop')).toHaveLength(1)
})

test.each([
  [
    'in the foreground',
    ({ phone }) =>
      [true, false].forEach((isInBackground) => phone.conditions.setState({ isInBackground })),
  ],
  ['after a reconnect', ({ bridge }) => bridge.drop()],
])('frames resume %s, with a whole one', async (_name, interrupt) => {
  const watching = await startWatching()

  interrupt(watching)

  expect(await until(() => watching.state().pictures[1])).toMatchObject({ jpeg: 'desktop' })
})

test('zoomed in, only the region in view is sent', async () => {
  const { mac, state } = await startWatching()
  mac.mirror.viewport.setStage({ width: 640, height: 400 }, 'whole')

  mac.mirror.viewport.zoomBy(4)

  expect(await until(() => state().pictures[1])).toMatchObject({ width: 384, height: 240 })
})

test('a window takes the display’s place with no restart, in touch mode', async () => {
  const { mac, bridge, state, topLayer } = await startWatching()

  mac.mirror.feed.watch({ kind: 'window', app: 'Simulator' })

  await until(topLayer)
  expect(state().pictures).toMatchObject([{ width: 301 }])
  expect(mac.mirror.pointer.store.getState().mode).toBe('touch')
  expect(bridge.received('screen.stop')).toEqual([])
})

test('the cursor follows the Mac’s', async () => {
  const { mac, bridge } = await startWatching()
  const cursor = () => mac.mirror.pointer.store.getState().cursor

  Object.assign(bridge.mirror.cursor, { x: 0, y: 799 })

  expect(await until(() => cursor().x === 0 && cursor())).toEqual({ x: 0, y: 1 })
})

test('a restart while starting leaves the first frame to the new start', async () => {
  const { mac, bridge } = await startPairedApp()
  bridge.handlers['screen.frame'] = () => new Promise(jest.fn())
  mac.mirror.feed.watch(MAIN_DISPLAY)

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
  const { state } = await startWatching(['accessibility'])

  expect(state()).toMatchObject({ feed: { status: 'denied' }, pictures: [{ jpeg: 'desktop' }] })
})

test('a click before the first frame is dropped', async () => {
  const { mac, bridge } = await startPairedApp()
  mac.mirror.feed.watch(MAIN_DISPLAY)
  await until(() => bridge.received('screen.frame').length)

  mac.mirror.pointer.click()

  await mac.connection.call('ping', {})
  expect(bridge.received('input.event')).toEqual([])
})

test('text that the Mac refuses leaves the field, so Backspace deletes nothing else', async () => {
  const { app, mac, bridge } = await startWatching()
  bridge.mirror.session.perform = () =>
    Promise.reject(new FarperchError('unavailable', 'No emoji.'))

  mac.mirror.keyboard.changeTyped('🌊')

  expect(await until(() => app.toasts.store.getState().toast)).toMatchObject({ text: 'No emoji.' })
  expect(mac.mirror.keyboard.store.getState().typed).toBe('')
})
