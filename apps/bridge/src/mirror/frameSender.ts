import { isDeepStrictEqual } from 'node:util'

import {
  type MacInput,
  type Rect,
  type ScreenPoint,
  type ScreenQuality,
  type ScreenSource,
  WHOLE_REGION,
} from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import { createCapturePace } from './capturePace'
import type { CaptureRequest, DesktopSession, Layout } from './desktop'
import { type PlacedView, placeView, toFractions } from './sources'

/** Listing windows is slow on macOS, so captures share a list for this long. */
const LAYOUT_LIFE_MS = 250
/** Enough for a touch that spends seconds on a slow connection. */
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

const describe = ({ region, bounds: { width, height } }: PlacedView) => ({
  region,
  sourceSize: { width, height },
})

/** Captures only once the phone has asked, so one frame is in flight at most and none is stale. */
export function createFrameSender(session: DesktopSession, peer: Pick<Peer, 'emit'>) {
  const pace = createCapturePace()
  const scenes = new Map<number, Scene>()
  let view: View | undefined
  let newestId = 0
  let isWholeFrameOwed = true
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

  async function readLayout(maxAgeMs = 0): Promise<Layout> {
    if (!listed || performance.now() - listed.at >= maxAgeMs) {
      listed = { layout: await session.readLayout(), at: performance.now() }
    }
    return listed.layout
  }

  async function sendCursorIfMoved(bounds: Rect): Promise<void> {
    const cursor = toFractions(await session.findCursor(), bounds)
    if (!view || isDeepStrictEqual(cursor, sentCursor)) return

    sentCursor = cursor
    await peer.emit('screen.cursor', cursor)
  }

  /** Only a whole frame can bring a new region or size. */
  function chooseForm(place: PlacedView, shown?: PlacedView): CaptureRequest['form'] {
    const isSameShape = shown && isDeepStrictEqual(describe(shown), describe(place))
    if (isWholeFrameOwed || !isSameShape) return 'whole'
    if (!takesPatches) return 'wholeIfChanged'

    // A key's echo overtakes whatever else is moving, but never twice in a row.
    return isEchoAwaited && sentForm !== 'smallPatchesFirst' ? 'smallPatchesFirst' : 'patches'
  }

  /** True after a capture if the view changed during it, or the phone lost the frame under it. */
  const isOutdated = () => isWholeFrameOwed

  async function sendIfChanged(wanted: View, plannedScope: CaptureRequest['scope']) {
    const startedAt = performance.now()
    const layout = await readLayout(plannedScope === 'all' ? LAYOUT_LIFE_MS : Infinity)
    const place = placeView(layout, wanted.source, wanted.region)
    const shown = scenes.get(newestId)
    const form = chooseForm(place, shown?.place)
    const scope = form !== 'whole' && layout === shown?.layout ? plannedScope : 'all'
    if (wanted !== view) return false

    isWholeFrameOwed = false
    const { display, area } = place
    const [frame] = await Promise.all([
      session.capture({ display, area, quality: wanted.quality, form, scope }),
      sendCursorIfMoved(place.bounds),
    ])
    if (isOutdated()) return false

    pace.noteCapture(scope, startedAt, frame !== undefined)
    if (!frame && form === 'whole') {
      isWholeFrameOwed = true
      return false
    }

    if (frame) newestId += 1
    // With no change, the newest frame is as true of this layout as of its own.
    scenes.set(newestId, { layout, place })
    scenes.delete(newestId - REMEMBERED_FRAMES)
    if (!frame) return false

    sentForm = form
    if (form === 'smallPatchesFirst') isEchoAwaited = false
    const content = 'patches' in frame ? frame : { ...frame, ...describe(place) }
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
      // The failure may have swallowed a change.
      oweWholeFrame()
      // Closing the session fails the capture that was under way.
      if (view) throw error
    }
  }

  function oweWholeFrame(): void {
    isWholeFrameOwed = true
    pace.captureAllNext()
    wake?.()
  }

  /** `after` is the frame that the phone shows. Asking again before the next has gone adds none. */
  function sendNext(after?: number): Promise<void> {
    takesPatches = after !== undefined
    if (takesPatches && after !== newestId) oweWholeFrame()

    sending ??= sendOnceChanged().finally(() => (sending = undefined))
    return sending
  }

  function show(next: View): void {
    if (isDeepStrictEqual(next, view)) return

    view = next
    oweWholeFrame()
  }

  /** Answers the waiting ask with no frame. Nothing is captured until the next `show`. */
  async function pause(): Promise<void> {
    view = undefined
    oweWholeFrame()
    await sending
    listed = sentCursor = undefined
  }

  function noteInput(events: MacInput[]): void {
    isEchoAwaited = events.some(({ kind }) => kind === 'text' || kind === 'key')
    pace.noteInput()
    wake?.()
  }

  async function findBounds(source: ScreenSource): Promise<Rect> {
    return placeView(await readLayout(Infinity), source, WHOLE_REGION).bounds
  }

  return { sendNext, show, pause, noteInput, findBounds, sceneOf: (id: number) => scenes.get(id) }
}
