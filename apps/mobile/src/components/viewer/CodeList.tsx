import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useColumnWidth } from '../../hooks/useColumnWidth'
import { type CodeDocument, findRowIndex, type Stretch } from '../../services/viewer/codeDocument'
import { countColumns, countWidestColumns } from '../../services/viewer/rowLayout'
import type { LineRange } from '../../services/viewer/selection'
import { space } from '../../theme'
import { CodeRow } from './CodeRow'
import { countGutterColumns } from './NumberedLine'

/** How many rows show above a line that is brought into view. */
const CONTEXT_ROWS = 3

interface Props {
  document: CodeDocument
  wrapsLines: boolean
  selected?: LineRange
  matches: Stretch[]
  currentMatch?: Stretch
  /** Brought into view whenever it is another object, as the current match is. */
  destination?: Stretch
  onTapLine: (line: number) => void
}

export function CodeList({ wrapsLines, selected, currentMatch, destination, ...shared }: Props) {
  const { document } = shared
  const list = useRef<FlashListRef<Stretch>>(null)
  const sideways = useRef<ScrollView>(null)
  const screenWidth = useWindowDimensions().width
  const columnWidth = useColumnWidth()

  const widestColumns = useMemo(
    () => (wrapsLines ? 0 : countWidestColumns(document)),
    [document, wrapsLines],
  )
  const widthUpTo = (columns: number) =>
    (countGutterColumns(document.lines.length) + columns) * columnWidth + space.xl

  function findTopIndex({ line, start }: Stretch): number {
    const index = findRowIndex(document, line, start)
    const above = document.rows.slice(Math.max(index - CONTEXT_ROWS, 0), index)
    const isContextTall =
      wrapsLines && above.some((row) => widthUpTo(row.end - row.start) > screenWidth * 3)

    return isContextTall ? index : index - above.length
  }

  const [firstIndex] = useState(() => (destination ? findTopIndex(destination) : 0))
  const [hasLoaded, setHasLoaded] = useState(false)

  const show = useEffectEvent((place: Stretch) => {
    const rowStart = document.rows[findRowIndex(document, place.line, place.start)]?.start ?? 0
    const rightEdge = widthUpTo(countColumns(document, { ...place, start: rowStart }))

    if (!wrapsLines)
      sideways.current?.scrollTo({ x: Math.max(rightEdge - screenWidth, 0), animated: false })
    void list.current?.scrollToIndex({ index: findTopIndex(place), animated: false })
  })

  useEffect(() => {
    if (hasLoaded && destination) show(destination)
  }, [hasLoaded, destination])

  useEffect(() => {
    if (hasLoaded && currentMatch) show(currentMatch)
  }, [hasLoaded, currentMatch])

  useEffect(() => {
    if (wrapsLines) sideways.current?.scrollTo({ x: 0, animated: false })
  }, [wrapsLines])

  return (
    <ScrollView
      ref={sideways}
      horizontal
      bounces={false}
      scrollEnabled={!wrapsLines}
      keyboardShouldPersistTaps="handled"
    >
      <View style={{ width: Math.max(screenWidth, widthUpTo(widestColumns)) }}>
        <FlashList
          ref={list}
          data={document.rows}
          initialScrollIndex={firstIndex || undefined}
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
