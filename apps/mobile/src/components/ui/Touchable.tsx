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
 * The base of every control: at least 44 pt, and dimmed while pressed or disabled. It ignores
 * touches meant for the control it replaced, so change its `key` when its target changes.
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
