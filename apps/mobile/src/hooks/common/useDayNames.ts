import { nameDay } from '../../services/common/days'
import { useNow } from './useNow'

/** Names the day of a time, and stays right past midnight. */
export function useDayNames(): (time: number) => string {
  const now = useNow()
  return (time) => nameDay(time, now)
}
