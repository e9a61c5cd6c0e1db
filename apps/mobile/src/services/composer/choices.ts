import type { AgentId, ChatCapabilities, ChatOption, Choice } from '@farperch/protocol'

import type { ChatChoice } from '../../db/chatChoiceTable'
import type { ChatChoices } from '../../db/sessionTable'

/** Only these options carry over to new chats, because any other may grant a permission. */
export const REMEMBERED_OPTION_IDS = ['model', 'effort']

export function listOptions({ models, modes, options = [] }: ChatCapabilities): ChatOption[] {
  return [
    ...(modes ? [{ ...modes, id: 'mode', label: 'Mode' }] : []),
    ...(models ? [{ ...models, id: 'model', label: 'Model' }] : []),
    ...options,
  ]
}

/** An agent can be set to a choice that it does not list, such as a model from its own config. */
export function currentChoiceOf({ choices, currentId }: ChatOption): Choice {
  return { id: currentId, label: choices.find(({ id }) => id === currentId)?.label ?? currentId }
}

export function readChoices(capabilities: ChatCapabilities): ChatChoices {
  return Object.fromEntries(
    listOptions(capabilities).map((option) => [option.id, currentChoiceOf(option)]),
  )
}

/** Returns the agent's last choices in this project, falling back to those in any project. */
export function findDefaults(
  defaults: ChatChoice[],
  agentId: AgentId,
  projectPath = '',
): ChatChoices {
  const anywhere = defaults.filter((choice) => choice.agentId === agentId)
  const inProject = anywhere.filter((choice) => choice.projectPath === projectPath)

  return Object.fromEntries(
    [...anywhere, ...inProject].map(({ optionId, id, label }) => [optionId, { id, label }]),
  )
}

/** Codex has planning as a separate option. While it is on, it is shown instead of the mode. */
export function describeMode(choices: ChatChoices): string | undefined {
  return (Object.values(choices).find(({ id }) => id === 'plan') ?? choices.mode)?.label
}
