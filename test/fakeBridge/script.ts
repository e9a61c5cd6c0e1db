import type { EventData, EventName } from '@farperch/protocol'

/** Sends an event to every connected phone. */
export type Emit = <Name extends EventName>(event: Name, data: EventData<Name>) => void
