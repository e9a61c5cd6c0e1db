import { createMacTable } from '../../db/macTable'
import { createMacStore } from '../../stores/macStore'
import { createNearbyStore } from '../../stores/nearbyStore'
import type { AppContext } from '../contexts'
import { createLookout } from '../discovery/lookout'
import { openMac } from '../openMac'
import { createPairingService } from '../pairing/pairingService'
import { createActiveMac } from './activeMac'
import { createKeyRing } from './keyRing'
import { createMacRecords } from './macRecords'
import { createMacService } from './macService'

export async function openMacs(context: AppContext) {
  const macStore = createMacStore()
  const macTable = createMacTable(context.database)
  const macRecords = createMacRecords({
    macTable,
    macStore,
    keyRing: createKeyRing(context.device),
  })
  const nearbyStore = createNearbyStore()
  const lookout = createLookout({ ...context, nearbyStore })
  const activeMac = createActiveMac({
    macRecords,
    openMac: (mac) => openMac(mac, { ...context, macRecords, lookout, nearbyStore }),
  })
  const pairing = createPairingService({ ...context, macRecords, activeMac })
  const macService = createMacService({ ...context, macRecords, activeMac, lookout })

  context.onClose(lookout.close)
  context.onClose(activeMac.close)
  await macRecords.reload()
  await activeMac.reopen()
  return { macStore, nearbyStore, lookout, activeMac, pairing, macService }
}
