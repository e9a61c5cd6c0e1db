import { createQueueTable } from '../../db/queueTable'
import { createTurnTable } from '../../db/turnTable'
import type { Database } from '../../device/database'
import type { Device } from '../../device/device'
import type { PlayHaptic } from '../../device/haptics'
import { createActivityStore } from '../../stores/activityStore'
import { createTranscriptStore } from '../../stores/transcriptStore'
import type { OnClose } from '../common/cleanups'
import type { RunInBackground } from '../common/toasts'
import type { ComposerServices } from '../composer/createComposer'
import type { Connection } from '../connection/connection'
import type { Outbox } from '../connection/outbox'
import type { Queries } from '../connection/queries'
import type { AgentService } from '../sessions/agentService'
import type { SessionService } from '../sessions/sessionService'
import { createAlertService } from './alertService'
import { createLiveTurns } from './liveTurns'
import { createQueueService } from './queueService'
import { createQueueSync } from './queueSync'
import { createTranscriptService } from './transcript/transcriptService'
import { createTurnService } from './turnService'
import { createUnsentEditor } from './unsentEditor'

interface Dependencies {
  device: Device
  database: Database
  macId: string
  connection: Connection
  outbox: Outbox
  queries: Queries
  markRunsOutdated: (projectPath: string) => Promise<void>
  agents: AgentService
  sessions: SessionService
  composer: ComposerServices
  createId: () => string
  playHaptic: PlayHaptic
  runInBackground: RunInBackground
  onClose: OnClose
}

export type ChatServices = Awaited<ReturnType<typeof createChat>>

export async function createChat(dependencies: Dependencies) {
  const { device, database, macId, connection, outbox, queries, agents, sessions } = dependencies
  const { composer, markRunsOutdated, createId, playHaptic, runInBackground, onClose } =
    dependencies
  const turnTable = createTurnTable(database, macId)
  const transcriptStore = createTranscriptStore()
  const activityStore = createActivityStore()

  const liveTurns = createLiveTurns({ turnTable, sessions, runInBackground, onClose })
  const queueSync = await createQueueSync({
    connection,
    queueTable: createQueueTable(database, macId),
    turnTable,
    sessions,
    runInBackground,
    onClose,
  })
  const queue = createQueueService({
    connection,
    queueSync,
    sessions,
    composer,
    playHaptic,
    runInBackground,
  })
  const turns = await createTurnService({
    connection,
    outbox,
    queries,
    markRunsOutdated,
    turnTable,
    liveTurns,
    sessions,
    agents,
    queue,
    sendPrompt: composer.sendPrompt,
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
  const alerts = createAlertService({
    device,
    connection,
    activityStore,
    sessions,
    liveTurns,
    turns,
    queue,
    playHaptic,
    runInBackground,
    onClose,
  })

  const editUnsent = createUnsentEditor({ turnTable, liveTurns, sessions, composer, transcript })

  return {
    transcriptStore,
    activityStore,
    liveTurns,
    turns,
    queue,
    editUnsent,
    transcript,
    alerts,
  }
}
