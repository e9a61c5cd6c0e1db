import { SCREEN_QUALITIES, type ScreenQuality } from '@farperch/protocol'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { centered } from '../../theme'
import { Segments } from '../ui/Segments'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const LABELS: Record<ScreenQuality, string> = { low: 'Low', medium: 'Medium', high: 'High' }
const NEXT: Record<ScreenQuality, ScreenQuality> = { low: 'medium', medium: 'high', high: 'low' }

const useQuality = () => useStore(useMac().mirror.store, ({ quality }) => quality)

export function QualitySegments() {
  const { mirror } = useMac()
  const quality = useQuality()

  return (
    <Segments
      label="Quality"
      segments={SCREEN_QUALITIES.map((id) => ({ id, label: LABELS[id] }))}
      selectedId={quality}
      onSelect={mirror.feed.setQuality}
    />
  )
}

/** Cycles through the qualities, for layouts with no room for QualitySegments. */
export function QualityButton() {
  const { mirror } = useMac()
  const quality = useQuality()

  return (
    <Touchable
      aria-label={`Quality: ${LABELS[quality]}`}
      accessibilityHint={`Changes it to ${NEXT[quality]}`}
      onPress={() => mirror.feed.setQuality(NEXT[quality])}
      style={centered}
    >
      <Text variant="smallStrong" tone="secondary" maxFontSizeMultiplier={1} style={styles.name}>
        {LABELS[quality]}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  name: { fontSize: 12 },
})
