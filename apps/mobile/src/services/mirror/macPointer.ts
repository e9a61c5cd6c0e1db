import type { ButtonInput, Modifier, ScreenPoint, ScreenTouch } from '@farperch/protocol'

import type { InputMode, PointerStore } from '../../stores/pointerStore'
import { clamp, distance } from './geometry'
import type { SendInput } from './inputSender'

const DOUBLE_TAP_MS = 350
/** A fraction of the picture's size. It is about a fingertip on a phone. */
const DOUBLE_TAP_DISTANCE = 0.04
/** For this long after a move, the Mac may still report older cursor positions. */
const ECHO_MS = 1000

interface Dependencies {
  pointerStore: PointerStore
  sendInput: SendInput
  takeModifiers: () => Modifier[]
}

export type MacPointer = ReturnType<typeof createMacPointer>

/** Moves the phone's cursor immediately, and sends it to the Mac. Positions run from 0 to 1. */
export function createMacPointer({ pointerStore, sendInput, takeModifiers }: Dependencies) {
  let movedAt = -Infinity
  let lastClick: { at: number; place: ScreenPoint } | undefined

  const cursor = () => pointerStore.getState().cursor

  function placeCursor({ x, y }: ScreenPoint): void {
    pointerStore.setState({ cursor: { x: clamp(x, 0, 1), y: clamp(y, 0, 1) } })
    movedAt = Date.now()
  }

  function moveTo(place: ScreenPoint): void {
    placeCursor(place)
    lastClick = undefined
    sendInput({ kind: 'move', ...cursor() })
  }

  function followMac(place: ScreenPoint): void {
    if (Date.now() - movedAt > ECHO_MS) pointerStore.setState({ cursor: place })
  }

  /** Sends a button event at the touch or, with no touch, at the cursor. */
  function sendButton(kind: ButtonInput['kind'], touch?: ScreenTouch): void {
    if (touch) placeCursor(touch)
    // The Mac's own pointer may be outside the picture, so it is brought to where the phone shows it.
    else sendInput({ kind: 'move', ...cursor() })

    sendInput({ kind, modifiers: takeModifiers(), touch })
  }

  /** The first click is sent immediately, without waiting to see whether a second follows. */
  function click(touch?: ScreenTouch): void {
    const place = touch ?? cursor()
    const isSecond =
      lastClick !== undefined &&
      Date.now() - lastClick.at < DOUBLE_TAP_MS &&
      distance(lastClick.place, place) < DOUBLE_TAP_DISTANCE

    lastClick = isSecond ? undefined : { at: Date.now(), place }
    sendButton(isSecond ? 'secondClick' : 'click', touch)
  }

  function press(touch?: ScreenTouch): void {
    pointerStore.setState({ isDragging: true })
    sendButton('press', touch)
  }

  function release(): void {
    if (!pointerStore.getState().isDragging) return

    pointerStore.setState({ isDragging: false })
    sendInput({ kind: 'release' })
  }

  return {
    store: pointerStore,
    setMode: (mode: InputMode) => pointerStore.setState({ mode }),
    moveTo,
    moveBy: ({ x, y }: ScreenPoint) => moveTo({ x: cursor().x + x, y: cursor().y + y }),
    followMac,
    click,
    rightClick: (touch?: ScreenTouch) => sendButton('rightClick', touch),
    press,
    release,
    scrollBy: ({ x, y }: ScreenPoint) => sendInput({ kind: 'scroll', dx: x, dy: y }),
  }
}
