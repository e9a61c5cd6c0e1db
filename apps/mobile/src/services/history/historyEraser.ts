import { createOutboxTable } from '../../db/outboxTable'
import { createSessionTable } from '../../db/sessionTable'
import type { Database } from '../../device/database'
import type { Device } from '../../device/device'
import type { MacStore } from '../../stores/macStore'
import type { Outbox } from '../connection/outbox'
import type { ActiveMac } from '../macs/activeMac'
import { deleteStoredSession } from './sessionRemover'

interface Dependencies {
  device: Device
  database: Database
  macStore: MacStore
  activeMac: ActiveMac
}

/** Deletes the sessions of every paired Mac. */
export function createHistoryEraser({ device, database, macStore, activeMac }: Dependencies) {
  /** The deletions wait in the outbox until that Mac next connects. */
  async function eraseOnClosedMac(macId: string, sessionIds: string[]): Promise<void> {
    const outboxTable = createOutboxTable(database, macId)
    const outbox: Outbox = { send: (name, params) => outboxTable.add({ name, params }) }

    for (const sessionId of sessionIds) {
      await deleteStoredSession({ device, database, macId, outbox }, sessionId)
    }
  }

  async function eraseOn(macId: string): Promise<void> {
    const sessionIds = (await createSessionTable(database, macId).list()).map(({ id }) => id)
    const { open } = activeMac.store.getState()

    if (open?.macId === macId) await open.history.removeSessions(sessionIds)
    else await eraseOnClosedMac(macId, sessionIds)
  }

  async function eraseAll(): Promise<void> {
    for (const { id } of macStore.getState().macs) await eraseOn(id)
  }

  /** The names of the Macs whose bridges still hold chats that were deleted here. */
  async function listPendingMacs(): Promise<string[]> {
    const names: string[] = []
    for (const { id, name } of macStore.getState().macs) {
      const sessionIds = await createOutboxTable(database, id).listDeletedSessionIds()
      if (sessionIds.length > 0) names.push(name)
    }
    return names
  }

  return { eraseAll, listPendingMacs }
}
