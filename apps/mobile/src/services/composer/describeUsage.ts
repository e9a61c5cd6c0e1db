import type { Usage, UsageLimit } from '@farperch/protocol'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'

import type { Tone } from '../../theme'
import { formatTimeOfDay } from '../common/days'

const WARNING_PERCENT = 80
const FULL_PERCENT = 95

export interface Meter {
  label: string
  percent: number
  tone: Tone
  detail?: string
}

function toneOf(percent: number): Tone {
  if (percent >= FULL_PERCENT) return 'failed'

  return percent >= WARNING_PERCENT ? 'warning' : 'accent'
}

function toMeter(label: string, usedPercent: number, detail?: string): Meter {
  const percent = Math.min(100, Math.floor(usedPercent))
  return { label, percent, tone: toneOf(percent), detail }
}

export function describeContext({ used, size }: NonNullable<Usage['context']>): Meter {
  const detail = `${used.toLocaleString('en-US')} of ${size.toLocaleString('en-US')} tokens`
  return toMeter('Context', (100 * used) / size, detail)
}

function describeReset(resetsAt: number, now: number): string {
  const daysAhead = differenceInCalendarDays(resetsAt, now)
  const day = ['today', 'tomorrow'][daysAhead] ?? format(resetsAt, "'on' EEEE d MMMM")
  return `Resets ${day} at ${formatTimeOfDay(resetsAt)}`
}

/** Leaves out a limit that has reset since it was reported, because its figure is stale. */
export function describeLimits(limits: UsageLimit[], now: number): Meter[] {
  return limits
    .filter(({ resetsAt = Infinity }) => resetsAt > now)
    .map(({ label, usedPercent, resetsAt }) =>
      toMeter(label, usedPercent, resetsAt ? describeReset(resetsAt, now) : undefined),
    )
}

/** "$1.24", "Under $0.01", "0.80 EUR". */
export function describeCost({ amount, currency }: NonNullable<Usage['cost']>): string {
  const toMoney = (sum: number) =>
    currency === 'USD' ? `$${sum.toFixed(2)}` : `${sum.toFixed(2)} ${currency}`

  return amount > 0 && amount < 0.01 ? `Under ${toMoney(0.01)}` : toMoney(amount)
}
