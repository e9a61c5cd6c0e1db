import type { RunInBackground } from './toasts'

export const SAVE_DELAY_MS = 300
export const RETRY_DELAY_MS = 5000

/** Throttles `write`, which must save everything unsaved, and retries it after a failure. */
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

  /** Flushes a pending save. It never rejects, because no screen is left to show the error. */
  async function close(): Promise<void> {
    isClosed = true
    if (timer) await Promise.allSettled([saveNow()])
  }

  return { saveSoon: () => saveAfter(SAVE_DELAY_MS), saveNow, close }
}
