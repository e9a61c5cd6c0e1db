/** Batches requests, so that `work` runs at most once per animation frame. */
export function oncePerFrame(work: () => void) {
  let frame: number | undefined

  function request(): void {
    frame ??= requestAnimationFrame(() => {
      frame = undefined
      work()
    })
  }

  function cancel(): void {
    if (frame !== undefined) cancelAnimationFrame(frame)
    frame = undefined
  }

  return { request, cancel }
}
