import { StyleSheet, View } from 'react-native'

import { type Tone, tones } from '../../theme'

/** A status dot. Put a word beside it, so that no state is shown by colour alone. */
export function Dot({ tone }: { tone: Tone }) {
  return <View style={[styles.dot, { backgroundColor: tones[tone] }]} />
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 2 },
})
