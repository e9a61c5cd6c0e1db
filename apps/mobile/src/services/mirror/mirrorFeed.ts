import { hasCode, type ScreenFrame, type ScreenQuality, toFarperchError } from '@farperch/protocol'

import type { Device } from '../../device/device'
import { type Feed, isSendingFrames, type MirrorStore } from '../../stores/mirrorStore'
import { oncePerFrame } from '../common/oncePerFrame'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from '../connection/connection'
import { measureFrameRate } from './frameRate'

interface Dependencies {
  connection: Connection
  device: Device
  mirrorStore: MirrorStore
  runInBackground: RunInBackground
}

/** Asks for frames one at a time, and only while someone can see them. */
export function createMirrorFeed(dependencies: Dependencies) {
  const { connection, device, mirrorStore, runInBackground } = dependencies
  let viewerCount = 0
  let running: AbortController | undefined

  const askToStart = () =>
    connection.call('screen.start', { quality: mirrorStore.getState().quality })

  async function askForFrames(feed: Feed, signal: AbortSignal): Promise<void> {
    // Input waits for the first frame, so that nobody clicks on what the screen showed last time.
    await connection.call('screen.frame', {})
    if (!signal.aborted) mirrorStore.setState({ feed })

    while (!signal.aborted) await connection.call('screen.frame', {})
  }

  async function run(signal: AbortSignal): Promise<void> {
    try {
      const { missingPermissions } = await askToStart()
      // Asking now would take the first frame from a run that has started since.
      if (signal.aborted) return

      const feed: Feed =
        missingPermissions.length > 0
          ? { status: 'denied', missingPermissions }
          : { status: 'live' }
      if (isSendingFrames(feed)) await askForFrames(feed, signal)
      else mirrorStore.setState({ feed })
    } catch (error) {
      if (signal.aborted || hasCode(error, 'offline')) return

      mirrorStore.setState({ feed: { status: 'failed', reason: toFarperchError(error).message } })
      await connection.call('screen.stop', {})
    }
  }

  function start(): void {
    running = new AbortController()
    measureFrameRate(mirrorStore, running.signal)
    runInBackground(run(running.signal))
  }

  function stop(): void {
    if (!running) return

    running.abort()
    running = undefined
    mirrorStore.setState({ feed: { status: 'starting' }, framesPerSecond: 0 })
    runInBackground(connection.call('screen.stop', {}))
  }

  function startOrStop(): void {
    const isSeen = viewerCount > 0 && device.lifecycle.isInForeground()
    if (!isSeen || !connection.isConnected()) stop()
    else if (!running) start()
  }

  // Waiting a frame lets the tab hand over to full screen without a restart.
  const stopIfUnseen = oncePerFrame(startOrStop)

  /** Gives back the function that stops watching. */
  function watch(): () => void {
    viewerCount += 1
    startOrStop()

    return () => {
      viewerCount -= 1
      stopIfUnseen.request()
    }
  }

  function receive(frame: ScreenFrame): void {
    const number = (mirrorStore.getState().frame?.number ?? 0) + 1
    mirrorStore.setState({ frame: { ...frame, number } })
  }

  function setQuality(quality: ScreenQuality): void {
    mirrorStore.setState({ quality })
    if (running) runInBackground(askToStart())
  }

  function restart(): void {
    stop()
    startOrStop()
  }

  function close(): void {
    viewerCount = 0
    stop()
  }

  return { watch, receive, setQuality, startOrStop, restart, close }
}
