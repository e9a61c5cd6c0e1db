import type { Params, Result, turnCalls } from '@farperch/protocol'

import type { HandlersFor, Peer } from '../server/handlers'
import type { Alerts } from './alerts'
import type { LiveSessions } from './liveSessions'
import type { MessageQueues } from './messageQueues'
import { refuseIfBlank } from './promptBlocks'
import type { SessionFolders } from './sessionFolders'
import type { TurnArchive } from './turnArchive'

interface Dependencies {
  sessions: LiveSessions
  archive: TurnArchive
  sessionFolders: SessionFolders
  queues: MessageQueues
  alerts: Alerts
  forgetSession: (sessionId: string) => Promise<void>
}

export function createTurnHandlers(dependencies: Dependencies): HandlersFor<typeof turnCalls> {
  const { sessions, archive, sessionFolders, queues, alerts, forgetSession } = dependencies
  const findRequests = (turnId: string) =>
    sessions
      .findByTurn(turnId)
      ?.turns.listOpen()
      .find(({ id }) => id === turnId)?.requests

  async function follow(
    peer: Peer,
    turnId: string,
    afterSeq: number,
  ): Promise<Result<'agent.follow'>> {
    archive.follow(peer, turnId, afterSeq)

    const session = sessions.findByTurn(turnId)
    const answer = await session?.turns.findSendAnswer(turnId)
    session?.watch(peer)
    return answer ?? { remoteSessionId: await archive.findRemoteSessionId(turnId) }
  }

  function sendOrQueue(params: Params<'agent.send'>, peer: Peer): void {
    refuseIfBlank(params)
    const { turns } = sessions.open(params.sessionId)
    sessionFolders.notePhone(params.sessionId, peer.phoneId)
    if (!params.whenBusy) return turns.send(params)

    // A working chat keeps its options: the user may have changed them while this was on its way.
    if (!turns.isWorking()) turns.noteChat(params)
    queues.subscribe(peer)
    queues.of(params.sessionId).add(params)
    turns.queue.startNext()
  }

  return {
    'agent.send'(params, peer) {
      const { sessionId, turnId } = params
      const isKnown = archive.has(turnId) || queues.of(sessionId).find(turnId)
      if (!isKnown) sendOrQueue(params, peer)

      return archive.has(turnId) ? follow(peer, turnId, 0) : { isQueued: true }
    },

    'agent.follow': ({ turnId, afterSeq }, peer) => follow(peer, turnId, afterSeq),

    'agent.openTurns'(_params, { phoneId }) {
      const own = sessions.list().filter(({ id }) => sessionFolders.findPhoneId(id) === phoneId)
      return { turnIds: own.flatMap(({ turns }) => turns.listOpen()).map(({ id }) => id) }
    },

    'agent.acknowledge'({ turnId, seq }) {
      alerts.acknowledge(turnId, seq)
      return {}
    },

    'agent.answer'({ turnId, requestId, optionId, reason = '' }) {
      const sendReason = () => sessions.findByTurn(turnId)?.turns.queue.sendReason(reason.trim())
      findRequests(turnId)?.answer(
        requestId,
        { optionIds: [optionId] },
        reason.trim() ? sendReason : undefined,
      )
      return {}
    },

    'agent.choose'({ turnId, requestId, optionIds, note }) {
      findRequests(turnId)?.answer(requestId, { optionIds, note })
      return {}
    },

    'agent.stop'({ turnId }) {
      sessions
        .list()
        .find(({ turns }) => turns.isStoppedBy(turnId))
        ?.turns.stop()
      return {}
    },

    async 'agent.forget'({ sessionId }) {
      await forgetSession(sessionId)
      return {}
    },

    'queue.watch'({ sessionIds }, peer) {
      queues.watch(peer, sessionIds)
      return {}
    },

    'queue.edit'(params) {
      refuseIfBlank(params)
      return sessions.open(params.sessionId).turns.queue.edit(params)
    },

    'queue.remove': ({ sessionId, turnId }) => sessions.open(sessionId).turns.queue.remove(turnId),

    async 'queue.sendNow'(params, peer) {
      const { turns } = sessions.open(params.sessionId)
      sessionFolders.notePhone(params.sessionId, peer.phoneId)
      queues.subscribe(peer)
      turns.noteChat(params)
      await turns.queue.sendNow(params.turnId)
      return {}
    },

    'queue.acknowledge'({ sessionId, turnId }) {
      const queue = queues.of(sessionId)
      const message = queue.find(turnId)
      if (message && message.status !== 'waiting') queue.remove(turnId)
      return {}
    },
  }
}
