import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { isSendingFrames } from '../../stores/mirrorStore'
import { centered, glassSurface, radius, row, space } from '../../theme'
import { Dot } from '../ui/Dot'
import { Text } from '../ui/Text'

/** A still screen sends no frames, so it says "Still" and keeps its green dot. */
export function FrameRate({ isStacked = false }: { isStacked?: boolean }) {
  const rate = useStore(useMac().mirror.store, ({ feed, frame, framesPerSecond }) =>
    frame && isSendingFrames(feed) ? framesPerSecond : undefined,
  )
  if (rate === undefined) return null

  return (
    <View
      accessible
      aria-label={rate === 0 ? 'FPS: the screen is still' : `FPS: ${rate}`}
      style={isStacked ? styles.stack : styles.badge}
    >
      <Dot tone="good" />
      <Text variant="code" maxFontSizeMultiplier={isStacked ? 1 : 1.3} style={styles.words}>
        {rate === 0 ? 'Still' : `${rate} FPS`}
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
  words: { textAlign: 'center' },
})
