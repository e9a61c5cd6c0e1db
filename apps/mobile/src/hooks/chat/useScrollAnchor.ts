import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react'
import { Dimensions } from 'react-native'

import type { Block } from '../../services/chat/transcript/blocks'
import { findMatchPosition, type MatchPosition } from '../../services/chat/transcript/matchPosition'
import type { SearchTarget } from '../../stores/transcriptStore'

const POINTS_ABOVE_MATCH = 120
/** Must exceed the 100 ms in which FlashList repeats its initial scroll with stale offsets. */
const SETTLE_MS = 300

/** A position within a row, and its wanted distance from the top of the viewport. */
type Anchor = MatchPosition & { pointsAbove: number }

/**
 * FlashList loses its scroll position when it measures many rows at once: on opening at a search
 * match, and on rotation. This restores the position once the anchor row's layout is stable.
 */
export function useScrollAnchor(
  list: RefObject<FlashListRef<Block> | null>,
  blocks: Block[],
  { searchTarget, isFollowing }: { searchTarget?: SearchTarget; isFollowing: boolean },
) {
  const [match] = useState(() => searchTarget && findMatchPosition(blocks, searchTarget))
  const [anchor, setAnchor] = useState(match && { ...match, pointsAbove: POINTS_ABOVE_MATCH })
  const [rowTop, setRowTop] = useState<number>()
  const [viewOffset, setViewOffset] = useState(-POINTS_ABOVE_MATCH)
  const topAnchor = useRef<Anchor>(undefined)
  const indexOf = (place: MatchPosition) => blocks.findIndex(({ key }) => key === place.key)

  function recordTopAnchor(): void {
    if (!list.current) return

    const index = list.current.getFirstVisibleIndex()
    const top = list.current.getAbsoluteLastScrollOffset() - list.current.getFirstItemOffset()
    const row = list.current.getLayout(index)
    const key = blocks[index]?.key
    if (!row?.height || !key) return

    topAnchor.current = { key, depth: (top - row.y) / row.height, pointsAbove: 0 }
  }

  function measureAnchor(): void {
    const row = anchor && list.current?.getLayout(indexOf(anchor))
    if (!anchor || !row?.isHeightMeasured) return

    setRowTop(row.y)
    setViewOffset(anchor.depth * row.height - anchor.pointsAbove)
  }

  function clearAnchor(): void {
    setAnchor(undefined)
    setRowTop(undefined)
  }

  const anchorAtTop = useEffectEvent(() => {
    if (!isFollowing) setAnchor(anchor ?? topAnchor.current)
  })
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', () => anchorAtTop())
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    if (rowTop === undefined) return

    const timer = setTimeout(() => {
      const offset = rowTop + viewOffset
      list.current?.scrollToOffset({ offset, animated: false, skipFirstItemOffset: false })
      clearAnchor()
    }, SETTLE_MS)
    return () => clearTimeout(timer)
  }, [list, rowTop, viewOffset])

  const found = searchTarget && match
  const listProps = {
    onCommitLayoutEffect: measureAnchor,
    onTouchStart: clearAnchor,
    ...(found && { initialScrollIndex: indexOf(found), initialScrollIndexParams: { viewOffset } }),
  }
  return { foundKey: found?.key, onScroll: recordTopAnchor, clearAnchor, listProps }
}
