import { StyleSheet, View } from 'react-native'

import { row, space } from '../../theme'
import { Text } from '../ui/Text'

/** Any larger, it would take the room of the draft that it is about. */
const MAX_STATUS_SCALE = 1.3

/** Why Send is off, and how near the draft is to its limit. Mostly there is neither to say. */
export function SendStatus({ obstacle, length }: { obstacle?: string; length?: string }) {
  if (!obstacle && !length) return null

  return (
    <View style={styles.status}>
      {obstacle !== undefined && (
        <Text
          variant="small"
          tone="warning"
          maxFontSizeMultiplier={MAX_STATUS_SCALE}
          aria-live="polite"
        >
          {`Can’t send: ${obstacle}`}
        </Text>
      )}
      {length !== undefined && (
        <Text
          variant="small"
          tone="faint"
          maxFontSizeMultiplier={MAX_STATUS_SCALE}
          style={styles.length}
        >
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
    paddingHorizontal: space.inset,
    paddingVertical: space.xs,
  },
  length: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
})
