import type { DiffLine } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import type { DiffRow } from '../../services/code/diffRows'
import { space, type Tone, wash } from '../../theme'
import { Text } from '../ui/Text'
import { LineText } from './LineText'

const MARKS: Record<DiffLine['kind'], { sign: string; tone?: Tone }> = {
  context: { sign: ' ' },
  added: { sign: '+', tone: 'good' },
  removed: { sign: '−', tone: 'failed' },
}

/** Long lines wrap, so that nothing in a change can hide off the side of the screen. */
export function DiffRowView({ row }: { row: DiffRow }) {
  if (row.kind === 'note') {
    return (
      <Text variant="label" tone="accent" style={styles.note}>
        {row.text}
      </Text>
    )
  }

  const { sign, tone } = MARKS[row.kind]
  // The words that changed get the tint twice.
  const tint = { backgroundColor: tone && wash(tone) }

  return (
    <View style={[styles.line, tint]}>
      <Text variant="code" tone={tone} style={styles.sign}>
        {sign}
      </Text>
      <LineText layout={row.layOut()} styleMark={() => tint} />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingHorizontal: 10 },
  sign: { paddingRight: space.sm },
  note: { paddingHorizontal: 10, paddingVertical: 6 },
})
