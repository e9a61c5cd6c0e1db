import type { Mac, MacChanges } from '../../db/macTable'
import { createOwedCallTable } from '../../db/owedCallTable'
import { createConnectionStore } from '../../stores/connectionStore'
import type { AppContext } from '../contexts'
import type { MacRecords } from '../macs/macRecords'
import { createConnection } from './connection'
import { createMacDialer } from './macDialer'
import { createCallEventually } from './owedCalls'

export interface ConnectionDependencies extends AppContext {
  macRecords: MacRecords
}

export function openConnection(mac: Mac, dependencies: ConnectionDependencies) {
  const { device, database, settingsStore, macRecords, runInBackground, onClose } = dependencies
  const updateMac = (changes: MacChanges) => runInBackground(macRecords.update(mac.id, changes))

  const dialer = createMacDialer({
    device,
    readMac: () => macRecords.find(({ id }) => id === mac.id) ?? mac,
    readKeys: () => macRecords.readKeys(mac.id),
    updateMac,
  })
  const connectionStore = createConnectionStore()
  const mayReconnect = () =>
    settingsStore.getState().autoReconnect && device.lifecycle.isInForeground()
  const connection = createConnection({ dialer, connectionStore, mayReconnect })

  const owedCallTable = createOwedCallTable(database, mac.id)
  const callEventually = createCallEventually({ connection, owedCallTable, runInBackground })

  connection.onDisconnect(() => updateMac({ lastSeenAt: Date.now() }))
  const stopWatchingLifecycle = device.lifecycle.onChange((isInForeground) => {
    if (isInForeground) connection.nudge()
  })
  const stopWatchingSettings = settingsStore.subscribe((settings, before) => {
    if (settings.autoReconnect && !before.autoReconnect) connection.nudge()
  })
  onClose(stopWatchingLifecycle)
  onClose(stopWatchingSettings)
  onClose(connection.close)

  return { connection, connectionStore, callEventually }
}
