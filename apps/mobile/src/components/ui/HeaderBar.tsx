import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { row, space } from '../../theme'

export function HeaderBar({ isTight, children }: { isTight?: boolean; children: ReactNode }) {
  const isShortWindow = useIsShortWindow()

  return (
    <View style={[styles.bar, isTight && styles.tightBar, isShortWindow && styles.shortBar]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...row, gap: 10, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 6 },
  tightBar: { gap: 6, paddingHorizontal: 10 },
  shortBar: { paddingTop: 2, paddingBottom: 0 },
})
