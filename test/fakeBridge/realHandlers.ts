import type { Handlers } from '@farperch/bridge/src/server/handlers'

const callsInFlight = new Set<Promise<unknown>>()

/** Wraps the bridge's own handlers, so that a test on fake timers can wait for their real I/O. */
export function trackCalls<Real extends Partial<Handlers>>(handlers: Real): Real {
  const entries = Object.entries(handlers as Record<string, (...inputs: unknown[]) => unknown>)

  return Object.fromEntries(
    entries.map(([name, handler]) => [
      name,
      (...inputs: unknown[]) => {
        const call = Promise.resolve(handler(...inputs))
        callsInFlight.add(call)
        return call.finally(() => callsInFlight.delete(call))
      },
    ]),
  ) as unknown as Real
}

export const hasRealCalls = () => callsInFlight.size > 0

export const settleRealCalls = () => Promise.allSettled(callsInFlight)
