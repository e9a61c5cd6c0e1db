import { dragScript, pinchScript, tapScript } from '../../../../../dev/preview/touchScripts'
import { createMacKeyboardStore } from '../../stores/macKeyboardStore'
import { createMirrorStore } from '../../stores/mirrorStore'
import { createPointerStore } from '../../stores/pointerStore'
import { createViewportStore } from '../../stores/viewportStore'
import { createMacKeyboard } from './macKeyboard'
import { createMacPointer } from './macPointer'
import { createTouchscreen, TOUCH_HOLD_MS } from './touchscreen'
import { createTrackpad, TRACKPAD_HOLD_MS } from './trackpad'
import { createViewport } from './viewport'

const STAGE = { width: 400, height: 400 }
const PICTURE = { width: 400, height: 250 }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function createSurface(createGestures) {
  const sent = []
  const sendInput = (event) => sent.push(event)
  const mirrorStore = createMirrorStore('medium')
  const pointerStore = createPointerStore()
  const viewport = createViewport({ viewportStore: createViewportStore(), pointerStore })
  const macKeyboard = createMacKeyboard({ macKeyboardStore: createMacKeyboardStore(), sendInput })
  const { takeModifiers } = macKeyboard
  const macPointer = createMacPointer({ pointerStore, sendInput, takeModifiers })
  const playHaptic = jest.fn()
  const strokes = createGestures({ mirrorStore, viewport, macPointer, macKeyboard, playHaptic })
  viewport.setStage(STAGE, 'whole')

  const toFinger = ({ x, y }, id) => ({ id, x: x + STAGE.width / 2, y: y + STAGE.height / 2 })

  /** The fingers land one after another, as real ones do. */
  function touch(script, { restMs = 0, stepMs = 16, end = () => strokes.lift(0) } = {}) {
    const [first, ...rest] = script.map((fingers) => fingers.map(toFinger))
    first.forEach((_, index) => strokes.land(first.slice(0, index + 1)))
    jest.advanceTimersByTime(restMs)
    for (const fingers of rest) {
      jest.advanceTimersByTime(stepMs)
      strokes.move(fingers)
    }
    end()
  }

  return {
    strokes,
    mirrorStore,
    viewport,
    macKeyboard,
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
  ['two resting fingers', tapScript(2), { restMs: TRACKPAD_HOLD_MS }, []],
  ['a three-finger tap', tapScript(3), {}, []],
  ['a slow move', dragScript(1, 60, 0), { stepMs: 100 }, []],
  ['a pinch', pinchScript(60, 200), {}, []],
  ['a hold and a move', dragScript(1, 60, 0), { restMs: TRACKPAD_HOLD_MS }, ['press', 'release']],
])('%s presses only what it should', (_name, script, pace, expected) => {
  const { touch, buttons } = createSurface(createTrackpad)

  touch(script, pace)

  expect(buttons()).toEqual(expected)
})

test.each([
  [150, 'secondClick'],
  [600, 'click'],
])('a tap %i ms after another is a %s', (gapMs, kind) => {
  const { touch, buttons } = createSurface(createTrackpad)
  touch(tapScript(1))
  jest.advanceTimersByTime(gapMs)

  touch(tapScript(1))

  expect(buttons()).toEqual(['click', kind])
})

test('a drag that the system cancels lets go of the button', () => {
  const { touch, strokes, buttons } = createSurface(createTrackpad)

  touch(dragScript(1, 60, 0), { restMs: TRACKPAD_HOLD_MS, end: strokes.cancel })

  expect(buttons()).toEqual(['press', 'release'])
})

test('a finger that bounces at the end of a scroll does not click', () => {
  const { touch, strokes, buttons } = createSurface(createTrackpad)
  touch(dragScript(2, 0, -120), { end: () => strokes.lift(1) })

  touch(tapScript(2))

  expect(buttons()).not.toContain('rightClick')
})

test('a quick finger takes the cursor further than a slow one', () => {
  const quick = createSurface(createTrackpad)
  const slow = createSurface(createTrackpad)

  quick.touch(dragScript(1, 120, 0), { stepMs: 8 })
  slow.touch(dragScript(1, 120, 0), { stepMs: 60 })

  expect(quick.pointer().cursor.x).toBeGreaterThan(slow.pointer().cursor.x)
})

test('the cursor stops at the screen’s edges', () => {
  const { touch, pointer } = createSurface(createTrackpad)

  touch(dragScript(1, 900, -900))

  expect(pointer().cursor).toEqual({ x: 1, y: 0 })
})

test('the content scrolls as far as the fingers go', () => {
  const { touch, scrolled } = createSurface(createTrackpad)

  touch(dragScript(2, 0, -120))

  expect(scrolled()).toBeCloseTo(-120)
})

test('a flick scrolls on after the fingers lift', () => {
  const { touch, scrolled } = createSurface(createTrackpad)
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
  const { touch, sent } = createSurface(createTrackpad)

  touch(dragScript(3, dx, dy))

  expect(sent).toEqual([{ kind: 'key', key, modifiers: [modifier] }])
})

test.each([
  [10, 900, 5],
  [300, 20, 1],
])('a pinch from %i to %i points stops at a zoom of %i', (from, to, zoom) => {
  const { touch, viewport } = createSurface(createTrackpad)

  touch(pinchScript(from, to))

  expect(viewport.store.getState().zoom).toBe(zoom)
})

test.each([
  ['ignored just after a move, as it is old news', 0, 1],
  ['followed once the finger has rested', 2000, 0.2],
])('the Mac’s own cursor is %s', (_name, restMs, x) => {
  const { touch, macPointer, pointer } = createSurface(createTrackpad)
  touch(dragScript(1, 900, 0))
  jest.advanceTimersByTime(restMs)

  macPointer.followMac({ x: 0.2, y: 0.5 })

  expect(pointer().cursor.x).toBe(x)
})

test('a sticky modifier applies to one click', () => {
  const { touch, macKeyboard, sent } = createSurface(createTrackpad)
  macKeyboard.toggleModifier('command')

  touch(tapScript(1))
  touch(tapScript(1))

  expect(sent.map(({ modifiers }) => modifiers).filter(Boolean)).toEqual([['command'], []])
})

describe('in touch mode', () => {
  const tapAt = (x, y) => [[{ x, y }]]

  test('a tap clicks where it lands, on the frame that was drawn when it landed', () => {
    const { touch, strokes, mirrorStore, sent } = createSurface(createTouchscreen)
    mirrorStore.setState({ drawnFrameId: 7 })
    touch(tapAt(-100, 0), { end: () => mirrorStore.setState({ drawnFrameId: 8 }) })

    strokes.lift(0)

    expect(sent).toMatchObject([{ kind: 'click', touch: { x: 0.25, y: 0.5, frameId: 7 } }])
  })

  test('quick taps on two places are no double click', () => {
    const { touch, buttons } = createSurface(createTouchscreen)

    touch(tapAt(0, 0))
    touch(tapAt(40, 0))

    expect(buttons()).toEqual(['click', 'click'])
  })

  test('a tap beside the picture does nothing', () => {
    const { touch, sent } = createSurface(createTouchscreen)

    touch(tapAt(0, 150))

    expect(sent).toEqual([])
  })

  test('a drag presses where it lands and releases where it ends', () => {
    const { touch, sent } = createSurface(createTouchscreen)

    touch(dragScript(1, 200, 0))

    expect([sent[0], ...sent.slice(-2)]).toMatchObject([
      { kind: 'press', touch: { x: 0.25 } },
      { kind: 'move', x: 0.75 },
      { kind: 'release' },
    ])
  })

  test('a hold keeps the button down', () => {
    const { touch, buttons } = createSurface(createTouchscreen)

    touch(tapScript(1), { restMs: 4 * TOUCH_HOLD_MS, end: jest.fn() })

    expect(buttons()).toEqual(['press'])
  })

  test.each([
    ['scroll the window', 1, -120],
    ['move a zoomed picture', 4, 0],
  ])('two fingers %s', (_name, zoom, distance) => {
    const { touch, viewport, scrolled } = createSurface(createTouchscreen)
    viewport.zoomBy(zoom)

    touch(dragScript(2, 0, -120))

    expect(scrolled()).toBeCloseTo(distance)
  })
})
