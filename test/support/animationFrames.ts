// React Native has these two globals, and plain Node does not.
const FRAME_MS = 16

if (!('requestAnimationFrame' in globalThis)) {
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: () => void) => setTimeout(callback, FRAME_MS),
    cancelAnimationFrame: (frame: NodeJS.Timeout) => clearTimeout(frame),
  })
}
