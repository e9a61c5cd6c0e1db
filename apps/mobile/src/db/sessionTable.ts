import type { AgentId } from '@farperch/protocol'

import type { Database } from '../device/database'
import { type Row, sql, updateById } from './sql'

export interface Session {
  id: string
  agentId: AgentId
  title: string
  /** Each source may replace the title of those before it. */
  titleSource: 'none' | 'prompt' | 'agent' | 'user'
  projectPath: string | null
  remoteSessionId: string | null
  isUnread: boolean
  isEmpty: boolean
  hasDraft: boolean
  createdAt: number
  updatedAt: number
}

type NewSession = Pick<Session, 'id' | 'agentId' | 'title' | 'projectPath'> &
  Partial<Pick<Session, 'titleSource' | 'remoteSessionId'>>
export type SessionChanges = Partial<
  Pick<
    Session,
    'agentId' | 'title' | 'titleSource' | 'projectPath' | 'remoteSessionId' | 'isUnread'
  >
>
export type SessionTable = ReturnType<typeof createSessionTable>

function toSession(row: Row<Session>): Session {
  return {
    ...row,
    isUnread: row.isUnread === 1,
    isEmpty: row.isEmpty === 1,
    hasDraft: row.hasDraft === 1,
  }
}

const moveToTop = (id: string) => sql`
  UPDATE sessions
  SET updatedAt = ${Date.now()}, updatedRank = (SELECT max(updatedRank) + 1 FROM sessions)
  WHERE id = ${id}`

export function createSessionTable({ query, transact }: Database, macId: string) {
  /** The most recently updated first. */
  async function list(): Promise<Session[]> {
    const rows = await query<Row<Session>>(sql`
      SELECT id, agentId, title, titleSource, projectPath, remoteSessionId, isUnread,
        createdAt, updatedAt,
        NOT EXISTS (SELECT 1 FROM messages WHERE sessionId = sessions.id) AS isEmpty,
        EXISTS (SELECT 1 FROM drafts WHERE sessionId = sessions.id) AS hasDraft
      FROM sessions WHERE macId = ${macId} ORDER BY updatedRank DESC`)
    return rows.map(toSession)
  }

  async function insert(session: NewSession): Promise<void> {
    const { id, agentId, title, titleSource = 'none', projectPath, remoteSessionId } = session
    const now = Date.now()
    await transact([
      sql`INSERT INTO sessions (id, macId, agentId, title, titleSource, projectPath,
          remoteSessionId, createdAt, updatedAt)
        VALUES (${id}, ${macId}, ${agentId}, ${title}, ${titleSource}, ${projectPath},
          ${remoteSessionId}, ${now}, ${now})`,
      moveToTop(id),
    ])
  }

  async function titleFromPrompt(id: string, title: string): Promise<void> {
    await query(sql`UPDATE sessions SET title = ${title}, titleSource = 'prompt'
      WHERE id = ${id} AND titleSource = 'none'`)
  }

  async function titleFromAgent(id: string, title: string): Promise<void> {
    await query(sql`UPDATE sessions SET title = ${title}, titleSource = 'agent'
      WHERE id = ${id} AND titleSource != 'user'`)
  }

  async function markOpened(id: string): Promise<void> {
    await query(
      sql`UPDATE sessions SET openedRank = (SELECT max(openedRank) + 1 FROM sessions) WHERE id = ${id}`,
    )
  }

  async function findLastOpenedId(): Promise<string | undefined> {
    const [row] = await query<{ id: string }>(
      sql`SELECT id FROM sessions WHERE macId = ${macId} ORDER BY openedRank DESC LIMIT 1`,
    )
    return row?.id
  }

  return {
    list,
    insert,
    titleFromPrompt,
    titleFromAgent,
    markOpened,
    findLastOpenedId,
    update: (id: string, changes: SessionChanges) => query(updateById('sessions', id, changes)),
    markUpdated: (id: string) => query(moveToTop(id)),
    remove: (id: string) => query(sql`DELETE FROM sessions WHERE id = ${id}`),
  }
}
