import { ActivityIndicator, StyleSheet } from 'react-native'

import {
  centered,
  colors,
  glassSurface,
  maxTextScales,
  radius,
  row,
  space,
  type Tone,
  tones,
} from '../../theme'
import { type Glyph, Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

/** A screen has one `primary` button at most. */
export type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'destructive'

export const BUTTON_TONES: Record<ButtonKind, Tone> = {
  primary: 'onFill',
  secondary: 'primary',
  quiet: 'secondary',
  destructive: 'onFill',
}

export const buttonSurfaces = StyleSheet.create({
  primary: { backgroundColor: colors.accentFill },
  secondary: glassSurface,
  quiet: {},
  destructive: { backgroundColor: colors.destructiveFill },
})

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  kind?: ButtonKind
  icon?: Glyph
  isBusy?: boolean
}

export function Button({ label, kind = 'secondary', icon, isBusy, style, ...props }: ButtonProps) {
  const tone = BUTTON_TONES[kind]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, buttonSurfaces[kind], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={tones[tone]} />}
      {icon && !isBusy && <Icon glyph={icon} tone={tone} size={18} />}
      <Text
        variant="strong"
        tone={tone}
        maxFontSizeMultiplier={maxTextScales.bar}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    ...row,
    ...centered,
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
})
