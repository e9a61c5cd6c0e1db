import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { makeTempFolder } from '../support/tempFolder'
import { startTestBridge } from '../support/testBridge'
import { until } from '../support/until'
import { startVirtualDisplay } from './virtualDisplay'

const SIZE = { width: 1001, height: 601 }
const INTO_WINDOW = { kind: 'move', x: 0.1, y: 0.2 }
const key = (name, ...modifiers) => ({ kind: 'key', key: name, modifiers })

async function mirrorDisplay() {
  const display = await startVirtualDisplay(SIZE)
  const { connect } = await startTestBridge({ host: { createDesktop: display.desktopWith() } })
  const phone = await connect()
  await phone.call('screen.start', { quality: 'medium' })

  async function nextFrame() {
    await phone.call('screen.frame', {})
    return phone.events('screen.frame').at(-1)
  }

  const send = (...events) => phone.call('input.event', { events })
  return { display, phone, nextFrame, send }
}

/** xev prints every event that its window gets. */
async function mirrorEventWindow() {
  const mirror = await mirrorDisplay()
  const readLog = mirror.display.launch('stdbuf', '-oL', 'xev', '-geometry', '900x500+0+0')
  await mirror.display.untilShown('Event Tester')
  await mirror.send(INTO_WINDOW)

  async function read(pattern, count) {
    const find = () => [...readLog().matchAll(pattern)].map((found) => found.slice(1).join(' '))
    await until(() => find().length >= count)
    return find()
  }

  return {
    ...mirror,
    read,
    buttons: (count) => read(/Button(Press|Release).*?root:(\(.*?\)).*?(button \d)/gs, count),
    keys: (count) => read(/Key(Press|Release).*?keysym \w+, (\w+)/gs, count),
  }
}

async function mirrorTerminal() {
  const mirror = await mirrorDisplay()
  const file = join(makeTempFolder(), 'typed')
  mirror.display.launch('xterm', '-title', 'Shell', '-e', 'sh', '-c', 'seq 500; cat > "$0"', file)
  await mirror.display.untilShown('Shell')
  await until(() => existsSync(file))
  await mirror.send(INTO_WINDOW)

  return { ...mirror, readLine: () => until(() => readFileSync(file, 'utf8')) }
}

test('a click lands where the pointer was moved to', async () => {
  const { send, buttons } = await mirrorEventWindow()

  await send({ kind: 'move', x: 0.5, y: 0.25 }, { kind: 'click' })

  expect(await buttons(2)).toEqual(['Press (500,150) button 1', 'Release (500,150) button 1'])
})

test('a right click presses the right button', async () => {
  const { send, buttons } = await mirrorEventWindow()

  await send({ kind: 'rightClick' })

  expect(await buttons(2)).toContain('Press (100,120) button 3')
})

test('a drag presses in one place and lets go in another', async () => {
  const { send, buttons } = await mirrorEventWindow()

  await send({ kind: 'press' }, { kind: 'move', x: 0.4, y: 0.5 }, { kind: 'release' })

  expect(await buttons(2)).toEqual(['Press (100,120) button 1', 'Release (400,300) button 1'])
})

test('a connection that drops in mid-drag lets go of the button', async () => {
  const { phone, send, buttons } = await mirrorEventWindow()
  await send({ kind: 'press' })

  phone.socket.destroy()

  expect(await buttons(2)).toContain('Release (100,120) button 1')
})

test.each([
  ['down', 0.1, 'button 4'],
  ['up', -0.1, 'button 5'],
])('moving the content %s turns the wheel the other way', async (_way, dy, button) => {
  const { send, buttons } = await mirrorEventWindow()

  await send({ kind: 'scroll', dx: 0, dy })

  expect(await buttons(2)).toContain(`Press (100,120) ${button}`)
})

test('a modifier goes down and up around its key', async () => {
  const { send, keys } = await mirrorEventWindow()

  await send(key('c', 'control'))

  expect(await keys(4)).toEqual(['Press Control_L', 'Press c', 'Release c', 'Release Control_L'])
})

test.each([
  ['f5', 'F5'],
  ['home', 'Home'],
  ['pageDown', 'Next'],
])('the %s key arrives', async (name, keysym) => {
  const { send, keys } = await mirrorEventWindow()

  await send(key(name))

  expect(await keys(2)).toEqual([`Press ${keysym}`, `Release ${keysym}`])
})

test('a modifier is down for its click, and not for the next', async () => {
  const { send, read } = await mirrorEventWindow()

  await send({ kind: 'click', modifiers: ['shift'] }, { kind: 'click' })

  expect(await read(/ButtonPress.*?state (\w+)/gs, 2)).toEqual(['0x1', '0x0'])
})

test('text, Delete and Return reach a terminal', async () => {
  const { send, readLine } = await mirrorTerminal()

  await send({ kind: 'text', text: 'Say "$HOME" & go!?' }, key('delete'), key('return'))

  expect(await readLine()).toBe('Say "$HOME" & go!\n')
})

test.each([
  ['typing', { kind: 'text', text: 'hello' }],
  ['scrolling', { kind: 'scroll', dx: 0, dy: 0.5 }],
])('%s in a terminal changes the frame', async (_name, event) => {
  const { send, nextFrame } = await mirrorTerminal()
  const before = await nextFrame()

  await send(event)

  expect((await nextFrame()).jpeg).not.toBe(before.jpeg)
})

test('a pointer that moves over a still screen is reported with no new picture', async () => {
  const { phone, send, nextFrame } = await mirrorDisplay()
  await nextFrame()
  const waiting = nextFrame()

  await send({ kind: 'move', x: 0.25, y: 0.75 })

  await until(() => phone.events('screen.cursor').at(-1).x === 0.25)
  await Promise.all([phone.call('screen.stop', {}), waiting])
  expect(phone.events('screen.frame')).toHaveLength(1)
})

test('a change of resolution is followed', async () => {
  const { display, nextFrame } = await mirrorDisplay()
  await nextFrame()

  await display.run('xrandr', ...'--newmode small 0 640 0 0 0 480 0 0 0'.split(' '))
  await display.run('xrandr', '--addmode', 'screen', 'small')
  await display.run('xrandr', '--output', 'screen', '--mode', 'small')

  expect(await nextFrame()).toMatchObject({ width: 640, height: 480 })
})
