import type { Database } from '../device/database'
import { sql } from './sql'

/** Where the user left a project's tree. */
export interface TreePlace {
  openFolders: string[]
  /** The top row, once scrolled. Unlike an offset, it holds when files come and go above it. */
  topPath?: string
}

export type TreePlaceTable = ReturnType<typeof createTreePlaceTable>

export function createTreePlaceTable({ query }: Database, macId: string) {
  async function readAll(): Promise<Record<string, TreePlace>> {
    const rows = await query<{ projectPath: string; json: string }>(
      sql`SELECT projectPath, json FROM treePlaces WHERE macId = ${macId}`,
    )
    return Object.fromEntries(
      rows.map((row) => [row.projectPath, JSON.parse(row.json) as TreePlace]),
    )
  }

  return {
    readAll,
    save: (projectPath: string, place: TreePlace) =>
      query(
        sql`REPLACE INTO treePlaces VALUES (${macId}, ${projectPath}, ${JSON.stringify(place)})`,
      ),
  }
}
