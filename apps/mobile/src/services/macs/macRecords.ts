import { createMacTable, type Mac, type MacChanges, type NewMac } from '../../db/macTable'
import type { Database } from '../../device/database'
import { createMacStore } from '../../stores/macStore'
import type { KeyRing, MacKeys } from '../connection/keyRing'

interface Dependencies {
  database: Database
  keyRing: KeyRing
}

export type MacRecords = Awaited<ReturnType<typeof createMacRecords>>

export async function createMacRecords({ database, keyRing }: Dependencies) {
  const macTable = createMacTable(database)
  const macStore = createMacStore()

  async function reload(): Promise<void> {
    macStore.setState({ macs: await macTable.list() })
  }

  function find(matches: (mac: Mac) => boolean): Mac | undefined {
    return macStore.getState().macs.find(matches)
  }

  async function savePaired(mac: NewMac, keys: MacKeys): Promise<void> {
    await keyRing.write(mac.id, keys)
    await macTable.savePaired(mac)
    await reload()
  }

  async function update(macId: string, changes: MacChanges): Promise<void> {
    await macTable.update(macId, changes)
    await reload()
  }

  async function markActive(macId: string): Promise<void> {
    await macTable.markActive(macId)
    await reload()
  }

  /** Does nothing if the user has set or cleared the address. */
  async function fillInVpnHost(macId: string, vpnHost: string): Promise<void> {
    await macTable.fillInVpnHost(macId, vpnHost)
    await reload()
  }

  /** Deleting the Mac's row cascades to every other table. */
  async function remove(macId: string): Promise<void> {
    await keyRing.remove(macId)
    await macTable.remove(macId)
    await reload()
  }

  await reload()
  return {
    store: macStore,
    reload,
    find,
    savePaired,
    update,
    markActive,
    fillInVpnHost,
    remove,
    readKeys: keyRing.read,
  }
}
