import { StyleSheet } from 'react-native'

import { centered, radius, type Tone } from '../../theme'
import { BUTTON_TONES, type ButtonKind, buttonSurfaces } from './Button'
import { type Glyph, Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children'> {
  label: string
  icon: Glyph
  kind?: ButtonKind
  tone?: Tone
}

export function IconButton({ label, icon, kind = 'secondary', tone, style, ...props }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, buttonSurfaces[kind], style]} {...props}>
      <Icon glyph={icon} tone={tone ?? BUTTON_TONES[kind]} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { ...centered, borderRadius: radius.control },
})
