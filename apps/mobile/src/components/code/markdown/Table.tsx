import { ScrollView, StyleSheet, View } from 'react-native'

import { useTextScale } from '../../../hooks/common/useTextScale'
import type { TableBlock } from '../../../services/code/markdown/blocks'
import type { Run } from '../../../services/code/markdown/inline'
import { codeSurface, colors, space } from '../../../theme'
import { Text } from '../../ui/Text'
import { Runs } from './Runs'

const CHARACTER_WIDTH = 8.2
const CELL_PADDING = 10
const MAX_COLUMN_CHARACTERS = 28

const lengthOf = (runs: Run[] = []) => runs.reduce((length, run) => length + run.text.length, 0)

export function Table({ table: { rows, alignments } }: { table: TableBlock }) {
  const textScale = useTextScale()

  // Each row is laid out alone, so the columns need their widths beforehand.
  const columns = alignments.map((alignment, column) => {
    const characters = Math.min(
      Math.max(...rows.map((cells) => lengthOf(cells[column]))),
      MAX_COLUMN_CHARACTERS,
    )
    return {
      width: characters * CHARACTER_WIDTH * textScale + 2 * CELL_PADDING,
      textAlign: alignment ?? 'left',
    }
  })

  return (
    <View style={codeSurface}>
      <ScrollView horizontal contentContainerStyle={styles.fill}>
        <View style={styles.fill}>
          {rows.map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.header]}>
              {cells.map((runs, column) => (
                <Text
                  key={column}
                  variant={rowIndex === 0 ? 'smallStrong' : 'small'}
                  style={[styles.cell, columns[column]]}
                >
                  <Runs runs={runs} />
                </Text>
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
