import type { Peer } from './handlers'
import { keepPerPeer } from './perPeer'

/** Tracks the turns or builds that each connection follows. Following one again restarts it. */
export function createSubscriptions() {
  const subscriptionsOf = keepPerPeer((peer) => {
    const subscriptions = new Map<string, AbortController>()
    peer.signal.addEventListener('abort', () => {
      for (const subscription of subscriptions.values()) subscription.abort()
    })
    return subscriptions
  })

  /** `send` runs in the background, and must return soon after its signal aborts. */
  function start(peer: Peer, id: string, send: (signal: AbortSignal) => Promise<void>): void {
    if (peer.signal.aborted) return

    const subscriptions = subscriptionsOf(peer)
    const subscription = new AbortController()
    subscriptions.get(id)?.abort()
    subscriptions.set(id, subscription)

    send(subscription.signal)
      .catch(console.error)
      .finally(() => {
        if (subscriptions.get(id) === subscription) subscriptions.delete(id)
      })
  }

  return { start }
}
