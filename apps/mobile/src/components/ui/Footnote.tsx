import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { space } from '../../theme'
import { Text } from './Text'

/** A note under a list, such as how many items were left out. */
export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="small" tone="faint" style={styles.footnote}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  footnote: { paddingTop: space.md, textAlign: 'center' },
})
