import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { colors, tones } from '../../theme'

export function Backdrop({ isVivid }: { isVivid: boolean }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
        <Circle cx={60} cy={40} r={190} fill={colors.accentFill} opacity={isVivid ? 0.36 : 0.16} />
        <G opacity={isVivid ? 0.26 : 0.11}>
          <Path d="M317 230l163 47-47 163-163-47z" fill={colors.destructiveFill} />
          <Path d="M-34 846a128 128 0 0 1 250-53z" fill={tones.warning} opacity={0.65} />
        </G>
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.background, pointerEvents: 'none' },
})
