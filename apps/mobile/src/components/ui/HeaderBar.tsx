import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { usePane } from '../../hooks/common/usePane'
import { row, space } from '../../theme'

export const NARROW_HEADER_WIDTH = 360

export function HeaderBar({ children }: { children: ReactNode }) {
  const isShortWindow = useIsShortWindow()
  const isNarrow = usePane().width < NARROW_HEADER_WIDTH

  return (
    <View style={[styles.bar, isNarrow && styles.narrowBar, isShortWindow && styles.shortBar]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...row, gap: 10, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 6 },
  narrowBar: { gap: 6, paddingHorizontal: 10 },
  shortBar: { paddingTop: 2, paddingBottom: 0 },
})
