const FIRST_DELAY_MS = 1000
const MAX_DELAY_MS = 30_000

/** 1, 2, 4, 8 and 16 seconds, and then 30 for good. */
export function backoffDelayMs(earlierRetries: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** earlierRetries, MAX_DELAY_MS)
}
