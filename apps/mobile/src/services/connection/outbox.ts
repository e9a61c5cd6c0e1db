import { type CallName, hasCode, type Params } from '@farperch/protocol'

import type { OutboxCall, OutboxTable } from '../../db/outboxTable'
import type { RunInBackground } from '../common/toasts'
import type { Connection } from './connection'

interface Dependencies {
  connection: Connection
  outboxTable: OutboxTable
  runInBackground: RunInBackground
}

export interface Outbox {
  /** Resolves once the call is saved. It is then sent on every connect until it is answered. */
  send: <Name extends CallName>(name: Name, params: Params<Name>) => Promise<void>
}

/** Delivers calls that must arrive even if the connection is down now, such as a stop. */
export function createOutbox({ connection, outboxTable, runInBackground }: Dependencies): Outbox {
  async function deliver(call: OutboxCall): Promise<void> {
    try {
      await connection.call(call.name, call.params)
    } catch (error) {
      // Any other error is an answer too, and sending again would only repeat it.
      if (hasCode(error, 'offline')) return
    }
    await outboxTable.remove(call)
  }

  async function deliverAll(): Promise<void> {
    await Promise.all((await outboxTable.list()).map(deliver))
  }

  connection.onConnect(() => runInBackground(deliverAll()))

  return {
    async send(name, params) {
      const written = outboxTable.add({ name, params })
      runInBackground(deliver({ name, params }))
      await written
    },
  }
}
