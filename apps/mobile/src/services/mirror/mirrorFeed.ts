import {
  hasCode,
  type Rect,
  type ScreenFrame,
  type ScreenQuality,
  type ScreenSource,
  toFarperchError,
  WHOLE_REGION,
} from '@farperch/protocol'
import { shallow } from 'zustand/vanilla/shallow'

import type { Device } from '../../device/device'
import { type Feed, isSendingFrames, type MirrorStore } from '../../stores/mirrorStore'
import { oncePerFrame } from '../common/oncePerFrame'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import type { PictureStack } from './pictureStack'
import { chooseRegion, type Viewport } from './viewport'

const SECOND_MS = 1000
/** Each new region costs a whole frame, so a pan or a pinch asks for one only this often. */
const REGION_INTERVAL_MS = 200

interface Dependencies {
  connection: Connection
  lifecycle: Device['lifecycle']
  mirrorStore: MirrorStore
  pictures: PictureStack
  viewport: Viewport
  runInBackground: RunInBackground
}

/** Asks for frames one at a time, and only while someone can see them. */
export function createMirrorFeed(dependencies: Dependencies) {
  const { connection, lifecycle, mirrorStore, pictures, viewport, runInBackground } = dependencies
  let viewerCount = 0
  let running: AbortController | undefined
  /** False until the Mac has answered `screen.start`. An earlier frame shows the previous source. */
  let expectsFrames = false
  let framesThisSecond = 0
  /** Undefined until the first frame, which covers the whole source as a backdrop for pans. */
  let region: Rect | undefined
  let regionTimer: ReturnType<typeof setTimeout> | undefined

  function sendView() {
    const { quality, source } = mirrorStore.getState()
    return connection.call('screen.start', { quality, source, region })
  }

  function measureFrameRate(signal: AbortSignal): void {
    const timer = setInterval(() => {
      mirrorStore.setState({ framesPerSecond: framesThisSecond })
      framesThisSecond = 0
    }, SECOND_MS)
    signal.addEventListener('abort', () => clearInterval(timer))
  }

  /** A patch cannot be skipped, so the next frame is asked for only once this one is drawn. */
  async function showNextFrame(signal: AbortSignal): Promise<void> {
    await connection.call('screen.frame', { after: mirrorStore.getState().drawnFrameId })
    if (!signal.aborted) await pictures.whenDrawn()
  }

  async function showFrames(feed: Feed, signal: AbortSignal): Promise<void> {
    expectsFrames = true
    // Input waits for the first frame, so that nobody clicks on what the screen showed last time.
    await showNextFrame(signal)
    if (!signal.aborted) mirrorStore.setState({ feed })

    while (!signal.aborted) await showNextFrame(signal)
  }

  async function run(signal: AbortSignal): Promise<void> {
    try {
      const { missingPermissions } = await sendView()
      // Requesting a frame now would steal the first frame of a newer run.
      if (signal.aborted) return

      const feed: Feed =
        missingPermissions.length > 0
          ? { status: 'denied', missingPermissions }
          : { status: 'live' }
      if (isSendingFrames(feed)) await showFrames(feed, signal)
      else mirrorStore.setState({ feed })
    } catch (error) {
      if (signal.aborted || hasCode(error, 'offline')) return

      mirrorStore.setState({ feed: { status: 'failed', reason: toFarperchError(error).message } })
      await connection.call('screen.stop', {})
    }
  }

  function endRun(): void {
    running?.abort()
    running = undefined
    expectsFrames = false
    region = undefined
    framesThisSecond = 0
    pictures.giveUpFrame()
    mirrorStore.setState({ feed: { status: 'starting' }, framesPerSecond: 0 })
  }

  function stop(): void {
    if (!running) return

    endRun()
    runInBackground(connection.call('screen.stop', {}))
  }

  function startOrStop(): void {
    const isSeen = viewerCount > 0 && lifecycle.isInForeground()
    if (!isSeen || !connection.isConnected()) return stop()
    if (running) return

    running = new AbortController()
    measureFrameRate(running.signal)
    runInBackground(run(running.signal))
  }

  // Waiting a frame lets one screen hand over to the next with no restart.
  const stopIfUnseen = oncePerFrame(startOrStop)

  function changeSource(source: ScreenSource): void {
    endRun()
    mirrorStore.setState({ source, pictures: [] })
    viewport.resetFor(source)
  }

  /** Streams the source until the returned function is called. */
  function watch(source: ScreenSource): () => void {
    if (!shallow(source, mirrorStore.getState().source)) changeSource(source)
    viewerCount += 1
    startOrStop()

    return () => {
      viewerCount -= 1
      stopIfUnseen.request()
    }
  }

  function receive(frame: ScreenFrame): void {
    if (!expectsFrames) return

    framesThisSecond += 1
    region ??= WHOLE_REGION
    if ('sourceSize' in frame) viewport.setSourceSize(frame.sourceSize)
    pictures.add(frame)
  }

  function resendView(): void {
    if (running && mirrorStore.getState().feed.status !== 'failed') runInBackground(sendView())
  }

  function setQuality(quality: ScreenQuality): void {
    mirrorStore.setState({ quality })
    resendView()
  }

  function followViewport(): void {
    regionTimer ??= setTimeout(() => {
      regionTimer = undefined
      const before = region
      region = before && chooseRegion(viewport.findVisibleRegion(), before)
      if (!shallow(region, before)) resendView()
    }, REGION_INTERVAL_MS)
  }

  function restart(): void {
    stop()
    startOrStop()
  }

  function close(): void {
    viewerCount = 0
    clearTimeout(regionTimer)
    stop()
  }

  const listSources = () => connection.call('screen.sources', {})

  return { watch, receive, setQuality, followViewport, listSources, startOrStop, restart, close }
}
