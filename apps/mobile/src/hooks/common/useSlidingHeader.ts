import { useRef, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

/** Smaller scrolls are ignored as jitter from a resting finger. */
const MIN_SCROLL_POINTS = 8

/** `resting` is above the list's first row, and `floating` overlays the rows. */
export type HeaderState = 'resting' | 'floating' | 'hidden'

/** Hides a list's header on a scroll down, and shows it again on a scroll up. */
export function useSlidingHeader() {
  const [state, setState] = useState<HeaderState>('resting')
  const lastOffset = useRef(0)

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y
    const toEnd = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset
    const moved = offset - lastOffset.current
    const isAtStart = offset < MIN_SCROLL_POINTS
    if (!isAtStart && Math.abs(moved) < MIN_SCROLL_POINTS) return

    lastOffset.current = offset
    // At the end of the list, a bounce or a shrinking row also lowers the offset.
    const isScrollingUp = moved < 0 && toEnd > MIN_SCROLL_POINTS
    if (isAtStart) setState('resting')
    else setState(isScrollingUp ? 'floating' : 'hidden')
  }

  return { state, onScroll }
}
