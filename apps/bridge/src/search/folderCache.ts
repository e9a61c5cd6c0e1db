/** Long enough to type a name, and short enough that a new file soon shows. */
const LIFETIME_MS = 10_000

/** Caches the result for the latest folder, so that a search does not list it on each keystroke. */
export function cacheLatestFolder<Value>(read: (folder: string) => Promise<Value>) {
  let cached: { folder: string; value: Promise<Value> } | undefined

  function evict(value: Promise<Value>): void {
    if (cached?.value === value) cached = undefined
  }

  return function readCached(folder: string, { isStale = false } = {}): Promise<Value> {
    if (!isStale && cached?.folder === folder) return cached.value

    const value = read(folder)
    cached = { folder, value }
    value.catch(() => evict(value))
    setTimeout(evict, LIFETIME_MS, value).unref()
    return value
  }
}
