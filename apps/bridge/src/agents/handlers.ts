import { type agentCalls, deskChatCalls, type Result, turnCalls } from '@farperch/protocol'

import type { HandlersFor, Peer } from '../server/handlers'
import type { ChatParams } from './chatKeeper'
import { createDeskChats } from './deskChats'
import type { SessionDependencies } from './liveSession'
import type { LiveSessions } from './liveSessions'

export function createAgentHandlers(
  sessions: LiveSessions,
  dependencies: SessionDependencies,
): HandlersFor<typeof agentCalls & typeof turnCalls & typeof deskChatCalls> {
  const { roster, archive, sessionFolders } = dependencies
  const deskChats = createDeskChats(sessions, dependencies)
  const findRunning = (turnId: string) => sessions.findByTurn(turnId)?.latest()

  function openChat(params: ChatParams, peer: Peer) {
    const session = sessions.open(params.sessionId)
    session.watch(peer)
    return session.openChat(params)
  }

  async function follow(
    peer: Peer,
    turnId: string,
    afterSeq: number,
  ): Promise<Result<'agent.follow'>> {
    archive.follow(peer, turnId, afterSeq)

    const session = sessions.findByTurn(turnId)
    if (session) return session.sendAnswer()
    return { remoteSessionId: await archive.findRemoteSessionId(turnId) }
  }

  return {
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

    async 'agent.upload'(params) {
      await sessionFolders.saveImagePiece(params)
      return {}
    },

    'agent.send'(params, peer) {
      if (!archive.has(params.turnId)) sessions.open(params.sessionId).send(params)
      return follow(peer, params.turnId, 0)
    },

    'agent.follow': ({ turnId, afterSeq }, peer) => follow(peer, turnId, afterSeq),

    'agent.answer'({ turnId, requestId, optionId }) {
      findRunning(turnId)?.turn.requests.answer(requestId, { optionIds: [optionId] })
      return {}
    },

    'agent.choose'({ turnId, requestId, optionIds, note }) {
      findRunning(turnId)?.turn.requests.answer(requestId, { optionIds, note })
      return {}
    },

    'agent.stop'({ turnId }) {
      findRunning(turnId)?.stop()
      return {}
    },

    async 'agent.forget'({ sessionId }) {
      sessions.find(sessionId)?.latest()?.stop()
      sessions.close(sessionId)
      await archive.removeSession(sessionId)
      return {}
    },

    'agent.deskChats': ({ agentId }) => deskChats.list(agentId),
    'agent.import': deskChats.bringOver,
    'agent.release': deskChats.release,
  }
}
