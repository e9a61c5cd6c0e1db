import type { DraftTable } from '../../db/draftTable'
import type { Prompt } from '../../db/turnShapes'
import type { DraftStore } from '../../stores/draftStore'
import type { SessionStore } from '../../stores/sessionStore'
import type { SessionService } from '../sessions/sessionService'

export const EMPTY_DRAFT: Prompt = { text: '', images: [], filePaths: [] }

interface Dependencies {
  draftTable: DraftTable
  draftStore: DraftStore
  sessionStore: SessionStore
  sessions: SessionService
}

export type DraftService = ReturnType<typeof createDraftService>

export function createDraftService({
  draftTable,
  draftStore,
  sessionStore,
  sessions,
}: Dependencies) {
  const read = (sessionId: string) => draftStore.getState()[sessionId] ?? EMPTY_DRAFT

  /** The store changes first, because the text field cannot wait for the database. */
  async function change(sessionId: string, changes: Partial<Prompt>): Promise<void> {
    const draft = { ...read(sessionId), ...changes }
    draftStore.setState({ [sessionId]: draft })

    const hasDraft = draft.text !== '' || draft.images.length > 0
    await (hasDraft ? draftTable.save(sessionId, draft) : draftTable.remove(sessionId))
    if (hasDraft !== sessions.find(sessionId)?.hasDraft) await sessions.reload()
  }

  /** Opens the project's latest session, or a new one, and adds the text to its draft. */
  async function addToProject(projectPath: string, text: string): Promise<void> {
    await sessions.openLatestIn(projectPath)

    const { id } = sessionStore.getState().current
    const written = read(id).text.trimEnd()
    await change(id, { text: written ? `${written}\n\n${text}` : text })
  }

  /** For a session that is about to be deleted. Its row goes with the session. */
  function forget(sessionId: string): void {
    draftStore.setState({ [sessionId]: undefined })
  }

  return { read, change, addToProject, forget }
}
