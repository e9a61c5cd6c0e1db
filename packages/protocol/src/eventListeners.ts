import * as v from 'valibot'

import { type EventData, type EventName, eventSchemas } from './catalogue'

export interface EventListeners {
  /** Each event has exactly one listener: the service of its feature. */
  on: <Name extends EventName>(name: Name, listener: (data: EventData<Name>) => void) => void
  /** Skips an event that is unknown or fails its schema. */
  deliver: (name: string, data: unknown) => void
}

export function createEventListeners(): EventListeners {
  const listeners = new Map<string, (data: unknown) => void>()

  return {
    on(name, listener) {
      if (listeners.has(name)) throw new Error(`${name} already has a listener`)

      listeners.set(name, (data) => {
        const parsed = v.safeParse(eventSchemas[name], data)
        if (parsed.success) listener(parsed.output)
      })
    },
    deliver: (name, data) => listeners.get(name)?.(data),
  }
}
