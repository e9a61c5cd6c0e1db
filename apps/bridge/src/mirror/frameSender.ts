import { isDeepStrictEqual } from 'node:util'

import type { MacInput, Rect, ScreenPoint, ScreenQuality, ScreenSource } from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import { createCapturePace } from './capturePace'
import type { CaptureRequest, DesktopSession, Layout } from './desktop'
import { type PlacedView, placeView, toFractions } from './sources'

/** The window list is cached for this long. */
const LAYOUT_CACHE_MS = 250
/** Enough history for a touch that is delayed by seconds on a slow connection. */
const REMEMBERED_FRAMES = 128

interface View {
  source: ScreenSource
  region: Rect
  quality: ScreenQuality
}

/** The desktop as a frame shows it. */
interface Scene {
  layout: Layout
  place: PlacedView
}

const shapeOf = ({ region, bounds: { width, height } }: PlacedView) => ({
  region,
  sourceSize: { width, height },
})

/** Captures only once the phone has asked, so one frame is in flight at most and none is stale. */
export function createFrameSender(session: DesktopSession, peer: Pick<Peer, 'emit'>) {
  const pace = createCapturePace()
  const scenes = new Map<number, Scene>()
  let view: View | undefined
  let newestId = 0
  let needsWholeFrame = true
  let takesPatches = false
  let isEchoAwaited = false
  let sentForm: CaptureRequest['form'] | undefined
  let listed: { layout: Layout; at: number } | undefined
  let sentCursor: ScreenPoint | undefined
  let sending: Promise<void> | undefined
  let wake: (() => void) | undefined

  function sleepUnlessWoken(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, Math.ceil(ms))
      wake = () => {
        clearTimeout(timer)
        resolve()
      }
    })
  }

  async function readLayout(source: ScreenSource, maxAgeMs = Infinity): Promise<Layout> {
    if (!listed || performance.now() - listed.at >= maxAgeMs) {
      const ids = source.kind === 'window' && source.id !== undefined ? [source.id] : []
      listed = { layout: await session.readLayout(ids), at: performance.now() }
    }
    return listed.layout
  }

  async function sendCursorIfMoved(bounds: Rect): Promise<void> {
    const cursor = toFractions(await session.findCursor(), bounds)
    if (!view || isDeepStrictEqual(cursor, sentCursor)) return

    sentCursor = cursor
    await peer.emit('screen.cursor', cursor)
  }

  /** A new region or size needs a whole frame. */
  function chooseForm(place: PlacedView, shown?: PlacedView): CaptureRequest['form'] {
    const isSameShape = shown && isDeepStrictEqual(shapeOf(shown), shapeOf(place))
    if (needsWholeFrame || !isSameShape) return 'whole'
    if (!takesPatches) return 'wholeIfChanged'

    // A typed character goes ahead of larger changes, but not twice in a row, or they would freeze.
    return isEchoAwaited && sentForm !== 'smallPatchesFirst' ? 'smallPatchesFirst' : 'patches'
  }

  /** True if the view changed during a capture, or the phone lacks the frame being patched. */
  const isOutdated = () => needsWholeFrame

  async function sendIfChanged(wanted: View, plannedScope: CaptureRequest['scope']) {
    const startedAt = performance.now()
    const layout = await readLayout(
      wanted.source,
      plannedScope === 'all' ? LAYOUT_CACHE_MS : Infinity,
    )
    const place = placeView(layout, wanted.source, wanted.region)
    const shown = scenes.get(newestId)
    const form = chooseForm(place, shown?.place)
    const scope = form !== 'whole' && layout === shown?.layout ? plannedScope : 'all'
    if (wanted !== view) return false

    needsWholeFrame = false
    const { display, area } = place
    const [frame] = await Promise.all([
      session.capture({ display, area, quality: wanted.quality, form, scope }),
      sendCursorIfMoved(place.bounds),
    ])
    if (isOutdated()) return false

    pace.recordCapture(scope, startedAt, frame !== undefined)
    if (!frame && form === 'whole') {
      needsWholeFrame = true
      return false
    }

    if (frame) newestId += 1
    // An unchanged frame is mapped to the new layout, so that a touch on it is still accepted.
    scenes.set(newestId, { layout, place })
    scenes.delete(newestId - REMEMBERED_FRAMES)
    if (!frame) return false

    sentForm = form
    if (form === 'smallPatchesFirst') isEchoAwaited = false
    const content = 'patches' in frame ? frame : { ...frame, ...shapeOf(place) }
    await peer.emit('screen.frame', { id: newestId, ...content })
    return true
  }

  async function sendOnceChanged(): Promise<void> {
    let isSent = false
    try {
      while (!isSent && view) {
        const { waitMs, scope } = pace.planNext()
        if (waitMs > 0) await sleepUnlessWoken(waitMs)
        else isSent = await sendIfChanged(view, scope)
      }
    } catch (error) {
      // The worker may have counted a change as sent before it failed.
      requireWholeFrame()
      // Closing the session fails the capture that was under way.
      if (view) throw error
    }
  }

  function requireWholeFrame(): void {
    needsWholeFrame = true
    pace.captureAllNext()
    wake?.()
  }

  /** `after` is the frame that the phone shows. Concurrent calls share one frame. */
  function sendNext(after?: number): Promise<void> {
    takesPatches = after !== undefined
    if (takesPatches && after !== newestId) requireWholeFrame()

    sending ??= sendOnceChanged().finally(() => (sending = undefined))
    return sending
  }

  function show(next: View): void {
    if (isDeepStrictEqual(next, view)) return

    view = next
    requireWholeFrame()
  }

  /** Resolves the pending call with no frame. Nothing is captured until the next `show`. */
  async function pause(): Promise<void> {
    view = undefined
    requireWholeFrame()
    await sending
    listed = sentCursor = undefined
  }

  function recordInput(events: MacInput[]): void {
    isEchoAwaited = events.some(({ kind }) => kind === 'text' || kind === 'key')
    pace.recordInput()
    wake?.()
  }

  return { sendNext, show, pause, recordInput, readLayout, sceneOf: (id: number) => scenes.get(id) }
}
