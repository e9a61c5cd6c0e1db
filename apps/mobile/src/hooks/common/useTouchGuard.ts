import { useId, useLayoutEffect, useRef } from 'react'
import type { GestureResponderEvent } from 'react-native'

import { REACTION_MS, TOUCH_TARGET } from '../../theme'

interface Touch {
  control: string
  time: number
  x: number
  y: number
}

/** Shared by all controls, because the two halves of a double tap can land on different ones. */
let lastTap: Touch | undefined

// The clock can be set back, which must not leave controls dead.
const isRecent = (time: number) => Math.abs(Date.now() - time) < REACTION_MS

function repeatsTapOnAnotherControl({ control, x, y }: Touch): boolean {
  if (!lastTap || lastTap.control === control || !isRecent(lastTap.time)) return false

  return Math.hypot(x - lastTap.x, y - lastTap.y) < TOUCH_TARGET / 2
}

/**
 * Spots a touch that was meant for whatever stood in a control's place before: one that lands
 * sooner than anyone could have seen the control, or the second half of a double tap on another.
 */
export function useTouchGuard(label = '') {
  const control = `${useId()} ${label}`
  const shownAt = useRef(0)
  const current = useRef<Touch & { isStray: boolean }>(undefined)

  // The time is taken at the commit, because a slow render comes before anything is on screen.
  useLayoutEffect(() => {
    shownAt.current = Date.now()
  }, [])

  function beginTouch({ nativeEvent }: GestureResponderEvent): void {
    const touch = { control, time: Date.now(), x: nativeEvent.pageX, y: nativeEvent.pageY }
    current.current = {
      ...touch,
      isStray: isRecent(shownAt.current) || repeatsTapOnAnotherControl(touch),
    }
  }

  /** A press by a keyboard or a screen reader has no touch, and always counts. */
  function acceptPress(): boolean {
    const touch = current.current
    current.current = undefined
    if (touch?.isStray) return false

    lastTap = touch && { ...touch, time: Date.now() }
    return true
  }

  return { beginTouch, acceptPress }
}
