import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { maxTextScales, type TextVariant, textVariants, type Tone, tones } from '../../theme'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: Tone
}

/** Titles are large already, so they grow less with the system's text size. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.3,
  heading: 1.5,
  label: 1.5,
}

export function Text({ variant = 'body', tone = 'primary', style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? maxTextScales.content}
      style={[textVariants[variant], { color: tones[tone] }, style]}
      {...props}
    />
  )
}
