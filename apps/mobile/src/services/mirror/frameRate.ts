import type { MirrorStore } from '../../stores/mirrorStore'

const SECOND_MS = 1000

/** Counts the frames of each second, until the signal aborts. */
export function measureFrameRate(mirrorStore: MirrorStore, signal: AbortSignal): void {
  const countFrames = () => mirrorStore.getState().frame?.number ?? 0
  let countBefore = countFrames()

  const timer = setInterval(() => {
    mirrorStore.setState({ framesPerSecond: countFrames() - countBefore })
    countBefore = countFrames()
  }, SECOND_MS)
  signal.addEventListener('abort', () => clearInterval(timer))
}
