import Svg, { Circle, Path } from 'react-native-svg'

import { colors, tones } from '../../theme'

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d="M8 40h66a33 33 0 0 1-66 0z" fill={colors.markBlue} />
      <Circle cx={63} cy={29} r={16} fill={colors.markRed} />
      <Path d="M80 22l16 7-16 7z" fill={tones.warning} />
      <Circle cx={67} cy={26} r={2.8} fill={colors.background} />
      <Path d="M41 73v15M18 89h58" stroke={tones.primary} strokeWidth={4} />
    </Svg>
  )
}
