import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import type { HeaderState } from '../../hooks/common/useSlidingHeader'
import { colors, MOTION_MS, space, TOUCH_TARGET } from '../../theme'

/** Use this as the list's top padding. */
export const SLIDING_HEADER_HEIGHT = TOUCH_TARGET + space.sm

/** Overlays the top of a list, so that the rows do not shift when it slides in or out. */
export function SlidingHeader({ state, children }: { state: HeaderState; children: ReactNode }) {
  const isHidden = state === 'hidden'
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isHidden ? -SLIDING_HEADER_HEIGHT : 0, { duration: MOTION_MS }) },
    ],
  }))

  return (
    <View aria-hidden={isHidden} style={[styles.frame, isHidden && styles.untouchable]}>
      <Animated.View style={[styles.header, state === 'floating' && styles.floating, slide]}>
        {children}
      </Animated.View>
      {state !== 'resting' && <View style={styles.edge} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '100%', overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  header: { height: SLIDING_HEADER_HEIGHT, justifyContent: 'center' },
  floating: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.sheet },
  // A line at the top edge, where the rows are clipped.
  edge: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
})
