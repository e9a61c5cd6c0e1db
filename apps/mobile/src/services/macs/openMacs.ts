import { createMacTable } from '../../db/macTable'
import { createMacStore } from '../../stores/macStore'
import type { AppContext } from '../contexts'
import { openMac } from '../openMac'
import { createPairingService } from '../pairing/pairingService'
import { createActiveMac } from './activeMac'
import { createKeyRing } from './keyRing'
import { createMacRecords } from './macRecords'

export async function openMacs(context: AppContext) {
  const macStore = createMacStore()
  const macTable = createMacTable(context.database)
  const macRecords = createMacRecords({
    macTable,
    macStore,
    keyRing: createKeyRing(context.device),
  })
  const activeMac = createActiveMac({
    macRecords,
    openMac: (mac) => openMac(mac, { ...context, macRecords }),
  })
  const pairing = createPairingService({ ...context, macRecords, activeMac })

  context.onClose(activeMac.close)
  await macRecords.reload()
  await activeMac.reopen()
  return { macStore, activeMac, pairing }
}
