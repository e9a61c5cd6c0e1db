import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { centered, colors, glassSurface, maxTextScales, radius, space } from '../../theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props<Id extends string> {
  label: string
  segments: { id: Id; label: string }[]
  selectedId: Id
  onSelect: (id: Id) => void
  style?: StyleProp<ViewStyle>
}

export function Segments<Id extends string>({
  label,
  segments,
  selectedId,
  onSelect,
  style,
}: Props<Id>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.id === selectedId
        return (
          <Touchable
            key={segment.id}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.id)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.thumb} />}
            <Text
              variant="smallStrong"
              tone={isSelected ? 'primary' : 'faint'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxTextScales.tight}
            >
              {segment.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { ...glassSurface, flexDirection: 'row', borderRadius: radius.control },
  segment: { ...centered, flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  thumb: { position: 'absolute', inset: 3, borderRadius: 9, backgroundColor: colors.glassRaised },
})
