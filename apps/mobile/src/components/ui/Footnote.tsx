import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { space } from '../../theme'
import { Text } from './Text'

/** Goes under a list, to say what it leaves out. */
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
