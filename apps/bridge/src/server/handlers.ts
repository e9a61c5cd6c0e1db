import type { CallName, EventData, EventName, Params, Result } from '@farperch/protocol'

/** One phone's connection, as a handler sees it. */
export interface Peer {
  phoneId: string
  /** Aborts when the connection ends. */
  signal: AbortSignal
  /** Resolves once the socket has taken the event, so awaiting it applies backpressure. */
  emit: <Name extends EventName>(event: Name, data: EventData<Name>) => Promise<void>
}

export type Handlers = {
  [Name in CallName]: (params: Params<Name>, peer: Peer) => Result<Name> | Promise<Result<Name>>
}

export type HandlersFor<Calls> = Pick<Handlers, keyof Calls & CallName>
