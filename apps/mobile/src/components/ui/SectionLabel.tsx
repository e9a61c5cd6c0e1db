import { StyleSheet } from 'react-native'

import { space } from '../../theme'
import { Text } from './Text'

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" tone="faint" style={styles.label}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  label: { paddingTop: space.lg, paddingBottom: 10 },
})
