import type { Handlers } from '@farperch/bridge/src/server/handlers'
import type { ChatCapabilities, Params } from '@farperch/protocol'

import type { Emit } from './script'

const COMMANDS = [
  { name: 'compact', description: 'Shorten the conversation' },
  { name: 'review', description: 'Review the changes', hint: 'branch' },
]
const MODELS = [
  { id: 'large', label: 'Large' },
  { id: 'small', label: 'Small' },
]
const MODES = [
  { id: 'default', label: 'Ask first' },
  { id: 'auto', label: 'Auto' },
  { id: 'plan', label: 'Plan' },
]
const EFFORTS = [
  { id: 'low', label: 'Low' },
  { id: 'high', label: 'High' },
]

type Picks = Pick<Params<'agent.open'>, 'modelId' | 'modeId' | 'options'>

export function createComposerScript(emit: Emit) {
  /** A test may change this before the chat opens. */
  const abilities: Pick<ChatCapabilities, 'acceptsImages' | 'editMode'> = { acceptsImages: true }

  function makeCapabilities({
    modelId = 'large',
    modeId = 'default',
    options,
  }: Picks): ChatCapabilities {
    return {
      ...abilities,
      commands: COMMANDS,
      models: { currentId: modelId, choices: MODELS },
      modes: { currentId: modeId, choices: MODES },
      options: [
        { id: 'effort', label: 'Effort', currentId: options?.effort ?? 'low', choices: EFFORTS },
      ],
    }
  }

  const handlers: Partial<Handlers> = {
    'agent.open': makeCapabilities,
    'agent.configure': makeCapabilities,
    'agent.upload': () => ({}),
  }

  return {
    handlers,
    abilities,
    /** Simulates the agent changing its own mode. */
    enterMode: (sessionId: string, modeId: string) =>
      emit('agent.offer', { sessionId, offer: makeCapabilities({ modeId }) }),
  }
}
