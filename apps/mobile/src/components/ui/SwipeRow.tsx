import { type ReactNode, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { centered, colors, maxTextScales, space } from '../../theme'
import { type Glyph, Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const ACTION_WIDTH = 88

interface SwipeAction {
  label: string
  icon: Glyph
  onPress: () => void
}

/** Slides in beside the row, because a button behind a translucent row would show through. */
function SlidingAction({
  label,
  icon,
  onPress,
  drag,
}: SwipeAction & { drag: SharedValue<number> }) {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: ACTION_WIDTH + drag.get() }],
  }))

  return (
    <Animated.View style={position}>
      <Touchable aria-label={label} onPress={onPress} style={styles.action}>
        <Icon glyph={icon} tone="onFill" />
        <Text variant="smallStrong" tone="onFill" maxFontSizeMultiplier={maxTextScales.tight}>
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  )
}

/** A left swipe reveals one destructive action. Offer that action in a menu too. */
export function SwipeRow({ action, children }: { action: SwipeAction; children: ReactNode }) {
  const swipeable = useRef<SwipeableMethods>(null)

  function act(): void {
    swipeable.current?.close()
    action.onPress()
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={(_progress, drag) => (
        <SlidingAction {...action} onPress={act} drag={drag} />
      )}
    >
      {children}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  action: {
    ...centered,
    flex: 1,
    gap: space.xs,
    width: ACTION_WIDTH,
    backgroundColor: colors.destructiveFill,
  },
})
