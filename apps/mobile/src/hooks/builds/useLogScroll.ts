import type { BuildStatus, LogLine } from '@farperch/protocol'
import type { FlashListRef } from '@shopify/flash-list'
import {
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react'
import { AccessibilityInfo, type ScrollViewProps } from 'react-native'

import {
  listErrors,
  type LogItem,
  mergeLines,
  withGaps,
  withoutDetail,
  withoutErrors,
  wordingOf,
} from '../../services/builds/logLines'
import { useFollowEnd } from '../common/useFollowEnd'

/** An error lands this far down the list, with its step above and its source below. */
const READING_POSITION = 0.3
/** Rows that have just come are still being measured, which moves the line that was scrolled to. */
const SETTLE_MS = 1000

/** Steps through a log's errors or its warnings, and round to the first again. */
export interface IssueStepper {
  issues: LogLine[]
  /** Counts from 1. It is 0 until the first step. */
  position: number
  showNext: () => void
}

function findIssues(rows: LogItem[], level: LogLine['level'], markedSeq?: number) {
  const issues = rows.filter((row) => row.level === level)
  return { issues, position: issues.findIndex(({ seq }) => seq === markedSeq) + 1 }
}

/** While `isHeld`, old lines stop leaving a full log, so that nothing moves under the reader. */
function useHeldLines(lines: LogLine[], isHeld: boolean): LogLine[] {
  const [held, setHeld] = useState<LogLine[]>()
  if (isHeld && !held) setHeld(lines)
  if (!isHeld && held) setHeld(undefined)

  return useMemo(() => {
    if (!held) return lines

    const lastHeldSeq = held.at(-1)?.seq ?? 0
    return held.concat(lines.filter(({ seq }) => seq > lastHeldSeq))
  }, [held, lines])
}

/** Gives a log's rows, and keeps the list at their end, at an issue, or where the reader is. */
export function useLogScroll(
  list: RefObject<FlashListRef<LogItem> | null>,
  lines: LogLine[],
  { isFull, status }: { isFull: boolean; status: BuildStatus },
) {
  const [opensAtError] = useState(() => status === 'failed' && listErrors(lines).length > 0)
  const end = useFollowEnd(list, !opensAtError)
  const [markedSeq, setMarkedSeq] = useState<number>()
  const [fetched, setFetched] = useState<{ lines: LogLine[]; seqToShow?: number }>({ lines: [] })
  const held = useHeldLines(lines, !end.isFollowing)
  const rowsInView = useRef<LogItem[]>(undefined)
  const settling = useRef<{ seq: number; until: number }>(undefined)

  const rows = useMemo(() => {
    const merged = mergeLines(held, fetched.lines)
    const allRows = withGaps(status === 'succeeded' ? withoutErrors(merged) : merged)
    return isFull ? allRows : withoutDetail(allRows)
  }, [held, fetched, isFull, status])

  function scrollToLine(wantedSeq: number): void {
    const index = rows.findIndex(({ seq }) => seq >= wantedSeq)
    if (!list.current || index === -1) return

    end.stopFollowing()
    void list.current.scrollToIndex({ index, viewPosition: READING_POSITION })
  }

  function showLine(seq: number): void {
    settling.current = { seq, until: Date.now() + SETTLE_MS }
    scrollToLine(seq)
  }

  function findSettlingSeq(): number | undefined {
    return settling.current && Date.now() < settling.current.until
      ? settling.current.seq
      : undefined
  }

  function keepLineInView(): void {
    const seq = findSettlingSeq()
    if (seq !== undefined) scrollToLine(seq)
  }

  function showEnd(): void {
    settling.current = undefined
    end.jumpToEnd()
  }

  function showNextIssue(level: LogLine['level']): void {
    const { issues, position } = findIssues(rows, level, markedSeq)
    const next = issues[position] ?? issues[0]
    if (!next) return

    setMarkedSeq(next.seq)
    showLine(next.seq)
    AccessibilityInfo.announceForAccessibility(wordingOf(next))
  }

  const listProps = {
    ...end.listProps,
    onLayout(event) {
      end.listProps.onLayout(event)
      keepLineInView()
    },
    onContentSizeChange(width, height) {
      end.listProps.onContentSizeChange(width, height)
      keepLineInView()
    },
    onScrollBeginDrag() {
      settling.current = undefined
      end.listProps.onScrollBeginDrag()
    },
    onScroll(event) {
      end.listProps.onScroll(event)
      // The event of the last scroll to the end can come late, and would start following again.
      if (findSettlingSeq() !== undefined) end.stopFollowing()

      const visible = list.current?.computeVisibleIndices()
      rowsInView.current = visible && rows.slice(visible.startIndex, visible.endIndex + 1)
    },
  } satisfies ScrollViewProps

  // The full log has other rows, so the same offset would show some other part of it.
  const keepPlace = useEffectEvent(() => {
    const inView = rowsInView.current ?? rows
    const marked = inView.find(({ seq }) => seq === markedSeq)
    if (end.isFollowing && !marked) return

    const read = marked ?? inView[Math.floor(inView.length * READING_POSITION)]
    if (read) scrollToLine(read.seq)
  })
  useEffect(() => keepPlace(), [isFull])

  // Fetched lines push the reader's place down the list, so the list goes after it.
  const showFetched = useEffectEvent((seq: number) => showLine(seq))
  useEffect(() => {
    if (fetched.seqToShow !== undefined) showFetched(fetched.seqToShow)
  }, [fetched])

  const addFetchedLines = useCallback((page: LogLine[], seqToShow: number) => {
    setFetched((earlier) => ({ lines: [...earlier.lines, ...page], seqToShow }))
  }, [])

  return {
    rows,
    markedSeq,
    /** The reader has scrolled or stepped to a line of their own choice. */
    hasChosenPlace: markedSeq !== undefined || !(opensAtError || end.isFollowing),
    isAwayFromEnd: end.isAwayFromEnd,
    jumpToEnd: showEnd,
    addFetchedLines,
    errors: { ...findIssues(rows, 'error', markedSeq), showNext: () => showNextIssue('error') },
    warnings: {
      ...findIssues(rows, 'warning', markedSeq),
      showNext: () => showNextIssue('warning'),
    },
    listProps,
  }
}
