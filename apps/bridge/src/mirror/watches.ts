import { FarperchError } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import type { Desktop } from './desktop'
import { startWatch, type Watch } from './watch'

/** Gives each connection one watch at most, and stops it when the connection ends. */
export function createWatches(desktop: Desktop) {
  const watches = new Map<Peer, { watch: Watch; onGone: () => void }>()
  const stopping = new Set<Promise<void>>()

  function open(peer: Peer): Watch {
    peer.signal.throwIfAborted()

    if (!watches.has(peer)) {
      const onGone = () => void stop(peer).catch(console.error)
      watches.set(peer, { watch: startWatch(desktop.open(), peer), onGone })
      peer.signal.addEventListener('abort', onGone)
    }
    return of(peer)
  }

  function of(peer: Peer): Watch {
    const found = watches.get(peer)
    if (!found) throw new FarperchError('bad_request', 'The screen isn’t being mirrored.')

    return found.watch
  }

  async function stop(peer: Peer): Promise<void> {
    const found = watches.get(peer)
    if (!found) return

    watches.delete(peer)
    peer.signal.removeEventListener('abort', found.onGone)

    const stopped = found.watch.stop()
    stopping.add(stopped)
    await stopped.finally(() => stopping.delete(stopped))
  }

  /** Also waits for those already stopping, which may have a button still to let go of. */
  async function stopAll(): Promise<void> {
    await Promise.all([...stopping, ...[...watches.keys()].map(stop)])
  }

  return { open, of, stop, stopAll }
}
