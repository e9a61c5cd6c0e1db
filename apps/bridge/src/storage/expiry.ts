import { stat } from 'node:fs/promises'

const DAY_MS = 24 * 60 * 60 * 1000
const KEPT_FOR_MS = 30 * DAY_MS

export async function hasExpired(path: string): Promise<boolean> {
  const info = await stat(path).catch(() => undefined)
  return info !== undefined && Date.now() - info.mtimeMs > KEPT_FOR_MS
}

/** Sweeps now and daily, since a bridge can run for months. Returns a function that stops it. */
export async function sweepDaily(removeExpired: () => Promise<void>): Promise<() => void> {
  await removeExpired()

  const timer = setInterval(() => void removeExpired().catch(console.error), DAY_MS).unref()
  return () => clearInterval(timer)
}
