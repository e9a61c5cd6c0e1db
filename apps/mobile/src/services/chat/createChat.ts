import { createTurnTable } from '../../db/turnTable'
import type { Database } from '../../device/database'
import type { Device } from '../../device/device'
import type { PlayHaptic } from '../../device/haptics'
import { createActivityStore } from '../../stores/activityStore'
import { createTranscriptStore } from '../../stores/transcriptStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { SendPrompt } from '../composer/promptSender'
import type { Connection } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { Queries } from '../connection/queries'
import type { AgentService } from '../sessions/agentService'
import type { SessionService } from '../sessions/sessionService'
import { createAttention } from './attention'
import { createLiveTurns } from './liveTurns'
import { createTranscriptService } from './transcript/transcriptService'
import { createTurnService } from './turnService'

interface Dependencies {
  device: Device
  database: Database
  macId: string
  connection: Connection
  outbox: Outbox
  queries: Queries
  agents: AgentService
  sessions: SessionService
  sendPrompt: SendPrompt
  createId: () => string
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

export type ChatServices = Awaited<ReturnType<typeof createChat>>

export async function createChat(dependencies: Dependencies) {
  const { device, database, macId, connection, outbox, queries, agents, sessions } = dependencies
  const { sendPrompt, createId, playHaptic, runInBackground, onClose } = dependencies
  const turnTable = createTurnTable(database, macId)
  const transcriptStore = createTranscriptStore()
  const activityStore = createActivityStore()

  const liveTurns = createLiveTurns({ turnTable, runInBackground, onClose })
  const turns = await createTurnService({
    connection,
    outbox,
    queries,
    turnTable,
    liveTurns,
    sessions,
    agents,
    sendPrompt,
    createId,
    playHaptic,
    runInBackground,
  })
  const transcript = await createTranscriptService({
    connection,
    turnTable,
    transcriptStore,
    sessionStore: sessions.store,
    liveTurns,
    turnService: turns,
    runInBackground,
  })
  const attention = createAttention({
    device,
    activityStore,
    sessions,
    liveTurns,
    turns,
    playHaptic,
    runInBackground,
    onClose,
  })

  return { transcriptStore, activityStore, turns, transcript, attention }
}
