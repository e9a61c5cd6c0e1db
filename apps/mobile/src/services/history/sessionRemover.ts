import { createSessionTable } from '../../db/sessionTable'
import type { Database } from '../../device/database'
import type { Device } from '../../device/device'
import type { TurnService } from '../chat/turnService'
import type { DraftService } from '../composer/draftService'
import { imageFolderOf } from '../composer/imageFiles'
import type { Outbox } from '../connection/outbox'
import type { SessionService } from '../sessions/sessionService'

interface MacStorage {
  device: Device
  database: Database
  macId: string
  outbox: Outbox
}

interface Dependencies {
  storage: MacStorage
  sessions: SessionService
  drafts: DraftService
  turns: TurnService
}

/** The row is deleted last, so that an interrupted deletion can be retried. */
export async function deleteStoredSession(storage: MacStorage, sessionId: string): Promise<void> {
  const { device, database, macId, outbox } = storage

  await outbox.send('agent.forget', { sessionId })
  await device.files.remove(imageFolderOf(macId, sessionId))
  await createSessionTable(database, macId).remove(sessionId)
}

/** Deletes sessions of the open Mac. If the current one is among them, a new chat replaces it. */
export function createSessionRemover({ storage, sessions, drafts, turns }: Dependencies) {
  return async function removeSessions(sessionIds: string[]): Promise<void> {
    if (sessionIds.includes(sessions.store.getState().current.id)) await sessions.startNew()

    try {
      for (const sessionId of sessionIds) {
        turns.discardSession(sessionId)
        await deleteStoredSession(storage, sessionId)
        drafts.forget(sessionId)
      }
    } finally {
      await sessions.reload()
    }
  }
}
