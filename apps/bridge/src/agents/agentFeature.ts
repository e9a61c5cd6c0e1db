import type { agentCalls, deskChatCalls, turnCalls } from '@farperch/protocol'

import type { Config } from '../config'
import type { Host } from '../host'
import type { HandlersFor, Peer } from '../server/handlers'
import type { Processes } from '../system/processes'
import { isWithin, type Roots } from '../system/roots'
import type { SleepGuard } from '../system/sleepGuard'
import { createAlerts } from './alerts'
import type { ChatParams } from './chatKeeper'
import { createDeskChats } from './deskChats'
import { createLiveSessions } from './liveSessions'
import { openMessageQueues } from './messageQueues'
import { createReplyImages } from './replyImages'
import { createRoster } from './roster'
import type { WatchTurn } from './runTurn'
import { openSessionFolders } from './sessionFolders'
import { openTurnArchive } from './turnArchive'
import { createTurnHandlers } from './turnHandlers'

interface Dependencies {
  host: Host
  config: Config
  dataFolder: string
  roots: Roots
  processes: Processes
  sleepGuard: SleepGuard
  say: (line: string) => void
  watchTurn?: WatchTurn
  /** Lets another feature delete what it keeps for a session. */
  onForgetSession?: (sessionId: string) => Promise<void>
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
  })
  const deskChats = createDeskChats(sessions, { roster, roots, archive, images })

  function openChat(params: ChatParams, peer: Peer) {
    const session = sessions.open(params.sessionId)
    session.watch(peer)
    return session.openChat(params)
  }

  async function forgetSession(sessionId: string): Promise<void> {
    const turns = sessions.find(sessionId)?.turns
    queues.of(sessionId).forget()
    turns?.stop()
    sessions.close(sessionId)
    await turns?.whenFinished()

    await archive.removeSession(sessionId)
    await onForgetSession?.(sessionId)
  }

  const handlers: HandlersFor<typeof agentCalls & typeof turnCalls & typeof deskChatCalls> = {
    ...createTurnHandlers({ sessions, archive, sessionFolders, queues, alerts, forgetSession }),
    'agent.list': roster.list,

    async 'agent.open'(params, peer) {
      const chat = await openChat(params, peer)
      return chat.capabilities()
    },

    async 'agent.configure'(params, peer) {
      const chat = await openChat(params, peer)
      await chat.choose(params)
      return chat.capabilities()
    },

    async 'agent.upload'(params, peer) {
      sessionFolders.notePhone(params.sessionId, peer.phoneId)
      await sessionFolders.saveImagePiece(params)
      return {}
    },

    'agent.image'(params, peer) {
      sessionFolders.notePhone(params.sessionId, peer.phoneId)
      return images.read(params)
    },

    'agent.deskChats': ({ agentId }) => deskChats.list(agentId),
    'agent.history': deskChats.outline,
    'agent.saveHistory': deskChats.save,
    'agent.release': deskChats.release,

    'agent.import'(params, peer) {
      sessionFolders.notePhone(params.sessionId, peer.phoneId)
      return deskChats.bringOver(params)
    },
  }

  /** True while a turn or its late work runs in this folder, inside it or around it. */
  function isWorkingIn(folder: string): boolean {
    return sessions.list().some(({ turns }) => {
      const chat = turns.isWorking() && turns.findChat()
      return chat && (isWithin(folder, chat.folder) || isWithin(chat.folder, folder))
    })
  }

  /** Stops the phone's turns and late work, and pauses its queues. */
  function stopPhone(phoneId: string): void {
    for (const { id, turns } of sessions.list()) {
      if (sessionFolders.findPhoneId(id) === phoneId) turns.stop()
    }
  }

  /** Deletes the phone's chats from the bridge. */
  async function forgetPhone(phoneId: string): Promise<void> {
    for (const sessionId of await sessionFolders.listIds()) {
      if (sessionFolders.findPhoneId(sessionId) === phoneId) await forgetSession(sessionId)
    }
  }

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

  return { handlers, isWorkingIn, stopPhone, forgetPhone, report, close }
}
