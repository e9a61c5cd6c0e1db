import type { ReactNode } from 'react'
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { useColumnWidth } from '../../../hooks/code/useColumnWidth'
import { colors, space } from '../../../theme'
import { Text } from '../../ui/Text'

/** The total padding on both sides of the widest line number. */
const GUTTER_MARGIN_COLUMNS = 3

export const countGutterColumns = (lastNumber: number) =>
  String(lastNumber).length + GUTTER_MARGIN_COLUMNS

interface Props {
  number?: number
  /** The highest number in the list, which sets the gutter's width. */
  lastNumber: number
  isSelected?: boolean
  'aria-label'?: string
  onPress?: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A full-width Pressable and not a Touchable, whose 44 pt height would fit too few lines. */
export function NumberedLine({
  number,
  lastNumber,
  isSelected,
  style,
  children,
  ...pressable
}: Props) {
  const minWidth = useColumnWidth() * countGutterColumns(lastNumber)
  const canPress = pressable.onPress !== undefined

  return (
    <Pressable
      testID="code-line"
      role={canPress ? 'button' : undefined}
      aria-selected={isSelected}
      style={({ pressed }) => [
        styles.line,
        style,
        pressed && canPress && styles.pressed,
        isSelected && styles.selected,
      ]}
      {...pressable}
    >
      <Text
        variant="code"
        tone={isSelected ? 'accent' : 'faint'}
        style={[styles.number, { minWidth }]}
      >
        {number}
      </Text>
      {children}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  pressed: { backgroundColor: colors.glass },
  selected: { backgroundColor: colors.accentWash },
  number: { paddingRight: space.md, textAlign: 'right' },
})
