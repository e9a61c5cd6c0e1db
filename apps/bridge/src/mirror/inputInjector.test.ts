import { createInputInjector } from './inputInjector'

const BOUNDS = { x: 0, y: 0, width: 1001, height: 501 }

/** A fake of robotjs on macOS: a move is posted, and takes effect a moment later. */
async function performOnMac(...events) {
  const calls = []
  let pointer = { x: 0, y: 0 }
  const record =
    (name) =>
    (...inputs) =>
      calls.push([name, ...inputs])
  const robot = {
    getMousePos: () => pointer,
    moveMouse: (x, y) => setImmediate(() => (pointer = { x, y })),
    mouseClick: (button, isSecond = false) =>
      calls.push(['click', { button, isSecond, ...pointer }]),
    mouseToggle: record('mouseToggle'),
    dragMouse: record('dragMouse'),
    scrollMouse: record('scrollMouse'),
    keyTap: record('keyTap'),
    keyToggle: record('keyToggle'),
  }

  const injector = createInputInjector(robot, 'darwin')
  for (const event of events) await injector.perform(event, BOUNDS)
  return calls
}

test('a click waits for the pointer to arrive', async () => {
  const calls = await performOnMac({ kind: 'move', x: 0.5, y: 1 }, { kind: 'click' })

  expect(calls).toMatchObject([['click', { x: 500, y: 500 }]])
})

test('the second click of two is marked as such', async () => {
  const calls = await performOnMac({ kind: 'click' }, { kind: 'secondClick' })

  expect(calls.map(([, { isSecond }]) => isSecond)).toEqual([false, true])
})

test('a move with the button down is a drag', async () => {
  const calls = await performOnMac({ kind: 'press' }, { kind: 'move', x: 0.1, y: 0.1 })

  expect(calls).toEqual([
    ['mouseToggle', 'down'],
    ['dragMouse', 100, 50],
  ])
})

test('a click’s modifiers go down before it and up after it', async () => {
  const calls = await performOnMac({ kind: 'click', modifiers: ['command', 'option'] })

  expect(calls).toMatchObject([
    ['keyToggle', 'command', 'down', ['command', 'alt']],
    ['click', {}],
    ['keyToggle', 'command', 'up', ['command', 'alt']],
  ])
})

test('a drag’s modifier is held until the release', async () => {
  const move = { kind: 'move', x: 0, y: 0 }

  const calls = await performOnMac({ kind: 'press', modifiers: ['option'] }, move, {
    kind: 'release',
  })

  expect(calls.map(([name]) => name).join()).toBe(
    'keyToggle,mouseToggle,dragMouse,mouseToggle,keyToggle',
  )
})

test('scrolls of less than a pixel add up', async () => {
  const calls = await performOnMac(...Array(4).fill({ kind: 'scroll', dx: 0, dy: 0.001 }))

  expect(calls.map(([, , pixels]) => pixels)).toEqual([0, 1, 0, 1])
})

test('the Mac’s key names become robotjs’s', async () => {
  const calls = await performOnMac({ kind: 'key', key: 'delete', modifiers: ['option'] })

  expect(calls).toEqual([['keyTap', 'backspace', ['alt']]])
})

test('an arrow key is followed by an event with no flags', async () => {
  const calls = await performOnMac({ kind: 'key', key: 'left', modifiers: [] })

  expect(calls.at(-1)).toEqual(['keyToggle', 'shift', 'up'])
})
