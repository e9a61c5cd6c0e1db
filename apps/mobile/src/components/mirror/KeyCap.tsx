import { StyleSheet, View } from 'react-native'

import { centered, colors, glassSurface, maxTextScales, radius, tones } from '../../theme'
import { type Glyph, Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable, type TouchableProps } from '../ui/Touchable'

export interface KeyFace {
  label: string
  /** The key shows `icon` if set, or else `legend`, or else `label`. */
  icon?: Glyph
  legend?: string
  isWide?: boolean
}

interface Props extends KeyFace, Omit<TouchableProps, 'children'> {
  isOn?: boolean
  isLocked?: boolean
}

export function KeyCap({ label, icon, legend = label, isWide, isOn, isLocked, ...props }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.target, isWide && styles.wide]} {...props}>
      <View style={[styles.cap, isOn && styles.on]}>
        {icon ? (
          <Icon glyph={icon} size={18} tone={isOn ? 'onFill' : 'primary'} />
        ) : (
          <Text variant="smallStrong" maxFontSizeMultiplier={maxTextScales.tight}>
            {legend}
          </Text>
        )}
        {isLocked && <View style={styles.lock} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  wide: { minWidth: 62 },
  cap: { ...glassSurface, ...centered, position: 'absolute', inset: 3, borderRadius: radius.chip },
  on: { backgroundColor: colors.accentFill },
  lock: { position: 'absolute', bottom: 3, width: 16, height: 2, backgroundColor: tones.onFill },
})
