import type { AgentId } from '@farperch/protocol'

import type { Database } from '../device/database'
import { sql } from './sql'

export type ChatSetting = 'model' | 'mode'

/** The model or mode that the user picked for an agent in a project. */
export interface ChatChoice {
  agentId: AgentId
  /** Empty for chats with no project. */
  projectPath: string
  setting: ChatSetting
  id: string
  label: string
}

export type ChatChoiceTable = ReturnType<typeof createChatChoiceTable>

export function createChatChoiceTable({ query }: Database, macId: string) {
  return {
    list: () =>
      query<ChatChoice>(sql`
        SELECT agentId, projectPath, setting, id, label FROM chatChoices WHERE macId = ${macId}`),
    save: ({ agentId, projectPath, setting, id, label }: ChatChoice) =>
      query(sql`
        REPLACE INTO chatChoices
        VALUES (${macId}, ${agentId}, ${projectPath}, ${setting}, ${id}, ${label})`),
  }
}
