import type { Mac, MacChanges } from '../../db/macTable'
import { createOutboxTable } from '../../db/outboxTable'
import type { Database } from '../../device/database'
import type { Device } from '../../device/device'
import { createConnectionStore } from '../../stores/connectionStore'
import type { SettingsStore } from '../../stores/settingsStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import { createConnection } from '../connection/connection'
import { createMacDialer } from '../connection/macDialer'
import { createOutbox } from '../connection/outbox'
import type { MacDiscovery } from './macDiscovery'
import type { MacRecords } from './macRecords'
import { startRediscovery } from './rediscovery'

interface Dependencies {
  device: Device
  database: Database
  settingsStore: SettingsStore
  macRecords: MacRecords
  macDiscovery: MacDiscovery
  runInBackground: RunInBackground
  onClose: OnClose
}

export function createMacConnection(mac: Mac, dependencies: Dependencies) {
  const { device, database, settingsStore, macRecords, macDiscovery, runInBackground, onClose } =
    dependencies
  const readMac = () => macRecords.find(({ id }) => id === mac.id) ?? mac
  const updateMac = (changes: MacChanges) => runInBackground(macRecords.update(mac.id, changes))

  const dialer = createMacDialer({
    device,
    readMac,
    readKeys: () => macRecords.readKeys(mac.id),
    readAdvertised: () => macDiscovery.addressesOf(mac.bridgeId),
    updateMac,
  })
  const connectionStore = createConnectionStore()
  const mayReconnect = () =>
    settingsStore.getState().autoReconnect && device.lifecycle.isInForeground()
  const connection = createConnection({ dialer, connectionStore, mayReconnect })

  const outboxTable = createOutboxTable(database, mac.id)
  const outbox = createOutbox({ connection, outboxTable, runInBackground })

  // If the Mac reports no VPN host, the saved one is kept: its VPN may only be off for now.
  async function fetchVpnHost(): Promise<void> {
    const { host } = await connection.call('bridge.vpn', {})
    if (host) await macRecords.fillInVpnHost(mac.id, host)
  }

  function onLifecycleChange(isInForeground: boolean): void {
    if (isInForeground) connection.tryIfAllowed()
    // In the background, the system may end the app with no warning.
    else if (connection.isConnected()) updateMac({ lastSeenAt: Date.now() })
  }

  async function close(): Promise<void> {
    const wasConnected = connection.isConnected()
    connection.close()
    // A full disk must not block switching Macs, or the unpairing that would free space.
    if (wasConnected) {
      await macRecords.update(mac.id, { lastSeenAt: Date.now() }).catch(() => undefined)
    }
  }

  connection.onConnect(() => runInBackground(fetchVpnHost()))
  connection.onDisconnect(() => updateMac({ lastSeenAt: Date.now() }))
  const stopWatchingSettings = settingsStore.subscribe((settings, before) => {
    if (settings.autoReconnect && !before.autoReconnect) connection.tryIfAllowed()
  })
  const stopSearching = startRediscovery({
    macDiscovery,
    nearbyStore: macDiscovery.store,
    connectionStore,
    bridgeId: mac.bridgeId,
    lastDialled: dialer.lastDialled,
    onAdvertised: connection.tryIfAllowed,
  })

  onClose(close)
  onClose(device.lifecycle.onChange(onLifecycleChange))
  onClose(stopWatchingSettings)
  onClose(stopSearching)
  return { connection, connectionStore, outbox }
}
