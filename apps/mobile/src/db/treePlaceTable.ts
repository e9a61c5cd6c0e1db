import type { Database } from '../device/database'
import { sql } from './sql'

/** The saved state of a project's file tree. */
export interface SavedTree {
  openFolders: string[]
  /** The top visible row. Unlike a scroll offset, a path stays right when rows above it change. */
  topPath?: string
}

export function createTreePlaceTable({ query }: Database, macId: string) {
  async function readAll(): Promise<Record<string, SavedTree>> {
    const rows = await query<{ projectPath: string; json: string }>(
      sql`SELECT projectPath, json FROM treePlaces WHERE macId = ${macId}`,
    )
    return Object.fromEntries(
      rows.map((row) => [row.projectPath, JSON.parse(row.json) as SavedTree]),
    )
  }

  return {
    readAll,
    save: (projectPath: string, tree: SavedTree) =>
      query(
        sql`REPLACE INTO treePlaces VALUES (${macId}, ${projectPath}, ${JSON.stringify(tree)})`,
      ),
  }
}
