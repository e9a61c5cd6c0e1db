import { StyleSheet, View } from 'react-native'

import { maxTextScales, row, space } from '../../theme'
import { Text } from '../ui/Text'

/** Why Send is off, and how near the draft is to its limit. Mostly there is neither to say. */
export function SendStatus({ blocker, length }: { blocker?: string; length?: string }) {
  if (!blocker && !length) return null

  return (
    <View style={styles.status}>
      {blocker !== undefined && (
        <Text
          variant="small"
          tone="warning"
          maxFontSizeMultiplier={maxTextScales.tight}
          aria-live="polite"
        >
          {`Can’t send: ${blocker}`}
        </Text>
      )}
      {length !== undefined && (
        <Text
          variant="small"
          tone="faint"
          maxFontSizeMultiplier={maxTextScales.tight}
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
    paddingTop: space.sm,
  },
  length: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
})
