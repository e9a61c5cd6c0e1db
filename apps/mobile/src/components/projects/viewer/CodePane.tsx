import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '../../../theme'

/** The dark surface, from edge to edge, that a file or a diff is read on. */
export function CodePane({ children }: { children: ReactNode }) {
  return <View style={styles.pane}>{children}</View>
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    marginTop: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.codeSurface,
  },
})
