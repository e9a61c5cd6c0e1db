import { BlurView } from '@react-native-community/blur'
import { Platform, StyleSheet, View } from 'react-native'

import { colors } from '../../theme'

const BLUR_RADIUS = 22

/** The library's blur is reliable only on iOS, so Android gets a darker tint instead. */
export function Blur() {
  if (Platform.OS !== 'ios') return <View style={[StyleSheet.absoluteFill, styles.tint]} />

  return (
    <BlurView
      style={StyleSheet.absoluteFill}
      blurType="dark"
      blurAmount={BLUR_RADIUS}
      reducedTransparencyFallbackColor={colors.sheet}
    />
  )
}

const styles = StyleSheet.create({
  tint: { backgroundColor: colors.sheet, opacity: 0.8 },
})
