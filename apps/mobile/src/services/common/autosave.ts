import type { RunInBackground } from './toasts'

export const SAVE_DELAY_MS = 300
export const RETRY_DELAY_MS = 5000

/** `write` saves all that is unsaved. It runs a few times a second, and again after a failure. */
export function createAutosave(write: () => Promise<unknown>, runInBackground: RunInBackground) {
  let timer: ReturnType<typeof setTimeout> | undefined
  let isClosed = false

  function saveAfter(delayMs: number): void {
    if (!isClosed) timer ??= setTimeout(() => runInBackground(saveNow()), delayMs)
  }

  async function saveNow(): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    try {
      await write()
    } catch (error) {
      saveAfter(RETRY_DELAY_MS)
      throw error
    }
  }

  /** One last try. It never rejects, since there is nobody left to tell. */
  async function close(): Promise<void> {
    isClosed = true
    if (timer) await Promise.allSettled([saveNow()])
  }

  return { saveSoon: () => saveAfter(SAVE_DELAY_MS), saveNow, close }
}
