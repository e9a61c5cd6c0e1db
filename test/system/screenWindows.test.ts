import { stackPatches } from '@farperch/protocol'
import sharp from 'sharp'

import { startTestBridge } from '../support/testBridge'
import { until } from '../support/until'
import { startVirtualDisplay } from './virtualDisplay'

const decode = ({ jpeg }) => Buffer.from(jpeg, 'base64')

/** Whether the pixel is red, green or blue. */
async function colourAt(image, left, top) {
  const rgb = await sharp(decode(image))
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer()
  return ['red', 'green', 'blue'].filter((_, channel) => rgb[channel] > 200).join('+')
}

/** An app of 300 × 400 at (200, 100), which logs its clicks, and a blue dialog away from it. */
async function startDesktop() {
  const display = await startVirtualDisplay({ width: 1000, height: 600 })
  const { connect } = await startTestBridge({ host: { createDesktop: display.desktopWith() } })
  const phone = await connect()

  const readLog = display.launch('stdbuf', '-oL', 'xev', '-bw', '0', '-geometry', '300x400+200+100')
  const app = await display.untilShown('Event Tester')
  display.launch('xterm', ...'-T Dialog -bg blue -fg white -geometry 30x8+700+0 -e cat'.split(' '))
  const dialog = await display.untilShown('Dialog')
  await display.listAsWindows(app, dialog)

  async function nextFrame(after?) {
    await phone.call('screen.frame', { after })
    return phone.events('screen.frame').at(-1)
  }

  async function watch({ id }) {
    const { windows } = await phone.call('screen.sources', {})
    const source = { kind: 'window', ...windows.find((window) => window.id === id) }
    await phone.call('screen.start', { quality: 'medium', source })
    return nextFrame()
  }

  return {
    display,
    phone,
    app,
    dialog,
    watch,
    nextFrame,
    readLog,
    move: ({ id }, x, y) =>
      display.run('xdotool', 'windowmove', '--sync', ...[id, x, y].map(String)),
    send: (...events) => phone.call('input.event', { events }),
  }
}

test('the windows are listed front to back', async () => {
  const { phone } = await startDesktop()

  const { windows } = await phone.call('screen.sources', {})

  expect(windows.map(({ title }) => title)).toEqual(['Dialog', 'Event Tester'])
})

test('a window fills the frame, and a dialog over it shows', async () => {
  const { app, dialog, move, watch } = await startDesktop()
  await move(dialog, 250, 200)

  const frame = await watch(app)

  expect(frame).toMatchObject({ width: 300, height: 400 })
  expect(await colourAt(frame, 150, 150)).toBe('blue')
})

test('a touch clicks at its place in the window', async () => {
  const { app, watch, send, readLog } = await startDesktop()
  const { id } = await watch(app)

  await send({ kind: 'click', touch: { x: 0.5, y: 0.75, frameId: id } })

  expect(await until(() => /ButtonPress.*?root:\((.*?)\)/s.exec(readLog())?.[1])).toBe('350,399')
})

test('a touch is dropped if a dialog has come between', async () => {
  const { app, dialog, move, watch, send } = await startDesktop()
  const { id } = await watch(app)
  await move(dialog, 300, 250)

  const click = send({ kind: 'click', touch: { x: 0.5, y: 0.5, frameId: id } })

  await expect(click).rejects.toThrow('that touch was ignored')
})

test('a window that moves is followed', async () => {
  const { dialog, move, watch, nextFrame } = await startDesktop()
  await watch(dialog)

  await move(dialog, 600, 400)

  const showsDialog = async () => (await colourAt(await nextFrame(0), 90, 50)) === 'blue'
  await expect(until(showsDialog)).resolves.toBe(true)
})

test('typing is refused while a window that is out of view has the keyboard', async () => {
  const { app, watch, send } = await startDesktop()
  await watch(app)

  await expect(send({ kind: 'text', text: 'a' })).rejects.toThrow('That would have gone to')
})

test.each(['1×', 'Retina'])(
  'on a %s display, typing’s patches add up to a fresh frame',
  async (kind) => {
    const { display, phone, dialog, move, send, nextFrame } = await startDesktop()
    if (kind === 'Retina') await display.makeRetina()
    await move(dialog, 600, 400)
    await display.run('xdotool', 'mousemove', '650', '450')
    await phone.call('screen.start', { quality: 'medium' })
    const base = await nextFrame()
    let [stack, after] = [[], base.id]

    for (const text of 'high tide') {
      const [frame] = await Promise.all([nextFrame(after), send({ kind: 'text', text })])
      stack = stackPatches(stack, frame.patches)
      after = frame.id
    }

    // The last key's echo may still be on its way, so only the first word is compared.
    const firstWord = (image) =>
      sharp(image)
        .extract({ left: 600, top: 400, width: 28, height: 16 })
        .removeAlpha()
        .raw()
        .toBuffer()
    const layers = stack.map((patch) => ({ input: decode(patch), left: patch.x, top: patch.y }))
    const shown = await firstWord(await sharp(decode(base)).composite(layers).png().toBuffer())
    const fresh = await firstWord(decode(await nextFrame(0)))
    expect(shown.filter((value, index) => Math.abs(value - fresh[index]) > 48)).toHaveLength(0)
  },
)

test('on a Retina display, a snapshot of a region has all its pixels', async () => {
  const { display, phone } = await startDesktop()
  await display.makeRetina()

  const region = { x: 0.6, y: 0, width: 0.4, height: 0.5 }
  const snapshot = await phone.call('screen.snapshot', { region })

  expect(snapshot).toMatchObject({ width: 400, height: 300 })
  expect(await colourAt(snapshot, 200, 50)).toBe('blue')
})
