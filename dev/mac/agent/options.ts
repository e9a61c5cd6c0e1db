import type { SessionConfigOption, SessionConfigSelectOption } from '@agentclientprotocol/sdk'

const AUTO = { value: 'auto', name: 'Auto', description: 'Edits and runs without asking' }
const PLAN = { value: 'plan', name: 'Plan', description: 'Only reads, and says what it would do' }
const MANUAL = { name: 'Manual', description: 'Asks before each edit or command' }

const MODELS = [
  { value: 'careful', name: 'Careful', description: 'Has a choice of effort' },
  { value: 'quick', name: 'Quick', description: 'Has no effort to choose' },
]
const EFFORTS = [
  { value: 'low', name: 'Low', description: 'Uses less of the context' },
  { value: 'high', name: 'High', description: 'Uses more of the context' },
]
const SPEEDS = [
  { value: 'standard', name: 'Standard' },
  { value: 'fast', name: 'Fast', description: 'Costs twice as much' },
]

export type Chosen = Record<string, string | boolean>

/** Like the real agents, the demo agent starts in a mode that does not ask. */
export const FIRST_CHOICES: Chosen = {
  model: 'careful',
  mode: 'auto',
  thought_level: 'low',
  speed: 'standard',
}

/** With no `askFirstModeId`, the agent imitates Cursor, which has no ask-first mode. */
export function describeOptions(chosen: Chosen, askFirstModeId: string): SessionConfigOption[] {
  function select(id: string, name: string, options: SessionConfigSelectOption[]) {
    const currentValue = String(chosen[id])
    return { type: 'select' as const, id, name, category: id, currentValue, options }
  }

  const askingModes = askFirstModeId ? [{ ...MANUAL, value: askFirstModeId }] : []
  return [
    select('model', 'Model', MODELS),
    select('mode', 'Mode', [...askingModes, AUTO, PLAN]),
    ...(chosen.model === 'careful' ? [select('thought_level', 'Effort', EFFORTS)] : []),
    select('speed', 'Speed', SPEEDS),
  ]
}
