import { useEffect, useState } from 'react'

/** Often enough for a time that is shown in minutes. */
const USUAL_INTERVAL_MS = 30_000

/** The time, refreshed at the given interval. */
export function useNow(intervalMs = USUAL_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])

  return now
}
