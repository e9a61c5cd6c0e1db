import type { Database } from '../device/database'
import type { Draft } from '../types/draft'
import { sql } from './sql'

export type DraftTable = ReturnType<typeof createDraftTable>

export function createDraftTable({ query }: Database, macId: string) {
  async function readAll(): Promise<Record<string, Draft>> {
    const rows = await query<{ sessionId: string; json: string }>(sql`
      SELECT sessionId, json FROM drafts JOIN sessions ON id = sessionId WHERE macId = ${macId}`)
    return Object.fromEntries(rows.map((row) => [row.sessionId, JSON.parse(row.json) as Draft]))
  }

  return {
    readAll,
    save: (sessionId: string, draft: Draft) =>
      query(sql`REPLACE INTO drafts VALUES (${sessionId}, ${JSON.stringify(draft)})`),
    remove: (sessionId: string) => query(sql`DELETE FROM drafts WHERE sessionId = ${sessionId}`),
  }
}
