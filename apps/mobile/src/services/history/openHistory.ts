import { createSearchTable } from '../../db/searchTable'
import { createSessionTable } from '../../db/sessionTable'
import { createTurnTable } from '../../db/turnTable'
import type { SessionStore } from '../../stores/sessionStore'
import type { ChatOptionService } from '../chatOptions/chatOptionService'
import type { MacContext } from '../contexts'
import type { DraftService } from '../drafts/draftService'
import type { SessionService } from '../sessions/sessionService'
import type { Turns } from '../turns/openTurns'
import { createChatSearch } from './chatSearch'
import { createDeskChatService } from './deskChatService'
import { createSessionRemover } from './sessionRemover'

interface Dependencies extends MacContext, Turns {
  sessionStore: SessionStore
  sessions: SessionService
  drafts: DraftService
  chatOptions: ChatOptionService
}

export function openHistory(dependencies: Dependencies) {
  const { database, macId } = dependencies
  const searchTable = createSearchTable(database, macId)
  const sessionTable = createSessionTable(database, macId)
  const turnTable = createTurnTable(database, macId)

  return {
    chatSearch: createChatSearch({ ...dependencies, searchTable }),
    deskChats: createDeskChatService({ ...dependencies, sessionTable, turnTable }),
    removeSessions: createSessionRemover(dependencies),
  }
}
