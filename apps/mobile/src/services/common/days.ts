import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

const DAYS_IN_A_WEEK = 7

/** "Today", "Yesterday", "Monday", "4 March", "4 March 2025". */
export function formatDay(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time)
  if (daysAgo <= 0) return 'Today'
  if (daysAgo === 1) return 'Yesterday'
  if (daysAgo < DAYS_IN_A_WEEK) return format(time, 'EEEE')

  return format(time, isSameYear(time, now) ? 'd MMMM' : 'd MMMM y')
}

/** "17:40" or "5:40 PM", in the phone's locale. */
export function formatTimeOfDay(time: number): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })
}
