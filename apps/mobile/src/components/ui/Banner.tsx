import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, glassSurface, MOTION_MS, radius, readableColumn, space } from '../../theme'
import { Touchable } from './Touchable'

const SHOWN_FOR_MS = 6000

interface Props {
  /** The banner's full text, for screen readers. */
  label: string
  onPress: () => void
  onTimeout: () => void
  children: ReactNode
}

/** An in-app notification, shown at the top of the screen for a few seconds. */
export function Banner({ label, onPress, onTimeout, children }: Props) {
  const { top, left, right } = useSafeAreaInsets()
  const timeOut = useEffectEvent(onTimeout)

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label)
    const timer = setTimeout(() => timeOut(), SHOWN_FOR_MS)
    return () => clearTimeout(timer)
  }, [label])

  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_MS)}
      style={[styles.container, { top: top + space.xs, left, right }]}
    >
      <Touchable aria-label={label} onPress={onPress} style={styles.banner}>
        {children}
      </Touchable>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', marginHorizontal: space.md },
  banner: {
    ...glassSurface,
    ...readableColumn,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.inset,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.sheet,
    boxShadow: '0 8px 24px rgba(0,0,0,0.5)',
  },
})
