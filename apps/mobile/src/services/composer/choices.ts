import type { AgentId } from '@farperch/protocol'

import type { ChatChoice, ChatSetting } from '../../db/chatChoiceTable'
import type { ChatOptionState } from '../../stores/chatOptionStore'

/** The bridge opens a chat in this mode unless it is told another. */
const DEFAULT_MODE_LABEL = 'Ask first'

interface AgentInProject {
  agentId: AgentId
  projectPath?: string
}

export function findChoice(
  choices: ChatChoice[],
  { agentId, projectPath = '' }: AgentInProject,
  setting: ChatSetting,
): ChatChoice | undefined {
  return choices.find(
    (choice) =>
      choice.agentId === agentId &&
      choice.projectPath === projectPath &&
      choice.setting === setting,
  )
}

/** The mode that the chat is in, or else the one it will open in. Some agents have none. */
export function nameMode(
  { capabilities, choices }: ChatOptionState,
  chat: AgentInProject,
): string | undefined {
  if (!capabilities) return findChoice(choices, chat, 'mode')?.label ?? DEFAULT_MODE_LABEL

  const { modes } = capabilities
  return modes?.choices.find(({ id }) => id === modes.currentId)?.label
}
