import type { ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

import { useTouchGuard } from '../../hooks/common/useTouchGuard'
import { TOUCH_TARGET } from '../../theme'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/**
 * Whatever can be tapped: large enough for a thumb, and dimmed while it is pressed or disabled.
 * It ignores a touch that was meant for what stood there before, so give it a new `key` whenever
 * what it acts on is replaced.
 */
export function Touchable({ onPress, onPressIn, style, disabled, ...props }: TouchableProps) {
  const { beginTouch, acceptPress } = useTouchGuard(props['aria-label'])

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={(event) => {
        beginTouch(event)
        onPressIn?.(event)
      }}
      onPress={() => {
        if (acceptPress()) onPress?.()
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})
