import Smartphone from 'lucide-react-native/icons/smartphone'
import { StyleSheet, View } from 'react-native'
import Animated, { css, useReducedMotion } from 'react-native-reanimated'

import { centered, colors, tones } from '../../theme'
import { Icon } from '../ui/Icon'

const PULSE_MS = 2400

const circle = (size: number) => ({ width: size, height: size, borderRadius: size / 2 })

/** The discovery animation: a phone icon with a pulsing ring. */
export function Radar({ size }: { size: number }) {
  const isStill = useReducedMotion()

  return (
    <View aria-hidden style={[centered, { height: size }]}>
      <View style={[styles.ring, styles.far, circle(size)]} />
      <View style={[styles.ring, styles.near, circle(size * 0.7)]} />
      {!isStill && <Animated.View style={[styles.ring, circle(size), motion.pulse]} />}
      <View style={[styles.phone, circle(size * 0.36)]}>
        <Icon glyph={Smartphone} size={size * 0.15} tone="onFill" />
      </View>
    </View>
  )
}

const motion = css.create({
  pulse: {
    animationName: {
      from: { opacity: 0.7, transform: [{ scale: 0.36 }] },
      to: { opacity: 0, transform: [{ scale: 1 }] },
    },
    animationDuration: PULSE_MS,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-out',
  },
})

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 1, borderColor: tones.accent },
  near: { opacity: 0.35 },
  far: { opacity: 0.16 },
  phone: { ...centered, backgroundColor: colors.accentFill },
})
