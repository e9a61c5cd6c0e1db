/** Long enough to type a name, and short enough that a new file soon shows. */
const LIFETIME_MS = 10_000

/** Keeps the latest folder's reading for a while, so that each key does not read it again. */
export function reuseWhileTyping<Reading>(read: (folder: string) => Promise<Reading>) {
  let latest: { folder: string; reading: Promise<Reading> } | undefined

  function forget(reading: Promise<Reading>): void {
    if (latest?.reading === reading) latest = undefined
  }

  return function readOrReuse(folder: string, { isStale = false } = {}): Promise<Reading> {
    if (!isStale && latest?.folder === folder) return latest.reading

    const reading = read(folder)
    latest = { folder, reading }
    reading.catch(() => forget(reading))
    setTimeout(forget, LIFETIME_MS, reading).unref()
    return reading
  }
}
