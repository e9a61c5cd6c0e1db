import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg'

import { colors, tones } from '../../theme'

const GLOW_RADIUS = 340

function LargeShapes() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
      <Circle cx={60} cy={40} r={190} fill={colors.accentFill} opacity={0.36} />
      <G opacity={0.26}>
        <Path d="M317 230l163 47-47 163-163-47z" fill={colors.destructiveFill} />
        <Path d="M-34 846a128 128 0 0 1 250-53z" fill={tones.warning} opacity={0.65} />
      </G>
    </Svg>
  )
}

function Glow() {
  const gradientId = useId()

  return (
    <Svg width={GLOW_RADIUS} height={GLOW_RADIUS}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
    </Svg>
  )
}

/** The screen background. Only onboarding and pairing show shapes, which distract behind text. */
export function Backdrop({ hasShapes }: { hasShapes: boolean }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {hasShapes ? <LargeShapes /> : <Glow />}
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.background, overflow: 'hidden', pointerEvents: 'none' },
})
