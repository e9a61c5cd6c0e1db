import type { ChatCapabilities } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import { type ChatParams, createChatKeeper } from './chatKeeper'
import type { ReplyImages } from './replyImages'
import type { Roster } from './roster'
import { createSessionTurns, type TurnDependencies } from './sessionTurns'

export interface SessionDependencies extends TurnDependencies {
  roster: Roster
  images: ReplyImages
}

export type LiveSession = ReturnType<typeof createLiveSession>

/** What the bridge holds in memory for a session: its chat, the phones that watch it, and its turns. */
export function createLiveSession(sessionId: string, dependencies: SessionDependencies) {
  const { roster, roots, images } = dependencies
  let watchers: Peer[] = []

  const turns = createSessionTurns(sessionId, dependencies, {
    open: (params) => keeper.open(params),
    close: () => keeper.close(),
  })
  const keeper = createChatKeeper({
    roster,
    roots,
    onCapabilities: announceCapabilities,
    onBusy: turns.onBusy,
    onChunk: turns.onChunk,
    ask: turns.ask,
    keepImage: (source) => images.keep(sessionId, source),
  })

  function announceTo(peer: Peer, offer: ChatCapabilities): void {
    peer.emit('agent.offer', { sessionId, offer }).catch(console.error)
  }

  function announceCapabilities(capabilities: ChatCapabilities): void {
    for (const peer of watchers) announceTo(peer, capabilities)
  }

  /** A phone that was away may have missed a change of mode, so it is told how the chat stands. */
  function watch(peer: Peer): void {
    if (watchers.includes(peer)) return

    watchers = [...watchers.filter((other) => !other.signal.aborted), peer]
    const capabilities = turns.findChat()?.capabilities()
    if (capabilities) announceTo(peer, capabilities)
  }

  return {
    id: sessionId,
    turns,
    refuseIfWorking: turns.refuseIfWorking,
    watch,
    openChat: (params: ChatParams) => keeper.open(turns.noteChat(params)),
  }
}
