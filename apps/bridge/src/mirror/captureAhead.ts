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

  function takeIfFresh(): Promise<Picture> | undefined {
    const started = next
    next = undefined

    return started && performance.now() < started.staleAt ? started.picture : undefined
  }

  return async ({ expectsMore }: { expectsMore: boolean }): Promise<Picture> => {
    // A capture that starts only now is waited for, as the next would take the same picture.
    const picture = takeIfFresh() ?? (await capture())
    if (expectsMore) startNext()

    return picture
  }
}
