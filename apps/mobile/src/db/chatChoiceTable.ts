import type { AgentId } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

/** The model or effort last picked for an agent in a project. New chats default to it. */
export interface ChatChoice {
  agentId: AgentId
  /** Empty for chats with no project. */
  projectPath: string
  optionId: string
  id: string
  label: string
}

export type ChatChoiceTable = ReturnType<typeof createChatChoiceTable>

export function createChatChoiceTable({ query }: Database, macId: string) {
  return {
    /** Lists the choices, oldest first. */
    list: () =>
      query<ChatChoice>(sql`
        SELECT agentId, projectPath, setting AS optionId, id, label FROM chatChoices
        WHERE macId = ${macId} ORDER BY rowid`),
    save: ({ agentId, projectPath, optionId, id, label }: ChatChoice) =>
      query(sql`
        REPLACE INTO chatChoices
        VALUES (${macId}, ${agentId}, ${projectPath}, ${optionId}, ${id}, ${label})`),
  }
}
