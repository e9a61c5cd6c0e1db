import { StyleSheet, View } from 'react-native'

import { useFrameRate } from '../../hooks/mirror/useMirrorStatus'
import { centered, glassSurface, radius, row, space } from '../../theme'
import { Dot } from '../ui/Dot'
import { Text } from '../ui/Text'

export function FrameRate({ isStacked = false }: { isStacked?: boolean }) {
  const rate = useFrameRate()
  if (rate === undefined) return null

  return (
    <View
      accessible
      aria-label={`Frame rate: ${rate}`}
      style={isStacked ? styles.stack : styles.badge}
    >
      <Dot tone={rate === 'Waiting' ? 'warning' : 'good'} />
      <Text variant="code" maxFontSizeMultiplier={isStacked ? 1 : 1.3} style={styles.text}>
        {rate}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    ...glassSurface,
    ...row,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.chip,
  },
  stack: { ...centered, gap: space.xs, paddingVertical: space.sm },
  text: { textAlign: 'center' },
})
