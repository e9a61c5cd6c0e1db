import { nameDay } from '../services/text/days'
import { useNow } from './useNow'

const MINUTE_MS = 60_000

/** Names the day of a time, and stays right past midnight. */
export function useDayNames(): (time: number) => string {
  const now = useNow(MINUTE_MS)
  return (time) => nameDay(time, now)
}
