import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { centered, space, tones } from '../../theme'
import { Text } from './Text'

export function Loading({ label }: { label: string }) {
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={label} color={tones.accent} />
      <Text variant="small" tone="faint" style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  loading: { ...centered, flexGrow: 1, gap: space.md, padding: space.xl },
  label: { textAlign: 'center' },
})
