import { StyleSheet } from 'react-native'

import { colors } from '../../theme'
import type { Glyph } from './Icon'
import { IconButton } from './IconButton'

interface Props {
  label: string
  icon: Glyph
  isOn: boolean
  onPress: () => void
}

export function IconSwitch({ isOn, ...button }: Props) {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      tone={isOn ? 'accent' : undefined}
      style={isOn && styles.on}
      {...button}
    />
  )
}

const styles = StyleSheet.create({
  on: { backgroundColor: colors.accentWash },
})
