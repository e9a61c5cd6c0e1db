import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useCallback, useRef, useState } from 'react'
import type { ScrollViewProps } from 'react-native'

/** Taller than a status row, because replacing that row can lower the offset by its height. */
const NEAR_END_POINTS = 64

interface Viewport {
  offset: number
  height: number
  contentHeight: number
}

const showsEnd = ({ offset, height, contentHeight }: Viewport) =>
  contentHeight - height - offset < NEAR_END_POINTS

/** Keeps a growing list at its end, until the user scrolls up. Spread `listProps` on the list. */
export function useFollowEnd<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  startsFollowing = true,
) {
  const [isFollowing, setIsFollowing] = useState(startsFollowing)
  const [isEndInView, setIsEndInView] = useState(true)
  const viewport = useRef<Viewport>({ offset: 0, height: 0, contentHeight: 0 })
  const lastScroll = useRef<Viewport>(undefined)
  const isDragged = useRef(false)
  const repeatFrame = useRef(0)
  const stopFollowing = useCallback(() => {
    cancelAnimationFrame(repeatFrame.current)
    setIsFollowing(false)
  }, [])

  function scrollToEnd(): void {
    const sendCommand = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })

    // Sent again next frame: Android scrolls before it mounts the new rows, and finds the old end.
    sendCommand()
    cancelAnimationFrame(repeatFrame.current)
    repeatFrame.current = requestAnimationFrame(sendCommand)
  }

  function startDrag(): void {
    cancelAnimationFrame(repeatFrame.current)
    isDragged.current = true
  }

  function jumpToEnd(): void {
    setIsFollowing(true)
    scrollToEnd()
  }

  function resize(change: Partial<Viewport>): void {
    viewport.current = { ...viewport.current, ...change }

    if (!isFollowing) setIsEndInView(showsEnd(viewport.current))
    // Scrolling during a drag would let a fast stream pull the list away from the user.
    else if (!isDragged.current) scrollToEnd()
  }

  function scroll(next: Viewport): void {
    const last = lastScroll.current ?? next
    const hasMovedUp = next.offset < last.offset
    // The offset also drops when rows shrink, as on rotation, which is not a user scroll.
    const isResized = next.contentHeight < last.contentHeight || next.height !== last.height

    if (showsEnd(next)) setIsFollowing(true)
    else if (hasMovedUp && (isDragged.current || !isResized)) stopFollowing()
    else if (hasMovedUp && isFollowing) scrollToEnd()

    setIsEndInView(showsEnd(next))
    viewport.current = next
    lastScroll.current = next
  }

  const listProps = {
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) =>
      scroll({
        offset: contentOffset.y,
        height: layoutMeasurement.height,
        contentHeight: contentSize.height,
      }),
    onScrollBeginDrag: startDrag,
    onScrollEndDrag: () => (isDragged.current = false),
    onContentSizeChange: (_width, contentHeight) => resize({ contentHeight }),
    onLayout: ({ nativeEvent }) => resize({ height: nativeEvent.layout.height }),
  } satisfies ScrollViewProps

  return {
    isFollowing,
    isAwayFromEnd: !isFollowing && !isEndInView,
    jumpToEnd,
    stopFollowing,
    listProps,
  }
}
