import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { centered, colors, tones } from '../../theme'
import { type Glyph, Icon } from './Icon'

/** The app's three shapes, with an icon on the circle. */
export function Shapes({ glyph }: { glyph: Glyph }) {
  return (
    <View aria-hidden>
      <Svg width={168} height={96}>
        <Path d="M112 4l48 14-14 48-48-14z" fill={colors.destructiveFill} />
        <Path d="M4 94a38 38 0 0 1 74-16z" fill={tones.warning} />
        <Circle cx={84} cy={48} r={36} fill={colors.accentFill} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, centered]}>
        <Icon glyph={glyph} size={28} tone="onFill" />
      </View>
    </View>
  )
}
