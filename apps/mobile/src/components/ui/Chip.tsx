import { use, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, glassSurface, maxTextScales, radius, row, space, type Tone } from '../../theme'
import { ReportSelectedChip } from './ChipRow'
import { Dot } from './Dot'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  label: string
  isSelected: boolean
  isGreyed?: boolean
  /** A quiet chip is not blue when selected, for a screen that has a blue button. */
  isQuiet?: boolean
  dot?: Tone
}

export function Chip({ label, isSelected, isGreyed, isQuiet, dot, ...props }: Props) {
  const reportSelected = use(ReportSelectedChip)
  const [middleX, setMiddleX] = useState(0)
  const selectedStyle = isQuiet ? styles.selectedQuiet : styles.selected

  useEffect(() => {
    if (isSelected) reportSelected?.(middleX)
  }, [isSelected, reportSelected, middleX])

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onLayout={({ nativeEvent: { layout } }) => setMiddleX(layout.x + layout.width / 2)}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && selectedStyle, isGreyed && styles.greyed]}>
        {dot && <Dot tone={isSelected ? 'onFill' : dot} />}
        <Text
          variant="smallStrong"
          maxFontSizeMultiplier={maxTextScales.bar}
          tone={isSelected ? 'onFill' : 'secondary'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    ...glassSurface,
    ...row,
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.chip,
  },
  selected: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
    borderTopColor: colors.accentFill,
  },
  selectedQuiet: { backgroundColor: colors.glassRaised },
  greyed: { opacity: 0.55 },
})
