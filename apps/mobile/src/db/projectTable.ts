import type { FoundProject, Result } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

/** The cached list of a Mac's projects, and the folders that the bridge searched. */
type ProjectList = Result<'project.roots'> & { projects: FoundProject[] }

export function createProjectTable({ query }: Database, macId: string) {
  async function readList(): Promise<ProjectList | undefined> {
    const [row] = await query<{ json: string }>(
      sql`SELECT json FROM projectLists WHERE macId = ${macId}`,
    )
    return row && (JSON.parse(row.json) as ProjectList)
  }

  /** Lists project paths, most recently used first. */
  async function listUsedPaths(): Promise<string[]> {
    const rows = await query<{ path: string }>(
      sql`SELECT path FROM projectUses WHERE macId = ${macId} ORDER BY seq DESC`,
    )
    return rows.map(({ path }) => path)
  }

  return {
    readList,
    listUsedPaths,
    saveList: (list: ProjectList) =>
      query(sql`REPLACE INTO projectLists VALUES (${macId}, ${JSON.stringify(list)})`),
    markUsed: (path: string) =>
      query(sql`REPLACE INTO projectUses (macId, path) VALUES (${macId}, ${path})`),
  }
}
