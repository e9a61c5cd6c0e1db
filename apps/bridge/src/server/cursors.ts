import type { Peer } from './handlers'
import { keepPerPeer } from './perPeer'

/** Tracks the turns or builds that each connection follows. Following one again restarts it. */
export function createCursors() {
  const cursorsOf = keepPerPeer((peer) => {
    const cursors = new Map<string, AbortController>()
    peer.signal.addEventListener('abort', () => {
      for (const cursor of cursors.values()) cursor.abort()
    })
    return cursors
  })

  /** `send` runs in the background, and must return soon after its signal aborts. */
  function start(peer: Peer, id: string, send: (signal: AbortSignal) => Promise<void>): void {
    if (peer.signal.aborted) return

    const cursors = cursorsOf(peer)
    const cursor = new AbortController()
    cursors.get(id)?.abort()
    cursors.set(id, cursor)

    send(cursor.signal)
      .catch(console.error)
      .finally(() => {
        if (cursors.get(id) === cursor) cursors.delete(id)
      })
  }

  return { start }
}
