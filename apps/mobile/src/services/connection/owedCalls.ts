import { type CallName, hasCode, type Params } from '@farperch/protocol'

import type { OwedCall, OwedCallTable } from '../../db/owedCallTable'
import type { RunInBackground } from '../toasts'
import type { Connection } from './connection'

interface Dependencies {
  connection: Connection
  owedCallTable: OwedCallTable
  runInBackground: RunInBackground
}

/** Resolves once the call is written down. It is then sent on every connect until it is answered. */
export type CallEventually = <Name extends CallName>(
  name: Name,
  params: Params<Name>,
) => Promise<void>

/** For the calls that must arrive even if the link is dead now, such as a stop. */
export function createCallEventually({
  connection,
  owedCallTable,
  runInBackground,
}: Dependencies): CallEventually {
  async function deliver(owed: OwedCall): Promise<void> {
    try {
      await connection.call(owed.name, owed.params)
    } catch (error) {
      // Any other error is an answer too, and sending again would only repeat it.
      if (hasCode(error, 'offline')) return
    }
    await owedCallTable.remove(owed)
  }

  async function deliverAll(): Promise<void> {
    await Promise.all((await owedCallTable.list()).map(deliver))
  }

  connection.onConnect(() => runInBackground(deliverAll()))

  return async (name, params) => {
    const written = owedCallTable.add({ name, params })
    runInBackground(deliver({ name, params }))
    await written
  }
}
