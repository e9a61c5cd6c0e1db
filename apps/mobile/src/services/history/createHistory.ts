import { createSearchTable } from '../../db/searchTable'
import { createSessionTable } from '../../db/sessionTable'
import { createTurnTable } from '../../db/turnTable'
import type { Database } from '../../device/database'
import type { Device } from '../../device/device'
import type { ChatServices } from '../chat/createChat'
import type { RunInBackground } from '../common/toasts'
import type { ComposerServices } from '../composer/createComposer'
import type { Connection } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { SessionService } from '../sessions/sessionService'
import { createChatSearch } from './chatSearch'
import { createDeskChatService } from './deskChatService'
import { createSessionRemover } from './sessionRemover'

interface Dependencies {
  device: Device
  database: Database
  macId: string
  connection: Connection
  outbox: Outbox
  sessions: SessionService
  composer: ComposerServices
  chat: ChatServices
  createId: () => string
  runInBackground: RunInBackground
}

export function createHistory(dependencies: Dependencies) {
  const { device, database, macId, connection, outbox, sessions, composer, chat } = dependencies
  const { createId, runInBackground } = dependencies
  const { transcript, turns } = chat

  const search = createChatSearch({
    searchTable: createSearchTable(database, macId),
    sessions,
    transcript,
  })
  const deskChats = createDeskChatService({
    connection,
    outbox,
    sessionTable: createSessionTable(database, macId),
    turnTable: createTurnTable(database, macId),
    sessionStore: sessions.store,
    sessions,
    chatOptions: composer.chatOptions,
    transcript,
    importTurns: turns.importTurns,
    createId,
    runInBackground,
  })
  const removeSessions = createSessionRemover({
    storage: { device, database, macId, outbox },
    sessions,
    drafts: composer.drafts,
    turns,
  })

  return { search, deskChats, removeSessions }
}
