import { dragScript, pinchScript, tapScript } from '../../../../../dev/preview/touchScripts'
import { createMacKeyboardStore } from '../../stores/macKeyboardStore'
import { createPointerStore } from '../../stores/pointerStore'
import { createMacKeyboard } from './macKeyboard'
import { createMacPointer } from './macPointer'
import { HOLD_MS } from './strokeReader'
import { createTrackpad } from './trackpad'

const PICTURE = { width: 400, height: 250 }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function createTestTrackpad() {
  const sent = []
  const sendInput = (event) => sent.push(event)
  const pointerStore = createPointerStore()
  const macKeyboard = createMacKeyboard({ macKeyboardStore: createMacKeyboardStore(), sendInput })
  const macPointer = createMacPointer({ pointerStore, sendInput, onButton: jest.fn() })
  const trackpad = createTrackpad({ pointerStore, macPointer, macKeyboard, playHaptic: jest.fn() })

  /** The fingers land one after another, as real ones do. */
  function touch(script, { restMs = 0, stepMs = 16, end = () => trackpad.lift(0) } = {}) {
    const [first, ...rest] = script.map((fingers) => fingers.map((place, id) => ({ id, ...place })))
    first.forEach((_, index) => trackpad.land(first.slice(0, index + 1), PICTURE))
    jest.advanceTimersByTime(restMs)
    for (const fingers of rest) {
      jest.advanceTimersByTime(stepMs)
      trackpad.move(fingers)
    }
    end()
  }

  return {
    trackpad,
    macPointer,
    touch,
    sent,
    pointer: pointerStore.getState,
    buttons: () => sent.map(({ kind }) => kind).filter((kind) => kind !== 'move'),
    scrolled: () => sent.reduce((sum, { dy = 0 }) => sum + dy, 0) * PICTURE.height,
  }
}

test.each([
  ['a tap', tapScript(1), {}, ['click']],
  ['a shaky tap', dragScript(1, 3, 3), {}, ['click']],
  ['a two-finger tap', tapScript(2), {}, ['rightClick']],
  ['two resting fingers', tapScript(2), { restMs: HOLD_MS }, []],
  ['a three-finger tap', tapScript(3), {}, []],
  ['a slow move', dragScript(1, 60, 0), { stepMs: 100 }, []],
  ['a pinch', pinchScript(60, 200), {}, []],
  ['a hold and a move', dragScript(1, 60, 0), { restMs: HOLD_MS }, ['press', 'release']],
])('%s presses only what it should', (_name, script, pace, expected) => {
  const { touch, buttons } = createTestTrackpad()

  touch(script, pace)

  expect(buttons()).toEqual(expected)
})

test.each([
  [150, 'secondClick'],
  [600, 'click'],
])('a tap %i ms after another is a %s', (gapMs, kind) => {
  const { touch, buttons } = createTestTrackpad()
  touch(tapScript(1))
  jest.advanceTimersByTime(gapMs)

  touch(tapScript(1))

  expect(buttons()).toEqual(['click', kind])
})

test('a drag that the system cancels lets go of the button', () => {
  const { touch, trackpad, buttons } = createTestTrackpad()

  touch(dragScript(1, 60, 0), { restMs: HOLD_MS, end: trackpad.cancel })

  expect(buttons()).toEqual(['press', 'release'])
})

test('a finger that bounces at the end of a scroll does not click', () => {
  const { touch, trackpad, buttons } = createTestTrackpad()
  touch(dragScript(2, 0, -120), { end: () => trackpad.lift(1) })

  touch(tapScript(2))

  expect(buttons()).not.toContain('rightClick')
})

test('a quick finger takes the cursor further than a slow one', () => {
  const quick = createTestTrackpad()
  const slow = createTestTrackpad()

  quick.touch(dragScript(1, 120, 0), { stepMs: 8 })
  slow.touch(dragScript(1, 120, 0), { stepMs: 60 })

  expect(quick.pointer().cursor.x).toBeGreaterThan(slow.pointer().cursor.x)
})

test('the cursor stops at the screen’s edges', () => {
  const { touch, pointer } = createTestTrackpad()

  touch(dragScript(1, 900, -900))

  expect(pointer().cursor).toEqual({ x: 1, y: 0 })
})

test('the content scrolls as far as the fingers go', () => {
  const { touch, scrolled } = createTestTrackpad()

  touch(dragScript(2, 0, -120))

  expect(scrolled()).toBeCloseTo(-120)
})

test('a flick scrolls on after the fingers lift', () => {
  const { touch, scrolled } = createTestTrackpad()
  touch(dragScript(2, 0, -120))

  jest.runAllTimers()

  expect(scrolled()).toBeLessThan(-180)
})

test.each([
  ['left', -120, 0, 'right', 'control'],
  ['right', 120, 0, 'left', 'control'],
  ['up', 0, -120, 'up', 'control'],
  ['down', 0, 120, 'tab', 'command'],
])('three fingers %s press one shortcut', (_way, dx, dy, key, modifier) => {
  const { touch, sent } = createTestTrackpad()

  touch(dragScript(3, dx, dy))

  expect(sent).toEqual([{ kind: 'key', key, modifiers: [modifier] }])
})

test.each([
  [10, 900, 5],
  [300, 20, 1],
])('a pinch from %i to %i points stops at a zoom of %i', (from, to, zoom) => {
  const { touch, pointer } = createTestTrackpad()

  touch(pinchScript(from, to))

  expect(pointer().zoom).toBe(zoom)
})

test.each([
  ['ignored just after a move, as it is old news', 0, 1],
  ['followed once the finger has rested', 2000, 0.2],
])('the Mac’s own cursor is %s', (_name, restMs, x) => {
  const { touch, macPointer, pointer } = createTestTrackpad()
  touch(dragScript(1, 900, 0))
  jest.advanceTimersByTime(restMs)

  macPointer.followMac({ x: 0.2, y: 0.5 })

  expect(pointer().cursor.x).toBe(x)
})
