import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { row, space } from '../../theme'

export function HeaderBar({ children }: { children: ReactNode }) {
  const isShortWindow = useIsShortWindow()

  return <View style={[styles.bar, isShortWindow && styles.shortBar]}>{children}</View>
}

const styles = StyleSheet.create({
  bar: { ...row, gap: 10, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 6 },
  shortBar: { paddingTop: 2, paddingBottom: 0 },
})
