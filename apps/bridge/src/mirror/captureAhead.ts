/** One frame's time at the full rate. */
export const FRESH_FOR_MS = 33

/** Lets the next capture run while the last is encoded and sent, and never hands over a stale one. */
export function createCaptureAhead<Picture>(capture: () => Promise<Picture>) {
  let next: { picture: Promise<Picture>; staleAt: number } | undefined

  function startNext(): void {
    const started = { picture: capture(), staleAt: Infinity }
    const startAgeing = () => (started.staleAt = performance.now() + FRESH_FOR_MS)

    started.picture.then(startAgeing, startAgeing)
    next = started
  }

  function take(): Promise<Picture> {
    const started = next
    next = undefined

    return started && performance.now() < started.staleAt ? started.picture : capture()
  }

  return { startNext, take }
}
