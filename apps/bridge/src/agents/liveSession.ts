import { type ChatCapabilities, FarperchError, type Params, type Result } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import type { Roots } from '../system/roots'
import type { SleepGuard } from '../system/sleepGuard'
import { type ChatParams, createChatKeeper } from './chatKeeper'
import { buildPromptBlocks } from './promptBlocks'
import type { Roster } from './roster'
import { type RunningTurn, runTurn } from './runTurn'
import type { SessionFolders } from './sessionFolders'
import type { TurnArchive } from './turnArchive'

export interface SessionDependencies {
  roster: Roster
  roots: Roots
  sleepGuard: SleepGuard
  archive: TurnArchive
  sessionFolders: SessionFolders
}

export type LiveSession = ReturnType<typeof createLiveSession>

/** What the bridge holds in memory for a session: its chat, and its latest turn. */
export function createLiveSession(sessionId: string, dependencies: SessionDependencies) {
  const { roster, roots, sleepGuard, archive, sessionFolders } = dependencies
  let watchers: Peer[] = []
  let latest: RunningTurn | undefined
  let sendAnswer: Promise<Result<'agent.send'>> = Promise.resolve({})
  let knownRemoteSessionId: string | undefined
  let lastActiveAt = Date.now()

  const keeper = createChatKeeper({
    roster,
    roots,
    onCapabilities: announceCapabilities,
    ask: async (request, signal) => latest?.ask(request, signal),
    onChunk(chunk) {
      lastActiveAt = Date.now()
      latest?.onChunk(chunk)
    },
  })

  const isWorking = () => latest !== undefined && !latest.turn.hasEnded()

  function refuseIfWorking(): void {
    if (isWorking()) {
      throw new FarperchError('busy', 'The agent is still working in this chat. Wait, or stop it.')
    }
  }

  function announceCapabilities(capabilities: ChatCapabilities): void {
    for (const peer of watchers)
      peer.emit('agent.offer', { sessionId, offer: capabilities }).catch(console.error)
  }

  function openChat(params: ChatParams) {
    lastActiveAt = Date.now()
    return keeper.open({
      ...params,
      remoteSessionId: knownRemoteSessionId ?? params.remoteSessionId,
    })
  }

  function watch(peer: Peer): void {
    watchers = [...watchers.filter((other) => other !== peer && !other.signal.aborted), peer]
  }

  async function awaitAcceptance({ turn, accepted }: RunningTurn): Promise<Result<'agent.send'>> {
    try {
      knownRemoteSessionId = await accepted
      return { remoteSessionId: knownRemoteSessionId }
    } catch (error) {
      if (turn.hasEnded()) return {}

      // The agent never saw the prompt, so the same turn may be sent again.
      await archive.removeTurn(turn.id).finally(() => (latest = undefined))
      throw error
    }
  }

  function send(params: Params<'agent.send'>): void {
    latest?.finishStopping()
    refuseIfWorking()

    const turn = archive.begin({ sessionId, turnId: params.turnId }, keeper.close)
    latest?.turn.close()
    latest = runTurn({
      turn,
      remoteSessionId: knownRemoteSessionId ?? params.remoteSessionId,
      buildBlocks: () => buildPromptBlocks(params, roots, sessionFolders),
      openChat: () => openChat(params),
      closeChat: keeper.close,
    })
    sendAnswer = awaitAcceptance(latest)
    void sleepGuard.during(latest.finished)
  }

  /** A turn that is still working stays unfinished, and the next start ends it as failed. */
  function close(): void {
    latest?.turn.close()
    keeper.close()
  }

  return {
    latest: () => latest,
    /** The answer to the latest `agent.send`. */
    sendAnswer: () => sendAnswer,
    lastActiveAt: () => lastActiveAt,
    isWorking,
    refuseIfWorking,
    watch,
    openChat,
    reopenChat: keeper.reopen,
    send,
    close,
  }
}
