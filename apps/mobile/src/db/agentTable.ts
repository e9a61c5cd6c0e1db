import type { Agent } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

/** Caches the Mac's agent list, so that the app launches with the right agent chips. */
export function createAgentTable({ query }: Database, macId: string) {
  async function read(): Promise<Agent[] | undefined> {
    const [row] = await query<{ json: string }>(sql`SELECT json FROM agents WHERE macId = ${macId}`)
    return row && (JSON.parse(row.json) as Agent[])
  }

  async function save(agents: Agent[]): Promise<void> {
    await query(sql`REPLACE INTO agents VALUES (${macId}, ${JSON.stringify(agents)})`)
  }

  return { read, save }
}
