import { createDraftTable } from '../../db/draftTable'
import { createDraftStore } from '../../stores/draftStore'
import type { SessionStore } from '../../stores/sessionStore'
import { createChatOptionService } from '../chatOptions/chatOptionService'
import type { MacContext } from '../contexts'
import type { SessionService } from '../sessions/sessionService'
import { createDraftService } from './draftService'
import { createPromptCourier } from './promptCourier'

interface Dependencies extends MacContext {
  sessionStore: SessionStore
  sessions: SessionService
}

export async function openComposer(dependencies: Dependencies) {
  const draftTable = createDraftTable(dependencies.database, dependencies.macId)
  const draftStore = createDraftStore(await draftTable.readAll())
  const drafts = createDraftService({ ...dependencies, draftTable, draftStore })
  const chatOptions = createChatOptionService(dependencies)
  const deliverPrompt = createPromptCourier({ ...dependencies, chatOptions })

  return { draftStore, drafts, chatOptions, deliverPrompt }
}
