import { StyleSheet, View } from 'react-native'

import { row, space } from '../../theme'
import { Text } from '../ui/Text'

/** Why Send is off, and how near the draft is to its limit. Mostly there is neither to say. */
export function SendStatus({ obstacle, length }: { obstacle?: string; length?: string }) {
  if (!obstacle && !length) return null

  return (
    <View style={styles.status}>
      {obstacle !== undefined && (
        <Text variant="small" tone="warning" aria-live="polite">
          {`Can’t send: ${obstacle}`}
        </Text>
      )}
      {length !== undefined && (
        <Text variant="small" tone="faint" style={styles.length}>
          {length}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  status: {
    ...row,
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  length: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
})
