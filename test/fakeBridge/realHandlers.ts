import type { Handlers } from '@farperch/bridge/src/server/handlers'

/** The calls made since a test last waited for them. */
const newCalls: Promise<unknown>[] = []

/** Wraps the bridge's real handlers, so that a test on fake timers can wait for their I/O. */
export function trackCalls<Real extends Partial<Handlers>>(handlers: Real): Real {
  const entries = Object.entries(handlers as Record<string, (...inputs: unknown[]) => unknown>)

  return Object.fromEntries(
    entries.map(([name, handler]) => [
      name,
      (...inputs: unknown[]) => {
        const call = Promise.resolve(handler(...inputs))
        newCalls.push(call)
        return call
      },
    ]),
  ) as unknown as Real
}

export const hasRealCalls = () => newCalls.length > 0

export const settleRealCalls = () => Promise.allSettled(newCalls.splice(0))
