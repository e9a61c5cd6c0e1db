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
  displayTextOf,
} from '../../services/builds/logLines'
import { useFollowEnd } from '../common/useFollowEnd'

/** A line scrolls to this fraction of the list's height, to show context above and below. */
const READING_POSITION = 0.3
/** How long a scroll keeps being repeated, because measuring new rows moves its target. */
const SETTLE_MS = 1000

/** Steps through a log's errors or its warnings, wrapping around after the last. */
export interface IssueStepper {
  issues: LogLine[]
  /** The current issue's 1-based position, or 0 before the first step. */
  position: number
  showNext: () => void
}

function findIssues(rows: LogItem[], level: LogLine['level'], markedSeq?: number) {
  const issues = rows.filter((row) => row.level === level)
  return { issues, position: issues.findIndex(({ seq }) => seq === markedSeq) + 1 }
}

/** While `isHeld`, keeps the old lines that a full log drops, so that the rows do not shift. */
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

/** Returns a log's rows and manages its scrolling: following the end, and jumping to issues. */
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
    AccessibilityInfo.announceForAccessibility(displayTextOf(next))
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
      // A late event from the last scroll to the end would otherwise turn following back on.
      if (findSettlingSeq() !== undefined) end.stopFollowing()

      const visible = list.current?.computeVisibleIndices()
      rowsInView.current = visible && rows.slice(visible.startIndex, visible.endIndex + 1)
    },
  } satisfies ScrollViewProps

  // Toggling the full log changes the rows, so scroll back to the line that was in view.
  const keepPlace = useEffectEvent(() => {
    const inView = rowsInView.current ?? rows
    const marked = inView.find(({ seq }) => seq === markedSeq)
    if (end.isFollowing && !marked) return

    const read = marked ?? inView[Math.floor(inView.length * READING_POSITION)]
    if (read) scrollToLine(read.seq)
  })
  useEffect(() => keepPlace(), [isFull])

  // Fetched lines shift the rows, so scroll to the requested line once they are in the list.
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
    /** True once the user has scrolled away from the end or jumped to an issue. */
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
