import { StyleSheet, Text as NativeText } from 'react-native'

import { tones, wash } from '../../theme'

/** What a search matched. It goes inside a Text, and takes its type. */
export function Highlight({ children }: { children: string }) {
  return <NativeText style={styles.highlight}>{children}</NativeText>
}

const styles = StyleSheet.create({
  highlight: { color: tones.warning, backgroundColor: wash('warning') },
})
