import type { SessionConfigOption } from '@agentclientprotocol/sdk'

const CHOICES = {
  model: [
    { value: 'careful', name: 'Careful', description: 'The same script, by another name' },
    { value: 'quick', name: 'Quick', description: 'The same script again' },
  ],
  mode: [
    { value: 'default', name: 'Manual', description: 'Asks before each edit or command' },
    { value: 'auto', name: 'Auto', description: 'Edits and runs without asking' },
  ],
}

export function describeOptions(chosen: Record<string, string | boolean>): SessionConfigOption[] {
  return Object.entries(CHOICES).map(([id, options]) => ({
    type: 'select',
    id,
    name: id,
    category: id,
    currentValue: String(chosen[id]),
    options,
  }))
}
