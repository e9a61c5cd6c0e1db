import type { Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'

import { maxTextScales, textVariants, tones } from '../../theme'

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

/** A TextInput with the theme's font and colours, and no label or border. */
export function Input({ style, ...props }: InputProps) {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={tones.faint}
      selectionColor={tones.accent}
      maxFontSizeMultiplier={maxTextScales.content}
      style={[styles.input, style]}
      {...props}
    />
  )
}

const { fontFamily, fontSize } = textVariants.body

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize,
    color: tones.primary,
    padding: 0,
  },
})
