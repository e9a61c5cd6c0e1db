import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, outline, radius } from '../../theme'

interface Props {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** Renders one row as part of a card, so that a virtualised list can look like a RowGroup. */
export function GroupCell({ isFirst, isLast, children }: Props) {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  )
}

const styles = StyleSheet.create({
  cell: { ...outline, borderBottomWidth: 0, backgroundColor: colors.glass, overflow: 'hidden' },
  first: {
    borderTopColor: colors.borderTop,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
})
