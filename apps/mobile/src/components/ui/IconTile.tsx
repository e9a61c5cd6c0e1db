import { StyleSheet, View } from 'react-native'

import { centered, radius, type Tone, TOUCH_TARGET, wash } from '../../theme'
import { type Glyph, Icon } from './Icon'

export function IconTile({ glyph, tone = 'accent' }: { glyph: Glyph; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: wash(tone) }]}>
      <Icon glyph={glyph} tone={tone} size={22} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { ...centered, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.control },
})
