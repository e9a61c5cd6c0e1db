import { v4 as createUuid } from 'uuid'

import { openStorage } from '../db/openStorage'
import type { Device } from '../device/device'
import { createNearbyStore } from '../stores/nearbyStore'
import { openWithCleanups } from './common/cleanups'
import { createToasts } from './common/toasts'
import { createKeyRing } from './connection/keyRing'
import { createHistoryEraser } from './history/historyEraser'
import { createActiveMac } from './macs/activeMac'
import { createMacDiscovery } from './macs/macDiscovery'
import { createMacRecords } from './macs/macRecords'
import { createMacService } from './macs/macService'
import { createPairingService } from './macs/pairingService'
import { openMac } from './openMac'
import { createSettings } from './settings/settingsService'
import { createWidget } from './widget/createWidget'

const UUID_BYTES = 16

export type App = Awaited<ReturnType<typeof createApp>>

export function createApp(device: Device) {
  return openWithCleanups(async (onClose) => {
    const database = await openStorage(device.openDatabase)
    onClose(database.close)

    const createId = () => createUuid({ random: device.byteTools.randomBytes(UUID_BYTES) })
    const settings = createSettings(device)
    const toasts = createToasts()
    const { runInBackground } = toasts

    const macRecords = await createMacRecords({ database, keyRing: createKeyRing(device) })
    const macDiscovery = createMacDiscovery({ device, nearbyStore: createNearbyStore() })
    onClose(macDiscovery.close)

    const activeMac = createActiveMac({
      macRecords,
      openMac: (mac) =>
        openMac(mac, {
          device,
          database,
          settings,
          macRecords,
          macDiscovery,
          createId,
          runInBackground,
        }),
    })
    const pairing = createPairingService({ device, macRecords, activeMac, createId })
    const macs = createMacService({
      device,
      database,
      macRecords,
      activeMac,
      macDiscovery,
      toasts,
      onClose,
    })
    onClose(activeMac.close)
    await activeMac.reopen()

    const historyEraser = createHistoryEraser({ device, database, macStore: macs.store, activeMac })
    const widget = createWidget({
      device,
      activeMac,
      macStore: macs.store,
      toasts,
      createId,
      onClose,
    })

    return {
      device,
      settings,
      toasts,
      macs,
      macDiscovery,
      activeMac,
      pairing,
      historyEraser,
      widget,
    }
  })
}
