import { StyleSheet, View } from 'react-native'

import { radius, type Tone, tones } from '../../theme'

const THICKNESS = 2

/** Corner marks that highlight their parent. Use them on one element of a screen at most. */
export function Brackets({ tone }: { tone: Tone }) {
  const corners = [styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight]

  return (
    <View style={styles.frame}>
      {corners.map((corner, index) => (
        <View key={index} style={[styles.corner, corner, { borderColor: tones[tone] }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: -1, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 22,
    height: 22,
    borderTopWidth: THICKNESS,
    borderLeftWidth: THICKNESS,
    borderTopLeftRadius: radius.card,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
})
