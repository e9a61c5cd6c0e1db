import type { ScreenPoint } from '@farperch/protocol'

import type { PointerStore } from '../../stores/pointerStore'
import { clamp } from './geometry'
import type { SendInput } from './sendInput'

const DOUBLE_TAP_MS = 350
/** Until then, the Mac may still be telling of places that the finger has left. */
const ECHO_MS = 1000

interface Dependencies {
  pointerStore: PointerStore
  sendInput: SendInput
  onButton: () => void
}

export type MacPointer = ReturnType<typeof createMacPointer>

/** The phone moves its own cursor at once, and tells the Mac where. Distances are in screens. */
export function createMacPointer({ pointerStore, sendInput, onButton }: Dependencies) {
  let movedAt = -Infinity
  let clickedAt = -Infinity

  /** The Mac's own pointer may be on another display, so it is brought to where the phone shows it. */
  const aim = () => sendInput({ kind: 'move', ...pointerStore.getState().cursor })

  function moveBy(step: ScreenPoint): void {
    const { x, y } = pointerStore.getState().cursor
    pointerStore.setState({ cursor: { x: clamp(x + step.x, 0, 1), y: clamp(y + step.y, 0, 1) } })
    movedAt = Date.now()
    clickedAt = -Infinity
    aim()
  }

  function followMac(cursor: ScreenPoint): void {
    if (Date.now() - movedAt > ECHO_MS) pointerStore.setState({ cursor })
  }

  function sendButton(kind: 'click' | 'secondClick' | 'rightClick' | 'press' | 'release'): void {
    aim()
    sendInput({ kind })
    onButton()
  }

  /** The first click goes at once, with no wait to see whether a second follows. */
  function click(): void {
    const isSecond = Date.now() - clickedAt < DOUBLE_TAP_MS
    clickedAt = isSecond ? -Infinity : Date.now()
    sendButton(isSecond ? 'secondClick' : 'click')
  }

  function setDragging(isDragging: boolean): void {
    pointerStore.setState({ isDragging })
    sendButton(isDragging ? 'press' : 'release')
  }

  return {
    moveBy,
    followMac,
    click,
    rightClick: () => sendButton('rightClick'),
    setDragging,
    scrollBy: ({ x, y }: ScreenPoint) => sendInput({ kind: 'scroll', dx: x, dy: y }),
  }
}
