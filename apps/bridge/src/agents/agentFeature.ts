import type { Config } from '../config'
import type { Host } from '../host'
import type { Processes } from '../system/processes'
import type { Roots } from '../system/roots'
import type { SleepGuard } from '../system/sleepGuard'
import { createAgentHandlers } from './agentHandlers'
import { createAgentRegistry } from './agentRegistry'
import { createAlerts } from './alerts'
import { createDeskChats } from './desk/deskChats'
import { createReplyImages } from './replyImages'
import { openSessionFolders } from './sessionFolders'
import { createLiveSessions } from './turns/liveSessions'
import { openMessageQueues } from './turns/messageQueues'
import type { WatchTurn } from './turns/runTurn'
import { openTurnArchive } from './turns/turnArchive'

interface Dependencies {
  host: Host
  config: Config
  dataFolder: string
  roots: Roots
  processes: Processes
  sleepGuard: SleepGuard
  log: (line: string) => void
  watchTurn: WatchTurn
  onForgetSession: (sessionId: string) => Promise<void>
}

export async function createAgentFeature(dependencies: Dependencies) {
  const { host, config, dataFolder, roots, processes, sleepGuard, log } = dependencies
  const { watchTurn, onForgetSession } = dependencies
  const registry = createAgentRegistry({ host, config, processes, dataFolder })
  const sessionFolders = await openSessionFolders(dataFolder)
  const archive = await openTurnArchive(dataFolder, sessionFolders)
  const queues = await openMessageQueues({ sessionFolders, archive, log })
  const images = createReplyImages({ roots, sessionFolders })
  const alerts = createAlerts({
    alertCommand: config.alertCommand,
    findProgram: host.findProgram,
    processes,
    log,
  })
  const sessions = createLiveSessions({
    registry,
    images,
    roots,
    sleepGuard,
    archive,
    sessionFolders,
    queues,
    alerts,
    watchTurn,
    onForgetSession,
  })
  const deskChats = createDeskChats({ sessions, registry, roots, archive, images })
  const handlers = createAgentHandlers({
    registry,
    sessions,
    sessionFolders,
    archive,
    queues,
    images,
    alerts,
    deskChats,
  })

  async function report(): Promise<string[]> {
    const agents = await registry.list()
    const lines = agents.map(({ label, reason }) =>
      reason ? `  ✗ ${reason}` : `  ✓ ${label} is installed.`,
    )
    return [...lines, ...(await alerts.report())]
  }

  function close(): void {
    sessions.closeAll()
    alerts.close()
    archive.close()
    sessionFolders.close()
  }

  const { isWorkingIn, stopPhone, forgetPhone } = sessions
  return { handlers, isWorkingIn, stopPhone, forgetPhone, report, close }
}
