import { StyleSheet, View } from 'react-native'

import type { Mac } from '../../db/macTable'
import { useNow } from '../../hooks/common/useNow'
import { describeConnection } from '../../services/connection/describeConnection'
import { adviseOn, listFacts } from '../../services/connection/describeDetails'
import type { ConnectionState } from '../../stores/connectionStore'
import { space } from '../../theme'
import { Card } from '../ui/Card'
import { Status } from '../ui/Status'
import { Text } from '../ui/Text'

const COUNTDOWN_TICK_MS = 250

export function ConnectionSummary({ mac, state }: { mac: Mac; state: ConnectionState }) {
  const now = useNow(COUNTDOWN_TICK_MS)
  const { summary, tone } = describeConnection(state, mac.name)

  return (
    <Card>
      <Status label={summary} tone={tone} />
      <Text tone="secondary">{adviseOn(state)}</Text>
      <View style={styles.facts}>
        {listFacts(state, mac, now).map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.fact}>
            <Text variant="label" tone="faint">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', gap: space.md, paddingTop: space.xs },
  fact: { flex: 1, gap: 2 },
})
