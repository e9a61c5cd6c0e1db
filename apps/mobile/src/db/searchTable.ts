import type { AgentId } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

export interface FoundMessage {
  id: string
  sessionId: string
  sessionTitle: string
  agentId: AgentId
  turnId: string
  role: 'user' | 'agent'
  createdAt: number
  text: string
}

interface Search {
  /** Folded, and at least one. */
  words: string[]
  agentId?: AgentId
  limit: number
}

export type SearchTable = ReturnType<typeof createSearchTable>

export function createSearchTable({ query }: Database, macId: string) {
  /** The newest messages that hold every word. */
  function findMessages({ words, agentId, limit }: Search): Promise<FoundMessage[]> {
    // The longest word rules out most rows, so few reach the slower check of the others.
    const [longest, ...others] = [...words].sort((one, other) => other.length - one.length)

    // `instr` has no wildcards. CROSS JOIN keeps this to one pass from the newest message, with no sort.
    return query<FoundMessage>(sql`
      SELECT messages.id, sessionId, title AS sessionTitle, agentId, turnId, role,
        messages.createdAt, text
      FROM messages CROSS JOIN sessions ON sessions.id = sessionId
      WHERE instr(searchText, ${longest})
        AND NOT EXISTS (
          SELECT 1 FROM json_each(${JSON.stringify(others)}) WHERE NOT instr(searchText, value))
        AND macId = ${macId} AND agentId = ifnull(${agentId}, agentId)
      ORDER BY position DESC LIMIT ${limit}`)
  }

  return { findMessages }
}
