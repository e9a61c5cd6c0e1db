import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef, useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

const NEAR_END_POINTS = 32

/** Keeps a growing list at its end, until the user scrolls up. Spread `listProps` on the list. */
export function useFollowEnd<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  startsFollowing = true,
) {
  const [isFollowing, setIsFollowing] = useState(startsFollowing)
  const lastOffset = useRef(0)

  function scrollToEnd(): void {
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  }

  function keepUp(): void {
    if (isFollowing) scrollToEnd()
  }

  // New rows also take the end out of view. Only a scroll upwards is the user's doing.
  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    const isNearEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END_POINTS

    if (isNearEnd || contentOffset.y < lastOffset.current) setIsFollowing(isNearEnd)
    lastOffset.current = contentOffset.y
  }

  function jumpToEnd(): void {
    setIsFollowing(true)
    scrollToEnd()
  }

  return {
    isFollowing,
    jumpToEnd,
    stopFollowing: () => setIsFollowing(false),
    listProps: { onScroll, onContentSizeChange: keepUp, onLayout: keepUp },
  }
}
