import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '../../../theme'

/** The dark, full-width background of a file or a diff. */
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
