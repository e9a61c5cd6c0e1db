import { formatDay } from '../../services/common/days'
import { useNow } from './useNow'

/** Returns a formatter for a time's day, such as "Today", that stays correct past midnight. */
export function useDayFormatter(): (time: number) => string {
  const now = useNow()
  return (time) => formatDay(time, now)
}
