import type { DiffLine } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { useColumnWidth } from '../../hooks/code/useColumnWidth'
import type { DiffRow } from '../../services/code/diffRows'
import { space, type Tone, wash } from '../../theme'
import { Text } from '../ui/Text'
import { LineText } from './LineText'

const MARKS: Record<DiffLine['kind'], { sign: string; tone?: Tone }> = {
  context: { sign: ' ' },
  added: { sign: '+', tone: 'good' },
  removed: { sign: '−', tone: 'failed' },
}

/** Lines wrap at the parent's width, so that no part of a change is clipped. */
export function DiffRowView({ row }: { row: DiffRow }) {
  const columnWidth = useColumnWidth()

  if (row.kind === 'note') {
    return (
      <Text variant="label" tone="accent" style={styles.note}>
        {row.text}
      </Text>
    )
  }

  const { sign, tone } = MARKS[row.kind]
  // The tint is translucent. Changed words get a second layer of it, and so stand out.
  const tint = { backgroundColor: tone && wash(tone) }

  return (
    <View style={[styles.line, tint]}>
      {row.gutterDigits > 0 && (
        <Text
          variant="code"
          tone="faint"
          style={[styles.number, { minWidth: Math.ceil(columnWidth * row.gutterDigits) }]}
        >
          {row.line}
        </Text>
      )}
      <Text variant="code" tone={tone} style={styles.sign}>
        {sign}
      </Text>
      <View style={styles.pieces}>
        {row.layOut().map((layout, index) => (
          <View key={index} style={styles.piece}>
            <LineText layout={layout} styleMark={() => tint} />
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingHorizontal: 10 },
  number: { marginRight: 6, textAlign: 'right' },
  sign: { paddingRight: space.sm },
  pieces: { flex: 1 },
  piece: { flexDirection: 'row' },
  note: { paddingHorizontal: 10, paddingVertical: 6 },
})
