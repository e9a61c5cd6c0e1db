import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radius, space } from '../../theme'
import { Glass } from './Glass'

/** A glass panel on the bottom edge. It clears the home bar, so give its Screen `reachesBottom`. */
export function Dock({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <Glass style={[styles.dock, { paddingBottom: Math.max(bottom, space.md) }]}>{children}</Glass>
  )
}

const styles = StyleSheet.create({
  dock: {
    gap: 10,
    padding: space.lg,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
})
