import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useState } from 'react'

import type { Block } from '../../services/chat/transcript/blocks'
import { findLandingPlace } from '../../services/chat/transcript/landing'
import type { Landing } from '../../stores/transcriptStore'

const POINTS_ABOVE_MATCH = 120
/** Longer than the 100 ms for which FlashList repeats its first scroll, with offsets that go stale. */
const SETTLE_MS = 300

/** Opens the list at a search's match, and keeps it there while the rows around it are measured. */
export function useLanding(
  list: RefObject<FlashListRef<Block> | null>,
  blocks: Block[],
  landing?: Landing,
) {
  const [place] = useState(() => landing && findLandingPlace(blocks, landing))
  const [rowTop, setRowTop] = useState<number>()
  const [viewOffset, setViewOffset] = useState(-POINTS_ABOVE_MATCH)
  const [isSettled, setIsSettled] = useState(false)

  useEffect(() => {
    if (rowTop === undefined || isSettled) return

    const timer = setTimeout(() => {
      const offset = rowTop + viewOffset
      list.current?.scrollToOffset({ offset, animated: false, skipFirstItemOffset: false })
      setIsSettled(true)
    }, SETTLE_MS)
    return () => clearTimeout(timer)
  }, [list, rowTop, viewOffset, isSettled])

  if (!landing || !place) return {}

  const { key, depth } = place
  const index = blocks.findIndex((block) => block.key === key)

  // A match can lie screens below the top of a long table or block of code.
  function measureRow(): void {
    const row = list.current?.getLayout(index)
    if (!row?.isHeightMeasured || isSettled) return

    setRowTop(row.y)
    setViewOffset(depth * row.height - POINTS_ABOVE_MATCH)
  }

  const landingProps = {
    initialScrollIndex: index,
    initialScrollIndexParams: { viewOffset },
    onCommitLayoutEffect: measureRow,
    onTouchStart: () => setIsSettled(true),
  }
  return { foundKey: key, landingProps }
}
