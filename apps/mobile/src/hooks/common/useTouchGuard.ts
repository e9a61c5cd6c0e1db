import { useId, useLayoutEffect, useRef } from 'react'
import type { GestureResponderEvent } from 'react-native'

import { REACTION_MS, TOUCH_TARGET } from '../../theme'

interface Touch {
  control: string
  time: number
  x: number
  y: number
}

/** Shared by all controls, because the two taps of a double tap can hit different controls. */
let lastTap: Touch | undefined

// `Math.abs` keeps controls working after the system clock is set back.
const isRecent = (time: number) => Math.abs(Date.now() - time) < REACTION_MS

function repeatsTapOnAnotherControl({ control, x, y }: Touch): boolean {
  if (!lastTap || lastTap.control === control || !isRecent(lastTap.time)) return false

  return Math.hypot(x - lastTap.x, y - lastTap.y) < TOUCH_TARGET / 2
}

/**
 * Rejects a touch meant for the control that was here before: one that arrives before the user
 * could have seen this control, or the second tap of a double tap on another control.
 */
export function useTouchGuard(label = '') {
  const control = `${useId()} ${label}`
  const shownAt = useRef(0)
  const current = useRef<Touch & { isStray: boolean }>(undefined)

  // Timed from the commit, because the control is not on screen during a slow render.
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

  /** A keyboard or screen-reader press has no touch, and is always accepted. */
  function acceptPress(): boolean {
    const touch = current.current
    current.current = undefined
    if (touch?.isStray) return false

    lastTap = touch && { ...touch, time: Date.now() }
    return true
  }

  return { beginTouch, acceptPress }
}
