import { memo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useTextScale } from '../../../hooks/common/useTextScale'
import type { Alignment, TableBlock } from '../../../services/code/markdown/blocks'
import type { Run } from '../../../services/code/markdown/inline'
import { codeSurface, colors, space } from '../../../theme'
import { Text } from '../../ui/Text'
import { Runs } from './Runs'

const CHARACTER_WIDTH = 8.2
const CELL_PADDING = 10
const MAX_COLUMN_CHARACTERS = 28
const DOUBLE_WIDTH_CHARACTER = /[\u2600-\u27bf\u2e80-\ud7af\uff00-\uff60]/g

const charactersIn = (runs: Run[] = []) =>
  runs.reduce((count, { text }) => count + text.replace(DOUBLE_WIDTH_CHARACTER, '  ').length, 0)

interface CellProps {
  runs: Run[]
  isHeader: boolean
  width?: number
  textAlign?: Alignment
}

const Cell = memo(function Cell({ runs, isHeader, width, textAlign }: CellProps) {
  return (
    <Text variant={isHeader ? 'smallStrong' : 'small'} style={[styles.cell, { width, textAlign }]}>
      <Runs runs={runs} />
    </Text>
  )
})

export function Table({ table: { rows, alignments } }: { table: TableBlock }) {
  const textScale = useTextScale()

  // Rows are laid out independently, so the column widths are estimated up front.
  const widths = alignments.map((_, column) => {
    const longest = Math.max(...rows.map((cells) => charactersIn(cells[column])))
    return Math.min(longest, MAX_COLUMN_CHARACTERS) * CHARACTER_WIDTH * textScale + 2 * CELL_PADDING
  })

  return (
    <View style={codeSurface}>
      <ScrollView horizontal contentContainerStyle={styles.fill}>
        <View style={styles.fill}>
          {rows.map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.header]}>
              {cells.map((runs, column) => (
                <Cell
                  key={column}
                  runs={runs}
                  isHeader={rowIndex === 0}
                  width={widths[column]}
                  textAlign={alignments[column]}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  header: { borderTopWidth: 0, backgroundColor: colors.glass },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: space.sm },
})
