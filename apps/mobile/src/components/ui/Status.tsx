import { StyleSheet, View } from 'react-native'

import { row, type Tone } from '../../theme'
import { Dot } from './Dot'
import { Text } from './Text'

export function Status({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={styles.status}>
      <Dot tone={tone} />
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { ...row, gap: 6 },
  label: { flexShrink: 1 },
})
