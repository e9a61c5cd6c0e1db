import type { Database } from '../device/database'
import type { Prompt, QueuedMessage, Turn } from '../types/chat'
import { sql } from './sql'
import { insertTurn } from './turnWrites'

export type QueueTable = ReturnType<typeof createQueueTable>

const insertMessage = ({ id, sessionId, prompt, status, reason }: QueuedMessage) => sql`
  INSERT INTO queuedMessages (id, sessionId, prompt, status, reason)
  VALUES (${id}, ${sessionId}, ${JSON.stringify(prompt)}, ${status}, ${reason})`

export function createQueueTable({ query, transact }: Database, macId: string) {
  async function list(): Promise<QueuedMessage[]> {
    const rows = await query<Omit<QueuedMessage, 'prompt'> & { prompt: string }>(sql`
      SELECT queuedMessages.* FROM queuedMessages CROSS JOIN sessions ON sessions.id = sessionId
      WHERE macId = ${macId} ORDER BY queuedMessages.rowid`)
    return rows.map((row) => ({ ...row, prompt: JSON.parse(row.prompt) as Prompt }))
  }

  /** Uses one transaction, so that a message is always either in the queue or a turn. */
  function replace(
    sessionId: string,
    messages: QueuedMessage[],
    startedTurns: Turn[],
  ): Promise<void> {
    return transact([
      sql`DELETE FROM queuedMessages WHERE sessionId = ${sessionId}`,
      ...messages.map(insertMessage),
      ...startedTurns.flatMap(insertTurn),
    ])
  }

  return { list, replace }
}
