import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radius, space } from '../../theme'
import { Glass } from './Glass'

/** A bottom panel. It adds the safe-area inset itself, so set `omitsBottomInset` on its Screen. */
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
