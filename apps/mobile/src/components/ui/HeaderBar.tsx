import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { row, space } from '../../theme'

export function HeaderBar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>
}

const styles = StyleSheet.create({
  bar: { ...row, gap: 10, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 6 },
})
