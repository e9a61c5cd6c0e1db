import { isDeepStrictEqual } from 'node:util'

import {
  createInputQueue,
  FarperchError,
  type MacInput,
  MAIN_DISPLAY,
  type Params,
  type Rect,
  SCREEN_PERMISSIONS,
  type ScreenSource,
  type ScreenTouch,
  WHOLE_REGION,
} from '@farperch/protocol'

import type { Peer } from '../server/handlers'
import type { DesktopSession } from './desktop'
import { createFrameSender } from './frameSender'
import { requirePermissions } from './permissions'
import {
  findHiddenActiveApp,
  findWindowsAt,
  openSource,
  placeView,
  toDesktopPoint,
} from './sources'

const STALE_TOUCH = 'The Mac’s windows had just changed, so that touch was ignored.'

export type Watch = ReturnType<typeof startWatch>

/** One phone's view of the screen, and its control of the pointer and keys. */
export function startWatch(session: DesktopSession, peer: Peer) {
  const missingPermissions = session.findMissingPermissions()
  const frames = createFrameSender(session, peer)
  const input = createInputQueue(deliver)
  let chosen = choose(MAIN_DISPLAY)
  let viewChange: Promise<unknown> = Promise.resolve()
  /** A drag keeps its starting bounds. If they followed a dragged window, it would never stop. */
  let dragBounds: Rect | undefined

  function choose(source: ScreenSource) {
    const choice = new AbortController()
    const opened = frames.pause().then(() => openSource(session, source, choice.signal))
    return { source, opened, choice }
  }

  async function changeView(params: Params<'screen.start'>) {
    const { quality, source = MAIN_DISPLAY, region = WHOLE_REGION } = params
    const result = { missingPermissions: await missingPermissions }
    if (result.missingPermissions.includes('screenRecording')) return result

    if (chosen.choice.signal.aborted || !isDeepStrictEqual(source, chosen.source)) {
      chosen.choice.abort()
      chosen = choose(source)
    }

    const { opened, choice } = chosen
    // After a failure, the next call looks for the window again.
    opened.catch(() => choice.abort())
    const view = { source: await opened, region, quality }
    if (!choice.signal.aborted) frames.show(view)
    return result
  }

  function show(params: Params<'screen.start'>) {
    const result = changeView(params)
    viewChange = result
    return result
  }

  /** Returns the touched frame's bounds. Throws if the windows under the touch have changed. */
  async function checkTouch(touch: ScreenTouch): Promise<Rect> {
    const scene = frames.sceneOf(touch.frameId)
    if (!scene) throw new FarperchError('busy', STALE_TOUCH)

    const point = toDesktopPoint(touch, scene.place.bounds)
    const windowsThen = findWindowsAt(scene.layout, point)
    const layoutNow = await session.readLayout(windowsThen.map(({ id }) => id))
    if (!isDeepStrictEqual(findWindowsAt(layoutNow, point), windowsThen)) {
      throw new FarperchError('busy', STALE_TOUCH)
    }
    return scene.place.bounds
  }

  /** A phone that shows one window must not type into a hidden one, such as a terminal. */
  async function checkKeyboardFocus(bounds: Rect): Promise<void> {
    const source = await chosen.opened
    if (source.kind === 'display') return
    if (!findHiddenActiveApp(await frames.readLayout(source), bounds)) return

    // A tap may have activated the window since that layout was read.
    const app = findHiddenActiveApp(await session.readLayout(), bounds)
    if (app) {
      throw new FarperchError(
        'busy',
        `That would have gone to ${app}. Tap the window, then type again.`,
      )
    }
  }

  async function findSourceBounds(): Promise<Rect> {
    const source = await chosen.opened
    return placeView(await frames.readLayout(source), source, WHOLE_REGION).bounds
  }

  async function release(): Promise<void> {
    if (dragBounds) await session.perform({ kind: 'release' }, dragBounds)
    dragBounds = undefined
  }

  async function perform(event: MacInput): Promise<void> {
    if (event.kind === 'release') return release()

    const touch = 'touch' in event ? event.touch : undefined
    const bounds = touch ? await checkTouch(touch) : (dragBounds ?? (await findSourceBounds()))

    if (event.kind === 'key' || event.kind === 'text') await checkKeyboardFocus(bounds)
    if (touch) await session.perform({ kind: 'move', x: touch.x, y: touch.y }, bounds)
    if (event.kind === 'press') dragBounds = bounds
    await session.perform(event, bounds)
  }

  async function deliver(events: MacInput[]): Promise<void> {
    requirePermissions(await missingPermissions, SCREEN_PERMISSIONS)

    try {
      for (const event of events) await perform(event)
    } catch (error) {
      // The rest of the batch is dropped, and may have included a drag's release.
      await release()
      throw error
    } finally {
      frames.recordInput(events)
    }
  }

  async function sendNextFrame(after?: number): Promise<void> {
    requirePermissions(await missingPermissions, ['screenRecording'])
    await viewChange
    await frames.sendNext(after)
  }

  async function stop(): Promise<void> {
    chosen.choice.abort()
    const paused = frames.pause()
    await input.whenSettled()
    await Promise.allSettled([release()])
    await Promise.all([session.close(), paused])
  }

  return {
    session,
    show,
    sendNextFrame,
    perform: (events: MacInput[]) => Promise.all(events.map(input.add)),
    stop,
  }
}
