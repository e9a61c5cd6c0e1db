import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { colors, maxTextScales, row, space, tones } from '../../theme'
import { Text } from '../ui/Text'

const BAR_WIDTH = 96

/** Renders nothing unless the turn's images are uploading. */
export function UploadProgress({ turnId }: { turnId: string }) {
  const progress = useStore(useMac().composer.uploadStore, (state) => state[turnId])
  if (progress === undefined) return null

  const percent = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.line}
    >
      <Text
        variant="small"
        tone="faint"
        maxFontSizeMultiplier={maxTextScales.bar}
        style={styles.text}
      >
        Uploading · {percent}%
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: progress * BAR_WIDTH }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { ...row, gap: space.sm },
  text: { fontVariant: ['tabular-nums'] },
  track: {
    width: BAR_WIDTH,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.glassRaised,
  },
  bar: { height: 4, backgroundColor: tones.accent },
})
