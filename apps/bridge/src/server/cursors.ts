import type { Peer } from './handlers'

/** Gives each connection one cursor for each thing that it follows. A newer one replaces it. */
export function createCursors() {
  const cursorsByPeer = new WeakMap<Peer, Map<string, AbortController>>()

  function cursorsOf(peer: Peer): Map<string, AbortController> {
    const known = cursorsByPeer.get(peer)
    if (known) return known

    const cursors = new Map<string, AbortController>()
    peer.signal.addEventListener('abort', () => {
      for (const cursor of cursors.values()) cursor.abort()
    })
    cursorsByPeer.set(peer, cursors)
    return cursors
  }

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
