import { type FarperchError, hasCode } from '@farperch/protocol'
import { View } from 'react-native'

import { Text } from '../ui/Text'

export function PairingProblem({ error }: { error: FarperchError }) {
  return (
    <View role="alert">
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
