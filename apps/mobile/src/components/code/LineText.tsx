import { StyleSheet, Text as NativeText, type TextStyle, View } from 'react-native'

import { useColumnWidth } from '../../hooks/code/useColumnWidth'
import type { Extent, LineLayout } from '../../services/code/lineLayout'
import { Text } from '../ui/Text'
import { Spans } from './Spans'

interface Props {
  layout: LineLayout
  /** Styles a marked range. It replaces the syntax colours, which are hard to read on a mark. */
  styleMark: (mark: Extent) => TextStyle
}

/** One line of code. It fills the rest of its row, and wraps under its own indent. */
export function LineText({ layout: { indentColumns, pieces }, styleMark }: Props) {
  const indentWidth = useColumnWidth() * indentColumns

  return (
    <>
      <View style={[styles.indent, { width: indentWidth }]} />
      <Text variant="code" style={styles.code}>
        {pieces.map(({ spans, mark }, index) =>
          mark ? (
            <NativeText key={index} style={styleMark(mark)}>
              {spans.map(({ text }) => text).join('')}
            </NativeText>
          ) : (
            <Spans key={index} spans={spans} />
          ),
        )}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  // At a large text size, a deep indent could otherwise take the whole row.
  indent: { maxWidth: '35%' },
  code: { flex: 1, minWidth: 0 },
})
