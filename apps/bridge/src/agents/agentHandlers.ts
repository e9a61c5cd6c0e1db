import type { agentCalls, deskChatCalls, Result, turnCalls } from '@farperch/protocol'

import type { HandlersFor, Peer } from '../server/handlers'
import type { AgentRegistry } from './agentRegistry'
import type { Alerts } from './alerts'
import type { ChatParams } from './chatSupervisor'
import type { DeskChats } from './desk/deskChats'
import type { ReplyImages } from './replyImages'
import type { SessionFolders } from './sessionFolders'
import type { LiveSession } from './turns/liveSession'
import type { LiveSessions } from './turns/liveSessions'
import type { MessageQueues } from './turns/messageQueues'
import { refuseIfBlank } from './turns/promptBlocks'
import type { TurnArchive } from './turns/turnArchive'

interface Dependencies {
  registry: AgentRegistry
  sessions: LiveSessions
  sessionFolders: SessionFolders
  archive: TurnArchive
  queues: MessageQueues
  images: ReplyImages
  alerts: Alerts
  deskChats: DeskChats
}

type AgentHandlers = HandlersFor<typeof agentCalls & typeof turnCalls & typeof deskChatCalls>

export function createAgentHandlers(dependencies: Dependencies): AgentHandlers {
  const { registry, sessions, sessionFolders, archive, queues, images, alerts, deskChats } =
    dependencies

  function openChat(params: ChatParams, peer: Peer) {
    const session = sessions.open(params.sessionId)
    session.watch(peer)
    return session.openChat(params)
  }

  /** A session belongs to the phone that last changed it. */
  function openSession(sessionId: string, peer: Peer): LiveSession {
    sessionFolders.setPhoneId(sessionId, peer.phoneId)
    return sessions.open(sessionId)
  }

  async function follow(
    peer: Peer,
    turnId: string,
    afterSeq: number,
  ): Promise<Result<'agent.follow'>> {
    archive.follow(peer, turnId, afterSeq)

    const session = sessions.findByTurn(turnId)
    session?.watch(peer)

    const working = session?.findWorkingTurn()
    if (working?.turn.id === turnId) return working.accepted

    return { remoteSessionId: await archive.findRemoteSessionId(turnId) }
  }

  return {
    'agent.list': registry.list,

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
      sessionFolders.setPhoneId(params.sessionId, peer.phoneId)
      await sessionFolders.saveImagePiece(params)
      return {}
    },

    'agent.image'(params, peer) {
      sessionFolders.setPhoneId(params.sessionId, peer.phoneId)
      return images.read(params)
    },

    'agent.send'(params, peer) {
      const { sessionId, turnId, whenBusy } = params
      if (whenBusy) queues.subscribe(peer)

      const isRepeat = archive.has(turnId) || queues.of(sessionId).find(turnId)
      if (!isRepeat) {
        refuseIfBlank(params)
        const session = openSession(sessionId, peer)
        if (whenBusy) session.enqueue(params)
        else session.send(params)
      }

      return archive.has(turnId) ? follow(peer, turnId, 0) : { isQueued: true }
    },

    'agent.follow': ({ turnId, afterSeq }, peer) => follow(peer, turnId, afterSeq),

    'agent.openTurns'(_params, { phoneId }) {
      const turns = sessions.listOf(phoneId).flatMap((session) => session.listOpenTurns())
      return { turnIds: turns.map(({ id }) => id) }
    },

    'agent.acknowledge'({ turnId, seq }) {
      alerts.acknowledge(turnId, seq)
      return {}
    },

    'agent.answer'({ turnId, requestId, optionId, reason }) {
      sessions.findByTurn(turnId)?.answer(requestId, { optionIds: [optionId] }, reason?.trim())
      return {}
    },

    'agent.choose'({ turnId, requestId, optionIds, note }) {
      sessions.findByTurn(turnId)?.answer(requestId, { optionIds, note })
      return {}
    },

    'agent.stop'({ turnId }) {
      sessions.stopTurn(turnId)
      return {}
    },

    async 'agent.forget'({ sessionId }) {
      await sessions.forget(sessionId)
      return {}
    },

    'queue.watch'({ sessionIds }, peer) {
      queues.watch(peer, sessionIds)
      return {}
    },

    'queue.edit'(params, peer) {
      refuseIfBlank(params)
      return openSession(params.sessionId, peer).queue.edit(params)
    },

    'queue.remove': ({ sessionId, turnId }, peer) =>
      openSession(sessionId, peer).queue.remove(turnId),

    async 'queue.sendNow'(params, peer) {
      queues.subscribe(peer)
      await openSession(params.sessionId, peer).sendNow(params)
      return {}
    },

    'queue.acknowledge'({ sessionId, turnId }) {
      queues.of(sessionId).acknowledge(turnId)
      return {}
    },

    'agent.deskChats': ({ agentId }) => deskChats.list(agentId),
    'agent.history': deskChats.outline,
    'agent.release': deskChats.release,

    'agent.saveHistory'(params, peer) {
      sessionFolders.setPhoneId(params.sessionId, peer.phoneId)
      return deskChats.save(params)
    },

    'agent.import'(params, peer) {
      sessionFolders.setPhoneId(params.sessionId, peer.phoneId)
      return deskChats.importChat(params)
    },
  }
}
