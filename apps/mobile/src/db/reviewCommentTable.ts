import type { Database } from '../device/database'
import type { ReviewComment } from '../types/changes'
import { sql } from './sql'

export function createReviewCommentTable({ query }: Database, macId: string) {
  async function list(): Promise<ReviewComment[]> {
    const rows = await query<{ json: string }>(
      sql`SELECT json FROM reviewComments WHERE macId = ${macId}`,
    )
    return rows.map(({ json }) => JSON.parse(json) as ReviewComment)
  }

  return {
    list,
    save: (comment: ReviewComment) =>
      query(
        sql`REPLACE INTO reviewComments VALUES (${comment.id}, ${macId}, ${JSON.stringify(comment)})`,
      ),
    remove: (id: string) => query(sql`DELETE FROM reviewComments WHERE id = ${id}`),
  }
}
