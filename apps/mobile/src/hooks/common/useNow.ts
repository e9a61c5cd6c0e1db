import { useEffect, useState } from 'react'

/** The default suits times that are shown in minutes. */
const DEFAULT_INTERVAL_MS = 30_000

/** Returns the current time, and re-renders at the given interval. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])

  return now
}
