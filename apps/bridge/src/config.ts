import { join } from 'node:path'

import { agentIdSchema, requiredTextSchema } from '@farperch/protocol'
import * as v from 'valibot'

import { readJsonFile } from './storage/jsonFile'

const commandEntries = { command: requiredTextSchema, args: v.optional(v.array(v.string()), []) }

const customAgentSchema = v.strictObject({
  ...commandEntries,
  label: v.optional(requiredTextSchema),
})

const configSchema = v.strictObject({
  agents: v.optional(v.record(agentIdSchema, customAgentSchema), {}),
  alertCommand: v.optional(
    v.strictObject(commandEntries, 'Expected {"command": "…", "args": […]}'),
  ),
})

export type Config = v.InferOutput<typeof configSchema>

export async function readConfig(dataFolder: string): Promise<Config> {
  return (await readJsonFile(join(dataFolder, 'config.json'), configSchema)) ?? { agents: {} }
}
