const FIRST_DELAY_MS = 1000
const MAX_DELAY_MS = 30_000
const BRIEF_LINK_MS = 2000
const MAX_BRIEF_LINKS_IN_A_ROW = 3

/** Says how long to wait before the next dial. */
export function createBackoff() {
  let retries = 0
  let briefConnections = 0

  /** 1, 2, 4, 8 and 16 seconds, and then 30 for good. */
  function nextDelayMs(): number {
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** retries, MAX_DELAY_MS)
    retries += 1
    return delayMs
  }

  function restart(): void {
    retries = 0
  }

  function handleDisconnect(lastedMs: number): void {
    briefConnections = lastedMs < BRIEF_LINK_MS ? briefConnections + 1 : 0
  }

  /** Links that keep dropping as soon as they are made must wait too, or the two sides would spin. */
  const isFlapping = () => briefConnections > MAX_BRIEF_LINKS_IN_A_ROW

  return { nextDelayMs, restart, handleDisconnect, isFlapping }
}
