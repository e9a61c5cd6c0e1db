import { StyleSheet, View } from 'react-native'

import { type Tone, tones } from '../../theme'

/** Always beside a word: a state is never a colour alone. */
export function Dot({ tone }: { tone: Tone }) {
  return <View style={[styles.dot, { backgroundColor: tones[tone] }]} />
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 2 },
})
