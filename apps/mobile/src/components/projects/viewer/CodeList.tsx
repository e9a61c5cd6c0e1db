import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useColumnWidth } from '../../../hooks/code/useColumnWidth'
import { usePane } from '../../../hooks/common/usePane'
import { useTextScale } from '../../../hooks/common/useTextScale'
import {
  type CodeDocument,
  findRowIndex,
  type LineSegment,
} from '../../../services/projects/viewer/codeDocument'
import { countColumns, countWidestColumns } from '../../../services/projects/viewer/rowLayout'
import type { LineRange } from '../../../services/projects/viewer/selection'
import { space, textVariants } from '../../../theme'
import { CodeRow } from './CodeRow'
import { countGutterColumns } from './NumberedLine'
import { ReflowingList } from './ReflowingList'

/** How much of the preceding code stays visible above a line that is scrolled to. */
const CONTEXT_ABOVE_POINTS = 48

interface Props {
  document: CodeDocument
  wrapsLines: boolean
  selected?: LineRange
  matches: LineSegment[]
  currentMatch?: LineSegment
  /** The list scrolls here whenever this object's identity changes, as for `currentMatch`. */
  destination?: LineSegment
  onTapLine?: (line: number) => void
}

export function CodeList({ wrapsLines, selected, currentMatch, destination, ...shared }: Props) {
  const { document } = shared
  const list = useRef<FlashListRef<LineSegment>>(null)
  const scroller = useRef<ScrollView>(null)
  const paneWidth = usePane().width
  const columnWidth = useColumnWidth()
  const lineHeight = textVariants.code.lineHeight * useTextScale()

  const widestColumns = useMemo(
    () => (wrapsLines ? 0 : countWidestColumns(document)),
    [document, wrapsLines],
  )
  const widthUpTo = (columns: number) =>
    (countGutterColumns(document.lines.length) + columns) * columnWidth + space.xl

  /** Returns the row index and the scroll offsets that bring `segment` into view. */
  function locate(segment: LineSegment) {
    const index = findRowIndex(document, segment.line, segment.start)
    const start = document.rows[index]?.start ?? 0
    const rightEdge = widthUpTo(countColumns(document, { ...segment, start }))
    const overflowX = Math.max(rightEdge - paneWidth, 0)

    // A wrapped row can be taller than the screen, so scroll to the visual line within it.
    const wrapsAbove = wrapsLines ? Math.ceil(overflowX / (paneWidth - widthUpTo(0))) : 0
    return { index, overflowX, viewOffset: wrapsAbove * lineHeight - CONTEXT_ABOVE_POINTS }
  }

  const [firstScroll] = useState(() => destination && locate(destination))
  const [hasLoaded, setHasLoaded] = useState(false)

  const show = useEffectEvent((segment: LineSegment) => {
    const { index, overflowX, viewOffset } = locate(segment)
    if (!wrapsLines) scroller.current?.scrollTo({ x: overflowX, animated: false })
    void list.current?.scrollToIndex({ index, animated: false, viewOffset })
  })

  useEffect(() => {
    if (hasLoaded && destination) show(destination)
  }, [hasLoaded, destination])

  useEffect(() => {
    if (hasLoaded && currentMatch) show(currentMatch)
  }, [hasLoaded, currentMatch])

  useEffect(() => {
    if (wrapsLines) scroller.current?.scrollTo({ x: 0, animated: false })
  }, [wrapsLines])

  return (
    <ScrollView
      ref={scroller}
      horizontal
      bounces={false}
      scrollEnabled={!wrapsLines}
      keyboardShouldPersistTaps="handled"
    >
      <View style={{ width: Math.max(paneWidth, widthUpTo(widestColumns)) }}>
        <ReflowingList
          ref={list}
          layoutKey={wrapsLines ? 'wrapped' : 'unwrapped'}
          data={document.rows}
          initialScrollIndex={firstScroll?.index}
          initialScrollIndexParams={{ viewOffset: firstScroll?.viewOffset }}
          onLoad={() => setHasLoaded(true)}
          keyExtractor={({ line, start }) => `${line}:${start}`}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          contentContainerStyle={styles.content}
          renderItem={({ item: row }) => (
            <CodeRow
              {...shared}
              row={row}
              currentMatch={currentMatch?.line === row.line ? currentMatch : undefined}
              isSelected={
                selected !== undefined && row.line >= selected.first && row.line <= selected.last
              }
            />
          )}
        />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.sm },
})
