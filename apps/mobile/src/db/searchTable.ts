import type { AgentId } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

export interface FoundMessage {
  id: string
  sessionId: string
  turnId: string
  role: 'user' | 'agent'
  createdAt: number
  text: string
}

interface Search {
  /** The query's words after `foldForSearch`, in the order that SQL tests them. */
  words: string[]
  agentId?: AgentId
  limit: number
}

export type SearchTable = ReturnType<typeof createSearchTable>

export function createSearchTable({ query }: Database, macId: string) {
  /** Finds the newest messages that contain every word. */
  function findMessages({ words, agentId, limit }: Search): Promise<FoundMessage[]> {
    // `instr` has no wildcards. CROSS JOIN makes it one pass from the newest message, with no sort.
    const clauses = [
      sql`SELECT messages.id, sessionId, turnId, role, messages.createdAt, text
        FROM messages CROSS JOIN sessions ON sessions.id = sessionId
        WHERE macId = ${macId} AND agentId = ifnull(${agentId}, agentId)`,
      ...words.map((word) => sql`AND instr(searchText, ${word})`),
      sql`ORDER BY messages.createdAt DESC, position DESC LIMIT ${limit}`,
    ]

    return query<FoundMessage>({
      sql: clauses.map((clause) => clause.sql).join(' '),
      params: clauses.flatMap(({ params = [] }) => params),
    })
  }

  return { findMessages }
}
