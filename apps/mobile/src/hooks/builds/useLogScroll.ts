import type { LogLine } from '@farperch/protocol'
import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useEffectEvent, useMemo, useRef } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

import { withoutDetail } from '../../services/builds/logTexts'
import { useFollowEnd } from '../common/useFollowEnd'
import { useErrorJumps } from './useErrorJumps'
import { useHeldLines } from './useHeldLines'

/** An error lands this far down the list, with its step above and its source below. */
const READING_POSITION = 0.3

/** Gives a log's rows, and keeps the list at their end, at an error, or where the reader is. */
export function useLogScroll(
  list: RefObject<FlashListRef<LogLine> | null>,
  lines: LogLine[],
  isFull: boolean,
) {
  const { isFollowing, jumpToEnd, stopFollowing, listProps } = useFollowEnd(list)
  const held = useHeldLines(lines, !isFollowing)
  const rows = useMemo(() => (isFull ? held : withoutDetail(held)), [held, isFull])
  const rowsInView = useRef<LogLine[]>(undefined)

  function scrollToRow(index: number): void {
    if (!list.current) return

    const overflows =
      list.current.getChildContainerDimensions().height >= list.current.getWindowSize().height
    if (!overflows) return

    stopFollowing()
    void list.current.scrollToIndex({ index, viewPosition: READING_POSITION })
  }

  const errorJumps = useErrorJumps(rows, scrollToRow)

  function onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    listProps.onScroll(event)

    const visible = list.current?.computeVisibleIndices()
    rowsInView.current = visible && rows.slice(visible.startIndex, visible.endIndex + 1)
  }

  // The full log has other rows, so the same offset would show some other part of it.
  const keepPlace = useEffectEvent(() => {
    const inView = rowsInView.current ?? rows
    const marked = inView.find(({ seq }) => seq === errorJumps.markedSeq)
    if (isFollowing && !marked) return

    const read = marked ?? inView[Math.floor(inView.length * READING_POSITION)]
    if (read) scrollToRow(rows.findIndex(({ seq }) => seq >= read.seq))
  })
  useEffect(() => keepPlace(), [isFull])

  return {
    rows,
    isFollowing,
    jumpToEnd,
    errorJumps,
    listProps: { ...listProps, onScroll },
  }
}
