import { useRef, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

/** A smaller movement is a resting finger's tremble, and not a scroll. */
const MIN_SCROLL_POINTS = 8

/** `floating` is over the list's rows, and `resting` is in the room above the first of them. */
export type HeaderPlace = 'resting' | 'floating' | 'hidden'

/** A list's header that slides off as the user reads on, and comes back when they scroll up. */
export function useSlidingHeader() {
  const [place, setPlace] = useState<HeaderPlace>('resting')
  const lastOffset = useRef(0)

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y
    const toEnd = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset
    const moved = offset - lastOffset.current
    const isAtStart = offset < MIN_SCROLL_POINTS
    if (!isAtStart && Math.abs(moved) < MIN_SCROLL_POINTS) return

    lastOffset.current = offset
    // At its end, a list also moves up when it bounces back or a row shrinks.
    const isScrollingUp = moved < 0 && toEnd > MIN_SCROLL_POINTS
    if (isAtStart) setPlace('resting')
    else setPlace(isScrollingUp ? 'floating' : 'hidden')
  }

  return { place, onScroll }
}
