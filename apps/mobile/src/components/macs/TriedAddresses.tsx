import { formatAddress } from '@farperch/protocol'
import { StyleSheet, View } from 'react-native'

import { ROUTE_NAMES } from '../../services/connection/describeConnection'
import type { Try } from '../../services/connection/describeDetails'
import { row, rowPadding, space } from '../../theme'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

export function TriedAddresses({ tries }: { tries: Try[] }) {
  if (tries.length === 0) return null

  return (
    <View>
      <SectionLabel>What was tried</SectionLabel>
      <RowGroup>
        {tries.map(({ address, outcome, hasWorked }) => (
          <View key={formatAddress(address)} accessible style={styles.try}>
            <View style={styles.where}>
              <Status label={ROUTE_NAMES[address.route]} tone={hasWorked ? 'good' : 'failed'} />
              <Text variant="code" selectable style={styles.address}>
                {formatAddress(address)}
              </Text>
            </View>
            <Text variant="small" tone="secondary">
              {outcome}
            </Text>
          </View>
        ))}
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  try: { gap: space.xs, ...rowPadding },
  where: { ...row, gap: 10 },
  address: { flex: 1 },
})
