import type { AgentId, ChatCapabilities, ChatOption, Choice } from '@farperch/protocol'

import type { ChatChoice } from '../../db/chatChoiceTable'
import type { ChatChoices } from '../../db/sessionTable'

/** Only these carry over to the next chat. Any other option may be a permission. */
export const SEEDING_OPTION_IDS = ['model', 'effort']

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

/** What was last picked for the agent in this project, or else in any. */
export function findSeeds(seeds: ChatChoice[], agentId: AgentId, projectPath = ''): ChatChoices {
  const anywhere = seeds.filter((seed) => seed.agentId === agentId)
  const inProject = anywhere.filter((seed) => seed.projectPath === projectPath)

  return Object.fromEntries(
    [...anywhere, ...inProject].map(({ optionId, id, label }) => [optionId, { id, label }]),
  )
}

/** Codex has its planning as an option apart from its mode. While it is on, it says the most. */
export function nameMode(choices: ChatChoices): string | undefined {
  return (Object.values(choices).find(({ id }) => id === 'plan') ?? choices.mode)?.label
}
