/** The duration of one frame at the full rate. */
export const FRESH_FOR_MS = 33

/** Prefetches the next capture while the last is encoded and sent. Stale ones are dropped. */
export function createCaptureAhead<Picture>(capture: (displayId: number) => Promise<Picture>) {
  let next: { displayId: number; picture: Promise<Picture>; staleAt: number } | undefined

  function startNext(displayId: number): void {
    const started = { displayId, picture: capture(displayId), staleAt: Infinity }
    const startAgeing = () => (started.staleAt = performance.now() + FRESH_FOR_MS)

    started.picture.then(startAgeing, startAgeing)
    next = started
  }

  function takeIfFresh(displayId: number): Promise<Picture> | undefined {
    const started = next
    next = undefined

    const isFresh = started?.displayId === displayId && performance.now() < started.staleAt
    return isFresh ? started.picture : undefined
  }

  return async (displayId: number, { expectsMore }: { expectsMore: boolean }): Promise<Picture> => {
    // A capture that starts now is awaited first, or the prefetch would capture the same picture.
    const picture = takeIfFresh(displayId) ?? (await capture(displayId))
    if (expectsMore) startNext(displayId)

    return picture
  }
}
