import type { CallName, Params } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

export interface OutboxCall<Name extends CallName = CallName> {
  name: Name
  params: Params<Name>
}

export type OutboxTable = ReturnType<typeof createOutboxTable>

export function createOutboxTable({ query }: Database, macId: string) {
  async function list(): Promise<OutboxCall[]> {
    const rows = await query<{ call: string }>(
      sql`SELECT call FROM owedCalls WHERE macId = ${macId} ORDER BY rowid`,
    )
    return rows.map((row) => JSON.parse(row.call) as OutboxCall)
  }

  async function add(call: OutboxCall): Promise<void> {
    await query(sql`INSERT OR IGNORE INTO owedCalls VALUES (${macId}, ${JSON.stringify(call)})`)
  }

  async function remove(call: OutboxCall): Promise<void> {
    await query(
      sql`DELETE FROM owedCalls WHERE macId = ${macId} AND call = ${JSON.stringify(call)}`,
    )
  }

  /** The sessions whose deletion the bridge has yet to confirm. */
  async function listDeletedSessionIds(): Promise<string[]> {
    const isDeletion = (call: OutboxCall): call is OutboxCall<'agent.forget'> =>
      call.name === 'agent.forget'
    return (await list()).filter(isDeletion).map(({ params }) => params.sessionId)
  }

  return { list, listDeletedSessionIds, add, remove }
}
