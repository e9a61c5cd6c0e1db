/** However often it is asked for, `work` runs at most once before the next frame is drawn. */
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
