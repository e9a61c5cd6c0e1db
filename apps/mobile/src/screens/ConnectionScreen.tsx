import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { PairAgainButton, TryNowButton } from '../components/connection/ReconnectButton'
import { ConnectionSummary } from '../components/macs/ConnectionSummary'
import { LocalNetworkDenied } from '../components/macs/LocalNetworkDenied'
import { RemoteAccess } from '../components/macs/RemoteAccess'
import { TriedAddresses } from '../components/macs/TriedAddresses'
import { VpnAddressSheet } from '../components/macs/VpnAddressSheet'
import { buttonRow } from '../components/ui/buttonRow'
import { Screen } from '../components/ui/Screen'
import { ScreenHeader } from '../components/ui/ScreenHeader'
import { useApp } from '../hooks/common/useApp'
import { useMac } from '../hooks/common/useMac'
import { useMacRecord } from '../hooks/connection/useMacRecord'
import { listTries, mayNeedPairing } from '../services/connection/describeDetails'
import { space } from '../theme'

export function ConnectionScreen() {
  const mac = useMacRecord()
  const { connection, connectionStore } = useMac()
  const state = useStore(connectionStore)
  const isDenied = useStore(useApp().macDiscovery.store, (nearby) => nearby.isDenied)
  const [isEditingVpn, setIsEditingVpn] = useState(false)

  // A connection's first ping queues behind all that loads with it, so measure afresh.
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
          <TriedAddresses tries={listTries(state)} />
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
      {/* Inside the ScrollView, the first tap on Save would only put the keyboard away. */}
      {isEditingVpn && <VpnAddressSheet mac={mac} onClose={() => setIsEditingVpn(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { padding: space.lg },
})
