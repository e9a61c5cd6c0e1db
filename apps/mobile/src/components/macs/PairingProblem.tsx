import { type FarperchError, hasCode } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { space } from '../../theme'
import { Text } from '../ui/Text'

export function PairingProblem({ error }: { error: FarperchError }) {
  return (
    <View role="alert" style={styles.messages}>
      <Text tone="failed">{error.message}</Text>
      {hasCode(error.cause, 'other_version') && <Text tone="warning">{error.cause.message}</Text>}
      {error.code === 'unauthorized' && (
        <Text variant="small" tone="secondary">
          If the code is new, the clocks on this phone and the Mac may differ.
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  messages: { gap: space.xs },
})
