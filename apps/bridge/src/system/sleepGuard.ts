import type { Child } from './child'
import type { Processes, Program } from './processes'

export interface SleepGuard {
  /** Keeps the Mac awake, on battery too, until the work has settled. */
  during: <Outcome>(work: Promise<Outcome>) => Promise<Outcome>
}

const WHILE_ON_MAINS_POWER = '-s'
const EVEN_ON_BATTERY = '-i'

/** Without `caffeinate`, as on Linux, it does nothing. */
export function startSleepGuard(
  processes: Pick<Processes, 'start'>,
  caffeinate?: Program,
): SleepGuard {
  let workCount = 0
  let batteryGuard: Child | undefined

  function keepAwake(when: string): Child | undefined {
    return caffeinate && processes.start(caffeinate, [when, '-w', String(process.pid)])
  }

  async function during<Outcome>(work: Promise<Outcome>): Promise<Outcome> {
    workCount += 1
    if (workCount === 1) batteryGuard = keepAwake(EVEN_ON_BATTERY)

    try {
      return await work
    } finally {
      workCount -= 1
      if (workCount === 0) void batteryGuard?.end()
    }
  }

  keepAwake(WHILE_ON_MAINS_POWER)
  return { during }
}
