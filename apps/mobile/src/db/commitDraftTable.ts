import type { Params } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

export interface CommitRequest {
  params: Params<'git.commit'>
  headIdBefore?: string
}

export interface CommitDraft {
  message: string
  /** The files that the user has ticked or unticked, by path. Other files use the default. */
  ticks: Record<string, boolean | undefined>
  /** A commit that the Mac has not answered. It is sent again after a relaunch or a change of Mac. */
  pending?: CommitRequest
}

export function createCommitDraftTable({ query }: Database, macId: string) {
  async function readAll(): Promise<Record<string, CommitDraft>> {
    const rows = await query<{ projectPath: string; json: string }>(
      sql`SELECT projectPath, json FROM commitDrafts WHERE macId = ${macId}`,
    )
    return Object.fromEntries(
      rows.map((row) => [row.projectPath, JSON.parse(row.json) as CommitDraft]),
    )
  }

  return {
    readAll,
    save: (projectPath: string, draft: CommitDraft) =>
      query(
        sql`REPLACE INTO commitDrafts VALUES (${macId}, ${projectPath}, ${JSON.stringify(draft)})`,
      ),
  }
}
