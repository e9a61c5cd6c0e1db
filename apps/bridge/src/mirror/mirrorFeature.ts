import { FarperchError, MAIN_DISPLAY, type mirrorCalls, WHOLE_REGION } from '@farperch/protocol'

import type { Feature } from '../feature'
import type { HandlersFor, Peer } from '../server/handlers'
import type { Desktop, DesktopSession } from './desktop'
import { reportPermissions, requirePermissions } from './permissions'
import { placeView } from './sources'
import { startWatch, type Watch } from './watch'

/** Keeps at most one watch per connection, and stops it when the connection ends. */
function createWatches(desktop: Desktop) {
  const watches = new Map<Peer, { watch: Watch; onGone: () => void }>()
  const stopping = new Set<Promise<void>>()

  const find = (peer: Peer) => watches.get(peer)?.watch

  function of(peer: Peer): Watch {
    const watch = find(peer)
    if (!watch) throw new FarperchError('bad_request', 'The screen isn’t being mirrored.')

    return watch
  }

  function open(peer: Peer): Watch {
    peer.signal.throwIfAborted()

    if (!watches.has(peer)) {
      const onGone = () => void stop(peer).catch(console.error)
      watches.set(peer, { watch: startWatch(desktop.open(), peer), onGone })
      peer.signal.addEventListener('abort', onGone)
    }
    return of(peer)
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

  /** Also waits for watches that are already stopping, which may still have a button to release. */
  async function stopAll(): Promise<void> {
    await Promise.all([...stopping, ...[...watches.keys()].map(stop)])
  }

  return { find, of, open, stop, stopAll }
}

export function createMirrorFeature({
  desktop,
}: {
  desktop: Desktop
}): Feature<typeof mirrorCalls> {
  const watches = createWatches(desktop)

  /** Uses the phone's open session, or else a temporary one. */
  async function readScreen<Result>(
    peer: Peer,
    work: (session: DesktopSession) => Promise<Result>,
  ): Promise<Result> {
    const watch = watches.find(peer)
    const session = watch?.session ?? desktop.open()
    try {
      requirePermissions(await session.findMissingPermissions(), ['screenRecording'])
      return await work(session)
    } finally {
      if (!watch) await session.close()
    }
  }

  const handlers: HandlersFor<typeof mirrorCalls> = {
    'screen.start': (params, peer) => watches.open(peer).show(params),

    async 'screen.frame'({ after }, peer) {
      await watches.of(peer).sendNextFrame(after)
      return {}
    },

    async 'screen.sources'(_params, peer) {
      const { displays, windows } = await readScreen(peer, (session) => session.readLayout())
      return {
        displays: displays.map(({ id, name, isMain }) => ({ id, name, isMain })),
        windows: windows.map(({ id, app, title }) => ({ id, app, title })),
      }
    },

    'screen.snapshot': ({ source = MAIN_DISPLAY, region = WHOLE_REGION }, peer) =>
      readScreen(peer, async (session) => {
        const { display, area } = placeView(await session.readLayout(), source, region)
        return session.snapshot({ display, area })
      }),

    async 'screen.stop'(_params, peer) {
      await watches.stop(peer)
      return {}
    },

    async 'input.event'({ events }, peer) {
      await watches.of(peer).perform(events)
      return {}
    },
  }

  return {
    handlers,
    report: ({ mayPrompt }) => reportPermissions(desktop, mayPrompt),
    close: watches.stopAll,
  }
}
