import type { CallName, Params } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

export interface OwedCall<Name extends CallName = CallName> {
  name: Name
  params: Params<Name>
}

export type OwedCallTable = ReturnType<typeof createOwedCallTable>

export function createOwedCallTable({ query }: Database, macId: string) {
  async function list(): Promise<OwedCall[]> {
    const rows = await query<{ call: string }>(
      sql`SELECT call FROM owedCalls WHERE macId = ${macId} ORDER BY rowid`,
    )
    return rows.map((row) => JSON.parse(row.call) as OwedCall)
  }

  async function add(call: OwedCall): Promise<void> {
    await query(sql`INSERT OR IGNORE INTO owedCalls VALUES (${macId}, ${JSON.stringify(call)})`)
  }

  async function remove(call: OwedCall): Promise<void> {
    await query(
      sql`DELETE FROM owedCalls WHERE macId = ${macId} AND call = ${JSON.stringify(call)}`,
    )
  }

  return { list, add, remove }
}
