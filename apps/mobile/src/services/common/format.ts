const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const DAY_MS = 24 * HOUR_MS
const KB = 1024

/** "0:42", "12:05". */
export function formatElapsed(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000))
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

/** "just now", "4 min ago", "3 h ago", "2 d ago". */
export function formatAgo(time: number, now: number): string {
  const elapsedMs = now - time
  if (elapsedMs < MINUTE_MS) return 'just now'
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`

  return `${Math.floor(elapsedMs / DAY_MS)} d ago`
}

/** "812 B", "3.4 KB", "48 KB", "1.2 MB". */
export function formatBytes(bytes: number): string {
  if (bytes < KB) return `${bytes} B`

  const power = Math.min(Math.floor(Math.log(bytes) / Math.log(KB)), 3)
  const size = bytes / KB ** power
  return `${size.toFixed(size < 10 ? 1 : 0)} ${'KMG'.charAt(power - 1)}B`
}
