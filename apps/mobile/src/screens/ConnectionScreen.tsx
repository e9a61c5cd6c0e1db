import { formatAddress } from '@farperch/protocol'
import Globe from 'lucide-react-native/icons/globe'
import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { PairAgainButton, TryNowButton } from '../components/connection/ReconnectButton'
import { VpnAddressSheet } from '../components/macs/AddressSheets'
import { LocalNetworkDenied } from '../components/macs/LocalNetworkDenied'
import { Button } from '../components/ui/Button'
import { buttonRow } from '../components/ui/buttonRow'
import { Card } from '../components/ui/Card'
import { RowGroup } from '../components/ui/RowGroup'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { SectionLabel } from '../components/ui/SectionLabel'
import { Status } from '../components/ui/Status'
import { Text } from '../components/ui/Text'
import type { Mac } from '../db/macTable'
import { useApp } from '../hooks/common/useApp'
import { useMac } from '../hooks/common/useMac'
import { useNow } from '../hooks/common/useNow'
import { useConnection } from '../hooks/connection/useConnection'
import { useMacRecord } from '../hooks/connection/useMacRecord'
import { ROUTE_NAMES } from '../services/connection/describeConnection'
import {
  explainConnection,
  describeRemoteAccess,
  listDetails,
  listDialAttempts,
  mayNeedPairing,
  type DialAttempt,
} from '../services/connection/describeDetails'
import type { ConnectionState } from '../stores/connectionStore'
import { row, rowPadding, space } from '../theme'

const COUNTDOWN_TICK_MS = 250

function ConnectionSummary({ mac, state }: { mac: Mac; state: ConnectionState }) {
  const now = useNow(COUNTDOWN_TICK_MS)
  const { summary, tone, needsLocalNetwork } = useConnection()

  return (
    <Card>
      <Status label={summary} tone={tone} />
      {!needsLocalNetwork && <Text tone="secondary">{explainConnection(state)}</Text>}
      <View style={styles.facts}>
        {listDetails(state, mac, now).map(({ label, value }) => (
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

function TriedAddresses({ tries }: { tries: DialAttempt[] }) {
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

function explainVpnHost({ vpnHost, isVpnHostChosen }: Mac): string {
  if (vpnHost) {
    return isVpnHostChosen
      ? 'You set this address.'
      : 'The Mac reported this address, and keeps it up to date.'
  }

  return isVpnHostChosen
    ? 'You cleared its VPN address. Set one to reach the Mac from elsewhere.'
    : 'To reach the Mac from elsewhere, put it and this phone on a mesh VPN, such as Tailscale. Farperch learns the address the next time it connects.'
}

/** Shows whether the Mac is reachable outside its Wi-Fi, and how to set that up. */
function RemoteAccess({ mac, onEdit }: { mac: Mac; onEdit: () => void }) {
  const state = useStore(useMac().connectionStore)

  return (
    <View>
      <SectionLabel>From elsewhere</SectionLabel>
      <Card>
        <Text variant="strong">{describeRemoteAccess(state, mac)}</Text>
        {mac.vpnHost !== null && (
          <Text variant="code" selectable>
            {mac.vpnHost}
          </Text>
        )}
        <Text tone="secondary">{explainVpnHost(mac)}</Text>
        <Button label="Set the VPN address" icon={Globe} onPress={onEdit} />
      </Card>
    </View>
  )
}

export function ConnectionScreen() {
  const mac = useMacRecord()
  const { connection, connectionStore } = useMac()
  const state = useStore(connectionStore)
  const isDenied = useStore(useApp().macDiscovery.store, (nearby) => nearby.isDenied)
  const [isEditingVpn, setIsEditingVpn] = useState(false)

  // Ping again, because the first ping queued behind the initial loads and measured too slow.
  useEffect(() => {
    if (connection.isConnected()) connection.tryNow()
  }, [connection])

  if (!mac) return null

  const offersPairing = mayNeedPairing(state, mac)
  const isConnected = state.status === 'connected'

  return (
    <Screen>
      <ScreenHeader title="Connection" subtitle={mac.name} />
      <ScrollView contentContainerStyle={styles.content}>
        {isDenied && <LocalNetworkDenied />}
        <View>
          <ConnectionSummary mac={mac} state={state} />
          <TriedAddresses tries={listDialAttempts(state)} />
          <RemoteAccess mac={mac} onEdit={() => setIsEditingVpn(true)} />
        </View>
      </ScrollView>
      <View style={[buttonRow.row, styles.footer]}>
        <TryNowButton
          label={isConnected ? 'Measure again' : undefined}
          kind={isConnected || offersPairing || isDenied ? 'secondary' : 'primary'}
          style={buttonRow.button}
        />
        {offersPairing && <PairAgainButton kind="primary" style={buttonRow.button} />}
      </View>
      {/* Inside the ScrollView, the first tap on Save would only dismiss the keyboard. */}
      {isEditingVpn && <VpnAddressSheet mac={mac} onClose={() => setIsEditingVpn(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', gap: space.md, paddingTop: space.xs },
  fact: { flex: 1, gap: 2 },
  try: { gap: space.xs, ...rowPadding },
  where: { ...row, gap: 10 },
  address: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { padding: space.lg },
})
