import { createSessionTable } from '../../db/sessionTable'
import type { SessionStore } from '../../stores/sessionStore'
import type { MacContext } from '../contexts'
import type { DraftService } from '../drafts/draftService'
import { imageFolderOf } from '../images/imageFiles'
import type { SessionService } from '../sessions/sessionService'
import type { Turns } from '../turns/openTurns'

type MacStorage = Pick<MacContext, 'device' | 'database' | 'macId' | 'callEventually'>

interface Dependencies extends MacStorage, Pick<Turns, 'forgetTurnsOf'> {
  sessionStore: SessionStore
  sessions: SessionService
  drafts: DraftService
}

/** The row goes last, so that a deletion that is cut short can be asked for again. */
export async function deleteStoredSession(storage: MacStorage, sessionId: string): Promise<void> {
  const { device, database, macId, callEventually } = storage

  await callEventually('agent.forget', { sessionId })
  await device.files.remove(imageFolderOf(macId, sessionId))
  await createSessionTable(database, macId).remove(sessionId)
}

/** Deletes sessions of the Mac that is open. A new chat takes the place of the current one. */
export function createSessionRemover(dependencies: Dependencies) {
  const { sessionStore, sessions, drafts, forgetTurnsOf } = dependencies

  return async function removeSessions(sessionIds: string[]): Promise<void> {
    if (sessionIds.includes(sessionStore.getState().current.id)) await sessions.startNew()

    try {
      for (const sessionId of sessionIds) {
        forgetTurnsOf(sessionId)
        await deleteStoredSession(dependencies, sessionId)
        drafts.forget(sessionId)
      }
    } finally {
      await sessions.reload()
    }
  }
}
