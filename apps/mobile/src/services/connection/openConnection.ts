import type { Mac, MacChanges } from '../../db/macTable'
import { createOwedCallTable } from '../../db/owedCallTable'
import { createConnectionStore } from '../../stores/connectionStore'
import type { NearbyStore } from '../../stores/nearbyStore'
import type { AppContext } from '../contexts'
import type { Lookout } from '../discovery/lookout'
import type { MacRecords } from '../macs/macRecords'
import { createConnection } from './connection'
import { createMacDialer } from './macDialer'
import { createCallEventually } from './owedCalls'
import { searchWhileUnreached } from './searchWhileUnreached'

export interface ConnectionDependencies extends AppContext {
  macRecords: MacRecords
  lookout: Lookout
  nearbyStore: NearbyStore
}

export function openConnection(mac: Mac, dependencies: ConnectionDependencies) {
  const { device, database, settingsStore, macRecords, lookout, runInBackground, onClose } =
    dependencies
  const readMac = () => macRecords.find(({ id }) => id === mac.id) ?? mac
  const updateMac = (changes: MacChanges) => runInBackground(macRecords.update(mac.id, changes))

  const dialer = createMacDialer({
    device,
    readMac,
    readKeys: () => macRecords.readKeys(mac.id),
    readAdvertised: () => lookout.addressesOf(mac.bridgeId),
    updateMac,
  })
  const connectionStore = createConnectionStore()
  const mayReconnect = () =>
    settingsStore.getState().autoReconnect && device.lifecycle.isInForeground()
  const connection = createConnection({ dialer, connectionStore, mayReconnect })

  const owedCallTable = createOwedCallTable(database, mac.id)
  const callEventually = createCallEventually({ connection, owedCallTable, runInBackground })

  // A Mac that reports none keeps the last one, since its VPN may only be switched off for now.
  async function learnVpnHost(): Promise<void> {
    const { host } = await connection.call('bridge.vpn', {})
    if (host) await macRecords.fillInVpnHost(mac.id, host)
  }

  function onLifecycleChange(isInForeground: boolean): void {
    if (isInForeground) connection.nudge()
    // In the background, the system may end the app with no warning.
    else if (connection.isConnected()) updateMac({ lastSeenAt: Date.now() })
  }

  async function close(): Promise<void> {
    const wasConnected = connection.isConnected()
    connection.close()
    // A full disk must not stand in the way of a switch, or of the unpairing that would free it.
    if (wasConnected) {
      await macRecords.update(mac.id, { lastSeenAt: Date.now() }).catch(() => undefined)
    }
  }

  connection.onConnect(() => runInBackground(learnVpnHost()))
  connection.onDisconnect(() => updateMac({ lastSeenAt: Date.now() }))
  const stopWatchingSettings = settingsStore.subscribe((settings, before) => {
    if (settings.autoReconnect && !before.autoReconnect) connection.nudge()
  })
  const stopSearching = searchWhileUnreached({
    ...dependencies,
    connectionStore,
    bridgeId: mac.bridgeId,
    lastDialled: dialer.lastDialled,
    onAdvertised: connection.nudge,
  })

  onClose(close)
  onClose(device.lifecycle.onChange(onLifecycleChange))
  onClose(stopWatchingSettings)
  onClose(stopSearching)
  return { connection, connectionStore, callEventually }
}
