import { createOwedCallTable } from '../../db/owedCallTable'
import { createSessionTable } from '../../db/sessionTable'
import type { MacStore } from '../../stores/macStore'
import type { CallEventually } from '../connection/owedCalls'
import type { AppContext } from '../contexts'
import type { ActiveMac } from '../macs/activeMac'
import { deleteStoredSession } from './sessionRemover'

interface Dependencies extends AppContext {
  macStore: MacStore
  activeMac: ActiveMac
}

/** Deletes the sessions of every paired Mac. */
export function createHistoryEraser({ device, database, macStore, activeMac }: Dependencies) {
  /** Its bridge is told when that Mac is next connected. */
  async function eraseOnClosedMac(macId: string, sessionIds: string[]): Promise<void> {
    const owedCallTable = createOwedCallTable(database, macId)
    const callEventually: CallEventually = (name, params) => owedCallTable.add({ name, params })

    for (const sessionId of sessionIds) {
      await deleteStoredSession({ device, database, macId, callEventually }, sessionId)
    }
  }

  async function eraseOn(macId: string): Promise<void> {
    const sessionIds = (await createSessionTable(database, macId).list()).map(({ id }) => id)
    const { open } = activeMac.store.getState()

    if (open?.macId === macId) await open.removeSessions(sessionIds)
    else await eraseOnClosedMac(macId, sessionIds)
  }

  async function eraseAll(): Promise<void> {
    for (const { id } of macStore.getState().macs) await eraseOn(id)
  }

  return { eraseAll }
}
