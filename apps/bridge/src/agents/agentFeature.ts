import type { Config } from '../config'
import type { Host } from '../host'
import type { Processes } from '../system/processes'
import type { Roots } from '../system/roots'
import type { SleepGuard } from '../system/sleepGuard'
import { createAgentHandlers } from './agentHandlers'
import { createAlerts } from './alerts'
import { createDeskChats } from './desk/deskChats'
import { createReplyImages } from './replyImages'
import { createRoster } from './roster'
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
  say: (line: string) => void
  watchTurn: WatchTurn
  onForgetSession: (sessionId: string) => Promise<void>
}

export async function createAgentFeature(dependencies: Dependencies) {
  const { host, config, dataFolder, roots, processes, sleepGuard, say } = dependencies
  const { watchTurn, onForgetSession } = dependencies
  const roster = createRoster({ host, config, processes, dataFolder })
  const sessionFolders = await openSessionFolders(dataFolder)
  const archive = await openTurnArchive(dataFolder, sessionFolders)
  const queues = await openMessageQueues({ sessionFolders, archive, say })
  const images = createReplyImages({ roots, sessionFolders })
  const alerts = createAlerts({
    alertCommand: config.alertCommand,
    findProgram: host.findProgram,
    processes,
    say,
  })
  const sessions = createLiveSessions({
    roster,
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
  const deskChats = createDeskChats({ sessions, roster, roots, archive, images })
  const handlers = createAgentHandlers({
    roster,
    sessions,
    sessionFolders,
    archive,
    queues,
    images,
    alerts,
    deskChats,
  })

  async function report(): Promise<string[]> {
    const agents = await roster.list()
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
