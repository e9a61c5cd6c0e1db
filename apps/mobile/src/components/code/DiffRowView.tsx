import { type DiffLine, shorten } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import type { DiffRow } from '../../services/code/diffRows'
import { space, type Tone, wash } from '../../theme'
import { Text } from '../ui/Text'

const MAX_SHOWN_LENGTH = 2000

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
  return (
    <View style={[styles.line, tone && { backgroundColor: wash(tone) }]}>
      <Text variant="code" tone={tone}>
        {sign}
      </Text>
      <Text variant="code" tone={tone ? 'primary' : 'faint'} style={styles.text}>
        {shorten(row.text, MAX_SHOWN_LENGTH)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: 10 },
  text: { flex: 1 },
  note: { paddingHorizontal: 10, paddingVertical: 6 },
})
